import { range } from 'es-toolkit';
import { ENTITIES, readChange } from '@/database/repositories/syncChanges';
import { ContractClient } from '@tests/contract/ContractClient';
import { listQueueRows } from '@tests/support/database';
import type { SyncTablet } from '@tests/support/SyncTablet';
import { SERVER_FACTORIES, type TestServer } from '@tests/support/testServers';
import { RecordLedger } from './RecordLedger';
import { Scenario } from './Scenario';

const SERVER_NAME = process.env.SYNC_SERVER ?? 'in-memory';
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEEDS = range(FIRST_SEED, FIRST_SEED + Number(process.env.SYNC_SEED_COUNT ?? 10));

let server: TestServer;
let clients: ContractClient[];

beforeAll(async () => {
  server = await SERVER_FACTORIES[SERVER_NAME]();
  const createClient = async () => new ContractClient(server, await server.createCoach()).logIn();
  clients = await Promise.all([createClient(), createClient()]);
});

afterAll(() => server?.stop());

/** Every seed reuses the two accounts, because creating one on the real server takes seconds. */
async function resetCoach(client: ContractClient) {
  await client.sendRequest('DELETE /account/data');
  await client.pullChanges();
  return { client, ledger: new RecordLedger(client.dataEpoch) };
}

async function readServerRecords(client: ContractClient) {
  const upserts = (await client.pullChanges()).filter(({ op }) => op === 'upsert');
  return Object.fromEntries(upserts.map(({ entityId, payload }) => [entityId, payload]));
}

async function readTabletRecords(tablet: SyncTablet) {
  const recordsById = {};
  for (const entity of ENTITIES) {
    for (const { id: entityId } of await tablet.listRecords(entity)) {
      const change = await readChange(tablet.database.query, { entity, entityId, op: 'upsert' });
      const samples = change.payload.samples && Buffer.from(change.payload.samples);
      recordsById[entityId] = { ...change.payload, samples: samples?.toString('base64') };
    }
  }
  return recordsById;
}

function findViolations(recordsById, ledger: RecordLedger) {
  const lostReps = ledger.listRequiredReps().filter((rep) => {
    return recordsById[rep.id]?.samples !== rep.samples;
  });
  const records = Object.values(recordsById);
  const orphans = records.filter(({ athleteId }) => athleteId && !(athleteId in recordsById));
  return {
    lostRepIds: lostReps.map(({ id }) => id),
    orphanIds: orphans.map(({ id }) => id),
    restoredOrForeignIds: Object.keys(recordsById).filter((id) => !ledger.isAllowed(id)),
  };
}

it.each(SEEDS)('converges without losing, restoring or leaking data: seed %d', async (seed) => {
  const coaches = await Promise.all(clients.map(resetCoach));
  const scenario = new Scenario(seed, server, coaches);
  await scenario.runSteps();

  for (const coach of coaches) {
    await scenario.settleTablets(coach);
    const serverRecords = await readServerRecords(coach.client);
    expect(findViolations(serverRecords, coach.ledger)).toEqual({
      lostRepIds: [],
      orphanIds: [],
      restoredOrForeignIds: [],
    });
    for (const tablet of scenario.tablets) {
      expect(await readTabletRecords(tablet)).toEqual(serverRecords);
      expect(await listQueueRows(tablet.database)).toEqual([]);
    }
  }
  await Promise.all(scenario.tablets.map((tablet) => tablet.signOut()));
});
