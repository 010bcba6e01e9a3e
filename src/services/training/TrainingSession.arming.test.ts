import { buildExercise } from '@tests/support/factories';
import {
  AMARA,
  ASSISTED_SPRINT,
  getActivity,
  getSettings,
  ISOKINETIC_SQUAT,
  JONAS,
  listCommands,
  SPRINT,
  startTestSession,
  type TestSession,
} from '@tests/support/machineControl';

const CHANGES: [string, (controls: TestSession['controls']) => void][] = [
  ['athlete', (controls) => controls.selectAthlete(JONAS.id)],
  ['exercise', (controls) => controls.selectExercise(ASSISTED_SPRINT.id)],
  ['mode', (controls) => controls.selectMode('assisted')],
  ['load', (controls) => controls.stepLoad(1)],
  ['body side', (controls) => controls.selectBodySide('left')],
];
const TWO_EXERCISES = { exercises: [SPRINT, ASSISTED_SPRINT] };

describe('only a press of Arm applies load', () => {
  it('sends nothing but the Stop of the connection before Arm', async () => {
    const { machineA, controls, clock } = await startTestSession(TWO_EXERCISES);
    for (const [, applyChange] of CHANGES) applyChange(controls);
    await clock.advanceTime(60_000);
    expect(listCommands(machineA)).toEqual(['stop']);
  });

  it('arms the machine with the planned load', async () => {
    const { machineA, getLane, pressArm } = await startTestSession();
    expect(getLane()).toMatchObject({ status: 'idle', loadKg: 8, canArm: true });
    await pressArm();
    expect(machineA.state.getValue()).toMatchObject({ activity: 'armed', settings: { loadKg: 8 } });
    expect(getLane()).toMatchObject({ status: 'armed', loadKg: 8, canArm: false });
  });

  it('arms once for a double press', async () => {
    const { machineA, pressArm } = await startTestSession();
    await Promise.all([pressArm(), pressArm()]);
    expect(listCommands(machineA)).toEqual(['stop', 'configure', 'arm']);
  });

  it('stops a machine that was armed from its own controls', async () => {
    const { machineA, clock } = await startTestSession();
    machineA.armLocally();
    await clock.advanceTime(0);
    expect(getActivity(machineA)).toBe('idle');
  });
});

describe('every Arm sends the complete settings', () => {
  it('clears the speed limit of isokinetic work', async () => {
    const { simulator, controls, pressArm, clock } = await startTestSession({
      exercises: [ISOKINETIC_SQUAT],
      machineIds: ['rack-1'],
    });
    await pressArm();
    controls.selectMode('isotonic');
    await clock.advanceTime(0);
    await pressArm();
    expect(getSettings(simulator.getMachine('rack-1'))).toMatchObject({
      mode: 'isotonic',
      maxSpeedMs: null,
    });
  });

  it('configures again when nothing has changed', async () => {
    const { machineA, recordRep, pressArm } = await startTestSession({ athletes: [AMARA] });
    await recordRep();
    await pressArm();
    expect(listCommands(machineA)).toEqual(['stop', 'configure', 'arm', 'configure', 'arm']);
  });
});

describe('every outgoing value is validated', () => {
  it('never sends a computed load above the limit', async () => {
    const exercises = [buildExercise({ presetValue: 75 })];
    const { machineA, getLane, pressArm } = await startTestSession({ exercises });
    await pressArm();
    expect(getLane().problem).toMatchObject({
      type: 'loadOutOfRange',
      requiredKg: 60,
      limitKg: 45,
    });
    expect(listCommands(machineA)).toEqual(['stop']);
  });

  it('uses the limits of the current connection', async () => {
    const { machineA, getLane, pressArm, clock } = await startTestSession();
    machineA.setLimits({ maxLoadKg: 5 });
    machineA.dropLink();
    await clock.advanceTime(1000);
    await pressArm();
    expect(getLane().problem).toMatchObject({ type: 'loadOutOfRange', limitKg: 5 });
    expect(listCommands(machineA)).toEqual(['stop', 'stop']);
  });

  it('never sends a speed limit that is not a number', async () => {
    const { machineA, controls, pressArm } = await startTestSession({
      exercises: [ASSISTED_SPRINT],
    });
    controls.setSpeedLimit(NaN);
    await pressArm();
    expect(listCommands(machineA)).toEqual(['stop']);
  });
});

