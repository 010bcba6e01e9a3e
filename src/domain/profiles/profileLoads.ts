import { clamp } from 'es-toolkit';
import type { MachineLimits } from '@/domain/machines/machine';

interface ProfileTestProgress {
  bodyMassKg: number | null;
  /** The load of each run that the profile uses so far. */
  completedLoadsKg: readonly number[];
  limits: Pick<MachineLimits, 'minLoadKg' | 'maxLoadKg'>;
}

/** The load of each run as a fraction of body mass, from almost free to beyond half speed. */
const BODY_MASS_FRACTIONS = [0.03, 0.12, 0.23, 0.34, 0.44, 0.55];
/** A planned load this close to a completed one, as a fraction of body mass, adds little. */
const MIN_SPACING_FRACTION = 0.05;
const DEFAULT_BODY_MASS_KG = 65;

export const MAX_PROFILE_RUN_COUNT = BODY_MASS_FRACTIONS.length;

/** Returns the load for the next run of a profile test, or null if no further run is useful. */
export function suggestNextLoad({
  bodyMassKg,
  completedLoadsKg,
  limits,
}: ProfileTestProgress): number | null {
  if (completedLoadsKg.length >= MAX_PROFILE_RUN_COUNT) return null;
  // Scaling the plan down keeps a heavy athlete's loads distinct within the machine's maximum.
  const referenceMassKg = Math.min(
    bodyMassKg ?? DEFAULT_BODY_MASS_KG,
    limits.maxLoadKg / Math.max(...BODY_MASS_FRACTIONS),
  );
  const plannedLoadsKg = BODY_MASS_FRACTIONS.map((fraction) =>
    clamp(Math.round(fraction * referenceMassKg), limits.minLoadKg, limits.maxLoadKg),
  );
  const minSpacingKg = MIN_SPACING_FRACTION * referenceMassKg;
  const remainingLoadsKg = plannedLoadsKg.filter((plannedKg) =>
    completedLoadsKg.every((completedKg) => Math.abs(plannedKg - completedKg) > minSpacingKg),
  );
  const heaviestKg = Math.max(...completedLoadsKg);
  return remainingLoadsKg.find((loadKg) => loadKg > heaviestKg) ?? remainingLoadsKg[0] ?? null;
}
