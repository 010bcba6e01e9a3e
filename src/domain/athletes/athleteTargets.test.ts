import { createUnits, METRIC_PREFERENCES } from '@/domain/units';
import { buildExercise } from '@tests/support/factories';
import {
  CLEARED_TARGET,
  createTargetFormSchema,
  createTargetFormValues,
  formatTarget,
} from './athleteTargets';

const units = createUnits(METRIC_PREFERENCES);
const TYPED_FIELDS = { targetSpeedMs: '7,7', targetLoadKg: '12', targetDecrementPct: '50' };

it.each([
  ['speed', { targetSpeedMs: 7.7 }],
  ['load', { targetLoadKg: 12, targetSpeedMs: 7.7 }],
  ['decrement', { targetDecrementPct: 50 }],
])('parses only the fields of the %s method', (method, expected) => {
  expect(createTargetFormSchema(units).parse({ ...TYPED_FIELDS, method })).toEqual({
    ...CLEARED_TARGET,
    ...expected,
  });
});

it('rejects a decrement above 90%', () => {
  const { error } = createTargetFormSchema(units).safeParse({
    ...TYPED_FIELDS,
    method: 'decrement',
    targetDecrementPct: '91',
  });
  expect(error.issues).toMatchObject([
    { path: ['targetDecrementPct'], message: 'Enter a number from 0 to 90.' },
  ]);
});

it.each([
  ['speed', {}, {}],
  ['decrement', { targetDecrementPct: 50 }, {}],
  ['load', { targetLoadKg: 0, targetSpeedMs: 8 }, {}],
  ['load', { targetSpeedMs: 10 }, { mode: 'assisted' }],
])('selects the %s method for target %j and exercise %j', (expected, target, exercise) => {
  const values = createTargetFormValues(
    { ...CLEARED_TARGET, ...target },
    buildExercise(exercise),
    units,
  );
  expect(values.method).toBe(expected);
});

it.each([
  [{ targetSpeedMs: 7.7 }, '7.70 m/s'],
  [{ targetSpeedMs: 7.7, targetLoadKg: 0 }, '7.70 m/s at 0.0 kg'],
  [{ targetDecrementPct: 50 }, '50% decrement'],
])('formats %j as "%s"', (target, expected) => {
  expect(formatTarget({ ...CLEARED_TARGET, ...target }, units)).toBe(expected);
});
