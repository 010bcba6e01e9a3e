import { createSerialQueue } from '@/domain/createSerialQueue';
import type { AppDependencies } from '@/interfaces/AppDependencies';
import type { Observable } from '@/interfaces/Observable';
import type { AccountService, AccountState } from './account/AccountService';
import { type CoachServices, openCoachServices } from './openCoachServices';
import { Store } from './Store';

export type CoachScopeState =
  | { status: 'loading' }
  | { status: 'signedOut' }
  | { status: 'failed'; error: unknown }
  | { status: 'open'; services: CoachServices; isNewSignIn: boolean };

/** Opens a coach's services at sign-in and closes them at sign-out. */
export class CoachScope {
  private readonly store = new Store<CoachScopeState>({ status: 'loading' });
  readonly state: Observable<CoachScopeState> = this.store;

  private appliedAccountState: AccountState | null = null;
  private readonly runExclusive = createSerialQueue();

  constructor(private readonly dependencies: AppDependencies & { account: AccountService }) {
    dependencies.account.state.subscribe(this.scheduleUpdate);
  }

  /** Brings `state` in line with the account after any running update. It retries a failure. */
  readonly scheduleUpdate = (): void => {
    this.runExclusive(() => this.applyAccountState()).catch((error: unknown) =>
      this.store.setValue({ status: 'failed', error }),
    );
  };

  private async applyAccountState(): Promise<void> {
    const { account } = this.dependencies;
    const accountState = account.state.getValue();
    if (accountState === this.appliedAccountState) return;

    const state = this.store.getValue();
    if (state.status === 'open') {
      // A rejected token must not take Stop away, so sign-out waits until that screen is left.
      if (state.services.training.isControlScreenOpen.getValue()) return;
      this.store.setValue({ status: 'signedOut' });
      await state.services.close();
    }

    if (accountState.status === 'signedIn') {
      const { coach, isNewSignIn } = accountState;
      const api = account.createCoachApi(coach.id);
      const services = await openCoachServices({ ...this.dependencies, coach, api });
      services.training.isControlScreenOpen.subscribe(this.scheduleUpdate);
      this.store.setValue({ status: 'open', services, isNewSignIn });
    } else {
      this.store.setValue({ status: accountState.status });
    }
    this.appliedAccountState = accountState;
  }
}
