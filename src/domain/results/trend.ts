import type { Rep } from '@/domain/entities';
import { getTotalLoad } from '@/domain/profiles/profileDeviation';

export type TrendMetric = 'peakSpeedMs' | 'peakForceN' | 'peakPowerW' | 'finishTimeS';

/** Returns the load of all machines, negative when it assists. */
export function getSignedLoad(rep: Rep): number {
  return rep.mode === 'assisted' ? -getTotalLoad(rep) : getTotalLoad(rep);
}

function haveSameConditions(first: Rep, second: Rep): boolean {
  return (
    first.mode === second.mode &&
    getTotalLoad(first) === getTotalLoad(second) &&
    first.bodySide === second.bodySide &&
    first.exerciseDistanceM === second.exerciseDistanceM
  );
}

/**
 * Returns the percentage change of `metric` to the last of `reps` (oldest first) from the first
 * under the same conditions. Otherwise the change would measure the conditions, not the athlete.
 */
export function calculateTrendChangePct(reps: readonly Rep[], metric: TrendMetric): number | null {
  const latest = reps.at(-1);
  if (!latest) return null;
  const baseline = reps
    .slice(0, -1)
    .find((rep) => haveSameConditions(rep, latest) && rep[metric] !== null);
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