describe('a failed Arm', () => {
  it('is followed by Stop after 1 s without an acknowledgement, and is not retried', async () => {
    const { machineA, getLane, pressArm, clock } = await startTestSession();
    machineA.setCommandFault('arm', { kind: 'drop' });
    await pressArm();
    await clock.advanceTime(1000);
    expect(getActivity(machineA)).toBe('idle');
    await clock.advanceTime(60_000);
    expect(listCommands(machineA)).toEqual(['stop', 'configure', 'arm', 'stop']);
    expect(getLane()).toMatchObject({ status: 'idle', fault: 'armUnanswered' });
  });

  it('is followed by another Stop when its acknowledgement arrives late', async () => {
    const { machineA, pressArm, clock } = await startTestSession();
    machineA.setCommandFault('arm', { kind: 'delay', delayMillis: 1500 });
    await pressArm();
    await clock.advanceTime(1500);
    expect(listCommands(machineA)).toEqual(['stop', 'configure', 'arm', 'stop', 'stop']);
  });

  it('does not reach Arm when the settings are refused', async () => {
    const { machineA, getLane, pressArm } = await startTestSession();
    machineA.setCommandFault('configure', { kind: 'refuse' });
    await pressArm();
    expect(listCommands(machineA)).not.toContain('arm');
    expect(getLane()).toMatchObject({ status: 'idle', fault: 'armRefused' });
  });

  it('is not shown as active although the machine streams data', async () => {
    const { machineA, getLane, pressArm, clock, listStoredReps } = await startTestSession();
    machineA.setCommandFault('arm', { kind: 'refuse' });
    await pressArm();
    machineA.streamWhileIdle();
    await clock.advanceTime(2000);
    expect(getLane()).toMatchObject({ status: 'idle', fault: 'armRefused' });
    expect(await listStoredReps()).toEqual([]);
  });
});

describe('the lane shows only what the machine has confirmed', () => {
  it('shows no load until Arm is acknowledged', async () => {
    const { machineA, getLane, pressArm, clock } = await startTestSession();
    machineA.setCommandFault('arm', { kind: 'delay', delayMillis: 800 });
    await pressArm();
    expect(getLane()).toMatchObject({ status: 'arming', loadKg: null });
    await clock.advanceTime(800);
    expect(getLane()).toMatchObject({ status: 'armed', loadKg: 8 });
  });

  it('keeps showing the applied load after a change, until Stop is confirmed', async () => {
    const { machineA, controls, getLane, pressArm, clock } = await startTestSession();
    await pressArm();
    machineA.setCommandFault('stop', { kind: 'ignore' });
    controls.setLoad(20);
    await clock.advanceTime(500);
    expect(getSettings(machineA)?.loadKg).toBe(8);
    expect(getLane()).toMatchObject({ status: 'stopping', loadKg: 8 });
    await clock.advanceTime(1000);
    expect(getLane()).toMatchObject({ status: 'idle', loadKg: 20 });
  });
});

describe('the plan is fixed at Arm', () => {
  it.each(CHANGES)('disarms when the %s changes', async (_, applyChange) => {
    const { machineA, controls, pressArm, clock } = await startTestSession(TWO_EXERCISES);
    await pressArm();
    applyChange(controls);
    await clock.advanceTime(5000);
    expect(listCommands(machineA)).toEqual(['stop', 'configure', 'arm', 'stop']);
  });

  it.each(CHANGES)('ignores a change of %s while recording', async (_, applyChange) => {
    const { machineA, controls, getLane, startRep } = await startTestSession(TWO_EXERCISES);
    await startRep();
    const lane = getLane();
    applyChange(controls);
    expect(getActivity(machineA)).toBe('recording');
    expect(getLane()).toBe(lane);
  });

  it('stays armed when the armed athlete is selected again', async () => {
    const { machineA, controls, pressArm } = await startTestSession();
    await pressArm();
    controls.selectAthlete(AMARA.id);
    expect(getActivity(machineA)).toBe('armed');
  });

  it('stores the confirmed values with the rep', async () => {
    const { controls, recordRep, listStoredReps } = await startTestSession();
    controls.selectBodySide('left');
    await recordRep({ peakSpeedMs: 7.84 });
    expect(await listStoredReps()).toMatchObject([
      {
        athleteId: AMARA.id,
        bodyMassKg: 80,
        exerciseId: SPRINT.id,
        exerciseName: 'Resisted 30 m',
        machineIds: ['lane-1'],
        mode: 'resisted',
        loadKg: 8,
        bodySide: 'left',
        peakSpeedMs: 7.84,
        finishTimeS: expect.any(Number),
        status: 'valid',
      },
    ]);
  });
});

describe('a response to an earlier Arm', () => {
  it('does not confirm the next Arm', async () => {
    const { machineA, getLane, pressArm, clock } = await startTestSession();
    machineA.setCommandFault('arm', { kind: 'delay', delayMillis: 1500 });
    await pressArm();
    await clock.advanceTime(1200);
    machineA.setCommandFault('arm', { kind: 'ignore' });
    await pressArm();
    await clock.advanceTime(500);
    expect(getActivity(machineA)).toBe('idle');
    expect(getLane().status).toBe('arming');
  });
});
