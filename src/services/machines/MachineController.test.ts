import type { MachineEvent } from '@/interfaces/MachineLink';
import { LOCAL_SETTINGS } from '@dev/simulator/machineCatalog';
import { connectMachines, getActivity } from '@tests/support/machineControl';

const SAMPLE = { timeS: 0, speedMs: 5, forceN: 80, powerW: 400 };

/** Captures each link's listener, to deliver events that the link itself would filter out. */
async function createController() {
  const services = await connectMachines([]);
  const connect = jest.spyOn(services.connector, 'connect');
  await services.machines.connectMachine('lane-1');
  const controller = services.machines.createController(['lane-1']);
  const onSamples = jest.fn();

  async function armMachine() {
    const recording = controller.recordRep(LOCAL_SETTINGS.sprint, onSamples);
    await services.clock.advanceTime(0);
    return { recording, armId: services.machineA.state.getValue().armId };
  }
  const emitOnFirstLink = (event: MachineEvent) => connect.mock.calls[0]![1](event);
  return { ...services, controller, onSamples, armMachine, emitOnFirstLink };
}

it('ignores the samples and the end of an earlier Arm', async () => {
  const { controller, onSamples, armMachine, emitOnFirstLink, clock } = await createController();
  const { armId } = await armMachine();
  controller.disarm();
  await clock.advanceTime(0);
  await armMachine();
  emitOnFirstLink({ type: 'samples', armId, samples: [SAMPLE] });
  emitOnFirstLink({ type: 'status', armId, activity: 'idle' });
  expect(onSamples).not.toHaveBeenCalled();
  expect(controller.state.getValue().status).toBe('armed');
});

it('ignores the events of an earlier connection', async () => {
  const { machineA, controller, armMachine, emitOnFirstLink, clock } = await createController();
  machineA.dropLink();
  await clock.advanceTime(1000);
  const { armId } = await armMachine();
  emitOnFirstLink({ type: 'status', armId, activity: 'idle' });
  emitOnFirstLink({ type: 'disconnected' });
  expect(controller.state.getValue().status).toBe('armed');
});

it('does not trust a Stop that was executed before the machine armed itself', async () => {
  const { machineA, machines, controller, clock } = await createController();
  machineA.setCommandFault('stop', { kind: 'delay', delayMillis: 300 });
  machines.stopAllMachines();
  machineA.setCommandFault('stop', { kind: 'ignore' });
  machineA.armLocally();
  await clock.advanceTime(500);
  expect([getActivity(machineA), controller.state.getValue().status]).toEqual([
    'armed',
    'stopping',
  ]);
});

it('wraps the Arm id from 255 to 1', async () => {
  const { controller, armMachine, clock } = await createController();
  for (let armCount = 0; armCount < 255; armCount += 1) {
    await armMachine();
    controller.disarm();
    await clock.advanceTime(0);
  }
  expect((await armMachine()).armId).toBe(1);
});

it('stops the machine when a recording reaches 200,000 samples', async () => {
  const { machineA, armMachine, emitOnFirstLink } = await createController();
  const { recording, armId } = await armMachine();
  for (let batchCount = 0; batchCount < 30; batchCount += 1) {
    emitOnFirstLink({ type: 'samples', armId, samples: Array(7000).fill(SAMPLE) });
  }
  expect(getActivity(machineA)).toBe('idle');
  expect((await recording)?.samples.length).toBe(200_000);
});
