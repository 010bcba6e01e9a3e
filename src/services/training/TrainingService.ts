import { replaceEqualDeep } from '@tanstack/react-query';
import { compact, difference, noop, uniq, xor } from 'es-toolkit';
import { createSerialQueue } from '@/domain/createSerialQueue';
import { toTimestamp } from '@/domain/dates';
import type { Session } from '@/domain/entities';
import { PROFILE_EXERCISE } from '@/domain/profiles/profileExercise';
import type { Device } from '@/interfaces/Device';
import type { Observable, Unsubscribe } from '@/interfaces/Observable';
import type { MachineRegistry } from '@/services/machines/MachineRegistry';
import { Store } from '@/services/Store';
import { ControlScreenGuard } from './ControlScreenGuard';
import {
  abandonLocalSession,
  completeLocalSession,
  createLocalSession,
  listLocalSessions,
} from './localSessions';
import { type RecordDependencies, SessionRecords } from './SessionRecords';
import { TrainingSession } from './TrainingSession';

interface TrainingState {
  /** The running training session, whether its screen is open or minimised. */
  currentSession: TrainingSession | null;
  /** The training session that this tablet was running when the app last closed. */
  resumableSession: Session | null;
}

interface SessionRequest extends Pick<Session, 'name' | 'athleteIds' | 'exerciseIds'> {
  machineIds: string[];
}

interface Dependencies extends RecordDependencies {
  machines: MachineRegistry;
  createId: () => string;
  device: Pick<Device, 'isInForeground' | 'setKeepAwake'>;
}

function getRecord(session: TrainingSession): Session {
  return session.state.getValue().session;
}

/** Starts, resumes and ends this tablet's sessions: one for training and one for a profile. */
export class TrainingService {
  private readonly store = new Store<TrainingState>({
    currentSession: null,
    resumableSession: null,
  });
  readonly state: Observable<TrainingState> = this.store;
  readonly isControlScreenOpen: Observable<boolean>;

  private readonly guard: ControlScreenGuard;
  private readonly unsubscribe: Unsubscribe;
  private profileSession: TrainingSession | null = null;
  private readonly runExclusive = createSerialQueue();

  constructor(private readonly dependencies: Dependencies) {
    this.guard = new ControlScreenGuard(dependencies);
    this.isControlScreenOpen = this.guard.isOpen;
    // After a failed read the state stays as it is until the next change.
    const reloadSessions = (): void => void this.loadSessions().catch(noop);
    this.guard.isOpen.subscribe(reloadSessions);
    this.unsubscribe = dependencies.database.subscribe((tables) => {
      if (tables.has('sessions')) reloadSessions();
    });
  }

  /** Finds the session to resume, and closes a minimised session whose record has been erased. */
  loadSessions(): Promise<void> {
    return this.runExclusive(async () => {
      const localSessions = await listLocalSessions(this.dependencies.repositories);
      const activeRecord = localSessions.find(({ kind }) => kind === 'training') ?? null;
      const state = this.store.getValue();
      const { currentSession } = state;
      if (!currentSession) {
        this.store.setValue(replaceEqualDeep(state, { ...state, resumableSession: activeRecord }));
      } else if (!activeRecord && !this.guard.isOpen.getValue()) {
        await this.completeSession(currentSession);
      }
    });
  }

  /** Starts a training session, after completing the current one or abandoning the resumable one. */
  startSession({ machineIds, ...fields }: SessionRequest): Promise<TrainingSession> {
    return this.runExclusive(async () => {
      const { currentSession } = this.store.getValue();
      if (currentSession) await this.completeSession(currentSession);
      await this.abandonResumableSession();

      const record = this.buildRecord({ ...fields, kind: 'training' });
      await createLocalSession(this.dependencies.repositories, record);
      const allMachineIds = this.dependencies.machines.state
        .getValue()
        .machines.map(({ id }) => id);
      const session = await this.openSession(record, difference(allMachineIds, machineIds));
      this.store.setValue({ currentSession: session, resumableSession: null });
      return session;
    });
  }

