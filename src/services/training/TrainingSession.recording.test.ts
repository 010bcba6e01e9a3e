import { decodeSamples } from '@/domain/samples';
import {
  AMARA,
  getActivity,
  JONAS,
  listCommands,
  startTestSession,
} from '@tests/support/machineControl';

describe('a lost link', () => {
  it('stores the rep once, as discarded', async () => {
    const { machineA, getLane, startRep, clock, listStoredReps } = await startTestSession();
    await startRep();
    machineA.powerOff();
    await clock.advanceTime(30_000);
    expect(getLane()).toMatchObject({ status: 'reconnecting', fault: 'linkLost' });
    expect(await listStoredReps()).toMatchObject([{ athleteId: AMARA.id, status: 'discarded' }]);
  });

  it('is assumed after 500 ms without samples', async () => {
    const { machineA, getLane, startRep, clock, listStoredReps } = await startTestSession({
      packetIntervalMillis: 20,
    });
    await startRep();
    machineA.setFaults({ isSilent: true });
    await clock.advanceTime(499);
    expect(getLane().status).toBe('recording');
    await clock.advanceTime(1);
    expect(getLane().status).toBe('reconnecting');
    expect(await listStoredReps()).toMatchObject([{ status: 'discarded' }]);
  });

  it('is followed by Stop on reconnection, and nothing is replayed', async () => {
    const { machineA, getLane, pressArm, clock } = await startTestSession();
    machineA.setFaults({ keepsLoadOnDisconnect: true });
    await pressArm();
    machineA.dropLink();
    await clock.advanceTime(30_000);
    expect(listCommands(machineA)).toEqual(['stop', 'configure', 'arm', 'stop']);
    expect([getActivity(machineA), getLane().status]).toEqual(['idle', 'idle']);
  });

  it('is never assumed to have removed the load', async () => {
    const { machineA, machines, pressArm, clock } = await startTestSession();
    await pressArm();
    machineA.powerOff();
    await clock.advanceTime(600_000);
    expect(machines.isAnyMachineLoaded.getValue()).toBe(true);
    expect(machines.state.getValue().unconfirmedStopMachineIds).toEqual(['lane-1']);
  });

  it('has a load warning that the coach can dismiss', async () => {
    const { machineA, machines, pressArm, clock } = await startTestSession();
    await pressArm();
    machineA.powerOff();
    await clock.advanceTime(0);
    machines.dismissLoadWarning();
    await clock.advanceTime(30_000);
    expect(machines.isAnyMachineLoaded.getValue()).toBe(false);
  });
});

describe('readings', () => {
  it('drop a spike before it is drawn or stored', async () => {
    const { machineA, getLane, recordRep, repositories } = await startTestSession();
    machineA.setFaults({ spike: 'force' });
    await recordRep();
    const rep = await repositories.reps.findRepWithSamples(getLane().lastResult!.rep.id);
    expect(machineA.faults.getValue().spike).toBeNull();
    expect(getLane().trace?.getFrame().maxima.forceN).toBeLessThan(200);
    expect(decodeSamples(rep!.samples).filter(({ forceN }) => forceN > 200)).toEqual([]);
  });

  it.each([
    [9, 'discarded'],
    [10, 'valid'],
  ])('of %i samples give a %s rep', async (sampleCount, status) => {
    const { recordRep, listStoredReps } = await startTestSession();
    await recordRep({ sampleCount });
    expect(await listStoredReps()).toMatchObject([{ status }]);
  });

  it('reach the trace without changing the session state', async () => {
    const { getState, getLane, startRep, clock } = await startTestSession();
    await startRep();
    const state = getState();
    await clock.advanceTime(2000);
    expect(getState()).toBe(state);
    expect(getLane().trace?.getFrame().distanceM).toBeGreaterThan(5);
  });
});

describe('a rep whose write fails', () => {
  async function recordUnsavedRep() {
    const context = await startTestSession();
    const createRep = jest.spyOn(context.repositories.reps, 'createRep');
    createRep.mockRejectedValue(new Error('database or disk is full'));
    await context.recordRep();
    return { ...context, restoreStorage: () => createRep.mockRestore() };
  }

  it('stays visible and is counted as unsaved', async () => {
    const { getState, getLane } = await recordUnsavedRep();
    expect(getState()).toMatchObject({ unsavedRepCount: 1, reps: [{ athleteId: AMARA.id }] });
    expect(getLane().lastResult?.rep.athleteId).toBe(AMARA.id);
  });

  it('is stored by a retry, with the reps recorded after it', async () => {
    const { getState, recordRep, restoreStorage, clock, listStoredReps } = await recordUnsavedRep();
    await recordRep();
    restoreStorage();
    await clock.advanceTime(3000);
    expect(await listStoredReps()).toMatchObject([
      { athleteId: AMARA.id },
      { athleteId: JONAS.id },
    ]);
    expect(getState().unsavedRepCount).toBe(0);
  });

  it('keeps the session from ending', async () => {
    const { training, session } = await recordUnsavedRep();
    await expect(training.endSession(session)).rejects.toThrow('disk is full');
    expect(training.state.getValue().currentSession).toBe(session);
  });
});
