import { randomUUID } from 'node:crypto';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import initSqlJs from 'sql.js';
import { systemClock } from '@/adapters/systemClock';
import { App } from '@/App';
import type { AppDependencies } from '@/interfaces/AppDependencies';
import { type AppServices, startAppServices } from '@/services/startAppServices';
import { FakeSubscriptionService } from '@dev/api/FakeSubscriptionService';
import { InMemoryServer } from '@dev/api/InMemoryServer';
import { SimulatedBleTransport } from '@dev/simulator/SimulatedBleTransport';
import { createInMemorySqlFiles } from '@dev/sql/createInMemorySqlFiles';
import { FakeDevice } from './FakeDevice';
import { FakeFileExchange } from './FakeFileExchange';
import { FaultyNetwork } from './FaultyNetwork';
import { MemoryKeyValueStore, MemoryTokenStore } from './memoryStores';
import { advanceTime } from './userActions';

export const COACH = { email: 'coach@club.example', password: 'correct horse battery' };

const START_TIME = Date.parse('2027-01-08T10:00:00.000Z');

// WebAssembly compiles in real time, which the fake timers of a test would not wait for.
beforeAll(() => initSqlJs());

afterEach(() => {
  jest.clearAllTimers();
});

/** The whole app on stand-ins and Jest's fake timers. */
class TestApp {
  readonly server = new InMemoryServer({ clock: systemClock });
  readonly subscriptionService = new FakeSubscriptionService({ clock: systemClock });
  readonly files = new FakeFileExchange();
  readonly tokenStore = new MemoryTokenStore();
  readonly keyValueStore = new MemoryKeyValueStore();
  readonly openSqlConnection = createInMemorySqlFiles();
  network = new FaultyNetwork(this.server);
  device = new FakeDevice();
  simulator = new SimulatedBleTransport({ clock: systemClock });
  services!: AppServices;

  constructor(private readonly overrides: Partial<AppDependencies>) {}

  get coachServices() {
    const scope = this.services.coachScope.state.getValue();
    if (scope.status !== 'open') throw new Error(`The coach scope is ${scope.status}, not open.`);
    return scope.services;
  }

  get repositories() {
    return this.coachServices.repositories;
  }

  async launch() {
    const { network, device, files, tokenStore, keyValueStore, openSqlConnection } = this;
    this.services = startAppServices({
      ...{ network, device, files, tokenStore, keyValueStore, openSqlConnection },
      apiUrl: 'https://api.club.example',
      bleTransport: this.simulator,
      clock: systemClock,
      createId: randomUUID,
      wrapSubscriptionService: this.subscriptionService.wrapService,
      ...this.overrides,
    });
    render(<App services={this.services} />);
    await advanceTime();
  }

  /** Ends the process as a crash would, and launches it again on the same storage. */
  async restart() {
    screen.unmount();
    const isConnected = this.network.isConnected.getValue();
    this.network.setConnected(false);
    await advanceTime(0);
    const crashTime = Date.now();
    // This also resets the fake clock.
    jest.clearAllTimers();
    jest.setSystemTime(crashTime);
    this.network = new FaultyNetwork(this.server);
    this.network.setConnected(isConnected);
    this.device = new FakeDevice();
    this.simulator = new SimulatedBleTransport({ clock: systemClock });
    await this.launch();
  }
}

export type { TestApp };

/** Launches a fresh install. Unless `isSignedIn` is false, it signs `COACH` in. */
export async function renderApp({
  isSignedIn = true,
  subscriptionActive = true,
  dependencies = {} as Partial<AppDependencies>,
} = {}) {
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const app = new TestApp(dependencies);
  app.server.addCoach({ ...COACH, subscriptionActive });
  await app.launch();
  if (isSignedIn) {
    await act(() => app.services.account.signIn(COACH));
    await waitFor(() => app.coachServices);
    await advanceTime();
  }
  return app;
}
