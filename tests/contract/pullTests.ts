import { EventEmitter, once } from 'node:events';
import {
  buildAthlete,
  buildExercise,
  buildGroup,
  buildProfile,
  buildSession,
  buildTag,
  buildTarget,
} from '@tests/support/factories';
import { buildRepUpsert, buildUpsert, type ContractContext } from './ContractClient';

function buildLargeRepUpsert(byteCount: number) {
  return buildRepUpsert({ samples: Buffer.alloc(byteCount).toString('base64') });
}

export function definePullTests(context: ContractContext) {
  function openEventSocket(token: string) {
    const { apiUrl, openSocket } = context.client.server;
    const events = new EventEmitter();
    const socket = openSocket(`${apiUrl.replace('http', 'ws')}/sync/events`, {
      onOpen: () => socket.send(JSON.stringify({ token })),
      onMessage: (text) => events.emit('message', JSON.parse(text)),
      onClose: () => events.emit('close'),
    });
    return { events, socket };
  }

  it.each([
    buildUpsert('athlete', buildAthlete({ name: 'Zoë 🏃', bodyMassKg: 65.5 })),
    buildUpsert('group', buildGroup()),
    buildUpsert('tag', buildTag()),
    buildUpsert('exercise', buildExercise()),
    buildUpsert('target', buildTarget({ targetSpeedMs: 0.1 + 0.2 })),
    buildUpsert('session', buildSession()),
    buildUpsert('profile', buildProfile()),
    buildRepUpsert(),
  ])('returns a pushed $entity unchanged', async (upsert) => {
    await context.client.pushItems(upsert);
    expect(await context.client.pullChanges()).toEqual([upsert]);
  });

  it('misses no record of two writers that push during the pulls', async () => {
    const { client } = context;
    const pulledChanges = [];
    for (let roundIndex = 0; roundIndex < 20; roundIndex++) {
      const pushes = [client.pushItems(buildRepUpsert()), client.pushItems(buildRepUpsert())];
      pulledChanges.push(...(await client.pullChanges()));
      await Promise.all(pushes);
    }
    expect([...pulledChanges, ...(await client.pullChanges())]).toHaveLength(40);
  });

  it('ends a page at 512 KB', async () => {
    await context.client.pushItems(...[160_000, 160_000, 160_000].map(buildLargeRepUpsert));
    const pages = [await context.client.pullPage(), await context.client.pullPage()];
    expect(pages.map(({ changes, hasMore }) => [changes.length, hasMore])).toEqual([
      [2, true],
      [1, false],
    ]);
  });

  it('returns a record that is larger than a page', async () => {
    await context.client.pushItems(buildLargeRepUpsert(200_000 * 8));
    expect((await context.client.pullPage()).changes).toHaveLength(1);
  });

  it.each(['-1', 'abc'])('refuses the cursor %s', async (cursor) => {
    const response = await context.client.sendRequest(`GET /sync/pull?since=${cursor}`);
    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_request' } });
  });

  it('sends the cursor on the WebSocket at connection and after a push', async () => {
    const { client } = context;
    const { events, socket } = openEventSocket(client.token);
    expect(await once(events, 'message')).toEqual([{ cursor: client.cursor }]);

    const nextMessage = once(events, 'message');
    await client.pushItems(buildRepUpsert());
    expect(await nextMessage).toEqual([{ cursor: (await client.pullPage()).cursor }]);
    socket.close();
  });

  it('closes the WebSocket without a message after an invalid token', async () => {
    const handleMessage = jest.fn();
    await once(openEventSocket('invalid').events.on('message', handleMessage), 'close');
    expect(handleMessage).not.toHaveBeenCalled();
  });
}
