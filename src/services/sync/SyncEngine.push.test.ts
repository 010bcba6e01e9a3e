import { listQueueRows } from '@tests/support/database';
import { buildSession } from '@tests/support/factories';
import { COACH, setUpSync, SPRINT_SAMPLES } from '@tests/support/sync';

const SERVER_TIME = '2027-01-08T10:00:00.000Z';

function listPushSizes(tablet) {
  return tablet.network.listRequests('/sync/push').map(({ body }) => body.length);
}

it('uploads a rep that was recorded just before a crash', async () => {
  const { tablet, listServerRecords } = await setUpSync();
  const rep = await tablet.createRep();
  await tablet.restart();
  expect(listServerRecords('rep')).toMatchObject([rep]);
});

it('stores a rep once when its push is repeated after a lost response', async () => {
  const { tablet, listServerRecords } = await setUpSync();
  const rep = await tablet.createRep();
  tablet.network.dropNextResponse('/sync/push');
  await tablet.sync.syncNow();
  await tablet.sync.syncNow();
  expect(listPushSizes(tablet)).toHaveLength(2);
  expect(listServerRecords('rep')).toMatchObject([rep]);
});

it('uploads an edit that was made while its record was being pushed', async () => {
  const { tablet, listServerRecords } = await setUpSync();
  const { id } = await tablet.createAthlete();
  tablet.network.runBeforeNextResponse('/sync/push', () => tablet.renameAthlete(id, 'Mei'));
  await tablet.sync.syncNow();
  expect(listServerRecords('athlete')).toMatchObject([{ name: 'Mei' }]);
});

it.each([
  ['the HTML of a captive portal', '<html>Accept the terms</html>'],
  ['the JSON of a captive portal', { status: 'ok' }],
  ['an empty body', ''],
  ['too few results', { results: [], serverTime: SERVER_TIME }],
  [
    'a result for another record',
    { results: [{ entityId: 'other', status: 200, outcome: 'applied' }], serverTime: SERVER_TIME },
  ],
])('keeps the queue after a 200 with %s', async (_description, body) => {
  const { tablet } = await setUpSync();
  await tablet.createRep();
  tablet.network.replaceNextResponse('/sync/push', body);
  await tablet.sync.syncNow();
  expect(tablet.state.failure).toEqual({ kind: 'invalidResponse' });
  expect(await listQueueRows(tablet.database)).toHaveLength(1);
});

it('counts an attempt and rejects no item when the whole request is refused', async () => {
  const { tablet } = await setUpSync();
  await tablet.createRep();
  tablet.network.replaceNextResponse('/sync/push', { code: 'invalid_request', detail: '' }, 422);
  await tablet.sync.syncNow();
  expect(await listQueueRows(tablet.database)).toMatchObject([
    { attempts: 1, rejectionReason: null },
  ]);
});

it('uploads a rep whose athlete, exercise and session the server never saw', async () => {
  const { tablet, addTablet } = await setUpSync();
  const rep = await tablet.createRep();
  await tablet.sync.syncNow();
  expect(await (await addTablet()).listRecords('rep')).toEqual([rep]);
});

it('syncs while the subscription is lapsed', async () => {
  const { server, tablet, listServerRecords } = await setUpSync();
  server.setSubscriptionActive(COACH.email, false);
  await tablet.signOut();
  await tablet.signIn(COACH);
  await tablet.createRep();
  await tablet.sync.syncNow();
  expect(listServerRecords('rep')).toHaveLength(1);
});

describe('batches', () => {
  it('uploads two weeks of offline reps in requests of at most 512 KB', async () => {
    const { tablet, listServerRecords } = await setUpSync();
    await tablet.createReps(14 * 40, { samples: SPRINT_SAMPLES });
    await tablet.sync.syncNow();
    expect(listServerRecords('rep')).toHaveLength(14 * 40);
    expect(Math.max(...listPushSizes(tablet))).toBeLessThanOrEqual(512 * 1024);
  });

  it('uploads a rep that is larger than a batch', async () => {
    const { tablet, listServerRecords } = await setUpSync();
    await tablet.createRep({ samples: new Uint8Array(200_000 * 8) });
    await tablet.sync.syncNow();
    expect(listServerRecords('rep')).toHaveLength(1);
  });

  it('sends a record once, however often it was edited', async () => {
    const { tablet } = await setUpSync();
    await tablet.renameAthlete((await tablet.createAthlete()).id, 'Mei');
    await tablet.sync.syncNow();
    const bodies = tablet.network.listRequests('/sync/push').map(({ body }) => JSON.parse(body));
    expect(bodies).toMatchObject([{ items: [{ payload: { name: 'Mei' } }] }]);
  });

  it('retries with small batches after a timeout', async () => {
    const { clock, tablet, listServerRecords } = await setUpSync();
    await tablet.createReps(10, { samples: SPRINT_SAMPLES });
    tablet.network.stallNextRequest('/sync/push');
    await clock.advanceTime(11_000);
    tablet.network.clearRequests();
    await tablet.sync.syncNow();
    expect(listServerRecords('rep')).toHaveLength(10);
    expect(Math.max(...listPushSizes(tablet))).toBeLessThanOrEqual(64 * 1024);
  });
});

describe('a rejected record', () => {
  async function setUpRejection() {
    const context = await setUpSync();
    const athlete = await context.tablet.createAthlete({ bodyMassKg: -1 });
    await context.tablet.createRep();
    await context.tablet.sync.syncNow();
    context.tablet.network.clearRequests();
    return { ...context, athlete };
  }

  it('does not block the records behind it', async () => {
    const { tablet, listServerRecords } = await setUpRejection();
    expect(listServerRecords('rep')).toHaveLength(1);
    expect(tablet.state).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
  });

  it('stays on the tablet with its reason', async () => {
    const { tablet, athlete } = await setUpRejection();
    await tablet.restart();
    expect(await tablet.sync.listRejections()).toMatchObject([
      { record: athlete, reason: expect.stringContaining('bodyMassKg') },
    ]);
  });

  it('is not sent again by itself', async () => {
    const { tablet } = await setUpRejection();
    await tablet.sync.syncNow();
    expect(listPushSizes(tablet)).toEqual([]);
  });

  it('is sent again on retry', async () => {
    const { tablet } = await setUpRejection();
    await tablet.sync.retryRejectedRecords();
    expect(listPushSizes(tablet)).toHaveLength(1);
  });

  it('is uploaded once it is corrected', async () => {
    const { tablet, athlete, listServerRecords } = await setUpRejection();
    await tablet.repositories.athletes.updateAthlete(athlete.id, { bodyMassKg: 64 });
    await tablet.sync.syncNow();
    expect(listServerRecords('athlete')).toMatchObject([{ bodyMassKg: 64 }]);
    expect(tablet.state.rejectedCount).toBe(0);
  });
});

describe('the pending count', () => {
  it('counts an edited record once', async () => {
    const { clock, tablet } = await setUpSync();
    await tablet.renameAthlete((await tablet.createAthlete()).id, 'Mei');
    await clock.advanceTime(0);
    expect(tablet.state.pendingCount).toBe(1);
  });

  it.each([
    [0, 1],
    [3, 3],
  ])('of a new session with %d reps is %d', async (repCount, expected) => {
    const { clock, tablet } = await setUpSync();
    const session = await tablet.repositories.sessions.createSession(buildSession());
    await tablet.createReps(repCount, { sessionId: session.id });
    await clock.advanceTime(0);
    expect(tablet.state.pendingCount).toBe(expected);
  });
});
