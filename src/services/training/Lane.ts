import { isEqual } from 'es-toolkit';
import type { BodySide, Mode } from '@/domain/entities';
import { type ControlStatus, isRepInProgress } from '@/domain/machines/controlStatus';
import type { MachineSettings } from '@/domain/machines/machine';
import type { Unsubscribe } from '@/interfaces/Observable';
import type { MachineController, Recording } from '@/services/machines/MachineController';
import type { MachineRegistry } from '@/services/machines/MachineRegistry';
import type { LanePlan, LaneResult } from './sessionState';
import { TraceBuffer } from './TraceBuffer';

export interface LaneDependencies {
  machines: Pick<MachineRegistry, 'createController'>;
  onChange: () => void;
}

/** The selection on one machine, and the controller of that machine or of its synchro pair. */
export class Lane {
  /** The lane's own machine; null while the session has none. */
  machineId: string | null = null;
  /** The machines that Arm drives: none while a synchro lane is driving this lane's machine. */
  controlledMachineIds: string[] = [];
  controller: MachineController;

  athleteId: string | null = null;
  exerciseId: string | null = null;
  /** Null for the exercise's own mode. */
  mode: Mode | null = null;
  bodySide: BodySide | null = null;

  trace: TraceBuffer | null = null;
  lastResult: LaneResult | null = null;
  private armedPlan: LanePlan | null = null;
  private unsubscribe: Unsubscribe;

  constructor(
    readonly laneId: string,
    private readonly dependencies: LaneDependencies,
  ) {
    this.controller = dependencies.machines.createController([]);
    this.unsubscribe = this.controller.state.subscribe(dependencies.onChange);
  }

  get status(): ControlStatus {
    return this.controller.state.getValue().status;
  }

  get isBusy(): boolean {
    return isRepInProgress(this.status);
  }

  get isVisible(): boolean {
    return this.machineId === null || this.controlledMachineIds.length > 0;
  }

  /** The plan that was fixed at Arm, until the machine confirms that it is disarmed. */
  get fixedPlan(): LanePlan | null {
    const { confirmedSettings } = this.controller.state.getValue();
    return this.isBusy || confirmedSettings ? this.armedPlan : null;
  }

  setExercise(exerciseId: string | null): void {
    this.exerciseId = exerciseId;
    this.mode = null;
    this.bodySide = null;
  }

  setControlledMachines(machineIds: string[]): void {
    if (isEqual(machineIds, this.controlledMachineIds)) return;
    this.dispose();
    this.controlledMachineIds = machineIds;
    this.controller = this.dependencies.machines.createController(machineIds);
    this.unsubscribe = this.controller.state.subscribe(this.dependencies.onChange);
  }

  recordRep(plan: LanePlan, settings: MachineSettings): Promise<Recording | null> {
    const trace = new TraceBuffer();
    this.armedPlan = plan;
    this.trace = trace;
    return this.controller.recordRep(settings, (samples) => trace.appendSamples(samples));
  }

  dispose(): void {
    this.unsubscribe();
    this.controller.dispose();
  }
}
