import { compact, isEqual, noop } from 'es-toolkit';
import type { Sample } from '@/domain/entities';
import type { ControlFault, ControlStatus } from '@/domain/machines/controlStatus';
import type { MachineLimits, MachineSettings } from '@/domain/machines/machine';
import type { CancelTimer, Clock } from '@/interfaces/Clock';
import { MachineError } from '@/interfaces/MachineLink';
import type { Observable, Unsubscribe } from '@/interfaces/Observable';
import { Store } from '@/services/Store';
import { configureMachines } from './configureMachines';
import type { MachineConnection } from './MachineConnection';
import type { RepEvent } from './MachineDriver';
import { SampleRecorder } from './SampleRecorder';

const UNUSED_ARM_TIMEOUT_MILLIS = 120_000;
/** In order of precedence for a synchro pair. */
const UNCONNECTED_STATUSES = ['disconnected', 'reconnecting', 'connecting'] as const;

export interface ControllerState {
  status: ControlStatus;
  /** The settings that the machine confirmed. Null unless armed, recording or stopping. */
  confirmedSettings: MachineSettings | null;
  /** Why the latest Arm ended abnormally. The next Arm clears it. */
  fault: ControlFault | null;
}

export interface Recording {
  settings: MachineSettings;
  samples: Sample[];
  /** Whether a lost or silent link cut the recording short. */
  isInterrupted: boolean;
}

/** One press of Arm. Results and events that belong to any other attempt are ignored. */
interface Attempt {
  phase: 'arming' | 'armed' | 'recording';
  recorder: SampleRecorder;
  cancelUnusedTimer: CancelTimer;
  resolve: (recording: Recording | null) => void;
}

interface Dependencies {
  /** One machine or a synchro pair; none for a lane that has no machine yet. */
  connections: MachineConnection[];
  clock: Clock;
}

/**
 * The state machine of one lane: idle → arming → armed → recording → idle. Stop or a fault
 * leads to `stopping` from any of these, and a lost link to `reconnecting`.
 */
export class MachineController {
  private readonly store = new Store<ControllerState>({
    status: 'disconnected',
    confirmedSettings: null,
    fault: null,
  });
  readonly state: Observable<ControllerState> = this.store;

  private attempt: Attempt | null = null;
  private readonly subscriptions: Unsubscribe[];

  constructor(private readonly dependencies: Dependencies) {
    this.subscriptions = dependencies.connections
      .flatMap(({ state, driver }) => [state, driver.state])
      .map(({ subscribe }) => subscribe(() => this.handleMachineChange()));
    this.publishState();
  }

  /**
   * Arms an idle lane with `settings`; in any other state it does nothing.
   * Resolves once, when the rep ends, or with null if no recording started.
   */
  recordRep(
    settings: MachineSettings,
    onSamples: (samples: Sample[]) => void,
  ): Promise<Recording | null> {
    if (this.getStatus() !== 'idle') return Promise.resolve(null);
    const { connections, clock } = this.dependencies;
    const machineLimits = compact(
      connections.map(({ state }) => state.getValue().description?.limits),
    );
    const onTimeout = (machineIndex: number): void => {
      this.endAttempt('linkLost');
      connections[machineIndex]?.closeLink();
    };
    const recorder = new SampleRecorder({ clock, machineLimits, onSamples, onTimeout });
    return new Promise((resolve) => {
      this.attempt = { phase: 'arming', recorder, cancelUnusedTimer: noop, resolve };
      void this.armMachines(this.attempt, settings, machineLimits);
      this.publishState({ fault: null });
    });
  }

  /** Sends Stop to this lane's machines if it is arming, armed or recording. */
  disarm(): void {
    this.endAttempt(null);
  }

  clearFault(): void {
    this.publishState({ fault: null });
  }

