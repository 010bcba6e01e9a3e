import { setUpSync, SPRINT_SAMPLES } from '@tests/support/sync';

function countRequests(tablet, path) {
  return tablet.network.listRequests(path).length;
}

it('pushes a burst of writes in one request, a second later', async () => {
  const { clock, tablet, listServerRecords } = await setUpSync();
  await tablet.createReps(3);
  await clock.advanceTime(1000);
  expect(listServerRecords('rep')).toHaveLength(3);
  expect(countRequests(tablet, '/sync/push')).toBe(1);
});

it('reports a lost connection without waiting for a request', async () => {
  const { tablet } = await setUpSync();
  tablet.network.setConnected(false);
  expect(tablet.state.failure).toEqual({ kind: 'unreachable' });
});

it('syncs as soon as connectivity returns', async () => {
  const { clock, tablet } = await setUpSync();
  tablet.network.setConnected(false);
  await tablet.createRep();
  await clock.advanceTime(100_000);
  tablet.network.setConnected(true);
  await clock.advanceTime(0);
  expect(tablet.state).toMatchObject({ pendingCount: 0, failure: null });
});

it('syncs when the app returns to the foreground', async () => {
  const { clock, tablet } = await setUpSync();
  tablet.device.isInForeground.setValue(false);
  tablet.device.isInForeground.setValue(true);
  await clock.advanceTime(0);
  expect(countRequests(tablet, '/sync/pull')).toBe(1);
});

it('syncs every 5 minutes', async () => {
  const { clock, tablet } = await setUpSync();
  await clock.advanceTime(15 * 60_000);
  expect(countRequests(tablet, '/sync/pull')).toBe(3);
});

it('pulls when another tablet has pushed', async () => {
  const { clock, tablet, addTablet } = await setUpSync();
  const athlete = await (await addTablet()).createAthlete();
  await clock.advanceTime(1000);
  expect(await tablet.listRecords('athlete')).toEqual([athlete]);
});

it('reconnects a closed WebSocket and pulls what it missed', async () => {
  const { clock, tablet, addTablet } = await setUpSync();
  tablet.network.closeSockets();
  const athlete = await (await addTablet()).createAthlete();
  await clock.advanceTime(2000);
  expect(await tablet.listRecords('athlete')).toEqual([athlete]);
});

it('doubles the delay after each failure', async () => {
  const { clock, tablet } = await setUpSync();
  tablet.network.setConnected(false);
  await tablet.createRep();
  await tablet.sync.syncNow();
  await clock.advanceTime(2000 + 4000 + 8000 + 15_999);
  expect(countRequests(tablet, '/sync/push')).toBe(4);
});

it('runs one sync at a time', async () => {
  const { clock, tablet } = await setUpSync();
  tablet.network.stallNextRequest('/sync/pull');
  void tablet.sync.syncNow();
  void tablet.sync.syncNow();
  await clock.advanceTime(9000);
  expect(countRequests(tablet, '/sync/pull')).toBe(1);
});

it('sends nothing after it is disposed', async () => {
  const { clock, tablet } = await setUpSync();
  await tablet.createRep();
  tablet.sync.dispose();
  await clock.advanceTime(10 * 60_000);
  expect(countRequests(tablet, '/sync/push')).toBe(0);
});

describe('while a machine is under load', () => {
  async function setUpUnderLoad() {
    const context = await setUpSync();
    context.tablet.isUnderLoad.setValue(true);
    return context;
  }

  it('sends one small batch a second', async () => {
    const { clock, tablet, listServerRecords } = await setUpUnderLoad();
    await tablet.createReps(20, { samples: SPRINT_SAMPLES });
    await clock.advanceTime(2000);
    expect(listServerRecords('rep')).toHaveLength(6);
  });

  it('backs up every rep, although the load is never released', async () => {
    const { clock, tablet } = await setUpUnderLoad();
    await tablet.createReps(20, { samples: SPRINT_SAMPLES });
    await clock.advanceTime(7000);
    expect(tablet.state.pendingCount).toBe(0);
  });

  it('defers pulls until the load is released', async () => {
    const { clock, tablet, addTablet } = await setUpUnderLoad();
    await (await addTablet()).createAthlete();
    await clock.advanceTime(6 * 60_000);
    expect(await tablet.listRecords('athlete')).toEqual([]);

    tablet.isUnderLoad.setValue(false);
    await clock.advanceTime(1000);
    expect(await tablet.listRecords('athlete')).toHaveLength(1);
  });
});
