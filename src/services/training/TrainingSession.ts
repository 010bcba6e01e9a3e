import { replaceEqualDeep } from '@tanstack/react-query';
import { intersection } from 'es-toolkit';
import { toTimestamp } from '@/domain/dates';
import type { Rep } from '@/domain/entities';
import { isMachineInUse } from '@/domain/machines/machine';
import type { Clock } from '@/interfaces/Clock';
import type { Observable, Unsubscribe } from '@/interfaces/Observable';
import type { MachineRegistry } from '@/services/machines/MachineRegistry';
import { Store } from '@/services/Store';
import { buildLaneState } from './buildLaneState';
import { buildRecordedRep } from './buildRecordedRep';
import type { Lane } from './Lane';
import { LaneControls } from './LaneControls';
import { LaneGroup } from './LaneGroup';
import { ManualSettings } from './ManualSettings';
import { planLane, type SessionContext } from './planLane';
import type { SessionRecords } from './SessionRecords';
import type { SessionState } from './sessionState';

interface Dependencies {
  records: SessionRecords;
  machines: MachineRegistry;
  clock: Clock;
  createId: () => string;
  /** Connected machines that the coach left out. One that is connected again joins the session. */
  excludedMachineIds: string[];
  /** Whether this session's control screen, with its Stop button, is in front of the coach. */
  isArmAllowed: () => boolean;
}

/** A running training or profile session: its lanes, its athletes and the reps that they record. */
export class TrainingSession {
  private readonly store: Store<SessionState>;
  readonly state: Observable<SessionState>;
  readonly controls: LaneControls;

  private readonly lanes: LaneGroup;
  private readonly manualSettings = new ManualSettings();
  private readonly subscriptions: Unsubscribe[];
  private readonly repsInProgress = new Set<Promise<void>>();
  private excludedMachineIds: string[];
  private isAutoAdvanceEnabled = true;
  private isClosing = false;

  constructor(private readonly dependencies: Dependencies) {
    const { records, machines, excludedMachineIds } = dependencies;
    const onChange = (): void => this.publishState();
    this.excludedMachineIds = excludedMachineIds;
    this.lanes = new LaneGroup({ machines, onChange });
    this.controls = new LaneControls({ getContext: () => this.getContext(), onChange });
    this.state = this.store = new Store(this.updateState());
    this.subscriptions = [records.state.subscribe(onChange), machines.state.subscribe(onChange)];
  }

  /** The only way to apply load. It does nothing unless the lane's `canArm` is true. */
  armLane(laneId: string): void {
    const lane = this.lanes.findLane(laneId);
    if (lane?.status !== 'idle' || this.isClosing || !this.dependencies.isArmAllowed()) return;
    const rep: Promise<void> = this.recordRep(lane).finally(() => this.repsInProgress.delete(rep));
    this.repsInProgress.add(rep);
  }

  /** Stops this lane alone. The Stop button calls `MachineRegistry.stopAllMachines` instead. */
  disarmLane(laneId: string): void {
    this.lanes.findLane(laneId)?.controller.disarm();
  }

  focusLane(laneId: string): void {
    this.lanes.focusedLane = this.lanes.findLane(laneId) ?? this.lanes.focusedLane;
    this.publishState();
  }

  setAutoAdvance(isEnabled: boolean): void {
    this.isAutoAdvanceEnabled = isEnabled;
    this.publishState();
  }

  /** Adds latecomers to the squad and to the shortest queue. */
  addAthletes(athleteIds: string[]): Promise<void> {
    return this.dependencies.records.addAthletes(athleteIds);
  }

  /** Writes the unsaved reps without waiting for the next retry; rejects if that fails. */
  saveReps(): Promise<void> {
    return this.dependencies.records.flushReps();
  }

  /**
   * Disarms the lanes, writes every rep, runs `finalWrite` and disposes the session.
   * If a write fails, it rejects and the session stays usable, so that no rep is lost.
   */
  async close(finalWrite?: () => Promise<void>): Promise<void> {
    this.isClosing = true;
    for (const lane of this.lanes.visibleLanes) lane.controller.disarm();
    try {
      await Promise.all(this.repsInProgress);
      await this.saveReps();
      await finalWrite?.();
    } catch (error) {
      this.isClosing = false;
      throw error;
    }
    this.dispose();
  }

  dispose(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.lanes.dispose();
    this.dependencies.records.dispose();
  }

  private async recordRep(lane: Lane): Promise<void> {
    const { records, clock, createId } = this.dependencies;
    const plan = planLane(lane, this.getContext());
    const { athlete, exercise, bodySide, settings } = plan;
    if (!athlete || !exercise || !settings) return;
    const machineIds = lane.controlledMachineIds;

    this.lanes.claimAthlete(lane, athlete.id);
    const recording = await lane.recordRep(plan, settings);
    if (!recording) return;

    const rep = buildRecordedRep(recording, {
      id: createId(),
      sessionId: records.state.getValue().session.id,
      recordedAt: toTimestamp(clock.now()),
      athlete,
      exercise,
      bodySide,
      machineIds,
    });
    lane.lastResult = { rep, getSamples: () => recording.samples };
    if (rep.status === 'valid') this.prepareNextRep(lane, rep);
    records.addRep(rep);
  }

  private prepareNextRep(lane: Lane, rep: Rep): void {
    // Each run of a profile needs another load, so the stepper's value applies to one run.
    if (this.store.getValue().session.kind === 'profile') {
      this.manualSettings.mergeValues(rep, { manualLoadKg: undefined });
    }
    if (this.isAutoAdvanceEnabled && lane.athleteId === rep.athleteId) this.lanes.advanceLane(lane);
  }

  private getContext(): SessionContext {
    const data = this.dependencies.records.state.getValue();
    const machines = this.dependencies.machines.state
      .getValue()
      .machines.filter(
        (machine) =>
          isMachineInUse(machine) &&
          !this.excludedMachineIds.includes(machine.id) &&
          data.exercises.some(({ machineType }) => machineType === machine.type),
      );
    return { data, machines, lanes: this.lanes, manualSettings: this.manualSettings };
  }

  private updateState(): SessionState {
    const { machines } = this.dependencies.machines.state.getValue();
    const connectedIds = machines.filter(isMachineInUse).map(({ id }) => id);
    this.excludedMachineIds = intersection(this.excludedMachineIds, connectedIds);

    const context = this.getContext();
    this.lanes.updateLanes(context.data, context.machines);
    return {
      ...context.data,
      lanes: this.lanes.visibleLanes.map((lane) => buildLaneState(lane, context)),
      focusedLane: buildLaneState(this.lanes.focusedLane, context),
      isAutoAdvanceEnabled: this.isAutoAdvanceEnabled,
    };
  }

  private publishState(): void {
    this.store.setValue(replaceEqualDeep(this.store.getValue(), this.updateState()));
  }
}
