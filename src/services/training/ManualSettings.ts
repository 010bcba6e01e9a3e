import type { Mode } from '@/domain/entities';
import type { VariableCurve } from '@/domain/training/load';
import type { RepPlanInput } from '@/domain/training/repPlan';

interface SettingsScope {
  athleteId: string;
  exerciseId: string;
  mode: Mode;
}

export type ManualValues = Pick<
  RepPlanInput,
  'manualLoadKg' | 'manualSpeedLimitMs' | 'confirmedSpeedLimitMs' | 'manualVariableCurve'
>;

function createKey({ athleteId, exerciseId, mode }: SettingsScope): string {
  return `${athleteId}:${exerciseId}:${mode}`;
}

/**
 * The values that the coach set during one session. A load or speed limit applies to one athlete,
 * exercise and mode. A variable curve is relative to the load, so it applies to the whole exercise.
 */
export class ManualSettings {
  private readonly athleteValues = new Map<string, ManualValues>();
  private readonly variableCurves = new Map<string, VariableCurve>();

  getValues(scope: SettingsScope): ManualValues {
    const manualVariableCurve = this.variableCurves.get(scope.exerciseId);
    return { ...this.athleteValues.get(createKey(scope)), manualVariableCurve };
  }

  mergeValues(scope: SettingsScope, { manualVariableCurve, ...values }: ManualValues): void {
    if (manualVariableCurve) this.variableCurves.set(scope.exerciseId, manualVariableCurve);
    const key = createKey(scope);
    this.athleteValues.set(key, { ...this.athleteValues.get(key), ...values });
  }
}
