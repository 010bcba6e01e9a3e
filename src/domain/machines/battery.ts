const LOW_BATTERY_PCT = 20;

/** `batteryPct` is null while the level is unknown. */
export function isBatteryLow(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
}
