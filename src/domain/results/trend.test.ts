import { buildRep } from '@tests/support/factories';
import { calculateTrendChangePct, formatChangePct, getSignedLoad } from './trend';

const heavyRep = buildRep({ loadKg: 20, peakSpeedMs: 6 });
const latestRep = buildRep({ loadKg: 8, peakSpeedMs: 8.4 });

it('measures the change from the first rep at the latest load', () => {
  const reps = [heavyRep, buildRep({ loadKg: 8, peakSpeedMs: 8 }), latestRep];
  expect(calculateTrendChangePct(reps, 'peakSpeedMs')).toBeCloseTo(5);
});

it.each([
  { loadKg: 20 },
  { machineIds: ['a', 'b'] },
  { mode: 'assisted' },
  { bodySide: 'left' },
  { exerciseDistanceM: 20 },
])('measures no change from a rep with %j', (changes) => {
  expect(
    calculateTrendChangePct([{ ...latestRep, ...changes }, latestRep], 'peakSpeedMs'),
  ).toBeNull();
});

it('gives assistance a negative load', () => {
  expect(getSignedLoad(buildRep({ mode: 'assisted', loadKg: 3 }))).toBe(-3);
});

it('has no change in time when the latest rep did not finish', () => {
  expect(
    calculateTrendChangePct([buildRep(), buildRep({ finishTimeS: null })], 'finishTimeS'),
  ).toBeNull();
});

it.each([
  [7.66, '+7.7%'],
  [-0.4, '−0.4%'],
  [-0.04, '0.0%'],
])('formats a change of %d as %s', (changePct, expected) => {
  expect(formatChangePct(changePct)).toBe(expected);
});
