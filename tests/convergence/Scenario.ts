import { millisecondsInDay } from 'date-fns/constants';
import { noop, retry } from 'es-toolkit';
import * as fc from 'fast-check';
import { ENTITIES } from '@/database/repositories/syncChanges';
import type { ContractClient } from '@tests/contract/ContractClient';
import { ManualClock } from '@tests/support/ManualClock';
import { SyncTablet } from '@tests/support/SyncTablet';
import type { TestServer } from '@tests/support/testServers';
import { applyRandomEdit } from './edits';
import type { RecordLedger } from './RecordLedger';

const STEP_COUNT = 100;
const MAX_PICKS_PER_STEP = 20;
const SYNC_PATHS = ['/sync/push', '/sync/pull'];
const CLOCK_SKEWS_MILLIS = [-30 * millisecondsInDay, -5000, 0, 5000, 30 * millisecondsInDay];

export interface ScenarioCoach {
  client: ContractClient;
  ledger: RecordLedger;
}

/** A seeded sequence of edits and faults on three tablets that two coaches share. */
export class Scenario {
  readonly tablets: SyncTablet[];
  private readonly coachesByTablet = new Map<SyncTablet, ScenarioCoach>();
  private readonly randomNumbers: number[];

  constructor(
    seed: number,
    server: TestServer,
    private readonly coaches: ScenarioCoach[],
  ) {
    const numRuns = STEP_COUNT * MAX_PICKS_PER_STEP;
    this.randomNumbers = fc.sample(fc.nat(), { seed, numRuns, unbiased: true });
    // Without timers and WebSocket messages, only the scenario's steps start a sync.
    const transport = { fetch: server.fetch, openSocket: () => ({ send: noop, close: noop }) };
    this.tablets = [1, 2, 3].map(() => new SyncTablet(transport, new ManualClock(), server.apiUrl));
  }

  async runSteps() {
    const weightedSteps = [
      [18, this.applyEdit],
      [7, this.syncTablet],
      [4, this.applyEditDuringSync],
      [2, this.syncAllTabletsAtOnce],
      [2, this.dropResponse],
      [2, this.crashBeforeResponse],
      [3, this.changeConditions],
      [1, this.switchCoach],
    ] as const;
    const steps = weightedSteps.flatMap(([weight, step]) => Array(weight).fill(step));
    const deletionStepIndex = this.pickOne([null, null, 30, 50]);

    for (const tablet of this.tablets) await this.switchCoach(tablet);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      const tablet = this.pickOne(this.tablets);
      if (stepIndex === deletionStepIndex) await this.requestDeletion(tablet);
      await this.pickOne(steps).call(this, tablet);
      tablet.network.clearInterceptors();
      await this.resolveEpochConflict(tablet);
    }
  }

  /** Signs `coach` in on every tablet and syncs twice: once to upload, once to download. */
  async settleTablets(coach: ScenarioCoach) {
    for (const tablet of [...this.tablets, ...this.tablets]) {
      tablet.isUnderLoad.setValue(false);
      await this.switchCoach(tablet, coach);
      await this.syncTablet(tablet);
      await this.resolveEpochConflict(tablet);
    }
  }

  private readonly pickOne = <T>(values: readonly T[]) =>
    values[this.randomNumbers.pop() % values.length];

  private applyEdit(tablet: SyncTablet) {
    const { ledger } = this.coachesByTablet.get(tablet);
    return applyRandomEdit({ tablet, ledger, pickOne: this.pickOne });
  }

  private syncTablet(tablet: SyncTablet) {
    return tablet.sync.syncNow();
  }

  private async syncAllTabletsAtOnce() {
    await Promise.all(this.tablets.map(this.syncTablet));
  }

  private applyEditDuringSync(tablet: SyncTablet) {
    tablet.network.runBeforeNextResponse(this.pickOne(SYNC_PATHS), () => this.applyEdit(tablet));
    return this.syncTablet(tablet);
  }

  private dropResponse(tablet: SyncTablet) {
    tablet.network.dropNextResponse(this.pickOne(SYNC_PATHS));
    return this.syncTablet(tablet);
  }

  private crashBeforeResponse(tablet: SyncTablet) {
    tablet.network.runBeforeNextResponse(this.pickOne(SYNC_PATHS), () => tablet.restart());
    return tablet.network.isConnected.getValue() ? this.syncTablet(tablet) : tablet.restart();
  }

  private changeConditions(tablet: SyncTablet) {
    tablet.isUnderLoad.setValue(this.pickOne([true, false, false]));
    tablet.clockSkewMillis = this.pickOne(CLOCK_SKEWS_MILLIS);
    tablet.network.setConnected(this.pickOne([true, false]));
    return this.syncTablet(tablet);
  }

  /** The first coach is picked more often, so that tablets usually share their data. */
  private async switchCoach(tablet: SyncTablet, coach = this.coaches[this.pickOne([0, 0, 0, 1])]) {
    const previousCoach = this.coachesByTablet.get(tablet);
    if (previousCoach && previousCoach !== coach) await tablet.signOut();
    tablet.network.setConnected(true);
    if (previousCoach === coach) return this.syncTablet(tablet);
    this.coachesByTablet.set(tablet, coach);
    // The coach's first sign-in is replayed, because password hashing would dominate the run time.
    const { client, ledger } = coach;
    const login = { token: client.token, coach: { ...client.coach, dataEpoch: ledger.dataEpoch } };
    tablet.network.replaceNextResponse('/auth/login', login);
    await tablet.signIn(client.credentials);
  }

  private async requestDeletion(tablet: SyncTablet) {
    tablet.network.setConnected(true);
    await tablet.sync.deleteCloudData();
    await tablet.sync.eraseLocalData();
    this.coachesByTablet.get(tablet).ledger.dataEpoch += 1;
    // The real server refuses to sync until its purge ends.
    await retry(() => tablet.api.pullChanges(0), { retries: 100, delay: 50 });
    await this.syncTablet(tablet);
  }

  private async resolveEpochConflict(tablet: SyncTablet) {
    if (tablet.state.conflictingEpoch === null) return;
    if (this.pickOne(['erase', 'backUp']) === 'erase') {
      await tablet.sync.eraseLocalData();
    } else {
      const { ledger } = this.coachesByTablet.get(tablet);
      const records = await Promise.all(ENTITIES.map((entity) => tablet.listRecords(entity)));
      for (const { id } of records.flat()) ledger.logBackup(tablet, id);
      await tablet.sync.backUpAgain();
    }
    await this.syncTablet(tablet);
  }
}
