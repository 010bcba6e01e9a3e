import { buildExercise, buildProfile, buildTarget } from '@tests/support/factories';
import {
  calculateDecrementLoad,
  calculateLoad,
  calculateVariableLoad,
  type LoadInput,
} from './load';

const DECREMENT_EXERCISE = buildExercise({ loadingMethod: 'speedDecrement', presetValue: 50 });

/** An 80 kg athlete with v0 = 9 m/s and L0 = 90 kg, on a sprint at 10% of body weight. */
function calculateWith(overrides: Partial<LoadInput>) {
  return calculateLoad({
    athlete: { bodyMassKg: 80 },
    exercise: buildExercise(),
    target: null,
    profile: buildProfile(),
    loadRange: { min: 1, max: 45 },
    ...overrides,
  });
}

describe('rounding', () => {
  it.each([
    [80, 8],
    [64, 6.5],
    [62, 6],
    [62.5, 6.5],
  ])('turns a tenth of %d kg into %d kg', (bodyMassKg, expectedKg) => {
    expect(calculateWith({ athlete: { bodyMassKg } }).loadKg).toBe(expectedKg);
  });

  it('rounds a half step upwards despite floating-point error', () => {
    // (9 − 8.175) / 0.1 evaluates to 8.249999999999993.
    expect(calculateWith({ target: buildTarget({ targetSpeedMs: 8.175 }) }).loadKg).toBe(8.5);
  });

  it('turns a 50% decrement of L0 = 55.3 kg into 27.5 kg', () => {
    expect(calculateDecrementLoad(55.3, 50)).toBe(27.5);
  });
});

describe('precedence', () => {
  const target = buildTarget({ targetLoadKg: 12, targetSpeedMs: 7, targetDecrementPct: 30 });

  it.each([
    ['manual', 5, { target, manualLoadKg: 5 }],
    ['targetLoad', 12, { target }],
    ['targetSpeed', 20, { target: { ...target, targetLoadKg: null } }],
    ['targetDecrement', 27, { target: buildTarget({ targetDecrementPct: 30 }) }],
    ['presetBodyMass', 8, { target: buildTarget() }],
    ['presetDecrement', 45, { exercise: DECREMENT_EXERCISE }],
  ])('uses source %s for %d kg when no earlier source is set', (type, loadKg, input) => {
    expect(calculateWith(input)).toMatchObject({ loadKg, source: { type } });
  });

  it('treats a target load of 0 kg as set', () => {
    const input = { target: buildTarget({ targetLoadKg: 0 }), loadRange: undefined };
    expect(calculateWith(input).loadKg).toBe(0);
  });
});

describe('resisting and assisting', () => {
  it.each([
    ['resisted', 'assisted'],
    ['assisted', 'resisted'],
  ] as const)('starts at the minimum after a switch from %s to %s', (exerciseMode, mode) => {
    const exercise = buildExercise({ mode: exerciseMode });
    const load = calculateWith({ exercise, mode, target: buildTarget({ targetLoadKg: 12 }) });
    expect(load).toMatchObject({ loadKg: 1, source: { type: 'machineMinimum' } });
  });

  it('keeps the load between two resisting modes', () => {
    expect(calculateWith({ mode: 'variable' }).loadKg).toBe(8);
  });

  it.each([
    { mode: 'assisted' },
    { mode: 'variable' },
    { category: 'strength' },
    { category: 'changeOfDirection' },
  ] as const)('does not turn a target speed into a load for %j', (fields) => {
    const target = buildTarget({ targetSpeedMs: 5 });
    expect(calculateWith({ exercise: buildExercise(fields), target }).loadKg).toBe(8);
  });

  it('does not prescribe from the profile after a switch to variable mode', () => {
    expect(
      calculateWith({ mode: 'variable', target: buildTarget({ targetSpeedMs: 5 }) }).loadKg,
    ).toBe(8);
  });

  it('never prescribes assistance from a decrement', () => {
    expect(calculateWith({ exercise: { ...DECREMENT_EXERCISE, mode: 'assisted' } }).loadKg).toBe(1);
  });
});

describe('synchro', () => {
  const exercise = { ...DECREMENT_EXERCISE, synchro: true };

  it('shares the load of a decrement between the machines', () => {
    expect(calculateWith({ exercise }).loadKg).toBe(22.5);
  });

  it('shares the load of a target speed between the machines', () => {
    expect(calculateWith({ exercise, target: buildTarget({ targetSpeedMs: 7 }) }).loadKg).toBe(10);
  });
});

describe('problems', () => {
  it.each([
    ['missingBodyMass', { athlete: { bodyMassKg: null } }],
    ['missingProfile', { exercise: DECREMENT_EXERCISE, profile: null }],
    [
      'unusableProfile',
      { exercise: DECREMENT_EXERCISE, profile: buildProfile({ v0: 7, slope: -0.1, l0: null }) },
    ],
    ['targetSpeedTooHigh', { target: buildTarget({ targetSpeedMs: 9.5 }) }],
  ])('gives no load for %s', (type, input) => {
    expect(calculateWith(input)).toMatchObject({ loadKg: null, problem: { type } });
  });

  it.each([
    [60, 45],
    [0.5, 1],
  ])('does not clamp %d kg, and offers %d kg', (requiredKg, usableLoadKg) => {
    expect(calculateWith({ target: buildTarget({ targetLoadKg: requiredKg }) })).toMatchObject({
      loadKg: null,
      problem: { type: 'loadOutOfRange', requiredKg, usableLoadKg },
    });
  });

  it('offers a whole load step below a limit of 44.8 kg', () => {
    const load = calculateWith({ manualLoadKg: 45, loadRange: { min: 0, max: 44.8 } });
    expect(load.problem).toMatchObject({ usableLoadKg: 44.5 });
  });
});

it.each([
  [0, 5],
  [4, 10],
  [6, 14],
  [12, 20],
])('gives a clamped variable load at %d m/s of %d kg', (speedMs, expectedKg) => {
  const curve = { baseLoadKg: 10, gainKgPerMps: 2, thresholdSpeedMs: 4 };
  expect(calculateVariableLoad(curve, speedMs, { min: 5, max: 20 })).toBe(expectedKg);
});
