import { isEqual } from 'es-toolkit';
import type { MachineLimits, MachineSettings } from '@/domain/machine';
import { findSettingsViolation } from '@/domain/machineSettings';
import { MachineError } from '@/interfaces/MachineLink';
import type { MachineDriver } from './MachineDriver';

function assertValidSettings(settings: MachineSettings, machineLimits: MachineLimits[]): void {
  for (const limits of machineLimits) {
    const violation = findSettingsViolation(settings, limits);
    if (violation !== null) throw new MachineError('invalidSettings', violation);
  }
}

/**
 * Validates `settings`, sends them to every machine and resolves with the confirmed settings.
 * A machine may confirm a lighter load, but not a heavier one, another mode, or other settings
 * than its synchro partner.
 */
export async function configureMachines(
  drivers: Pick<MachineDriver, 'configure'>[],
  settings: MachineSettings,
  machineLimits: MachineLimits[],
): Promise<MachineSettings> {
  assertValidSettings(settings, machineLimits);
  const responses = await Promise.all(drivers.map((driver) => driver.configure(settings)));
  const [confirmed] = responses;
  if (
    confirmed?.mode !== settings.mode ||
    confirmed.loadKg > settings.loadKg ||
    responses.some((response) => !isEqual(response, confirmed))
  ) {
    throw new MachineError(
      'refused',
      `confirmed ${JSON.stringify(responses)} instead of ${JSON.stringify(settings)}`,
    );
  }
  assertValidSettings(confirmed, machineLimits);
  return confirmed;
}
