import { createMotion, findTimeAtDistance } from './analysis/motion';
import type { Direction, Sample } from './entities';

export interface Split {
  distanceM: number;
  /** The time from onset. */
  timeS: number;
}

/** The distance between splits, in metres or in the coach's distance unit. */
export const SPLIT_SPACING = 5;

/** Returns a split for each multiple of `spacingM` that the sprint reached. */
export function calculateSplits(
  samples: readonly Sample[],
  direction: Direction,
  spacingM = SPLIT_SPACING,
): Split[] {
  const motion = createMotion(samples, { category: 'sprint', direction });
  const splits: Split[] = [];
  for (let distanceM = spacingM; ; distanceM += spacingM) {
    const timeS = findTimeAtDistance(motion, distanceM);
    if (timeS === null) return splits;
    splits.push({ distanceM, timeS });
  }
}
