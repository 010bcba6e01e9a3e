import { asyncNoop, chunk } from 'es-toolkit';
import { openWebSocket } from '@/adapters/openWebSocket';
import { systemClock as clock } from '@/adapters/systemClock';
import { AuthApi } from '@/api/AuthApi';
import { CoachApi } from '@/api/CoachApi';
import { HttpClient } from '@/api/HttpClient';
import { ChangeCodec } from '@/services/sync/ChangeCodec';
import { createDemoChanges } from './createDemoChanges';

/** About 2 MB per request. */
const BATCH_SIZE = 200;

interface DemoAccount {
  apiUrl: string;
  email: string;
  password: string;
}

/** Fills the account with the demo data, unless it already holds a record. */
export async function pushDemoData({ apiUrl, email, password }: DemoAccount): Promise<void> {
  const http = new HttpClient({ apiUrl, clock, network: { fetch, openSocket: openWebSocket } });
  const { token } = await new AuthApi(http).logIn({ email, password });
  const api = new CoachApi({ http, getToken: () => token, onTokenRejected: asyncNoop });
  const { changes, dataEpoch } = await api.pullChanges(0);
  if (changes.length > 0) return;

  for (const batch of chunk(createDemoChanges(clock.now()), BATCH_SIZE)) {
    const items = await new ChangeCodec(clock).encodeChanges(batch);
    const { results } = await api.pushChanges({ dataEpoch, items });
    const rejection = results.find(({ outcome }) => outcome === 'rejected');
    if (rejection) throw new Error(`The server rejected demo data: ${JSON.stringify(rejection)}`);
  }
}
