import {
  AMARA,
  controlSession,
  getActivity,
  ISOKINETIC_SQUAT,
  JONAS,
  LUCA,
  MEI,
  SPRINT,
  startTestSession,
} from '@tests/support/machineControl';

const SQUAD = { athletes: [AMARA, JONAS, MEI, LUCA], machineIds: ['lane-1', 'lane-2'] };

describe('after a rep', () => {
  it('advances to the next athlete and their load without arming', async () => {
    const { machineA, getLane, recordRep } = await startTestSession();
    await recordRep();
    expect(getLane()).toMatchObject({ status: 'idle', athlete: { id: JONAS.id }, loadKg: 7 });
    expect(getActivity(machineA)).toBe('idle');
  });

  it('keeps the result under the athlete who ran', async () => {
    const { getLane, recordRep } = await startTestSession();
    await recordRep();
    expect(getLane().lastResult?.rep.athleteId).toBe(AMARA.id);
  });

  it('adds the athlete to whom it is moved to the squad', async () => {
    const { getState, getLane, recordRep, repositories, clock } = await startTestSession();
    await recordRep();
    await repositories.athletes.createAthlete(MEI);
    await repositories.reps.moveRep(getLane().lastResult!.rep.id, MEI);
    await clock.advanceTime(0);
    expect(getState().athletes.at(-1)?.name).toBe('Mei Tanaka');
  });

  it('returns to the first athlete after the last', async () => {
    const { getLane, recordRep } = await startTestSession();
    await recordRep();
    await recordRep();
    expect(getLane().athlete?.id).toBe(AMARA.id);
  });

  it('stays on the athlete when advancing is off', async () => {
    const { session, getLane, recordRep } = await startTestSession();
    session.setAutoAdvance(false);
    await recordRep();
    expect(getLane().athlete?.id).toBe(AMARA.id);
  });

  it('stays on the athlete when the rep was discarded', async () => {
    const { getLane, recordRep } = await startTestSession();
    await recordRep({ sampleCount: 5 });
    expect(getLane().athlete?.id).toBe(AMARA.id);
  });
});

describe('two lanes', () => {
  it('split the squad', async () => {
    const { getState } = await startTestSession(SQUAD);
    expect(getState().lanes.map((lane) => lane.queueAthleteIds)).toEqual([
      [AMARA.id, MEI.id],
      [JONAS.id, LUCA.id],
    ]);
  });

  it('record at once, each for its own athlete', async () => {
    const { getState, pressArm, startRuns, finishRuns, listStoredReps } =
      await startTestSession(SQUAD);
    for (const { id } of getState().lanes) await pressArm(id);
    await startRuns();
    await finishRuns();
    const reps = await listStoredReps();
    expect(reps.map((rep) => [rep.machineIds, rep.athleteId, rep.loadKg]).sort()).toEqual([
      [['lane-1'], AMARA.id, 8],
      [['lane-2'], JONAS.id, 7],
    ]);
  });

  it('skip within their own queue', async () => {
    const { controls, getLane } = await startTestSession(SQUAD);
    controls.skipAthlete();
    expect(getLane()).toMatchObject({ athlete: { id: MEI.id }, nextAthleteId: AMARA.id });
  });

  it('hand an athlete over to the lane that is armed for them', async () => {
    const { controls, getState, pressArm } = await startTestSession(SQUAD);
    controls.selectAthlete(JONAS.id);
    await pressArm();
    expect(getState().lanes[1]).toMatchObject({
      athlete: { id: LUCA.id },
      queueAthleteIds: [LUCA.id],
    });
  });

  it('are never armed for the same athlete', async () => {
    const { machineB, getState, pressArm } = await startTestSession({
      ...SQUAD,
      athletes: [AMARA],
    });
    await Promise.all(getState().lanes.map(({ id }) => pressArm(id)));
    expect(getState().lanes[1]?.problem).toEqual({ type: 'athleteArmedElsewhere' });
    expect(getActivity(machineB)).toBe('idle');
  });

  it('apply a change to the focused lane only', async () => {
    const { session, controls, getState } = await startTestSession(SQUAD);
    const [firstLane, secondLane] = getState().lanes;
    session.focusLane(secondLane!.id);
    controls.stepLoad(2);
    expect(getState().lanes[0]).toBe(firstLane);
    expect(getState().lanes[1]?.loadKg).toBe(8);
  });

  it('each start on an exercise for their machine type', async () => {
    const { getState } = await startTestSession({
      exercises: [ISOKINETIC_SQUAT, SPRINT],
      machineIds: ['lane-1', 'rack-1'],
    });
    expect(getState().lanes).toMatchObject([
      { machines: [{ id: 'lane-1' }], exercise: { id: SPRINT.id } },
      { machines: [{ id: 'rack-1' }], exercise: { id: ISOKINETIC_SQUAT.id } },
    ]);
  });

  it('pass the focus to the machine type that an exercise needs', async () => {
    const { controls, getLane } = await startTestSession({
      exercises: [SPRINT, ISOKINETIC_SQUAT],
      machineIds: ['lane-1', 'rack-1'],
    });
    controls.selectExercise(ISOKINETIC_SQUAT.id);
    expect(getLane()).toMatchObject({ machines: [{ id: 'rack-1' }], canArm: true });
  });

  it('add a latecomer to the shorter queue', async () => {
    const { session, getState, repositories } = await startTestSession({
      ...SQUAD,
      athletes: [AMARA, JONAS, MEI],
    });
    await repositories.athletes.createAthlete(LUCA);
    await session.addAthletes([LUCA.id]);
    expect(getState().lanes[1]?.queueAthleteIds).toEqual([JONAS.id, LUCA.id]);
  });
});

describe('machines during a session', () => {
  it('add a lane when connected, without disturbing an armed lane', async () => {
    const { machines, getState, pressArm } = await startTestSession();
    await pressArm();
    await machines.connectMachine('lane-2');
    expect(getState().lanes).toMatchObject([
      { status: 'armed', athlete: { id: AMARA.id } },
      { status: 'idle', athlete: { id: JONAS.id } },
    ]);
  });

  it('pass their queue to the other lane when disconnected', async () => {
    const { machines, getLane } = await startTestSession(SQUAD);
    await machines.disconnectMachine('lane-1');
    expect(getLane().machines).toMatchObject([{ id: 'lane-2' }]);
    expect(getLane().queueAthleteIds).toHaveLength(4);
  });

  it('leave a lane that asks for a machine when the last is disconnected', async () => {
    const { machines, controls, getState } = await startTestSession();
    controls.selectAthlete(JONAS.id);
    await machines.disconnectMachine('lane-1');
    expect(getState().lanes).toMatchObject([
      { status: 'disconnected', athlete: { id: JONAS.id }, problem: { type: 'missingMachine' } },
    ]);
  });

  it('get no lane if they were left out at set-up', async () => {
    const context = await startTestSession(SQUAD);
    const session = await context.training.startSession({
      name: null,
      athleteIds: [AMARA.id],
      exerciseIds: [SPRINT.id],
      machineIds: ['lane-2'],
    });
    const { getState } = controlSession(context, session);
    expect(getState().lanes).toMatchObject([{ machines: [{ id: 'lane-2' }] }]);
  });
});
