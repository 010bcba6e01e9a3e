import { clamp, round } from 'es-toolkit';
import { linearRegression, linearRegressionLine, rSquared } from 'simple-statistics';
import type { ProfileFit, ProfilePoint } from './entities';
import type { Units } from './units';

export type LoadSpeedPoint = Pick<ProfilePoint, 'loadKg' | 'peakSpeedMs'>;
type ProfileWarning = 'nonPositiveSlope' | 'poorFit' | 'narrowLoadSpan';

export const MIN_DISTINCT_LOAD_COUNT = 3;

const MIN_R2 = 0.9;
const MIN_LOAD_SPAN_KG = 10;

/** Turns 0.09999999999999999 into 0.1, and the ±1e-17 or -0 slope of equal speeds into 0. */
function removeFloatError(value: number): number {
  return round(value, 10) + 0;
}

export function countDistinctLoads(points: readonly LoadSpeedPoint[]): number {
  return new Set(points.map((point) => point.loadKg)).size;
}

/** Fits `speed = v0 − slope × load`; null under `MIN_DISTINCT_LOAD_COUNT` distinct loads. */
export function fitProfile(points: readonly LoadSpeedPoint[]): ProfileFit | null {
  if (countDistinctLoads(points) < MIN_DISTINCT_LOAD_COUNT) return null;
  const pairs = points.map((point) => [point.loadKg, point.peakSpeedMs]);
  const line = linearRegression(pairs);
  const slope = removeFloatError(-line.m);
  // R² is 0 / 0 when every speed is equal.
  const r2 = slope === 0 ? 0 : rSquared(pairs, linearRegressionLine(line));
  return {
    slope,
    v0: removeFloatError(line.b),
    l0: slope > 0 ? removeFloatError(line.b / -line.m) : null,
    r2: clamp(removeFloatError(r2), 0, 1),
  };
}

/** Returns the peak speed on the fitted line at `loadKg`; negative beyond `l0`. */
export function predictSpeed({ v0, slope }: ProfileFit, loadKg: number): number {
  return v0 - slope * loadKg;
}

export function listProfileWarnings(
  fit: ProfileFit,
  points: readonly LoadSpeedPoint[],
): ProfileWarning[] {
  const loads = points.map((point) => point.loadKg);
  const warnings: ProfileWarning[] = [];
  if (fit.slope <= 0) warnings.push('nonPositiveSlope');
  if (fit.r2 < MIN_R2) warnings.push('poorFit');
  if (Math.max(...loads) - Math.min(...loads) < MIN_LOAD_SPAN_KG) warnings.push('narrowLoadSpan');
  return warnings;
}

export function describeProfileWarning(warning: ProfileWarning, units: Units): string {
  switch (warning) {
    case 'nonPositiveSlope':
      return 'Speed does not fall as the load rises, so this profile cannot prescribe loads.';
    case 'poorFit':
      return `The runs do not lie close to a line (R² under ${MIN_R2}). Repeat or leave out the odd one.`;
    case 'narrowLoadSpan':
      return `The loads span less than ${units.load.formatValue(MIN_LOAD_SPAN_KG)}. A heavier run makes the profile more reliable.`;
  }
}
