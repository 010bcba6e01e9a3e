import { PROFILE_EXERCISE } from '@/domain/profiles/profileExercise';
import { buildSession } from '@tests/support/factories';
import {
  AMARA,
  connectMachines,
  controlSession,
  createEnvironment,
  getActivity,
  JONAS,
  listCommands,
  startServices,
  startTestSession,
  type TestSession,
} from '@tests/support/machineControl';

/** The first process keeps its own clock and radio, which never advance again. */
async function restartApp({ database, repositories }: TestSession) {
  return startServices({ ...(await createEnvironment()), database, repositories });
}

async function openProfile(context: TestSession, athleteIds = [AMARA.id]) {
  context.closeScreen();
  return controlSession(context, await context.training.openProfileSession(athleteIds));
}

describe('ending a session', () => {
  it('stops the machine and stores the rep in progress', async () => {
    const { machineA, training, session, startRep, listStoredReps } = await startTestSession();
    await startRep();
    await training.endSession(session);
    expect(getActivity(machineA)).toBe('idle');
    expect(await listStoredReps()).toHaveLength(1);
  });

  it('completes its record and leaves nothing to resume', async () => {
    const { training, session, getState, repositories } = await startTestSession();
    await training.endSession(session);
    await training.loadSessions();
    const record = await repositories.sessions.findSession(getState().session.id);
    expect(record).toMatchObject({ status: 'completed', endedAt: expect.any(String) });
    expect(training.state.getValue()).toEqual({ currentSession: null, resumableSession: null });
  });

  it('refuses Arm afterwards', async () => {
    const { machineA, training, session, pressArm } = await startTestSession();
    await training.endSession(session);
    await pressArm();
    expect(listCommands(machineA)).not.toContain('configure');
  });

  it('waits for the control screen to close when a pulled change ended it', async () => {
    const { machineA, training, getState, pressArm, closeScreen, repositories, clock } =
      await startTestSession();
    await pressArm();
    await repositories.sessions.updateSession(getState().session.id, { status: 'completed' });
    await clock.advanceTime(0);
    expect(getActivity(machineA)).toBe('armed');
    closeScreen();
    await clock.advanceTime(0);
    expect(training.state.getValue().currentSession).toBeNull();
  });
});

describe('after a crash', () => {
  async function crashDuringSecondRep() {
    const context = await startTestSession();
    await context.recordRep();
    await context.startRep();
    return { ...(await restartApp(context)), ...context.getState() };
  }

  it('offers the session without using the radio', async () => {
    const { training, machines, session } = await crashDuringSecondRep();
    expect(training.state.getValue().resumableSession?.id).toBe(session.id);
    expect(machines.state.getValue().radioState).toBe('unknown');
  });

  it('resumes disarmed, with every finished rep and the next athlete', async () => {
    const { machineA, training, clock } = await crashDuringSecondRep();
    machineA.armLocally();
    await training.resumeSession();
    await clock.advanceTime(5000);
    expect(listCommands(machineA)).toEqual(['stop']);
    expect(training.state.getValue().currentSession?.state.getValue()).toMatchObject({
      reps: [{ athleteId: AMARA.id }],
      lanes: [{ status: 'idle', athlete: { id: JONAS.id } }],
    });
  });

  it('abandons the session at the time of its last rep', async () => {
    const { training, repositories, session, reps } = await crashDuringSecondRep();
    await training.abandonSession();
    const record = await repositories.sessions.findSession(session.id);
    expect(record).toMatchObject({ status: 'abandoned', endedAt: reps[0]?.recordedAt });
  });

  it('does not offer another tablet’s active session', async () => {
    const { training, repositories } = await connectMachines([]);
    await repositories.sessions.createSession(buildSession({ status: 'active', endedAt: null }));
    await training.loadSessions();
    expect(training.state.getValue().resumableSession).toBeNull();
  });
});

describe('a control screen', () => {
  it('keeps the device awake while it is open', async () => {
    const { device, closeScreen } = await startTestSession();
    expect(device.isKeptAwake).toBe(true);
    closeScreen();
    expect(device.isKeptAwake).toBe(false);
  });

  it('stays open when the previous one closes late', async () => {
    const { training, closeScreen } = await startTestSession();
    training.openControlScreen(await training.openProfileSession([AMARA.id]));
    closeScreen();
    expect(training.isControlScreenOpen.getValue()).toBe(true);
  });

  it('does not allow Arm for a minimised session', async () => {
    const context = await startTestSession();
    await openProfile(context);
    await context.pressArm();
    expect(listCommands(context.machineA)).not.toContain('configure');
  });
});

describe('a profile session', () => {
  it('is not stored before its first run', async () => {
    const { getState, repositories } = await openProfile(await startTestSession());
    expect(await repositories.sessions.findSession(getState().session.id)).toBeNull();
  });

  it('runs a squad in rounds of rising loads', async () => {
    const { recordRep, listStoredReps } = await openProfile(await startTestSession(), [
      AMARA.id,
      JONAS.id,
    ]);
    for (let runCount = 0; runCount < 4; runCount += 1) await recordRep();
    expect(await listStoredReps()).toMatchObject([
      { athleteId: AMARA.id, loadKg: 2, exerciseId: PROFILE_EXERCISE.id },
      { athleteId: JONAS.id, loadKg: 2 },
      { athleteId: AMARA.id, loadKg: 10 },
      { athleteId: JONAS.id, loadKg: 8 },
    ]);
  });

  it('applies the stepper’s load to one run', async () => {
    const { controls, getLane, recordRep } = await openProfile(await startTestSession());
    controls.setLoad(0);
    await recordRep();
    expect(getLane().lastResult?.rep.loadKg).toBe(0);
    expect(getLane()).toMatchObject({ loadKg: 10, loadSource: { type: 'suggested' } });
  });

  it('suggests a fourth load after three loads were each run twice', async () => {
    const { controls, getLane, recordRep } = await openProfile(await startTestSession());
    for (const loadKg of [2, 2, 10, 10, 18, 18]) {
      controls.setLoad(loadKg);
      await recordRep();
    }
    expect(getLane().loadKg).toBe(27);
  });

  it('reopens with its runs after a restart', async () => {
    const context = await openProfile(await startTestSession());
    await context.recordRep();
    const { training } = await restartApp(context);
    await training.openProfileSession([JONAS.id]);
    const session = await training.openProfileSession([AMARA.id]);
    expect(session.state.getValue().reps).toHaveLength(1);
  });

  it('starts empty after the previous one was completed', async () => {
    const { training, session, recordRep } = await openProfile(await startTestSession());
    await recordRep();
    await training.endSession(session);
    expect((await training.openProfileSession([AMARA.id])).state.getValue().reps).toEqual([]);
  });

  it('leaves the minimised training session usable', async () => {
    const context = await startTestSession();
    const profile = await openProfile(context);
    await profile.recordRep();
    await context.training.endSession(profile.session);
    const { recordRep, listStoredReps } = controlSession(context, context.session);
    await recordRep();
    expect(await listStoredReps()).toMatchObject([{ athleteId: AMARA.id, loadKg: 8 }]);
  });
});
