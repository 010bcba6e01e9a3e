/** On a linear profile, load × speed is greatest at half of v0. */
export const PEAK_POWER_DECREMENT_PCT = 50;

/** Returns the name of the quality that sprints at a speed decrement of `decrementPct` train. */
export function getTrainingZoneLabel(decrementPct: number): string {
  if (decrementPct <= 10) return 'Technique zone';
  if (decrementPct < 40) return 'Speed–strength zone';
  // On a linear profile, load × speed is within 4% of its maximum from 40% to 60%.
  if (decrementPct <= 60) return 'Power zone';
  return 'Strength zone';
}
