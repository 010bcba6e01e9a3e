import { LOCAL_SETTINGS, MACHINE_LIMITS } from '@dev/simulator/machineCatalog';
import type { MachineSettings } from './machine';
import { findSettingsViolation } from './machineSettings';

const ASSISTED = { mode: 'assisted', loadKg: 5, eccentricLoadKg: 5, maxSpeedMs: 10 } as const;

function findViolation(changes: Partial<MachineSettings>) {
  return findSettingsViolation({ ...LOCAL_SETTINGS.sprint, ...changes }, MACHINE_LIMITS.sprint);
}

it.each([{ loadKg: 0 }, { loadKg: 45 }, ASSISTED])('accepts %p', (changes) => {
  expect(findViolation(changes)).toBeNull();
});

it.each<[string, Partial<MachineSettings>]>([
  ['mode isokinetic is not supported', { mode: 'isokinetic', maxSpeedMs: 1 }],
  ['loadKg NaN is outside [0, 45]', { loadKg: NaN }],
  ['loadKg -5 is outside [0, 45]', { loadKg: -5 }],
  ['loadKg 45.5 is outside [0, 45]', { loadKg: 45.5 }],
  ['loadKg 20 is outside [0, 15]', { ...ASSISTED, loadKg: 20 }],
  ['eccentricLoadKg 50 is outside [0, 45]', { eccentricLoadKg: 50 }],
  ['maxSpeedMs 15 is outside [0.05, 14]', { ...ASSISTED, maxSpeedMs: 15 }],
  ['maxSpeedMs is required in mode assisted', { ...ASSISTED, maxSpeedMs: null }],
  ['distanceM is required in mode assisted', { ...ASSISTED, distanceM: null }],
  ['distanceM Infinity is outside [1, 200]', { distanceM: Infinity }],
  ['variableGainKgPerMps is required in mode variable', { mode: 'variable' }],
  ['reps 2.5 is not an integer', { reps: 2.5 }],
])('reports that %s', (expectedViolation, changes) => {
  expect(findViolation(changes)).toBe(expectedViolation);
});
