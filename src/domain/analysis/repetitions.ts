import { mean, median, sum } from 'es-toolkit';
import type { Direction, Sample } from '@/domain/entities';
import { createSpeedTrace, type SpeedTrace } from './motion';
import { findPeak, integrateSeries, resampleChannel } from './series';

/** The concentric phase of one repetition: the leg in the exercise's direction. */
export interface Repetition {
  rangeM: number;
  meanSpeedMs: number;
  peakSpeedMs: number;
  meanForceN: number;
  peakForceN: number;
  meanPowerW: number;
  peakPowerW: number;
}

/** A start index and an exclusive end index. */
type IndexRange = [number, number];

/** A reversal shorter than this is a sticking point or a bounce, not the end of a phase. */
const MIN_RANGE_M = 0.05;
/** The line is at rest below this fraction of the repetition's peak speed. */
const REST_SPEED_FRACTION = 0.05;
/** A pull under this fraction of the set's median range is a change of stance. */
const MIN_RANGE_FRACTION = 0.5;

/** Returns the range from each lowest position to the following highest one. */
function findRises(positions: readonly number[]): IndexRange[] {
  const rises: IndexRange[] = [];
  let lowest = { index: 0, position: 0 };
  let highest = lowest;
  positions.forEach((position, index) => {
    const isRising = highest.position - lowest.position >= MIN_RANGE_M;
    if (position > highest.position) {
      highest = { index, position };
    } else if (
      isRising ? highest.position - position >= MIN_RANGE_M : position <= lowest.position
    ) {
      if (isRising) rises.push([lowest.index, index]);
      lowest = { index, position };
      highest = lowest;
    }
  });
  if (highest.position - lowest.position >= MIN_RANGE_M)
    rises.push([lowest.index, positions.length]);
  return rises;
}

/** Removes the rest at both ends of `rise`; null if the recording ends during the movement. */
function trimRest(rise: IndexRange, { filteredSpeeds }: SpeedTrace): IndexRange | null {
  const speeds = filteredSpeeds.slice(...rise);
  const restSpeedMs = REST_SPEED_FRACTION * findPeak(speeds);
  const startIndex = rise[0] + speeds.findIndex((speed) => speed > restSpeedMs);
  const endIndex = rise[0] + speeds.findLastIndex((speed) => speed > restSpeedMs) + 1;
  return restSpeedMs > 0 && endIndex < filteredSpeeds.length ? [startIndex, endIndex] : null;
}

/** Returns the complete repetitions of a strength set, in order. */
export function calculateRepetitions(
  samples: readonly Sample[],
  direction: Direction,
): Repetition[] {
  const trace = createSpeedTrace(samples, { category: 'strength', direction });
  const setForces = resampleChannel(samples, 'forceN');
  const setPowers = resampleChannel(samples, 'powerW').map(Math.abs);
  const repetitions = findRises(integrateSeries(trace.rawSpeeds, trace.intervalS))
    .map((rise) => trimRest(rise, trace))
    .filter((phase) => phase !== null)
    .map((phase) => {
      const speeds = trace.filteredSpeeds.slice(...phase);
      const forces = setForces.slice(...phase);
      const powers = setPowers.slice(...phase);
      return {
        rangeM: sum(speeds) * trace.intervalS,
        meanSpeedMs: mean(speeds),
        peakSpeedMs: findPeak(speeds),
        meanForceN: mean(forces),
        peakForceN: findPeak(forces),
        meanPowerW: mean(powers),
        peakPowerW: findPeak(powers),
      };
    });
  const medianRangeM = median(repetitions.map((repetition) => repetition.rangeM));
  return repetitions.filter((repetition) => repetition.rangeM >= MIN_RANGE_FRACTION * medianRangeM);
}

/** Returns the fall in mean speed from the fastest repetition to the last; null under two. */
export function calculateSpeedLossPct(repetitions: readonly Repetition[]): number | null {
  const lastRepetition = repetitions.at(-1);
  if (!lastRepetition || repetitions.length < 2) return null;
  const fastestSpeedMs = findPeak(repetitions.map((repetition) => repetition.meanSpeedMs));
  return (1 - lastRepetition.meanSpeedMs / fastestSpeedMs) * 100;
}
