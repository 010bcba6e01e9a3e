import type { Exercise } from '@/domain/entities';
import type { MachineSettings } from '@/domain/machines/machine';
import { buildAthlete, buildExercise, buildProfile, buildTarget } from '@tests/support/factories';
import {
  AMARA,
  ASSISTED_SPRINT,
  getActivity,
  getSettings,
  ISOKINETIC_SQUAT,
  JONAS,
  SPRINT,
  startTestSession,
} from '@tests/support/machineControl';

const VARIABLE_CURVE = { variableGainKgPerMps: -1.5, thresholdSpeedMs: 3 };

const EXERCISE_CASES: [string, Partial<Exercise>, Partial<MachineSettings>][] = [
  ['a fixed load', { loadingMethod: 'fixedKg', presetValue: 12 }, { mode: 'resisted', loadKg: 12 }],
  ['a percentage of body mass', {}, { mode: 'resisted', loadKg: 8, distanceM: 30 }],
  [
    'a speed decrement',
    { loadingMethod: 'speedDecrement', presetValue: 25 },
    { mode: 'resisted', loadKg: 22.5 },
  ],
  [
    'a variable load',
    { mode: 'variable', loadingMethod: 'variable', presetValue: 15, ...VARIABLE_CURVE },
    { mode: 'variable', loadKg: 15, ...VARIABLE_CURVE },
  ],
  [
    'assistance',
    { ...ASSISTED_SPRINT, maxSpeedMs: 9.5 },
    { mode: 'assisted', direction: 'toward', loadKg: 4, maxSpeedMs: 9.5 },
  ],
  [
    'a change of direction',
    { category: 'changeOfDirection', distanceM: 5 },
    { mode: 'resisted', category: 'changeOfDirection', loadKg: 8, distanceM: 5 },
  ],
  [
    'an isokinetic set',
    ISOKINETIC_SQUAT,
    { mode: 'isokinetic', loadKg: 30, maxSpeedMs: 0.5, reps: 3 },
  ],
  [
    'an isotonic set with eccentric overload',
    { ...ISOKINETIC_SQUAT, mode: 'isotonic', maxSpeedMs: null, eccentricLoadPct: 120 },
    { mode: 'isotonic', loadKg: 30, eccentricLoadKg: 36 },
  ],
];

it.each(EXERCISE_CASES)('arms and records %s', async (_, fields, expectedSettings) => {
  const exercise = buildExercise(fields);
  const machineId = exercise.machineType === 'sprint' ? 'lane-1' : 'rack-1';
  const { simulator, repositories, clock, startRep, finishRuns, listStoredReps } =
    await startTestSession({ exercises: [exercise], machineIds: [machineId] });
  await repositories.profiles.createProfiles([buildProfile({ athleteId: AMARA.id })]);
  await clock.advanceTime(0);

  await startRep();
  expect(getSettings(simulator.getMachine(machineId))).toMatchObject(expectedSettings);
  await finishRuns();
  const { mode, loadKg } = expectedSettings;
  expect(await listStoredReps()).toMatchObject([{ mode, loadKg, status: 'valid' }]);
});

describe('the stepper', () => {
  it.each([
    [60, 45],
    [-3, 0],
    [12.3, 12.5],
  ])('turns an entry of %d kg into %d kg', async (enteredKg, expectedKg) => {
    const { machineA, controls, pressArm } = await startTestSession();
    controls.setLoad(enteredKg);
    await pressArm();
    expect(getSettings(machineA)?.loadKg).toBe(expectedKg);
  });

  it('applies to one athlete for the rest of the session', async () => {
    const { controls, recordRep, getLane } = await startTestSession();
    controls.stepLoad(4);
    await recordRep();
    expect(getLane().loadKg).toBe(7);
    await recordRep();
    expect(getLane()).toMatchObject({ loadKg: 10, loadSource: { type: 'manual' } });
  });

  it('can be reset to the computed load', async () => {
    const { controls, getLane } = await startTestSession();
    controls.setLoad(20);
    controls.resetLoad();
    expect(getLane()).toMatchObject({ loadKg: 8, loadSource: { type: 'presetBodyMass' } });
  });
});

