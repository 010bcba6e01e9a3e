import type { LoadSource } from './load';
import type { ProfileDraft } from './profileDraft';
import { joinDetails } from './text';
import type { Units } from './units';

interface PlannedRun {
  loadKg: number | null;
  loadSource: LoadSource | null;
}

/** Returns "Optional · 28.0 kg suggested" or "8.0 kg · Replaces run 2"; null without a load. */
export function describeNextRun(
  { runs, fit }: ProfileDraft,
  { loadKg, loadSource }: PlannedRun,
  units: Units,
): string | null {
  if (loadKg === null) return null;
  const loadText = units.load.formatValue(loadKg);
  const replacedIndex = runs.map((run) => run.loadKg).lastIndexOf(loadKg);
  if (replacedIndex >= 0) return joinDetails([loadText, `Replaces run ${replacedIndex + 1}`]);
  const suffix = loadSource?.type === 'suggested' ? ' suggested' : '';
  return joinDetails([fit ? 'Optional' : 'Next', loadText + suffix]);
}
