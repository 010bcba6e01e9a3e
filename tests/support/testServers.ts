import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';
import { InMemoryServer } from '@dev/api/InMemoryServer';
import type { Transport } from './FaultyNetwork';
import { ManualClock } from './ManualClock';
import { type Credentials, startRealServer } from './realServer';

export interface TestServer extends Transport {
  apiUrl: string;
  createCoach: () => Promise<Credentials>;
  stop: () => Promise<void>;
}

async function startInMemoryServer(): Promise<TestServer> {
  const server = new InMemoryServer({ clock: new ManualClock() });
  return {
    apiUrl: 'http://api.example',
    fetch: server.fetch,
    openSocket: server.openSocket,
    async createCoach() {
      const credentials = { email: `${randomUUID()}@club.example`, password: randomUUID() };
      server.addCoach(credentials);
      return credentials;
    },
    async stop() {},
  };
}

async function startHttpServer(): Promise<TestServer> {
  const port = Number(process.env.TEST_SERVER_PORT) || undefined;
  return {
    ...(await startRealServer(port)),
    fetch: (request) => fetch(request),
    openSocket: (url, listener) =>
      new WebSocket(url)
        .on('open', listener.onOpen)
        .on('message', (data) => listener.onMessage(String(data)))
        .on('close', listener.onClose),
  };
}

/** Each starts one implementation of the API. */
export const SERVER_FACTORIES = { 'in-memory': startInMemoryServer, real: startHttpServer };
