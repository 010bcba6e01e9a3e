import type { Mode } from '@/domain/entities';
import { FIELD_LIMITS, type NumberRange } from '@/domain/fieldLimits';
import type { MachineLimits, MachineSettings } from './machine';
import { getLoadRange } from './machineLimits';

type NumericSetting = Exclude<keyof MachineSettings, 'mode' | 'category' | 'direction'>;

const REQUIRED_SETTINGS: Record<Mode, NumericSetting[]> = {
  resisted: [],
  isotonic: [],
  assisted: ['maxSpeedMs', 'distanceM'],
  isokinetic: ['maxSpeedMs'],
  variable: ['variableGainKgPerMps', 'thresholdSpeedMs'],
};

export function requiresSpeedLimit(mode: Mode): boolean {
  return REQUIRED_SETTINGS[mode].includes('maxSpeedMs');
}

/**
 * Checks every value that is sent to a machine, and returns the first violation or null.
 * Loads are magnitudes, so a negative load is outside the range of every mode.
 */
export function findSettingsViolation(
  settings: MachineSettings,
  limits: MachineLimits,
): string | null {
  const { mode } = settings;
  if (!limits.supportedModes.includes(mode)) return `mode ${mode} is not supported`;

  const missingName = REQUIRED_SETTINGS[mode].find((name) => settings[name] === null);
  if (missingName) return `${missingName} is required in mode ${mode}`;
  if (settings.reps !== null && !Number.isInteger(settings.reps)) {
    return `reps ${settings.reps} is not an integer`;
  }

  const loadRange = getLoadRange(limits, mode);
  const ranges: [NumericSetting, NumberRange][] = [
    ['loadKg', loadRange],
    ['eccentricLoadKg', loadRange],
    ['maxSpeedMs', { min: FIELD_LIMITS.maxSpeedMs.min, max: limits.maxSpeedMs }],
    ['variableGainKgPerMps', FIELD_LIMITS.variableGainKgPerMps],
    ['thresholdSpeedMs', { min: 0, max: limits.maxSpeedMs }],
    ['distanceM', FIELD_LIMITS.distanceM],
    ['reps', FIELD_LIMITS.reps],
  ];
  for (const [name, { min, max }] of ranges) {
    const value = settings[name];
    if (value !== null && (!Number.isFinite(value) || value < min || value > max)) {
      return `${name} ${value} is outside [${min}, ${max}]`;
    }
  }
  return null;
}
