import {
  AMARA,
  getActivity,
  getSettings,
  JONAS,
  listCommands,
  startTestSession,
} from '@tests/support/machineControl';

const TWO_LANES = { machineIds: ['lane-1', 'lane-2'] };

async function armTwoLanes() {
  const context = await startTestSession(TWO_LANES);
  for (const { id } of context.getState().lanes) await context.pressArm(id);
  return context;
}

describe('Stop', () => {
  it('reaches every machine before the handler returns', async () => {
    const { machineA, machineB, machines } = await armTwoLanes();
    machines.stopAllMachines();
    expect([machineA, machineB].map(getActivity)).toEqual(['idle', 'idle']);
  });

  it('cancels an Arm whose settings are in flight', async () => {
    const { machineA, machines, pressArm, clock } = await startTestSession({ latencyMillis: 20 });
    await pressArm();
    machines.stopAllMachines();
    await clock.advanceTime(5000);
    expect(listCommands(machineA)).toEqual(['stop', 'configure', 'stop']);
  });

  it('is never followed by Arm, at whichever microtask of arming it is pressed', async () => {
    const { machineA, machines, session, getLane, clock } = await startTestSession();
    for (let microtaskCount = 0; microtaskCount < 30; microtaskCount += 1) {
      session.armLane(getLane().id);
      for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
      const stopIndex = machineA.commandLog.length;
      machines.stopAllMachines();
      await clock.advanceTime(0);
      expect(listCommands(machineA).slice(stopIndex)).not.toContain('arm');
    }
  });

  it('removes the load when an unacknowledged Arm is cancelled', async () => {
    const { machineA, session, getLane, pressArm, clock } = await startTestSession();
    machineA.setCommandFault('arm', { kind: 'delay', delayMillis: 500 });
    await pressArm();
    session.disarmLane(getLane().id);
    expect(getActivity(machineA)).toBe('idle');
    await clock.advanceTime(5000);
    expect(getLane().status).toBe('idle');
  });

  it.each(['ignore', 'refuse'] as const)('repeats until confirmed after fault %s', async (kind) => {
    const { machineA, machines, getLane, pressArm, clock } = await startTestSession();
    await pressArm();
    machineA.setFaults({ keepsLoadOnDisconnect: true });
    machineA.setCommandFault('stop', { kind, count: 10 });
    machines.stopAllMachines();
    await clock.advanceTime(30_000);
    expect(getActivity(machineA)).toBe('idle');
    expect(getLane().status).toBe('idle');
  });

  it.each([1, Infinity])('disarms without a timer after %d refusals', async (count) => {
    const { machineA, machines, pressArm, clock } = await startTestSession();
    await pressArm();
    jest.spyOn(clock, 'setTimeout').mockReturnValue(jest.fn());
    machineA.setCommandFault('stop', { kind: 'refuse', count });
    machines.stopAllMachines();
    await clock.advanceTime(0);
    expect(getActivity(machineA)).toBe('idle');
  });

  it('warns for as long as it is unconfirmed', async () => {
    const { machineA, machines, pressArm, clock } = await startTestSession();
    await pressArm();
    machineA.setCommandFault('stop', { kind: 'ignore', count: 2 });
    machines.stopAllMachines();
    await clock.advanceTime(1000);
    expect(machines.state.getValue().unconfirmedStopMachineIds).toEqual(['lane-1']);
    await clock.advanceTime(2000);
    expect(machines.state.getValue().unconfirmedStopMachineIds).toEqual([]);
  });

  it('warns after 1 s although the coach keeps pressing it', async () => {
    const { machineA, machines, pressArm, clock } = await startTestSession();
    await pressArm();
    machineA.setFaults({ isSilent: true });
    for (let pressCount = 0; pressCount < 5; pressCount += 1) {
      machines.stopAllMachines();
      await clock.advanceTime(200);
    }
    expect(machines.state.getValue().unconfirmedStopMachineIds).toEqual(['lane-1']);
  });

  it('must be confirmed before a switched athlete can be armed', async () => {
    const { machineA, machines, controls, pressArm, clock } = await startTestSession();
    await pressArm();
    machineA.setCommandFault('stop', { kind: 'delay', delayMillis: 300 });
    machines.stopAllMachines();
    controls.selectAthlete(JONAS.id);
    await pressArm();
    await clock.advanceTime(300);
    expect(listCommands(machineA)).toEqual(['stop', 'configure', 'arm', 'stop']);
    await pressArm();
    expect(getSettings(machineA)?.loadKg).toBe(7);
  });

  it('stores the rep that it ends as valid', async () => {
    const { machines, startRep, clock, listStoredReps } = await startTestSession();
    await startRep();
    machines.stopAllMachines();
    await clock.advanceTime(5000);
    expect(await listStoredReps()).toMatchObject([{ athleteId: AMARA.id, status: 'valid' }]);
  });

  it('stores no rep if the athlete has not started', async () => {
    const { machines, pressArm, clock, listStoredReps } = await startTestSession();
    await pressArm();
    machines.stopAllMachines();
    await clock.advanceTime(5000);
    expect(await listStoredReps()).toEqual([]);
  });
});

describe('one lane', () => {
  it('is disarmed without the other', async () => {
    const { machineA, machineB, session, getLane } = await armTwoLanes();
    session.disarmLane(getLane().id);
    expect([machineA, machineB].map(getActivity)).toEqual(['idle', 'armed']);
  });

  it('is stopped by its fault without the other', async () => {
    const { machineA, machineB, getState, pressArm, clock } = await startTestSession(TWO_LANES);
    machineB.setCommandFault('arm', { kind: 'drop' });
    for (const { id } of getState().lanes) await pressArm(id);
    await clock.advanceTime(1000);
    expect([machineA, machineB].map(getActivity)).toEqual(['armed', 'idle']);
  });
});

describe('an unattended machine', () => {
  it('is stopped in the handler that leaves the control screen', async () => {
    const { machineA, pressArm, closeScreen } = await startTestSession();
    await pressArm();
    closeScreen();
    expect(getActivity(machineA)).toBe('idle');
  });

  it('is stopped in the handler that leaves the foreground', async () => {
    const { machineA, pressArm, device } = await startTestSession();
    await pressArm();
    device.isInForeground.setValue(false);
    expect(getActivity(machineA)).toBe('idle');
  });

  it('cannot be armed without a control screen', async () => {
    const { machineA, pressArm, closeScreen, clock } = await startTestSession();
    closeScreen();
    await clock.advanceTime(0);
    await pressArm();
    expect(listCommands(machineA)).not.toContain('configure');
  });

  it('cannot be armed in the background', async () => {
    const { machineA, pressArm, device, clock } = await startTestSession();
    device.isInForeground.setValue(false);
    await clock.advanceTime(0);
    await pressArm();
    expect(listCommands(machineA)).not.toContain('configure');
  });

  it('is disarmed after 120 s without a start', async () => {
    const { machineA, getLane, pressArm, clock } = await startTestSession();
    await pressArm();
    await clock.advanceTime(119_999);
    expect(getActivity(machineA)).toBe('armed');
    await clock.advanceTime(1);
    expect(getActivity(machineA)).toBe('idle');
    expect(getLane().fault).toBe('armExpired');
  });

  it('is not disarmed by the 120 s timeout during a run', async () => {
    const { machineA, pressArm, startRuns, clock } = await startTestSession();
    await pressArm();
    await clock.advanceTime(119_500);
    await startRuns();
    expect(getActivity(machineA)).toBe('recording');
  });
});
