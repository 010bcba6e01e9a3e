import { getTrainingZoneLabel } from './trainingZone';

it.each([
  [10, 'Technique zone'],
  [15, 'Speed–strength zone'],
  [40, 'Power zone'],
  [60, 'Power zone'],
  [65, 'Strength zone'],
])('labels a decrement of %d%% as "%s"', (decrementPct, expected) => {
  expect(getTrainingZoneLabel(decrementPct)).toBe(expected);
});
