import { millisecondsInHour } from 'date-fns/constants';
import { attemptAsync, isEqual } from 'es-toolkit';
import type { Coach } from '@/api/apiTypes';
import type { Timestamp } from '@/domain/entities';
import type { KeyValueStore } from '@/interfaces/KeyValueStore';
import type { Observable, Unsubscribe } from '@/interfaces/Observable';
import type { SubscriptionService } from '@/interfaces/SubscriptionService';
import { Store } from '@/services/Store';
import { type RefreshTriggerSources, watchRefreshTriggers } from '@/services/watchRefreshTriggers';
import {
  evaluateSubscription,
  type SubscriptionCheck,
  type SubscriptionState,
} from './evaluateSubscription';

interface SubscriptionMonitorDependencies extends RefreshTriggerSources {
  coach: Coach;
  service: SubscriptionService;
  keyValueStore: KeyValueStore;
}

/** Keeps one coach's subscription status current, and applies the grace period while offline. */
export class SubscriptionMonitor {
  readonly state: Observable<SubscriptionState>;

  private readonly store: Store<SubscriptionState>;
  private readonly storageKey: string;
  private check: SubscriptionCheck;
  private stopWatching?: Unsubscribe;

  constructor(private readonly dependencies: SubscriptionMonitorDependencies) {
    const { coach, clock } = dependencies;
    this.storageKey = `subscription:${coach.id}`;
    this.check = this.createCheck(coach.subscriptionActive, coach.subscriptionCheckedAt);
    this.store = new Store(evaluateSubscription(this.check, clock.now()));
    this.state = this.store;
  }

  /** Resolves once `state` reflects the stored check. The online check continues afterwards. */
  async start(): Promise<void> {
    const json = await this.dependencies.keyValueStore.getItem(this.storageKey);
    const storedCheck = json === null ? null : (JSON.parse(json) as SubscriptionCheck);
    if (storedCheck && storedCheck.checkedAt >= this.check.checkedAt) this.check = storedCheck;
    this.stopWatching = watchRefreshTriggers(this.dependencies, millisecondsInHour, () =>
      this.checkInBackground(),
    );
    this.checkInBackground();
  }

  /** Asks the service. If that rejects, the previous check stays in force. */
  async checkSubscription(): Promise<SubscriptionState> {
    const { active, checkedAt } = await this.dependencies.service.getStatus();
    this.check = this.createCheck(active, checkedAt);
    return this.refreshState();
  }

  /** Evaluates the latest check at the current time, without the network. */
  refreshState(): SubscriptionState {
    const { clock, keyValueStore } = this.dependencies;
    const now = clock.now();
    const maxDeviceTimeMillis = Math.max(now, this.check.maxDeviceTimeMillis);
    this.check = { ...this.check, maxDeviceTimeMillis };
    // A failed write must not block training, and the next evaluation repeats it.
    void attemptAsync(() => keyValueStore.setItem(this.storageKey, JSON.stringify(this.check)));
    const state = evaluateSubscription(this.check, now);
    if (!isEqual(state, this.store.getValue())) this.store.setValue(state);
    return state;
  }

  dispose(): void {
    this.stopWatching?.();
  }

  private checkInBackground(): void {
    this.refreshState();
    // The grace period covers a failed check.
    void attemptAsync(() => this.checkSubscription());
  }

  private createCheck(active: boolean, checkedAt: Timestamp): SubscriptionCheck {
    const now = this.dependencies.clock.now();
    return { active, checkedAt, deviceTimeMillis: now, maxDeviceTimeMillis: now };
  }
}
