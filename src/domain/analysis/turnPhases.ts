import type { Direction, Sample } from '@/domain/entities';
import { findReturnTime } from './finishTime';
import { createMotion } from './motion';
import { findPeak } from './series';

/** The phases of a change of direction. The exit values are null if the exit was cut short. */
export interface TurnPhases {
  /** From onset to the turn. */
  entryTimeS: number;
  entryPeakSpeedMs: number;
  /** From the entry's peak speed to the turn. */
  brakingTimeS: number;
  brakingDistanceM: number;
  /** From the turn back to the start. */
  exitTimeS: number | null;
  exitPeakSpeedMs: number | null;
}

/** The filter rings around zero at a start or a stop; a leg is faster than that ringing. */
const MIN_LEG_SPEED_MS = 0.75;

/** Returns null if the athlete did not run one way and then the other. */
export function calculateTurnPhases(
  samples: readonly Sample[],
  direction: Direction,
): TurnPhases | null {
  const motion = createMotion(samples, { category: 'changeOfDirection', direction });
  const { filteredSpeeds, positions, intervalS } = motion;
  const entryIndex = filteredSpeeds.findIndex((speed) => speed >= MIN_LEG_SPEED_MS);
  const turnIndex = filteredSpeeds.findIndex((speed, index) => index > entryIndex && speed <= 0);
  if (entryIndex < 0 || turnIndex < 0) return null;
  const exitPeakSpeedMs = findPeak(filteredSpeeds.slice(turnIndex).map((speed) => -speed));
  if (exitPeakSpeedMs < MIN_LEG_SPEED_MS) return null;

  const entryPeakSpeedMs = findPeak(filteredSpeeds.slice(0, turnIndex));
  const brakingIndex = filteredSpeeds.indexOf(entryPeakSpeedMs);
  const entryTimeS = turnIndex * intervalS;
  const returnTimeS = findReturnTime(motion);
  const exitTimeS = returnTimeS === null ? null : returnTimeS - entryTimeS;
  const brakingDistanceM = (positions[turnIndex] ?? 0) - (positions[brakingIndex] ?? 0);
  // A trace with too few samples around the turn cannot locate it.
  if (brakingDistanceM <= 0 || (exitTimeS !== null && exitTimeS <= 0)) return null;
  return {
    entryTimeS,
    entryPeakSpeedMs,
    brakingTimeS: (turnIndex - brakingIndex) * intervalS,
    brakingDistanceM,
    exitTimeS,
    exitPeakSpeedMs: returnTimeS === null ? null : exitPeakSpeedMs,
  };
}
