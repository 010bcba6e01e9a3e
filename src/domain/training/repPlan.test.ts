import { MACHINE_LIMITS } from '@dev/simulator/machineCatalog';
import { buildExercise, buildProfile } from '@tests/support/factories';
import { planRep, type RepPlanInput } from './repPlan';

function planWith(overrides: Partial<RepPlanInput>) {
  return planRep({
    athlete: { bodyMassKg: 80 },
    exercise: buildExercise(),
    mode: 'resisted',
    target: null,
    profile: buildProfile({ v0: 9 }),
    limits: MACHINE_LIMITS.sprint,
    ...overrides,
  });
}

it('sets every parameter that the mode does not use to null', () => {
  const exercise = buildExercise({ maxSpeedMs: 2, variableGainKgPerMps: 1, thresholdSpeedMs: 3 });
  expect(planWith({ exercise }).settings).toEqual({
    mode: 'resisted',
    category: 'sprint',
    direction: 'away',
    loadKg: 8,
    eccentricLoadKg: 8,
    maxSpeedMs: null,
    variableGainKgPerMps: null,
    thresholdSpeedMs: null,
    distanceM: 30,
    reps: null,
  });
});

it('runs toward the machine after a switch to Assisted', () => {
  expect(planWith({ mode: 'assisted', manualSpeedLimitMs: 9 }).settings?.direction).toBe('toward');
});

it('needs no confirmation at exactly 110% of v0', () => {
  expect(planWith({ mode: 'assisted', manualSpeedLimitMs: 9.9 }).problem).toBeNull();
});

it('plans a load but no settings without a machine', () => {
  expect(planWith({ limits: null })).toMatchObject({ load: { loadKg: 8 }, settings: null });
});

it.each<[string, Partial<RepPlanInput>]>([
  ['unsupportedMode', { mode: 'isotonic' }],
  ['missingVariableCurve', { mode: 'variable' }],
  ['missingSpeedLimit', { mode: 'assisted' }],
  ['missingDistance', { mode: 'assisted', exercise: buildExercise({ distanceM: null }) }],
  ['speedLimitTooHigh', { mode: 'assisted', manualSpeedLimitMs: 15 }],
  [
    'unconfirmedSpeedLimit',
    { mode: 'assisted', manualSpeedLimitMs: 11, confirmedSpeedLimitMs: 10 },
  ],
  ['invalidExercise', { exercise: buildExercise({ distanceM: 0 }) }],
])('gives no settings for %s', (type, input) => {
  expect(planWith(input)).toMatchObject({ problem: { type }, settings: null });
});

it.each([
  [9.9, undefined],
  [9.91, 'unconfirmedSpeedLimit'],
])(
  'with v0 = 9 m/s, an assisted limit of %d m/s has the problem %s',
  (manualSpeedLimitMs, type) => {
    expect(planWith({ mode: 'assisted', manualSpeedLimitMs }).problem?.type).toBe(type);
  },
);

it('offers the heaviest load whose eccentric load is within the limit', () => {
  const exercise = buildExercise({ eccentricLoadPct: 140 });
  expect(planWith({ exercise, manualLoadKg: 40 }).problem).toEqual({
    type: 'eccentricLoadOutOfRange',
    requiredKg: 56,
    limitKg: 45,
    usableLoadKg: 32,
  });
});
