import { retry } from 'es-toolkit';
import type { Coach } from '@/api/apiTypes';
import { buildRep } from '@tests/support/factories';
import type { Credentials } from '@tests/support/realServer';
import type { TestServer } from '@tests/support/testServers';

export function buildUpsert(entity, payload) {
  return { entity, entityId: payload.id, op: 'upsert', payload };
}

export function buildRepUpsert(overrides = {}) {
  return buildUpsert('rep', { ...buildRep(), samples: '+/8AAQIDBAU=', ...overrides });
}

export function buildDeletion({ entity, entityId }) {
  return { entity, entityId, op: 'delete', payload: null };
}

export function editUpsert({ entity, payload }, changes) {
  return buildUpsert(entity, { ...payload, ...changes });
}

/** Speaks plain HTTP as one coach, so that the app's client cannot hide a difference. */
export class ContractClient {
  coach: Coach;
  token = '';
  dataEpoch = 0;
  cursor = 0;

  constructor(
    readonly server: TestServer,
    readonly credentials: Credentials,
  ) {}

  async sendRequest(route: string, body?: object, token = this.token) {
    const [method, path] = route.split(' ');
    const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` };
    const init = { method, headers, body: JSON.stringify(body) };
    const response = await this.server.fetch(new Request(this.server.apiUrl + path, init));
    return { status: response.status, body: JSON.parse((await response.text()) || 'null') };
  }

  async logIn() {
    const { body } = await this.sendRequest('POST /auth/login', this.credentials);
    this.coach = body.coach;
    this.token = body.token;
    this.dataEpoch = body.coach.dataEpoch;
    return this;
  }

  sendPush(items: unknown[], dataEpoch = this.dataEpoch) {
    return this.sendRequest('POST /sync/push', { dataEpoch, items });
  }

  /** Returns the outcome of each item. */
  async pushItems(...items: unknown[]) {
    return (await this.sendPush(items)).body.results.map(({ outcome }) => outcome);
  }

  /** Returns the next page. It waits for a running purge to end. */
  async pullPage() {
    const page = await retry(
      async () => {
        const { status, body } = await this.sendRequest(`GET /sync/pull?since=${this.cursor}`);
        if (status !== 200) throw new Error(`The pull failed with status ${status}`);
        return body;
      },
      { retries: 100, delay: 50 },
    );
    this.cursor = page.cursor;
    this.dataEpoch = page.dataEpoch;
    return page;
  }

  /** Returns the changes since the previous pull. */
  async pullChanges() {
    const { changes, hasMore } = await this.pullPage();
    return hasMore ? [...changes, ...(await this.pullChanges())] : changes;
  }
}

export interface ContractContext {
  client: ContractClient;
  otherClient: ContractClient;
}
