import { replaceEqualDeep } from '@tanstack/react-query';
import { compact, difference, noop, union, unionBy } from 'es-toolkit';
import type { Repositories } from '@/database/createRepositories';
import type { Database } from '@/database/Database';
import type { TableName } from '@/database/schema';
import type { Rep, RepWithSamples, Session } from '@/domain/entities';
import { PROFILE_EXERCISE } from '@/domain/profiles/profileExercise';
import type { Clock } from '@/interfaces/Clock';
import type { Observable, Unsubscribe } from '@/interfaces/Observable';
import { Store } from '@/services/Store';
import { createLocalSession } from './localSessions';
import { RepWriteQueue } from './RepWriteQueue';
import type { SessionData } from './sessionState';

type SetupRecords = Omit<SessionData, 'reps' | 'unsavedRepCount'>;

const SETUP_TABLES: TableName[] = ['sessions', 'athletes', 'exercises', 'targets', 'profiles'];

export interface RecordDependencies {
  database: Pick<Database, 'subscribe'>;
  repositories: Repositories;
  clock: Clock;
}

async function readSetupRecords(
  repositories: Repositories,
  knownSession: Session,
): Promise<SetupRecords> {
  const session = (await repositories.sessions.findSession(knownSession.id)) ?? knownSession;
  const library = [PROFILE_EXERCISE, ...(await repositories.exercises.listExercises())];
  return {
    session,
    athletes: await repositories.athletes.listAthletesByIds(session.athleteIds),
    exercises: compact(session.exerciseIds.map((id) => library.find((item) => item.id === id))),
    targets: await repositories.targets.listTargets(session.athleteIds),
    profiles: await repositories.profiles.listLatestProfiles(session.athleteIds),
  };
}

/**
 * One session's records in memory, so that Arm and Stop never wait for storage.
 * They follow local and pulled changes.
 */
export class SessionRecords {
  private readonly store: Store<SessionData>;
  readonly state: Observable<SessionData>;

  private readonly writeQueue: RepWriteQueue;
  private readonly unsubscribe: Unsubscribe;
  private storedReps: Rep[] = [];
  private lastRepRead: Promise<void> = Promise.resolve();

  constructor(
    private readonly dependencies: RecordDependencies,
    session: Session,
  ) {
    const lists = { athletes: [], exercises: [], targets: [], profiles: [], reps: [] };
    this.state = this.store = new Store<SessionData>({ ...lists, session, unsavedRepCount: 0 });
    this.writeQueue = new RepWriteQueue({
      clock: dependencies.clock,
      writeRep: (rep) => this.writeRep(rep),
      onChange: () => this.publishState(),
    });
    // After a failed read the session goes on with the records that it has.
    this.unsubscribe = dependencies.database.subscribe((tables) => {
      if (tables.has('reps')) this.handleRepChange().catch(noop);
      if (SETUP_TABLES.some((table) => tables.has(table))) this.reloadSetup().catch(noop);
    });
  }

  /** Reads the records for the first time. On failure it disposes this object and rejects. */
  async loadRecords(): Promise<void> {
    try {
      await Promise.all([this.reloadSetup(), this.reloadReps()]);
    } catch (error) {
      this.dispose();
      throw error;
    }
  }

  addRep(rep: RepWithSamples): void {
    this.writeQueue.enqueueRep(rep);
    this.publishState();
  }

  flushReps(): Promise<void> {
    return this.writeQueue.flushReps();
  }

  async addAthletes(addedIds: string[]): Promise<void> {
    const { id, athleteIds } = await this.ensureSessionStored();
    const { sessions } = this.dependencies.repositories;
    await sessions.updateSession(id, { athleteIds: union(athleteIds, addedIds) });
    await this.reloadSetup();
  }

  dispose(): void {
    this.unsubscribe();
    this.writeQueue.dispose();
  }

  /** A profile session is stored with its first run, so opening the builder leaves no record. */
  private async ensureSessionStored(): Promise<Session> {
    const { repositories } = this.dependencies;
    const { session } = this.store.getValue();
    const storedSession = await repositories.sessions.findSession(session.id);
    if (!storedSession) await createLocalSession(repositories, session);
    return storedSession ?? session;
  }

  private async writeRep(rep: RepWithSamples): Promise<void> {
    await this.ensureSessionStored();
    await this.dependencies.repositories.reps.createRep(rep);
    // The commit started a read. Waiting for it keeps the rep in `reps` without a gap.
    await this.lastRepRead;
  }

  /** An athlete to whom a rep was moved joins the squad, so that the result has a name. */
  private async handleRepChange(): Promise<void> {
    await this.reloadReps();
    const repAthleteIds = this.storedReps.map(({ athleteId }) => athleteId);
    const missingIds = difference(repAthleteIds, this.store.getValue().session.athleteIds);
    if (missingIds.length > 0) await this.addAthletes(missingIds);
  }

  private async reloadSetup(): Promise<void> {
    const { session } = this.store.getValue();
    this.publishState(await readSetupRecords(this.dependencies.repositories, session));
  }

  private reloadReps(): Promise<void> {
    const { session } = this.store.getValue();
    this.lastRepRead = this.dependencies.repositories.reps
      .listSessionReps(session.id)
      .then((reps) => {
        this.storedReps = replaceEqualDeep(this.storedReps, reps);
        this.publishState();
      });
    return this.lastRepRead;
  }

  private publishState(setupRecords?: SetupRecords): void {
    const { pendingReps, failedRepCount } = this.writeQueue;
    const previousData = this.store.getValue();
    const reps = unionBy(this.storedReps, pendingReps, ({ id }) => id);
    const data = { ...previousData, ...setupRecords, reps, unsavedRepCount: failedRepCount };
    this.store.setValue(replaceEqualDeep(previousData, data));
  }
}
