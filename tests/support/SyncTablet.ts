import { randomUUID } from 'node:crypto';
import type { CoachApi } from '@/api/CoachApi';
import { createRepositories, type Repositories } from '@/database/createRepositories';
import { type Database, openDatabase } from '@/database/Database';
import { ENTITY_TABLES } from '@/database/records/recordRows';
import type { Entity } from '@/database/schema';
import type { Athlete, RepWithSamples } from '@/domain/entities';
import type { Clock } from '@/interfaces/Clock';
import { AccountService } from '@/services/account/AccountService';
import { Store } from '@/services/Store';
import { SyncEngine } from '@/services/sync/SyncEngine';
import { createInMemorySqlFiles } from '@dev/sql/createInMemorySqlFiles';
import { buildAthlete, buildRepWithSamples } from './factories';
import { FakeDevice } from './FakeDevice';
import { FaultyNetwork, type Transport } from './FaultyNetwork';
import { MemoryKeyValueStore, MemoryTokenStore } from './memoryStores';
import type { Credentials } from './realServer';

/** One device's account, database and sync engine, without screens or machines. */
export class SyncTablet {
  clockSkewMillis = 0;
  readonly clock: Clock;
  readonly apiUrl: string;
  readonly network: FaultyNetwork;
  readonly device = new FakeDevice();
  readonly tokenStore = new MemoryTokenStore();
  readonly keyValueStore = new MemoryKeyValueStore();
  readonly isUnderLoad = new Store(false);
  account: AccountService;
  api: CoachApi;
  database: Database;
  repositories: Repositories;
  sync: SyncEngine;
  private readonly openConnection = createInMemorySqlFiles();

  constructor(transport: Transport, clock: Clock, apiUrl = 'http://api.example') {
    this.apiUrl = apiUrl;
    this.clock = { now: () => clock.now() + this.clockSkewMillis, setTimeout: clock.setTimeout };
    this.network = new FaultyNetwork(transport);
    this.account = new AccountService(this);
  }

  get state() {
    return this.sync.state.getValue();
  }

  /** Resolves after the first sync attempt. */
  async signIn(credentials: Credentials) {
    await this.account.signIn(credentials);
    await this.openCoachServices();
  }

  async signOut() {
    await this.account.signOut();
    this.sync.dispose();
    await this.database.close();
  }

  /** Simulates a crash and a launch. Resolves after the first sync attempt. */
  async restart() {
    this.sync.dispose();
    this.account.dispose();
    this.account = new AccountService(this);
    await this.account.restoreAccount();
    await this.openCoachServices();
  }

  createAthlete(overrides: Partial<Athlete> = {}) {
    return this.repositories.athletes.createAthlete(buildAthlete(overrides));
  }

  renameAthlete(id: string, name: string) {
    return this.repositories.athletes.updateAthlete(id, { name });
  }

  createRep(overrides: Partial<RepWithSamples> = {}) {
    return this.repositories.reps.createRep(buildRepWithSamples(overrides));
  }

  async createReps(repCount: number, overrides: Partial<RepWithSamples> = {}) {
    for (let index = 0; index < repCount; index++) await this.createRep(overrides);
  }

  async listRecords(entity: Entity) {
    return this.database.query.select().from(ENTITY_TABLES[entity]);
  }

  private async openCoachServices() {
    const state = this.account.state.getValue();
    if (state.status !== 'signedIn') throw new Error(`Expected signedIn, got ${state.status}`);
    const { coach } = state;
    this.api = this.account.createCoachApi(coach.id);
    this.database = await openDatabase(await this.openConnection(`${coach.id}.db`));
    this.repositories = createRepositories({ ...this, createId: randomUUID });
    this.sync = new SyncEngine({ ...this, coach });
    await this.sync.start();
    await new Promise<void>((resolve) => {
      const resolveIfIdle = () => !this.state.isSyncing && resolve();
      this.sync.state.subscribe(resolveIfIdle);
      resolveIfIdle();
    });
  }
}
