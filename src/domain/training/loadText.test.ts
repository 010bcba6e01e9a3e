import { createUnits, METRIC_PREFERENCES } from '@/domain/units';
import { formatProblem } from './armProblem';
import { formatLoadSource, formatSynchroLoad } from './loadText';

const METRIC = createUnits(METRIC_PREFERENCES);
const IMPERIAL = createUnits({ massUnit: 'lb', speedUnit: 'mph', distanceUnit: 'yd' });

it.each([
  ['10% of 80 kg', METRIC],
  ['10% of 176.4 lb', IMPERIAL],
])('gives the source as "%s"', (expectedText, units) => {
  const source = { type: 'presetBodyMass', bodyMassPct: 10, bodyMassKg: 80 } as const;
  expect(formatLoadSource(source, units)).toBe(expectedText);
});

it('gives a synchro load per machine and in total', () => {
  expect(formatSynchroLoad(8, METRIC)).toBe('8.0 kg each, 16.0 kg total');
});

it.each([
  ["Needs 60 kg; this machine's limit is 45 kg", 60, 45],
  ["Needs 0.5 kg; this machine's minimum is 1 kg", 0.5, 1],
])('explains a load outside the range as "%s"', (expectedText, requiredKg, limitKg) => {
  const problem = { type: 'loadOutOfRange', requiredKg, limitKg, usableLoadKg: limitKg } as const;
  expect(formatProblem(problem, METRIC)).toBe(expectedText);
});
