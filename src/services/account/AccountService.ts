import { millisecondsInDay } from 'date-fns/constants';
import { attemptAsync } from 'es-toolkit';
import type { ApiSchemas, Coach } from '@/api/apiTypes';
import { AuthApi } from '@/api/AuthApi';
import { CoachApi } from '@/api/CoachApi';
import { HttpClient } from '@/api/HttpClient';
import { createSerialQueue } from '@/domain/createSerialQueue';
import type { KeyValueStore } from '@/interfaces/KeyValueStore';
import type { Network } from '@/interfaces/Network';
import type { Observable, Unsubscribe } from '@/interfaces/Observable';
import type { TokenStore } from '@/interfaces/TokenStore';
import { Store } from '@/services/Store';
import { type RefreshTriggerSources, watchRefreshTriggers } from '@/services/watchRefreshTriggers';

const COACH_KEY = 'coach';

type SignOutReason = 'noAccount' | 'userRequest' | 'tokenRejected';

export type AccountState =
  | { status: 'loading' }
  | { status: 'signedOut'; reason: SignOutReason }
  /** `coach` is as of the last sign-in. `isNewSignIn` is false for a restored account. */
  | { status: 'signedIn'; coach: Coach; isNewSignIn: boolean };

interface AccountServiceDependencies extends RefreshTriggerSources {
  apiUrl: string;
  network: Network;
  tokenStore: TokenStore;
  keyValueStore: KeyValueStore;
}

interface Credentials {
  coach: Coach;
  token: string;
}

/** Owns the token and knows who is signed in. Methods that call the API reject with `ApiError`. */
export class AccountService {
  private readonly store = new Store<AccountState>({ status: 'loading' });
  readonly state: Observable<AccountState> = this.store;

  private readonly http: HttpClient;
  private readonly authApi: AuthApi;
  /** Runs updates one at a time, so that a slow refresh cannot store a token after a sign-out. */
  private readonly updateStorage = createSerialQueue();
  private readonly stopRefreshing: Unsubscribe;
  private credentials: Credentials | null = null;

  constructor(private readonly dependencies: AccountServiceDependencies) {
    this.http = new HttpClient(dependencies);
    this.authApi = new AuthApi(this.http);
    this.stopRefreshing = watchRefreshTriggers(dependencies, millisecondsInDay, () =>
      this.refreshTokenInBackground(),
    );
  }

  /** Leaves the `loading` state from local storage alone, without waiting for the network. */
  async restoreAccount(): Promise<void> {
    // Android cannot decrypt a token that came from another device's backup. Signing in fixes it.
    const [, credentials] = await attemptAsync(() => this.readCredentials());
    if (credentials === null) {
      this.setSignedOut('noAccount');
      return;
    }
    this.credentials = credentials;
    this.store.setValue({ status: 'signedIn', coach: credentials.coach, isNewSignIn: false });
    this.refreshTokenInBackground();
  }

  async signIn(request: ApiSchemas['LoginRequest']): Promise<void> {
    const { tokenStore, keyValueStore } = this.dependencies;
    const { coach, token } = await this.authApi.logIn(request);
    await this.updateStorage(async () => {
      // In this order, a crash between two writes never pairs a coach with another's token.
      await tokenStore.clearToken();
      await keyValueStore.setItem(COACH_KEY, JSON.stringify(coach));
      await tokenStore.writeToken(token);
      this.credentials = { coach, token };
      this.store.setValue({ status: 'signedIn', coach, isNewSignIn: true });
    });
  }

  /** Forgets the credentials. The coach's database stays on the device. */
  signOut(): Promise<void> {
    return this.updateStorage(() => this.clearCredentials('userRequest'));
  }

  requestPasswordReset(email: string): Promise<void> {
    return this.authApi.requestPasswordReset({ email });
  }

  /** Sets the password with a mailed reset or invitation code. */
  confirmPasswordReset(confirmation: ApiSchemas['PasswordResetConfirmation']): Promise<void> {
    return this.authApi.confirmPasswordReset(confirmation);
  }

  /** Returns a client that works only while the coach with `coachId` is signed in. */
  createCoachApi(coachId: string): CoachApi {
    return new CoachApi({
      http: this.http,
      getToken: () => (this.credentials?.coach.id === coachId ? this.credentials.token : null),
      onTokenRejected: (token) =>
        this.updateStorage(async () => {
          if (this.credentials?.token === token) await this.clearCredentials('tokenRejected');
        }),
    });
  }

  dispose(): void {
    this.stopRefreshing();
  }

  private async readCredentials(): Promise<Credentials | null> {
    const [token, coachJson] = await Promise.all([
      this.dependencies.tokenStore.readToken(),
      this.dependencies.keyValueStore.getItem(COACH_KEY),
    ]);
    // On iOS the token survives a reinstall, and the coach does not.
    if (token === null || coachJson === null) return null;
    return { coach: JSON.parse(coachJson) as Coach, token };
  }

  private async clearCredentials(reason: SignOutReason): Promise<void> {
    await this.dependencies.tokenStore.clearToken();
    await this.dependencies.keyValueStore.removeItem(COACH_KEY);
    this.setSignedOut(reason);
  }

  private setSignedOut(reason: SignOutReason): void {
    this.credentials = null;
    this.store.setValue({ status: 'signedOut', reason });
  }

  private refreshTokenInBackground(): void {
    // After a failure the cached token stays in use, and the next trigger tries again.
    void attemptAsync(() => this.refreshToken());
  }

  private async refreshToken(): Promise<void> {
    const { credentials } = this;
    if (credentials === null) return;
    const { token } = await this.createCoachApi(credentials.coach.id).refreshToken();
    await this.updateStorage(async () => {
      if (this.credentials !== credentials) return;
      await this.dependencies.tokenStore.writeToken(token);
      this.credentials = { ...credentials, token };
    });
  }
}
