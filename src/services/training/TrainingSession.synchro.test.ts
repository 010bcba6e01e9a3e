import {
  getActivity,
  getSettings,
  listCommands,
  SPRINT,
  startTestSession,
  SYNCHRO_SPRINT,
} from '@tests/support/machineControl';

const machineIds = ['lane-1', 'lane-2'];

function startSynchroSession() {
  return startTestSession({ exercises: [SYNCHRO_SPRINT, SPRINT], machineIds });
}

it('arms both machines with the same settings', async () => {
  const { machineA, machineB, pressArm } = await startSynchroSession();
  await pressArm();
  expect([machineA, machineB].map(getActivity)).toEqual(['armed', 'armed']);
  expect(getSettings(machineB)).toEqual(getSettings(machineA));
});

it('uses the overlap of both machines’ limits', async () => {
  const { machineB, getLane, clock } = await startSynchroSession();
  machineB.setLimits({ minLoadKg: 2, maxLoadKg: 60 });
  machineB.dropLink();
  await clock.advanceTime(1000);
  expect(getLane().loadRange).toEqual({ min: 2, max: 45 });
});

it('arms neither machine before both are configured', async () => {
  const { machineA, machineB, pressArm, clock } = await startSynchroSession();
  machineB.setCommandFault('configure', { kind: 'ignore' });
  await pressArm();
  await clock.advanceTime(5000);
  expect(listCommands(machineA)).toEqual(['stop', 'configure', 'stop']);
});

it('stops both machines when one refuses Arm', async () => {
  const { machineA, machineB, pressArm } = await startSynchroSession();
  machineB.setCommandFault('arm', { kind: 'refuse' });
  await pressArm();
  expect(listCommands(machineA)).toEqual(['stop', 'configure', 'arm', 'stop']);
});

it('stops the other machine and discards the rep when one loses its link', async () => {
  const { machineA, machineB, startRep, clock, listStoredReps } = await startSynchroSession();
  await startRep();
  machineB.powerOff();
  await clock.advanceTime(0);
  expect(getActivity(machineA)).toBe('idle');
  expect(await listStoredReps()).toMatchObject([{ status: 'discarded' }]);
});

it('stops the other machine when one never starts sending samples', async () => {
  const { machineA, machineB, pressArm, startRuns } = await startSynchroSession();
  await pressArm();
  machineB.setFaults({ isSilent: true });
  await startRuns();
  expect(getActivity(machineA)).toBe('idle');
});

it('stores one rep with both machine ids and the load per machine', async () => {
  const { recordRep, listStoredReps } = await startSynchroSession();
  await recordRep();
  expect(await listStoredReps()).toMatchObject([{ machineIds, loadKg: 8, status: 'valid' }]);
});

it('sums the forces after dropping each machine’s spikes', async () => {
  const { machineA, machineB, getLane, recordRep, clock } = await startSynchroSession();
  for (const machine of [machineA, machineB]) {
    machine.setLimits({ maxForceN: 150 });
    machine.dropLink();
  }
  await clock.advanceTime(1000);
  machineB.setFaults({ spike: 'force' });
  await recordRep();
  expect(getLane().lastResult?.rep.peakForceN).toBeGreaterThan(150);
  expect(getLane().lastResult?.rep.peakForceN).toBeLessThan(300);
});

it('asks for machine B when only A is connected', async () => {
  const { machineA, getLane, pressArm } = await startTestSession({ exercises: [SYNCHRO_SPRINT] });
  await pressArm();
  expect(getLane().problem).toEqual({ type: 'missingSynchroMachine', label: 'B' });
  expect(listCommands(machineA)).toEqual(['stop']);
});

it('splits into two lanes on an exercise for one machine', async () => {
  const { controls, getState } = await startSynchroSession();
  controls.selectExercise(SPRINT.id);
  expect(getState().lanes).toMatchObject(
    machineIds.map((id) => ({ machines: [{ id }], exercise: { id: SPRINT.id } })),
  );
});

it('joins the machines only after the other lane’s rep has ended', async () => {
  const { machineB, controls, getState, getLane, pressArm, startRuns, finishRuns } =
    await startTestSession({ exercises: [SPRINT, SYNCHRO_SPRINT], machineIds });
  await pressArm(getState().lanes[1]?.id);
  await startRuns();
  controls.selectExercise(SYNCHRO_SPRINT.id);
  expect(getActivity(machineB)).toBe('recording');
  expect(getLane().problem).toEqual({ type: 'synchroUnavailable' });
  await finishRuns();
  expect(getState()).toMatchObject({ lanes: [{ canArm: true }], reps: [{ status: 'valid' }] });
});