  /** Reopens `resumableSession`, disarmed, and starts connecting to the machines of its reps. */
  resumeSession(): Promise<void> {
    return this.runExclusive(async () => {
      const { resumableSession } = this.store.getValue();
      if (!resumableSession) return;
      const session = await this.openSession(resumableSession, []);
      this.store.setValue({ currentSession: session, resumableSession: null });
      for (const id of uniq(session.state.getValue().reps.flatMap((rep) => rep.machineIds))) {
        // If this fails, the lane asks the coach to connect a machine.
        this.dependencies.machines.connectMachine(id).catch(noop);
      }
    });
  }

  /** Marks `resumableSession` as abandoned. Its reps stay in the history. */
  abandonSession(): Promise<void> {
    return this.runExclusive(() => this.abandonResumableSession());
  }

  /** Returns the unfinished profile session of exactly these athletes, or a new one. */
  openProfileSession(athleteIds: string[]): Promise<TrainingSession> {
    const isMatch = (record: Session): boolean =>
      record.kind === 'profile' && xor(record.athleteIds, athleteIds).length === 0;
    return this.runExclusive(async () => {
      if (this.profileSession && isMatch(getRecord(this.profileSession)))
        return this.profileSession;
      await this.profileSession?.close();
      this.profileSession = null;
      const record =
        (await listLocalSessions(this.dependencies.repositories)).find(isMatch) ??
        this.buildRecord({
          kind: 'profile',
          name: null,
          athleteIds,
          exerciseIds: [PROFILE_EXERCISE.id],
        });
      this.profileSession = await this.openSession(record, []);
      return this.profileSession;
    });
  }

  /** Stops every machine and completes `session`. If a write fails, it rejects and stays open. */
  endSession(session: TrainingSession): Promise<void> {
    this.dependencies.machines.stopAllMachines();
    return this.runExclusive(() => this.completeSession(session));
  }

  /** Allows Arm for `session` until the returned function is called, which sends Stop. */
  openControlScreen(session: TrainingSession): () => void {
    return this.guard.openScreen(getRecord(session).id);
  }

  /** Disarms every lane, and resolves after a last attempt to write the unsaved reps. */
  async dispose(): Promise<void> {
    this.unsubscribe();
    this.guard.dispose();
    const sessions = compact([this.store.getValue().currentSession, this.profileSession]);
    await Promise.allSettled(sessions.map((session) => session.close()));
    for (const session of sessions) session.dispose();
  }

  private buildRecord(
    fields: Pick<Session, 'kind' | 'name' | 'athleteIds' | 'exerciseIds'>,
  ): Session {
    const { clock, createId } = this.dependencies;
    const startedAt = toTimestamp(clock.now());
    return {
      ...fields,
      id: createId(),
      status: 'active',
      startedAt,
      updatedAt: startedAt,
      endedAt: null,
    };
  }

  private async openSession(
    record: Session,
    excludedMachineIds: string[],
  ): Promise<TrainingSession> {
    const records = new SessionRecords(this.dependencies, record);
    await records.loadRecords();
    const isArmAllowed = (): boolean => this.guard.isArmAllowed(record.id);
    return new TrainingSession({ ...this.dependencies, records, excludedMachineIds, isArmAllowed });
  }

  private async completeSession(session: TrainingSession): Promise<void> {
    const { repositories, clock } = this.dependencies;
    const { id } = getRecord(session);
    await session.close(() => completeLocalSession(repositories, id, toTimestamp(clock.now())));
    if (session === this.profileSession) this.profileSession = null;
    if (session === this.store.getValue().currentSession)
      this.store.mergeValue({ currentSession: null });
  }

  private async abandonResumableSession(): Promise<void> {
    const { resumableSession } = this.store.getValue();
    if (!resumableSession) return;
    await abandonLocalSession(this.dependencies.repositories, resumableSession);
    this.store.mergeValue({ resumableSession: null });
  }
}
