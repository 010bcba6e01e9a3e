import { COACH, setUpSync } from '@tests/support/sync';
import { SyncTablet } from '@tests/support/SyncTablet';
import { calculateDownloadProgress } from './SyncState';

/** The server has four reps of one page each. The new tablet disconnects after the first page. */
async function setUpInterruptedDownload() {
  const { clock, server, tablet } = await setUpSync();
  await tablet.createReps(4, { samples: new Uint8Array(256 * 1024) });
  await tablet.sync.syncNow();
  const newTablet = new SyncTablet(server, clock);
  const { network } = newTablet;
  network.runBeforeNextResponse('/sync/pull', () => network.setConnected(false));
  await newTablet.signIn(COACH);
  return newTablet;
}

it('downloads samples byte for byte', async () => {
  const { tablet, addTablet } = await setUpSync();
  const samples = Uint8Array.from({ length: 20_000 }, (_value, index) => index % 251);
  const { id } = await tablet.createRep({ samples });
  await tablet.sync.syncNow();
  const rep = await (await addTablet()).repositories.reps.findRepWithSamples(id);
  expect(Buffer.compare(rep.samples, samples)).toBe(0);
});

it('reports the progress of the first download', async () => {
  const tablet = await setUpInterruptedDownload();
  expect(tablet.state.checkpoint.isFirstDownloadComplete).toBe(false);
  expect(calculateDownloadProgress(tablet.state)).toBe(0.25);
});

it('keeps each page with its cursor across a restart', async () => {
  const tablet = await setUpInterruptedDownload();
  await tablet.restart();
  expect(await tablet.listRecords('rep')).toHaveLength(1);
  expect(tablet.state.checkpoint.cursor).toBe(1);
});

it('completes an interrupted download when connectivity returns', async () => {
  const tablet = await setUpInterruptedDownload();
  tablet.network.setConnected(true);
  await tablet.sync.syncNow();
  expect(await tablet.listRecords('rep')).toHaveLength(4);
  expect(tablet.state.checkpoint.isFirstDownloadComplete).toBe(true);
});

it('does not queue pulled records', async () => {
  const tablet = await setUpInterruptedDownload();
  await tablet.restart();
  expect(tablet.state.pendingCount).toBe(0);
});

it('stores neither the records nor the cursor of a page that fails half-way', async () => {
  const { tablet } = await setUpSync();
  const serverTime = '2027-01-08T10:00:00.000Z';
  const payload = { id: 'a', updatedAt: serverTime, label: 'U18' };
  // The group lacks its name, which violates a NOT NULL constraint.
  const changes = ['tag', 'group'].map((entity) => ({ entity, op: 'upsert', payload }));
  const page = { changes, cursor: 2, hasMore: false, dataEpoch: 0, serverTime };
  tablet.network.replaceNextResponse('/sync/pull', page);
  await tablet.sync.syncNow();
  expect(tablet.state).toMatchObject({ failure: { kind: 'storage' }, checkpoint: { cursor: 0 } });
  expect(await tablet.listRecords('tag')).toEqual([]);
});
