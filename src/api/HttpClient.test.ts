import { ManualClock } from '@tests/support/ManualClock';
import { HttpClient } from './HttpClient';
import { subscriptionSchema } from './responseSchemas';

function createHttpClient(network) {
  const clock = new ManualClock();
  return { clock, http: new HttpClient({ apiUrl: 'https://api.example/', clock, network }) };
}

/** Sends a request through `fetch` and returns its failure, if any, after `durationMillis`. */
async function getFailure(fetch, durationMillis = 0) {
  const { clock, http } = createHttpClient({ fetch });
  const send = (client, options) => client.GET('/subscription', options);
  let failure;
  http.sendRequest({ send, expected: subscriptionSchema }).catch((error) => ({ failure } = error));
  await clock.advanceTime(durationMillis);
  return failure;
}

it.each([
  [9999, undefined],
  [10_000, { kind: 'timeout' }],
])('reports after %d ms without a response: %j', async (durationMillis, expected) => {
  expect(await getFailure(() => new Promise(() => {}), durationMillis)).toEqual(expected);
});

it('times out when the body stalls after the headers', async () => {
  const fetch = async () => new Response(new ReadableStream());
  expect(await getFailure(fetch, 10_000)).toEqual({ kind: 'timeout' });
});

it('aborts a request that timed out', async () => {
  const fetch = jest.fn(() => new Promise(() => {}));
  await getFailure(fetch, 10_000);
  expect(fetch.mock.calls[0][0].signal.aborted).toBe(true);
});

it('reports a network error as unreachable', async () => {
  const fetch = () => Promise.reject(new TypeError('Network request failed'));
  expect(await getFailure(fetch)).toEqual({ kind: 'unreachable' });
});

it.each([
  [200, '<html>Wi-Fi login</html>', { kind: 'invalidResponse' }],
  [200, '{"status":"ok"}', { kind: 'invalidResponse' }],
  [502, 'Bad Gateway', { kind: 'invalidResponse' }],
  [429, '{"code":"rate_limited","detail":""}', { kind: 'refused', code: 'rate_limited' }],
])('reports status %d with body %s as %j', async (status, body, expected) => {
  expect(await getFailure(async () => new Response(body, { status }))).toEqual(expected);
});

it('opens a secure WebSocket for an HTTPS API', () => {
  const openSocket = jest.fn();
  createHttpClient({ openSocket }).http.openSocket('/sync/events', {});
  expect(openSocket).toHaveBeenCalledWith('wss://api.example/sync/events', {});
});
