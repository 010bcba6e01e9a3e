import {
  connectMachines,
  createEnvironment,
  getActivity,
  listCommands,
  startServices,
} from '@tests/support/machineControl';
import type { MachineRegistry } from './MachineRegistry';

function findMachine(machines: MachineRegistry, machineId: string) {
  return machines.state.getValue().machines.find(({ id }) => id === machineId);
}

function listLabels(machines: MachineRegistry) {
  return machines.state.getValue().machines.map(({ label }) => label);
}

describe('scanning', () => {
  it('lists machines by name, with unsupported ones last', async () => {
    const { machines } = await connectMachines([]);
    expect(machines.state.getValue().machines.map(({ name }) => name)).toEqual([
      'Lane 1',
      'Lane 2',
      'Rack 1',
      'Rack 2',
      'Track Pro',
    ]);
  });

  it('ends after 10 s', async () => {
    const { machines, clock } = await startServices(await createEnvironment());
    await machines.startScan();
    await clock.advanceTime(9999);
    expect(machines.state.getValue().isScanning).toBe(true);
    await clock.advanceTime(1);
    expect(machines.state.getValue()).toMatchObject({ isScanning: false, hasScanned: true });
  });

  it('delays a sixth start until 30 s after the first', async () => {
    const { machines, connector, clock } = await startServices(await createEnvironment());
    const startScan = jest.spyOn(connector, 'startScan');
    for (let scanCount = 0; scanCount < 6; scanCount += 1) {
      machines.stopScan();
      await machines.startScan();
    }
    await clock.advanceTime(29_999);
    expect(startScan).toHaveBeenCalledTimes(5);
    await clock.advanceTime(1);
    expect(startScan).toHaveBeenCalledTimes(6);
  });

  it.each(['radioOff', 'permissionDenied', 'radioUnsupported'] as const)(
    'reports %s',
    async (radioState) => {
      const { machines, simulator } = await startServices(await createEnvironment());
      simulator.setConditions({ radioState });
      await machines.startScan();
      expect(machines.state.getValue()).toMatchObject({ radioState, isScanning: false });
    },
  );

  it('starts a requested scan once Bluetooth is turned on', async () => {
    const { machines, simulator, clock } = await startServices(await createEnvironment());
    simulator.setConditions({ radioState: 'radioOff' });
    await machines.startScan();
    simulator.setConditions({ radioState: 'ready' });
    await clock.advanceTime(0);
    expect(machines.state.getValue().machines).toHaveLength(5);
  });
});

