import { dropSpikes } from '@/domain/machines/machineLimits';
import { calculateRepMetrics } from '@/domain/repMetrics';
import { buildSettings, createConnector, openLink, recordRun } from '@tests/support/gatt';
import { MACHINE_LIMITS } from './machineCatalog';

const getActivity = (machine) => machine.state.getValue().activity;

describe('firmware', () => {
  it('refuses an Arm whose settings a Stop has cleared', async () => {
    const { link } = await openLink();
    await link.configure(buildSettings());
    await link.stop();

    await expect(link.arm(1)).rejects.toMatchObject({ code: 'refused' });
  });

  it('refuses new settings while armed', async () => {
    const { link, armMachine } = await openLink();
    await armMachine();

    await expect(link.configure(buildSettings({ loadKg: 30 }))).rejects.toMatchObject({
      code: 'refused',
    });
  });

  it.each([
    { loadKg: 45.5 },
    { mode: 'isokinetic', maxSpeedMs: 1 },
    { mode: 'assisted', maxSpeedMs: null },
    { mode: 'assisted', maxSpeedMs: 15 },
    { mode: 'assisted', maxSpeedMs: 9, loadKg: 15.5 },
  ])('refuses %o', async (changes) => {
    const { link } = await openLink();

    await expect(link.configure(buildSettings(changes))).rejects.toMatchObject({ code: 'refused' });
  });

  it('streams 333 samples per second', async () => {
    const { machine, clock, armMachine, getSamples } = await openLink();
    await armMachine();

    machine.startRun();
    await clock.advanceTime(3000);

    expect(getSamples()).toHaveLength(1000);
  });

  it('ends the stream at Stop', async () => {
    const { link, machine, clock, armMachine, getSamples } = await openLink();
    await armMachine();
    machine.startRun();
    await clock.advanceTime(300);

    await link.stop();
    await armMachine(2);
    await clock.advanceTime(1000);

    expect(getSamples()).toHaveLength(100);
  });
});

describe('athlete', () => {
  it('starts 1 s after Arm by default', async () => {
    const { machine, clock, armMachine } = await openLink({ isAutoStartEnabled: true });
    await armMachine();
    await clock.advanceTime(999);
    expect(getActivity(machine)).toBe('armed');

    await clock.advanceTime(1);

    expect(getActivity(machine)).toBe('recording');
  });

  it.each([9, 8, 7].flatMap((speed) => [1, 2, 3].map((seed) => [speed, seed])))(
    'runs at exactly %d m/s after the codec (seed %d)',
    async (peakSpeedMs, seed) => {
      const { getSamples } = await recordRun({ seed }, { nextRun: { peakSpeedMs } });

      expect(calculateRepMetrics(getSamples(), buildSettings()).peakSpeedMs).toBe(peakSpeedMs);
    },
  );

  it('applies the options of the next run to that run only', async () => {
    const { machine, clock, armMachine, getSamples } = await recordRun(
      {},
      { nextRun: { sampleCount: 5 } },
    );
    expect(getSamples()).toHaveLength(5);

    await armMachine(2);
    machine.startRun();
    await clock.advanceTime(300);

    expect(getSamples()).toHaveLength(105);
  });
});

describe('faults', () => {
  it.each(['force', 'speed', 'power'])('sends exactly one %s spike', async (spike) => {
    const samples = (await recordRun({}, { spike })).getSamples();

    expect(dropSpikes(samples, MACHINE_LIMITS.sprint)).toHaveLength(samples.length - 1);
  });

  it.each([
    ['refuse', 'refused', 'idle'],
    ['ignore', 'timeout', 'idle'],
    ['drop', 'timeout', 'armed'],
    ['delay', 'timeout', 'armed'],
  ])('with the fault "%s", Arm fails as %s and the machine is %s', async (kind, code, activity) => {
    const { machine, clock, armMachine } = await openLink();
    machine.setCommandFault('arm', { kind });
    const outcome = armMachine().catch((error) => error.code);

    await clock.advanceTime(1000);

    expect([await outcome, getActivity(machine)]).toEqual([code, activity]);
  });

  it('fails only the requested number of commands', async () => {
    const { link, machine } = await openLink();
    machine.setCommandFault('stop', { kind: 'refuse', count: 2 });

    const outcomes = await Promise.allSettled([link.stop(), link.stop(), link.stop()]);

    expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'fulfilled']);
  });

  it.each([
    [false, 'dropLink', 'idle'],
    [true, 'dropLink', 'armed'],
    [true, 'powerOff', 'idle'],
  ])(
    'with keepsLoadOnDisconnect %s, %s leaves it %s',
    async (keepsLoadOnDisconnect, action, expected) => {
      const { machine, armMachine } = await openLink();
      machine.setFaults({ keepsLoadOnDisconnect });
      await armMachine();

      machine[action]();

      expect(getActivity(machine)).toBe(expected);
    },
  );

  it('stays armed from its own controls when the app connects', async () => {
    const { simulator, connector } = createConnector();
    const machine = simulator.getMachine('rack-1');
    machine.armLocally();

    await connector.connect('rack-1', jest.fn());

    expect(getActivity(machine)).toBe('armed');
  });

  it('sends nothing while silent, and stays connected', async () => {
    const { machine, events } = await recordRun({}, { isSilent: true });

    expect(events).toEqual([{ type: 'status', activity: 'armed', armId: 1 }]);
    expect(machine.state.getValue().isConnected).toBe(true);
  });
});
