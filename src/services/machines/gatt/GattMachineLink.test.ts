import { calculateRepMetrics } from '@/domain/repMetrics';
import { MACHINE_LIMITS } from '@dev/simulator/machineCatalog';
import { buildSettings, openLink, recordRun } from '@tests/support/gatt';

it('reads the type, firmware, battery level and limits', async () => {
  const { link } = await openLink();

  expect(await link.readDescription()).toEqual({
    type: 'sprint',
    firmware: '2.4.1',
    batteryPct: 86,
    limits: MACHINE_LIMITS.sprint,
  });
});

it('times out a read from a silent machine', async () => {
  const { link, machine, clock } = await openLink();
  machine.setFaults({ isSilent: true });
  const outcome = link.readDescription().catch(({ code }) => code);

  await clock.advanceTime(3000);

  expect(await outcome).toBe('timeout');
});

it('resolves Configure with the values that the machine holds', async () => {
  const { link, machine } = await openLink({ mtu: 23 });

  const confirmedSettings = await link.configure(buildSettings({ distanceM: 36.576 }));

  expect(confirmedSettings).toEqual(buildSettings({ distanceM: 36.58 }));
  expect(machine.state.getValue()).toMatchObject({ activity: 'idle', settings: confirmedSettings });
});

it('rejects a truncated confirmation of the settings', async () => {
  const { link } = await openLink({ mtu: 22 });

  await expect(link.configure(buildSettings())).rejects.toMatchObject({ code: 'invalidResponse' });
});

it('writes nothing when a setting does not fit', async () => {
  const { link, machine } = await openLink();

  await expect(link.configure(buildSettings({ loadKg: 400 }))).rejects.toMatchObject({
    code: 'invalidSettings',
  });
  expect(machine.commandLog).toEqual([]);
});

it('disarms the machine before stop returns', async () => {
  const { link, machine, armMachine } = await openLink();
  await armMachine();

  link.stop();

  expect(machine.state.getValue().activity).toBe('idle');
});

it('reports a rep from Arm to its end', async () => {
  const { getActivities } = await recordRun();

  expect(getActivities()).toEqual(['armed', 'recording', 'idle']);
});

it('delivers the same readings at the default MTU as at a large one', async () => {
  const runs = [await recordRun({ mtu: 23 }), await recordRun({ mtu: 247 })];

  const [defaultSpeeds, largeSpeeds] = runs.map(({ getSamples }) =>
    getSamples().map(({ speedMs }) => speedMs),
  );

  expect(defaultSpeeds.length).toBeGreaterThan(1500);
  expect(defaultSpeeds).toEqual(largeSpeeds);
});

it.each([1, 2, 3, 4, 5])(
  'keeps the peak speed of a rep with corrupted packets (seed %d)',
  async (seed) => {
    const cleanSamples = (await recordRun({ seed })).getSamples();
    const corruptedSamples = (await recordRun({ seed }, { corruptsPackets: true })).getSamples();

    const getPeakSpeed = (samples) => calculateRepMetrics(samples, buildSettings()).peakSpeedMs;

    expect(corruptedSamples.length).toBeLessThan(cleanSamples.length);
    expect(getPeakSpeed(corruptedSamples)).toBeCloseTo(getPeakSpeed(cleanSamples), 1);
  },
);

it('drops samples that an idle machine streams', async () => {
  const { link, machine, clock, getSamples } = await openLink();
  await link.stop();

  machine.streamWhileIdle();
  await clock.advanceTime(1000);

  expect(getSamples()).toEqual([]);
});

describe('after an Arm timed out', () => {
  async function timeOutArm() {
    const context = await openLink();
    context.machine.setCommandFault('arm', { kind: 'delay' });
    const outcome = context.armMachine(7).catch(({ code }) => code);
    await context.clock.advanceTime(1000);
    expect(await outcome).toBe('timeout');
    await context.link.stop();
    return context;
  }

  it('reports its late acknowledgement as a status', async () => {
    const { clock, events } = await timeOutArm();

    await clock.advanceTime(500);

    expect(events.at(-1)).toEqual({ type: 'status', activity: 'armed', armId: 7 });
  });

  it('reports idle again after the Stop that answers the late acknowledgement', async () => {
    const { clock, link, getActivities } = await timeOutArm();
    await clock.advanceTime(500);

    await link.stop();

    expect(getActivities().slice(-2)).toEqual(['armed', 'idle']);
  });

  it('ignores its late acknowledgement once a newer Arm was sent', async () => {
    const { clock, events, armMachine } = await timeOutArm();
    await armMachine(8);

    await clock.advanceTime(500);

    expect(events.at(-1)).toEqual({ type: 'status', activity: 'armed', armId: 8 });
  });
});

it('reports a change of battery level', async () => {
  const { machine, clock, events } = await openLink();

  machine.setBatteryLevel(12);
  await clock.advanceTime(0);

  expect(events).toEqual([{ type: 'battery', batteryPct: 12 }]);
});

it('reports a lost connection', async () => {
  const { machine, clock, events } = await openLink();

  machine.powerOff();
  await clock.advanceTime(0);

  expect(events).toEqual([{ type: 'disconnected' }]);
});

it('rejects a pending command when the connection is lost', async () => {
  const { link, machine } = await openLink();
  machine.setCommandFault('stop', { kind: 'drop' });
  const stopping = link.stop();

  machine.dropLink();

  await expect(stopping).rejects.toMatchObject({ code: 'disconnected' });
});

it('emits no event after a requested disconnection', async () => {
  const { link, machine, clock, events } = await openLink();
  machine.setBatteryLevel(12);

  await link.disconnect();
  await clock.advanceTime(1000);

  expect(events).toEqual([]);
});
