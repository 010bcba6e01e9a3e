import { round } from 'es-toolkit';
import type { Exercise, Sample } from '@/domain/entities';
import { createMotion, findTimeAtDistance, type Motion } from './motion';
import { findPeak } from './series';

/** The line is attached at the waist, which turns short of the mark that the foot touches. */
const TURN_TOLERANCE_M = 1.5;

/** Returns the time from onset until the athlete is back at the start, or null. */
export function findReturnTime({ positions, intervalS }: Motion): number | null {
  const furthestIndex = positions.indexOf(findPeak(positions));
  const returnPositions = positions.slice(furthestIndex).map((position) => -position);
  const returnLegTimeS = findTimeAtDistance({ positions: returnPositions, intervalS }, 0);
  return returnLegTimeS === null ? null : furthestIndex * intervalS + returnLegTimeS;
}

/**
 * Returns the time from onset to `distanceM` for a sprint, and to the return to the start for a
 * change of direction, whose `distanceM` is one leg. Null if there is no finish or it was missed.
 */
export function calculateFinishTime(
  samples: readonly Sample[],
  { category, direction, distanceM }: Pick<Exercise, 'category' | 'direction' | 'distanceM'>,
): number | null {
  if (category === 'strength' || distanceM === null) return null;
  const motion = createMotion(samples, { category, direction });
  // An early turn would otherwise rank as the fastest time.
  if (findPeak(motion.positions) < distanceM - TURN_TOLERANCE_M) return null;
  const timeS =
    category === 'sprint' ? findTimeAtDistance(motion, distanceM) : findReturnTime(motion);
  return timeS === null ? null : round(timeS, 3);
}
