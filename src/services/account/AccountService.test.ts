import { millisecondsInDay } from 'date-fns/constants';
import { FakeDevice } from '@tests/support/FakeDevice';
import { FaultyNetwork } from '@tests/support/FaultyNetwork';
import { MemoryKeyValueStore, MemoryTokenStore } from '@tests/support/memoryStores';
import { COACH, createTestServer, OTHER_COACH } from '@tests/support/sync';
import { AccountService } from './AccountService';

async function setUpAccount() {
  const { clock, server, coach } = createTestServer();
  const dependencies = {
    apiUrl: 'http://api.example',
    clock,
    network: new FaultyNetwork(server),
    device: new FakeDevice(),
    tokenStore: new MemoryTokenStore(),
    keyValueStore: new MemoryKeyValueStore(),
  };
  const account = new AccountService(dependencies);
  await account.signIn(COACH);

  async function relaunchApp() {
    account.dispose();
    const restoredAccount = new AccountService(dependencies);
    await restoredAccount.restoreAccount();
    return restoredAccount.state;
  }

  const api = account.createCoachApi(coach.id);
  return { ...dependencies, server, coach, account, api, relaunchApp };
}

it('publishes the coach at sign-in', async () => {
  const { account, coach } = await setUpAccount();
  expect(account.state.getValue()).toEqual({ status: 'signedIn', coach, isNewSignIn: true });
});

it('keeps the token out of unencrypted storage', async () => {
  const { tokenStore, keyValueStore } = await setUpAccount();
  expect([...keyValueStore.items.values()].join()).not.toContain(tokenStore.token);
});

describe('at launch', () => {
  it('opens from the cached token, and stays open when the server times out', async () => {
    const { clock, coach, network, relaunchApp } = await setUpAccount();
    network.stallNextRequest('/auth/refresh');
    const state = await relaunchApp();
    await clock.advanceTime(10_000);
    expect(state.getValue()).toEqual({ status: 'signedIn', coach, isNewSignIn: false });
  });

  it('refreshes the token in the background', async () => {
    const { clock, tokenStore, relaunchApp } = await setUpAccount();
    const previousToken = tokenStore.token;
    await relaunchApp();
    await clock.advanceTime(0);
    expect([previousToken, null]).not.toContain(tokenStore.token);
  });

  it('ignores a token that survived a reinstall', async () => {
    const { keyValueStore, relaunchApp } = await setUpAccount();
    keyValueStore.items.clear();
    expect((await relaunchApp()).getValue()).toEqual({ status: 'signedOut', reason: 'noAccount' });
  });

  it('asks for a sign-in when the token cannot be decrypted', async () => {
    const { tokenStore, relaunchApp } = await setUpAccount();
    tokenStore.readToken = () => Promise.reject(new Error('Could not decrypt the value'));
    expect((await relaunchApp()).getValue().status).toBe('signedOut');
  });

  it('stays signed out after a sign-out', async () => {
    const { account, relaunchApp } = await setUpAccount();
    await account.signOut();
    expect((await relaunchApp()).getValue().status).toBe('signedOut');
  });
});

it('keeps the token valid in an app that runs for 90 days', async () => {
  const { api, clock } = await setUpAccount();
  await clock.advanceTime(90 * millisecondsInDay);
  await expect(api.getSubscription()).resolves.toMatchObject({ active: true });
});

it('does not store a refreshed token that arrives after a sign-out', async () => {
  const { account, clock, network, tokenStore } = await setUpAccount();
  network.runBeforeNextResponse('/auth/refresh', () => account.signOut());
  await clock.advanceTime(millisecondsInDay);
  expect(tokenStore.token).toBeNull();
});

describe('a 401', () => {
  it('clears the token and signs out', async () => {
    const { account, api, server, tokenStore } = await setUpAccount();
    server.revokeTokens(COACH.email);
    await expect(api.pullChanges(0)).rejects.toThrow('invalid_token');
    expect(account.state.getValue()).toEqual({ status: 'signedOut', reason: 'tokenRejected' });
    expect(tokenStore.token).toBeNull();
  });

  it('from a captive portal does not sign out', async () => {
    const { account, api, network } = await setUpAccount();
    network.replaceNextResponse('/sync/pull', '<html>Log in to the Wi-Fi</html>', 401);
    await expect(api.pullChanges(0)).rejects.toThrow('invalidResponse');
    expect(account.state.getValue().status).toBe('signedIn');
  });

  it('for the previous coach does not sign out the next', async () => {
    const { account, api, network, server } = await setUpAccount();
    server.revokeTokens(COACH.email);
    network.runBeforeNextResponse('/sync/pull', () => account.signIn(OTHER_COACH));
    await expect(api.pullChanges(0)).rejects.toThrow('invalid_token');
    expect(account.state.getValue().status).toBe('signedIn');
  });
});

it('drops a response that arrives after an account switch', async () => {
  const { account, api, network } = await setUpAccount();
  network.runBeforeNextResponse('/sync/pull', () => account.signIn(OTHER_COACH));
  await expect(api.pullChanges(0)).rejects.toThrow('signedOut');
});
