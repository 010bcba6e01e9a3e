import type { Rep } from './entities';

export type TrendMetric = 'peakSpeedMs' | 'peakForceN' | 'peakPowerW' | 'finishTimeS';

/**
 * Returns the percentage change of `metric` to the last of `reps` (oldest first) from the first
 * with the same mode, load and side. Across loads, a change would measure the load.
 */
export function calculateTrendChangePct(reps: readonly Rep[], metric: TrendMetric): number | null {
  const latest = reps.at(-1);
  if (!latest) return null;
  const baseline = reps
    .slice(0, -1)
    .find(
      (rep) =>
        rep.mode === latest.mode &&
        rep.loadKg === latest.loadKg &&
        rep.bodySide === latest.bodySide &&
        rep[metric] !== null,
    );
  const baselineValue = baseline?.[metric];
  const latestValue = latest[metric];
  return baselineValue && latestValue !== null ? (latestValue / baselineValue - 1) * 100 : null;
}

/** Returns "+7.7%", "−0.4%" or "0.0%". */
export function formatChangePct(changePct: number): string {
  const magnitude = Math.abs(changePct).toFixed(1);
  const sign = changePct < 0 ? '−' : '+';
  return `${Number(magnitude) === 0 ? '' : sign}${magnitude}%`;
}