  dispose(): void {
    this.disarm();
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private async armMachines(
    attempt: Attempt,
    settings: MachineSettings,
    machineLimits: MachineLimits[],
  ): Promise<void> {
    const { connections, clock } = this.dependencies;
    const drivers = connections.map(({ driver }) => driver);
    try {
      const confirmedSettings = await configureMachines(drivers, settings, machineLimits);
      if (attempt !== this.attempt) return;
      await Promise.all(
        drivers.map((driver, index) => driver.arm((event) => this.handleRepEvent(index, event))),
      );
      if (attempt !== this.attempt) return;
      attempt.phase = 'armed';
      attempt.cancelUnusedTimer = clock.setTimeout(
        () => this.endAttempt('armExpired'),
        UNUSED_ARM_TIMEOUT_MILLIS,
      );
      this.publishState({ confirmedSettings });
    } catch (error) {
      if (attempt !== this.attempt) return;
      const isRefusal =
        error instanceof MachineError && ['refused', 'invalidSettings'].includes(error.code);
      this.endAttempt(isRefusal ? 'armRefused' : 'armUnanswered');
    }
  }

  private handleRepEvent(machineIndex: number, event: RepEvent): void {
    const { attempt } = this;
    if (!attempt) return;
    if (event.type === 'samples') {
      this.startRecording(attempt);
      attempt.recorder.addSamples(machineIndex, event.samples);
      if (attempt.recorder.isFull) this.endAttempt(null);
    } else if (event.activity === 'recording') {
      this.startRecording(attempt);
    } else if (event.activity === 'idle') {
      this.endAttempt(attempt.phase === 'recording' ? null : 'disarmedByMachine');
    }
  }

  /** An Arm that is not acknowledged yet never counts as a recording, whatever is streamed. */
  private startRecording(attempt: Attempt): void {
    if (attempt.phase !== 'armed') return;
    attempt.phase = 'recording';
    attempt.cancelUnusedTimer();
    attempt.recorder.startWatchdogs();
    this.publishState();
  }

  private handleMachineChange(): void {
    const { connections } = this.dependencies;
    if (connections.some(({ state }) => state.getValue().status !== 'connected')) {
      this.endAttempt('linkLost');
    } else if (connections.some(({ driver }) => driver.state.getValue().isStopping)) {
      this.endAttempt(null);
    }
    this.publishState();
  }

  /** The only way out of `arming`, `armed` and `recording`, so no machine is left under load. */
  private endAttempt(fault: ControlFault | null): void {
    const { attempt } = this;
    if (!attempt) return;
    const settings = this.store.getValue().confirmedSettings;
    this.attempt = null;
    for (const { driver } of this.dependencies.connections) {
      const { mayBeLoaded, isStopping } = driver.state.getValue();
      // While arming, Stop also cancels the command that is in flight.
      if (!isStopping && (mayBeLoaded || attempt.phase === 'arming')) void driver.stop();
    }
    attempt.cancelUnusedTimer();
    attempt.recorder.cancelWatchdogs();
    attempt.resolve(
      attempt.phase === 'recording' && settings
        ? { settings, samples: attempt.recorder.samples, isInterrupted: fault === 'linkLost' }
        : null,
    );
    this.publishState({ fault });
  }

  private getStatus(): ControlStatus {
    const { connections } = this.dependencies;
    if (this.attempt) return this.attempt.phase;
    if (connections.length === 0) return 'disconnected';
    const statuses = connections.map(({ state }) => state.getValue().status);
    const isDisarmed = connections
      .map(({ driver }) => driver.state.getValue())
      .every(({ mayBeLoaded, isStopping }) => !mayBeLoaded && !isStopping);
    const unconnectedStatus = UNCONNECTED_STATUSES.find((status) => statuses.includes(status));
    return unconnectedStatus ?? (isDisarmed ? 'idle' : 'stopping');
  }

  private publishState(changes: Partial<ControllerState> = {}): void {
    const previousState = this.store.getValue();
    const state = { ...previousState, ...changes, status: this.getStatus() };
    if (!this.attempt && state.status !== 'stopping') state.confirmedSettings = null;
    if (!isEqual(state, previousState)) this.store.setValue(state);
  }
}
