import type {
  Athlete,
  BodySide,
  Exercise,
  Mode,
  Profile,
  Rep,
  Sample,
  Session,
  Target,
} from '@/domain/entities';
import type { NumberRange } from '@/domain/fieldLimits';
import type { MachineSettings, MachineSummary } from '@/domain/machines/machine';
import type { ArmProblem } from '@/domain/training/armProblem';
import type { LoadSource, VariableCurve } from '@/domain/training/load';
import type { ControllerState } from '@/services/machines/MachineController';
import type { TraceBuffer } from './TraceBuffer';

/** What a lane's next Arm applies. It is fixed from Arm until the machine is disarmed. */
export interface LanePlan {
  /** Null only if every athlete of the session has been deleted. */
  athlete: Athlete | null;
  /** Null only if every exercise of the session has been deleted. */
  exercise: Exercise | null;
  mode: Mode;
  availableModes: Mode[];
  bodySide: BodySide | null;
  /** The load per machine; null if `problem` prevents computing it. */
  loadKg: number | null;
  loadSource: LoadSource | null;
  /** The stepper's limits; null without a machine. */
  loadRange: NumberRange | null;
  speedLimitMs: number | null;
  variableCurve: VariableCurve | null;
  problem: ArmProblem | null;
  /** Null if there is a `problem`. */
  settings: MachineSettings | null;
}

export interface LaneResult {
  /** Follows corrections: the rep may since have been moved or discarded. */
  rep: Rep;
  /** A function with a stable identity, so that comparing states never walks the samples. */
  getSamples: () => Sample[];
}

export interface LaneState extends LanePlan, ControllerState {
  id: string;
  /** One machine, a synchro pair, or none while no machine is connected. */
  machines: MachineSummary[];
  /** The planned load before Arm, null while arming, then the load that the machine confirmed. */
  loadKg: number | null;
  canArm: boolean;
  queueAthleteIds: string[];
  nextAthleteId: string | null;
  /** The live trace of the latest Arm. */
  trace: TraceBuffer | null;
  lastResult: LaneResult | null;
}

export interface SessionData {
  session: Session;
  athletes: Athlete[];
  exercises: Exercise[];
  targets: Target[];
  /** The latest profile of each athlete who has one. */
  profiles: Profile[];
  /** Valid and discarded reps, oldest first, including those that are not stored yet. */
  reps: Rep[];
  /** The number of finished reps that are waiting for a failed write to be retried. */
  unsavedRepCount: number;
}

/** Every part keeps its identity until its content changes. */
export interface SessionState extends SessionData {
  /** There is always at least one lane. */
  lanes: LaneState[];
  focusedLane: LaneState;
  isAutoAdvanceEnabled: boolean;
}
