import { isEqualWith } from 'es-toolkit';
import type { MachineLimits, MachineSettings } from '@/domain/machines/machine';
import { findSettingsViolation } from '@/domain/machines/machineSettings';
import { MachineError } from '@/interfaces/MachineLink';
import type { MachineDriver } from './MachineDriver';

/** A machine confirms numbers at the resolution of its protocol. */
const CONFIRMATION_TOLERANCE = 0.01;

function isConfirmation(response: MachineSettings, settings: MachineSettings): boolean {
  return isEqualWith(response, settings, (first: unknown, second: unknown) =>
    typeof first === 'number' && typeof second === 'number'
      ? Math.abs(first - second) < CONFIRMATION_TOLERANCE
      : undefined,
  );
}

/**
 * Validates `settings`, sends them to every machine and resolves with the confirmed settings.
 * It rejects if a machine confirms anything else, because the coach has not agreed to that.
 */
export async function configureMachines(
  drivers: Pick<MachineDriver, 'configure'>[],
  settings: MachineSettings,
  machineLimits: MachineLimits[],
): Promise<MachineSettings> {
  for (const limits of machineLimits) {
    const violation = findSettingsViolation(settings, limits);
    if (violation !== null) throw new MachineError('invalidSettings', violation);
  }
  const responses = await Promise.all(drivers.map((driver) => driver.configure(settings)));
  const [confirmed] = responses;
  if (!confirmed || !responses.every((response) => isConfirmation(response, settings))) {
    throw new MachineError(
      'refused',
      `confirmed ${JSON.stringify(responses)} instead of ${JSON.stringify(settings)}`,
    );
  }
  return confirmed;
}