describe('the mode switch', () => {
  it('starts Assisted at the minimum assistance and asks for a speed limit', async () => {
    const { controls, getLane } = await startTestSession();
    controls.setLoad(14);
    controls.selectMode('assisted');
    expect(getLane()).toMatchObject({ loadKg: 0, problem: { type: 'missingSpeedLimit' } });
  });

  it('ignores a mode that the machine lacks', async () => {
    const { controls, getLane } = await startTestSession();
    controls.selectMode('isokinetic');
    expect(getLane().mode).toBe('resisted');
  });

  it('sends the variable curve that the coach set', async () => {
    const { machineA, controls, pressArm } = await startTestSession();
    controls.selectMode('variable');
    controls.setVariableCurve({ gainKgPerMps: -1.5, thresholdSpeedMs: 3 });
    await pressArm();
    expect(getSettings(machineA)).toMatchObject({ mode: 'variable', loadKg: 8, ...VARIABLE_CURVE });
  });
});

it('confirms an overspeed limit for one athlete only', async () => {
  const { controls, getLane, repositories, clock } = await startTestSession({
    exercises: [ASSISTED_SPRINT],
  });
  await repositories.profiles.createProfiles(
    [AMARA, JONAS].map(({ id }) => buildProfile({ athleteId: id })),
  );
  await clock.advanceTime(0);
  controls.confirmSpeedLimit();
  expect(getLane().canArm).toBe(true);
  controls.selectAthlete(JONAS.id);
  expect(getLane()).toMatchObject({ canArm: false, problem: { type: 'unconfirmedSpeedLimit' } });
});

describe('a changed record', () => {
  it('unblocks an athlete once they have a body mass', async () => {
    const athlete = buildAthlete({ bodyMassKg: null });
    const { getLane, repositories, clock } = await startTestSession({ athletes: [athlete] });
    expect(getLane().problem).toEqual({ type: 'missingBodyMass' });
    await repositories.athletes.updateAthlete(athlete.id, { bodyMassKg: 64 });
    await clock.advanceTime(0);
    expect(getLane()).toMatchObject({ loadKg: 6.5, canArm: true });
  });

  it('alters the load only after the lane is disarmed', async () => {
    const { machineA, machines, getLane, pressArm, repositories, clock } = await startTestSession();
    await pressArm();
    await repositories.targets.saveTarget(
      buildTarget({ athleteId: AMARA.id, exerciseId: SPRINT.id, targetLoadKg: 30 }),
    );
    await clock.advanceTime(0);
    expect([getSettings(machineA)?.loadKg, getLane().loadKg]).toEqual([8, 8]);
    machines.stopAllMachines();
    await clock.advanceTime(0);
    expect(getLane().loadKg).toBe(30);
  });

  it('lets the rep of a deleted exercise finish and be stored', async () => {
    const { getLane, startRep, finishRuns, repositories, listStoredReps } =
      await startTestSession();
    await startRep();
    await repositories.exercises.deleteExercise(SPRINT.id);
    await finishRuns();
    expect(await listStoredReps()).toMatchObject([{ finishTimeS: expect.any(Number) }]);
    expect(getLane().problem).toEqual({ type: 'missingExercise' });
  });

  it('lets a deleted athlete finish their run, and stores no result for them', async () => {
    const { machineA, getState, startRep, finishRuns, repositories, clock } =
      await startTestSession();
    await startRep();
    await repositories.athletes.deleteAthlete(AMARA.id);
    await clock.advanceTime(0);
    expect(getActivity(machineA)).toBe('recording');
    await finishRuns();
    expect(getState()).toMatchObject({ reps: [], focusedLane: { athlete: { id: JONAS.id } } });
  });

  it('moves the last result with a corrected rep', async () => {
    const { getLane, recordRep, repositories, clock } = await startTestSession();
    await recordRep();
    await repositories.reps.moveRep(getLane().lastResult!.rep.id, JONAS);
    await clock.advanceTime(0);
    expect(getLane().lastResult?.rep.athleteId).toBe(JONAS.id);
  });
});
