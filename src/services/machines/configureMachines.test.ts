import type { MachineSettings } from '@/domain/machines/machine';
import { LOCAL_SETTINGS, MACHINE_LIMITS } from '@dev/simulator/machineCatalog';
import { configureMachines } from './configureMachines';

const SETTINGS = LOCAL_SETTINGS.sprint;

function createDriver(changes: Partial<MachineSettings> = {}) {
  return { configure: jest.fn(async (settings: MachineSettings) => ({ ...settings, ...changes })) };
}

it('sends nothing if the settings exceed either machine’s limits', async () => {
  const driver = createDriver();
  const machineLimits = [MACHINE_LIMITS.sprint, { ...MACHINE_LIMITS.sprint, maxLoadKg: 10 }];
  await expect(configureMachines([driver, driver], SETTINGS, machineLimits)).rejects.toMatchObject({
    code: 'invalidSettings',
  });
  expect(driver.configure).not.toHaveBeenCalled();
});

it('returns a value that the machine rounded', async () => {
  const settings = await configureMachines([createDriver({ distanceM: 30.004 })], SETTINGS, [
    MACHINE_LIMITS.sprint,
  ]);
  expect(settings.distanceM).toBe(30.004);
});

it.each<[string, Partial<MachineSettings>[]]>([
  ['a heavier load', [{ loadKg: 21 }]],
  ['a heavier eccentric load', [{ eccentricLoadKg: 21 }]],
  ['a speed limit that was not sent', [{ maxSpeedMs: 1 }]],
  ['a longer distance', [{ distanceM: 31 }]],
  ['another direction', [{ direction: 'toward' }]],
  ['another mode', [{ mode: 'variable' }]],
  ['different loads on a synchro pair', [{}, { loadKg: 19 }]],
])('rejects a confirmation of %s', async (_, changes) => {
  const result = configureMachines(changes.map(createDriver), SETTINGS, [MACHINE_LIMITS.sprint]);
  await expect(result).rejects.toMatchObject({ code: 'refused' });
});
