import { clamp } from 'es-toolkit';
import type { BodySide, Mode } from '@/domain/entities';
import { LOAD_STEP_KG, roundLoad, type VariableCurve } from '@/domain/training/load';
import type { Lane } from './Lane';
import type { ManualValues } from './ManualSettings';
import { listLaneMachines, planLane, type SessionContext } from './planLane';
import type { LanePlan } from './sessionState';

interface Dependencies {
  getContext: () => SessionContext;
  onChange: () => void;
}

/**
 * Changes the plan of the focused lane. No change applies load: an armed lane is disarmed first
 * and needs a new Arm, and a recording lane ignores the change.
 */
export class LaneControls {
  constructor(private readonly dependencies: Dependencies) {}

  selectAthlete(athleteId: string): void {
    if (athleteId === this.lane.athleteId) return;
    this.applyChange((lane) => (lane.athleteId = athleteId));
  }

  /** Selects the next athlete of the lane's queue. */
  skipAthlete(): void {
    const athleteId = this.dependencies.getContext().lanes.queues.findNextAthleteId(this.lane);
    if (athleteId !== null) this.selectAthlete(athleteId);
  }

  /** An exercise for another machine type moves the focus to a lane of that type, if there is one. */
  selectExercise(exerciseId: string): void {
    this.focusCompatibleLane(exerciseId);
    if (exerciseId === this.lane.exerciseId) return;
    this.applyChange((lane) => lane.setExercise(exerciseId));
  }

  selectMode(mode: Mode): void {
    const { mode: currentMode, availableModes } = this.plan;
    if (mode === currentMode || !availableModes.includes(mode)) return;
    this.applyChange((lane) => (lane.mode = mode));
  }

  selectBodySide(bodySide: BodySide | null): void {
    if (bodySide === this.lane.bodySide) return;
    this.applyChange((lane) => (lane.bodySide = bodySide));
  }

  /** Rounds `loadKg` to the load step and clamps it to the machine's limits. */
  setLoad(loadKg: number): void {
    const { loadRange, loadKg: currentLoadKg } = this.plan;
    if (!loadRange || !Number.isFinite(loadKg)) return;
    const manualLoadKg = clamp(roundLoad(loadKg), loadRange.min, loadRange.max);
    if (manualLoadKg !== currentLoadKg) this.setManualValues({ manualLoadKg });
  }

  /** Adds `stepCount` load steps; a negative count lowers the load. */
  stepLoad(stepCount: number): void {
    this.setLoad((this.plan.loadKg ?? 0) + stepCount * LOAD_STEP_KG);
  }

  /** Returns to the load from the athlete's target or the exercise's preset. */
  resetLoad(): void {
    this.setManualValues({ manualLoadKg: undefined });
  }

  setSpeedLimit(speedLimitMs: number): void {
    this.setManualValues({ manualSpeedLimitMs: speedLimitMs });
  }

  /** Resolves the problem `unconfirmedSpeedLimit`, for this athlete and this limit only. */
  confirmSpeedLimit(): void {
    const { problem } = this.plan;
    if (problem?.type !== 'unconfirmedSpeedLimit') return;
    this.setManualValues({ confirmedSpeedLimitMs: problem.speedLimitMs });
  }

  setVariableCurve(curve: VariableCurve): void {
    this.setManualValues({ manualVariableCurve: curve });
  }

  private get lane(): Lane {
    return this.dependencies.getContext().lanes.focusedLane;
  }

  private get plan(): LanePlan {
    return planLane(this.lane, this.dependencies.getContext());
  }

  private focusCompatibleLane(exerciseId: string): void {
    const context = this.dependencies.getContext();
    const { data, lanes } = context;
    const machineType = data.exercises.find(({ id }) => id === exerciseId)?.machineType;
    const compatibleLane = [lanes.focusedLane, ...lanes.visibleLanes].find((lane) =>
      listLaneMachines(lane, context).some(({ type }) => type === machineType),
    );
    lanes.focusedLane = compatibleLane ?? lanes.focusedLane;
    this.dependencies.onChange();
  }

  private setManualValues(values: ManualValues): void {
    const { athlete, exercise, mode } = this.plan;
    if (!athlete || !exercise) return;
    const scope = { athleteId: athlete.id, exerciseId: exercise.id, mode };
    this.applyChange(() =>
      this.dependencies.getContext().manualSettings.mergeValues(scope, values),
    );
  }

  private applyChange(change: (lane: Lane) => void): void {
    const { lane } = this;
    if (lane.status === 'recording') return;
    lane.controller.disarm();
    lane.controller.clearFault();
    change(lane);
    this.dependencies.onChange();
  }
}
