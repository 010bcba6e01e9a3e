import { countDistinctLoads, MIN_DISTINCT_LOAD_COUNT } from '@/domain/profile';
import { joinDetails } from '@/domain/text';
import type { LoadSource } from '@/domain/training/load';
import type { Units } from '@/domain/units';
import type { ProfileDraft } from './profileDraft';

interface PlannedRun {
  loadKg: number | null;
  loadSource: LoadSource | null;
}

function describeNextRun(
  { runs, fit }: ProfileDraft,
  { loadKg, loadSource }: PlannedRun,
  units: Units,
): string {
  const prefix = fit ? 'Optional' : 'Next';
  if (loadKg === null) return prefix;
  const loadText = units.load.formatValue(loadKg);
  const replacedIndex = runs.map((run) => run.loadKg).lastIndexOf(loadKg);
  if (replacedIndex >= 0) return joinDetails([loadText, `Replaces run ${replacedIndex + 1}`]);
  return joinDetails([
    prefix,
    loadSource?.type === 'suggested' ? `${loadText} suggested` : loadText,
  ]);
}

/** Describes `nextRun` ("Next · 8.0 kg suggested") and each further run that a fit requires. */
export function describePlannedRuns(
  draft: ProfileDraft,
  nextRun: PlannedRun,
  units: Units,
): string[] {
  const laterRunCount = MIN_DISTINCT_LOAD_COUNT - countDistinctLoads(draft.points) - 1;
  const laterRunTexts = Array.from({ length: laterRunCount }, () => 'A heavier load');
  return [describeNextRun(draft, nextRun, units), ...laterRunTexts];
}
