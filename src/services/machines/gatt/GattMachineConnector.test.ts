import { createConnector, openLink } from '@tests/support/gatt';

function scanAdvertisement(advertisement) {
  const { simulator, connector } = createConnector();
  const onMachine = jest.fn();
  simulator.startScan = (_serviceUuid, listener) => listener.onAdvertisement(advertisement);
  connector.startScan({ onMachine, onError: jest.fn() });
  return onMachine.mock.calls.flat();
}

it('finds each machine with its type, and marks the newer generation as unsupported', async () => {
  const { connector, clock } = createConnector();
  const onMachine = jest.fn();

  connector.startScan({ onMachine, onError: jest.fn() });
  await clock.advanceTime(0);

  expect(onMachine.mock.calls.flat()).toEqual([
    { id: 'lane-1', name: 'Lane 1', type: 'sprint', isSupported: true },
    { id: 'lane-2', name: 'Lane 2', type: 'sprint', isSupported: true },
    { id: 'rack-1', name: 'Rack 1', type: 'strength', isSupported: true },
    { id: 'rack-2', name: 'Rack 2', type: 'strength', isSupported: true },
    { id: 'track-pro', name: 'Track Pro', type: 'sprint', isSupported: false },
  ]);
});

it('names a machine without a name after its type', () => {
  const machines = scanAdvertisement({
    deviceId: 'id',
    name: null,
    serviceData: Uint8Array.of(1, 1),
  });

  expect(machines).toMatchObject([{ name: 'Strength machine' }]);
});

it('ignores an advertisement without an identity', () => {
  expect(scanAdvertisement({ deviceId: 'id', name: 'Lane', serviceData: Uint8Array.of() })).toEqual(
    [],
  );
});

it('sends no command while connecting', async () => {
  const { machine } = await openLink();

  expect(machine.commandLog).toEqual([]);
});

it('disconnects from a newer-generation machine', async () => {
  const { connector, simulator } = createConnector();

  await expect(connector.connect('track-pro', jest.fn())).rejects.toMatchObject({
    code: 'unsupportedMachine',
  });
  expect(simulator.getMachine('track-pro').state.getValue().isConnected).toBe(false);
});

it('disconnects from a machine that does not answer', async () => {
  const { connector, simulator, clock } = createConnector();
  const machine = simulator.getMachine('lane-1');
  machine.setFaults({ isSilent: true });
  const outcome = connector.connect('lane-1', jest.fn()).catch(({ code }) => code);

  await clock.advanceTime(5000);

  expect(await outcome).toBe('timeout');
  expect(machine.state.getValue().isConnected).toBe(false);
});