describe('connecting', () => {
  it('reads the firmware, battery and limits', async () => {
    const { machines } = await connectMachines(['lane-1']);
    expect(findMachine(machines, 'lane-1')).toMatchObject({
      status: 'connected',
      firmware: '2.4.1',
      batteryPct: 86,
      limits: { maxLoadKg: 45 },
    });
  });

  it('stops a machine that is already armed', async () => {
    const { machines, machineA } = await connectMachines([]);
    machineA.armLocally();
    await machines.connectMachine('lane-1');
    expect(getActivity(machineA)).toBe('idle');
  });

  it('warns if the machine never confirms the first Stop', async () => {
    const { machines, machineA, clock } = await connectMachines([]);
    machineA.setCommandFault('stop', { kind: 'ignore', count: Infinity });
    const outcome = machines.connectMachine('lane-1').catch((error) => error.code);
    await clock.advanceTime(10_000);
    expect(await outcome).toBe('connectionFailed');
    expect(machines.state.getValue().unconfirmedStopMachineIds).toEqual(['lane-1']);
  });

  it('does not retry a first attempt that failed', async () => {
    const { machines, machineA, clock } = await connectMachines([]);
    machineA.powerOff();
    await expect(machines.connectMachine('lane-1')).rejects.toMatchObject({
      code: 'connectionFailed',
    });
    machineA.powerOn();
    await clock.advanceTime(60_000);
    expect(findMachine(machines, 'lane-1')?.status).toBe('disconnected');
  });

  it('refuses a newer-generation machine', async () => {
    const { machines } = await connectMachines([]);
    await expect(machines.connectMachine('track-pro')).rejects.toMatchObject({
      code: 'unsupportedMachine',
    });
  });

  it('closes a link that opens after the coach cancelled', async () => {
    const { machines, machineA, clock } = await connectMachines([], { latencyMillis: 20 });
    const connection = machines.connectMachine('lane-1');
    await clock.advanceTime(10);
    await machines.disconnectMachine('lane-1');
    await clock.advanceTime(5000);
    await connection;
    expect(machineA.state.getValue().isConnected).toBe(false);
  });

  it('succeeds without an error right after a cancelled attempt', async () => {
    const { machines, machineA, clock } = await connectMachines([], { latencyMillis: 20 });
    const cancelledConnection = machines.connectMachine('lane-1');
    await clock.advanceTime(10);
    await machines.disconnectMachine('lane-1');
    await Promise.all([
      cancelledConnection,
      machines.connectMachine('lane-1'),
      clock.advanceTime(5000),
    ]);
    expect(machineA.state.getValue().isConnected).toBe(true);
  });

  it('follows the battery level', async () => {
    const { machines, machineA, clock } = await connectMachines(['lane-1']);
    machineA.setBatteryLevel(12);
    await clock.advanceTime(0);
    expect(findMachine(machines, 'lane-1')?.batteryPct).toBe(12);
  });
});

describe('reconnecting', () => {
  it('backs off to one attempt per 8 s', async () => {
    const { machineA, connector, clock } = await connectMachines(['lane-1']);
    const lostAt = clock.now();
    const attemptTimesS: number[] = [];
    jest.spyOn(connector, 'connect').mockImplementation(async () => {
      attemptTimesS.push((clock.now() - lostAt) / 1000);
      throw new Error('the device is out of range');
    });
    machineA.dropLink();
    await clock.advanceTime(30_000);
    expect(attemptTimesS).toEqual([1, 3, 7, 15, 23]);
  });

  it('ends when the coach disconnects', async () => {
    const { machines, machineA, clock } = await connectMachines(['lane-1']);
    machineA.dropLink();
    await clock.advanceTime(0);
    await machines.disconnectMachine('lane-1');
    await clock.advanceTime(60_000);
    expect(machineA.state.getValue().isConnected).toBe(false);
  });

  it('gives no load warning for a machine that was disarmed', async () => {
    const { machines, machineA, clock } = await connectMachines(['lane-1']);
    machineA.powerOff();
    await clock.advanceTime(10_000);
    expect(machines.isAnyMachineLoaded.getValue()).toBe(false);
  });
});

describe('remembered machines', () => {
  it('are labelled A and B per type in the order of connection', async () => {
    const { machines } = await connectMachines(['lane-2', 'lane-1', 'rack-1']);
    expect(listLabels(machines)).toEqual(['B', 'A', 'A', null, null]);
  });

  it('keep swapped labels after a restart', async () => {
    const services = await connectMachines(['lane-1', 'lane-2', 'rack-1']);
    await services.machines.setLabel('lane-2', 'A');
    const { machines } = await startServices(services);
    expect(listLabels(machines)).toEqual(['B', 'A', 'A']);
  });

  it('are gone after a restart once forgotten', async () => {
    const services = await connectMachines(['lane-1']);
    await services.machines.forgetMachine('lane-1');
    const { machines } = await startServices(services);
    expect(machines.state.getValue().machines).toEqual([]);
  });
});

it('stops and disconnects every machine when it is disposed', async () => {
  const { machines, machineA, clock } = await connectMachines(['lane-1']);
  machines.dispose();
  await clock.advanceTime(60_000);
  expect(listCommands(machineA)).toEqual(['stop', 'stop']);
  expect(machineA.state.getValue().isConnected).toBe(false);
});
