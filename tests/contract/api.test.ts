import { SERVER_FACTORIES } from '@tests/support/testServers';
import { defineAccountTests } from './accountTests';
import { ContractClient, type ContractContext } from './ContractClient';
import { definePullTests } from './pullTests';
import { definePushTests } from './pushTests';

describe.each(Object.entries(SERVER_FACTORIES))('the %s server', (_name, startServer) => {
  const context = {} as ContractContext;
  let server;

  beforeAll(async () => {
    server = await startServer();
    const createClient = async () => new ContractClient(server, await server.createCoach()).logIn();
    [context.client, context.otherClient] = await Promise.all([createClient(), createClient()]);
  });

  // Each test then pulls only its own changes.
  beforeEach(() => Promise.all([context.client.pullChanges(), context.otherClient.pullChanges()]));

  afterAll(() => server?.stop());

  describe('accounts', () => defineAccountTests(context));
  describe('push', () => definePushTests(context));
  describe('pull', () => definePullTests(context));
});
