import { countBy, minBy, sortBy, without } from 'es-toolkit';
import type { Exercise } from '@/domain/entities';
import type { MachineSummary } from '@/domain/machines/machine';
import { listValidReps } from '@/domain/results/sessionResults';
import { assignMachines } from './assignMachines';
import { AthleteQueues } from './AthleteQueues';
import { Lane, type LaneDependencies } from './Lane';
import type { SessionData } from './sessionState';

/** A session's lanes: one per machine, or a single lane without a machine while there is none. */
export class LaneGroup {
  readonly queues = new AthleteQueues();
  focusedLane: Lane;
  private lanes: Lane[] = [];
  private createdLaneCount = 0;

  constructor(private readonly dependencies: LaneDependencies) {
    this.focusedLane = this.createLane();
  }

  get visibleLanes(): Lane[] {
    return this.lanes.filter((lane) => lane.isVisible);
  }

  findLane(laneId: string): Lane | undefined {
    return this.visibleLanes.find((lane) => lane.laneId === laneId);
  }

  /** Makes the lanes match `data` and `machines`. A lane with a rep in progress is not changed. */
  updateLanes(data: SessionData, machines: MachineSummary[]): void {
    this.removeMissingMachines(machines);
    this.addNewMachines(machines);
    for (const lane of this.lanes) {
      const hasExercise = data.exercises.some(({ id }) => id === lane.exerciseId);
      const machine = machines.find(({ id }) => id === lane.machineId);
      // A new or hidden lane follows the focused one, so a synchro pair splits onto one exercise.
      if (!lane.isBusy && !(hasExercise && lane.isVisible)) {
        this.selectDefaultExercise(lane, machine, data.exercises);
      }
    }
    assignMachines(this.lanes, data.exercises, machines);
    this.updateAthletes(data);
    if (!this.visibleLanes.includes(this.focusedLane)) {
      this.focusedLane = this.visibleLanes[0] ?? this.focusedLane;
    }
  }

  /** Selects the next athlete of the lane's queue, if there is one. */
  advanceLane(lane: Lane): void {
    lane.athleteId = this.queues.findNextAthleteId(lane) ?? lane.athleteId;
  }

  /** Moves the athlete to the lane's queue, and advances other lanes that had them selected. */
  claimAthlete(lane: Lane, athleteId: string): void {
    this.queues.moveAthlete(athleteId, lane.laneId);
    for (const otherLane of without(this.visibleLanes, lane)) {
      if (otherLane.athleteId === athleteId) this.advanceLane(otherLane);
    }
  }

  dispose(): void {
    for (const lane of this.lanes) lane.dispose();
  }

  private createLane(): Lane {
    this.createdLaneCount += 1;
    const lane = new Lane(String(this.createdLaneCount), this.dependencies);
    this.lanes.push(lane);
    return lane;
  }

  private removeMissingMachines(machines: MachineSummary[]): void {
    for (const lane of this.lanes) {
      if (lane.isBusy || machines.some(({ id }) => id === lane.machineId)) continue;
      lane.machineId = null;
      if (this.lanes.length === 1) continue;
      this.lanes = without(this.lanes, lane);
      lane.dispose();
    }
  }

  private addNewMachines(machines: MachineSummary[]): void {
    const newMachines = machines.filter(({ id }) =>
      this.lanes.every((lane) => lane.machineId !== id),
    );
    for (const machine of sortBy(newMachines, [({ label }) => label === null, 'label'])) {
      const lane = this.lanes.find(({ machineId }) => machineId === null) ?? this.createLane();
      lane.machineId = machine.id;
    }
  }

  /** Selects the focused lane's exercise if `machine` can run it, otherwise the first it can. */
  private selectDefaultExercise(
    lane: Lane,
    machine: MachineSummary | undefined,
    exercises: Exercise[],
  ): void {
    const candidates = exercises.filter(
      ({ machineType }) => !machine || machineType === machine.type,
    );
    const exercise =
      candidates.find(({ id }) => id === this.focusedLane.exerciseId) ?? candidates[0];
    if (exercise?.id !== lane.exerciseId) lane.setExercise(exercise?.id ?? null);
  }

  private updateAthletes({ athletes, reps }: SessionData): void {
    const athleteIds = athletes.map(({ id }) => id);
    for (const lane of this.lanes) {
      const hasAthlete = athleteIds.some((id) => id === lane.athleteId);
      if (!lane.isBusy && !(hasAthlete && lane.isVisible)) lane.athleteId = null;
    }
    this.queues.updateQueues(athleteIds, this.visibleLanes);

    // Starting with the fewest reps makes a resumed session continue its round.
    for (const lane of this.visibleLanes.filter(({ athleteId }) => athleteId === null)) {
      const repCounts = countBy(listValidReps(reps), ({ athleteId }) => athleteId);
      const queue = this.queues.listQueue(lane.laneId);
      lane.athleteId = minBy(queue, (id) => repCounts[id] ?? 0) ?? athleteIds[0] ?? null;
    }
  }
}
