import type { MachineLimits, MachineSettings } from '@/domain/machines/machine';

/** The firmware's own check. It is independent of the app's, so that tests notice a gap in that. */
export function areSettingsAccepted(settings: MachineSettings, limits: MachineLimits): boolean {
  const { mode, loadKg, eccentricLoadKg, maxSpeedMs, distanceM } = settings;
  if (!limits.supportedModes.includes(mode) || eccentricLoadKg > limits.maxLoadKg) return false;
  if (maxSpeedMs !== null && (maxSpeedMs === 0 || maxSpeedMs > limits.maxSpeedMs)) return false;
  if (mode !== 'assisted') return loadKg >= limits.minLoadKg && loadKg <= limits.maxLoadKg;
  const isBounded = maxSpeedMs !== null && distanceM !== null;
  return isBounded && loadKg >= limits.minAssistanceKg && loadKg <= limits.maxAssistanceKg;
}
