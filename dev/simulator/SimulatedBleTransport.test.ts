import { buildSettings, createConnector, openLink } from '@tests/support/gatt';

async function scanMachines({ connector, clock }) {
  const ids = new Set();
  const errorCodes = [];
  connector.startScan({
    onMachine: ({ id }) => ids.add(id),
    onError: ({ code }) => errorCodes.push(code),
  });
  await clock.advanceTime(0);
  return { ids, errorCodes };
}

describe.each(['radioOff', 'permissionDenied', 'radioUnsupported'])('with %s', (radioState) => {
  it('fails a scan', async () => {
    const context = createConnector();
    context.simulator.setConditions({ radioState });

    expect(await scanMachines(context)).toEqual({ ids: new Set(), errorCodes: [radioState] });
  });

  it('fails a connection', async () => {
    const { simulator, connector } = createConnector();
    simulator.setConditions({ radioState });

    await expect(connector.connect('lane-1', jest.fn())).rejects.toMatchObject({
      code: radioState,
    });
  });
});

it('drops the connections when Bluetooth is turned off', async () => {
  const { simulator, clock, events } = await openLink();

  simulator.setConditions({ radioState: 'radioOff' });
  await clock.advanceTime(0);

  expect(events).toEqual([{ type: 'disconnected' }]);
});

it('finds nothing in an empty scan', async () => {
  const context = createConnector();
  context.simulator.setConditions({ isScanEmpty: true });

  expect(await scanMachines(context)).toEqual({ ids: new Set(), errorCodes: [] });
});

it('finds a machine that is powered on during a scan', async () => {
  const context = createConnector();
  const machine = context.simulator.getMachine('lane-2');
  machine.powerOff();
  const { ids } = await scanMachines(context);
  expect(ids).not.toContain('lane-2');

  machine.powerOn();
  await context.clock.advanceTime(0);

  expect(ids).toContain('lane-2');
});

it('gives a synchro pair one run that starts and ends together', async () => {
  const { connector, clock, events, armMachine } = await openLink({ isAutoStartEnabled: true });
  const partnerEvents = [];
  const partnerLink = await connector.connect('lane-2', (event) => partnerEvents.push(event));
  await partnerLink.configure(buildSettings());

  await Promise.all([armMachine(), partnerLink.arm(1)]);
  await clock.advanceTime(10_000);

  expect(events.at(-1)).toMatchObject({ activity: 'idle' });
  expect(partnerEvents).toEqual(events);
});
