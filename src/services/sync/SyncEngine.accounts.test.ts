import { millisecondsInDay } from 'date-fns/constants';
import { InMemoryServer } from '@dev/api/InMemoryServer';
import { buildTarget } from '@tests/support/factories';
import { ManualClock } from '@tests/support/ManualClock';
import { COACH, OTHER_COACH, setUpSync, setUpTwoTablets, syncInOrder } from '@tests/support/sync';
import { SyncTablet } from '@tests/support/SyncTablet';

it('uploads the queue at the next sign-in after the token expired', async () => {
  const serverClock = new ManualClock();
  const server = new InMemoryServer({ clock: serverClock });
  server.addCoach(COACH);
  const tablet = new SyncTablet(server, new ManualClock());
  await tablet.signIn(COACH);
  await tablet.createReps(3);
  await serverClock.advanceTime(61 * millisecondsInDay);
  await tablet.sync.syncNow();
  expect(tablet.account.state.getValue().status).toBe('signedOut');

  await tablet.signIn(COACH);
  expect(server.listRecords(COACH.email, 'rep')).toHaveLength(3);
});

it('never uploads the queue of the previous coach with the token of the next', async () => {
  const { server, tablet } = await setUpSync();
  await tablet.createAthlete();
  await tablet.account.signIn(OTHER_COACH);
  await tablet.sync.syncNow();
  expect(server.listRecords(OTHER_COACH.email, 'athlete')).toEqual([]);
  expect(tablet.state.pendingCount).toBe(1);
});

describe('a deletion request', () => {
  it('deletes the cloud data and keeps the local copy', async () => {
    const { tablet, athlete, listServerRecords } = await setUpTwoTablets();
    await tablet.sync.deleteCloudData();
    await tablet.sync.syncNow();
    expect(listServerRecords('athlete')).toEqual([]);
    expect(await tablet.listRecords('athlete')).toEqual([athlete]);
  });

  it('fails offline and deletes nothing', async () => {
    const { offlineTablet, listServerRecords } = await setUpTwoTablets();
    await expect(offlineTablet.sync.deleteCloudData()).rejects.toThrow('unreachable');
    expect(listServerRecords('athlete')).toHaveLength(1);
  });

  it('fails when a captive portal answers it', async () => {
    const { tablet } = await setUpSync();
    tablet.network.replaceNextResponse('/account/data', '');
    await expect(tablet.sync.deleteCloudData()).rejects.toThrow('invalidResponse');
  });

  it('is not undone by a page that was already on its way', async () => {
    const { tablet } = await setUpSync();
    await tablet.createAthlete();
    tablet.network.runBeforeNextResponse('/sync/pull', async () => {
      await tablet.sync.deleteCloudData();
      await tablet.sync.eraseLocalData();
    });
    await tablet.sync.syncNow();
    expect(await tablet.listRecords('athlete')).toEqual([]);
  });

  it('does not pause a tablet that has no records', async () => {
    const { tablet, addTablet } = await setUpSync();
    await (await addTablet()).sync.deleteCloudData();
    await tablet.sync.syncNow();
    expect(tablet.state).toMatchObject({ conflictingEpoch: null, checkpoint: { dataEpoch: 1 } });
  });
});

describe('after a deletion request, another tablet', () => {
  async function setUpDeletion() {
    const context = await setUpTwoTablets();
    await context.tablet.sync.deleteCloudData();
    await context.tablet.sync.eraseLocalData();
    return context;
  }

  it('pauses at its next pull', async () => {
    const { offlineTablet } = await setUpDeletion();
    await syncInOrder(offlineTablet);
    expect(offlineTablet.state.conflictingEpoch).toBe(1);
  });

  it('pauses at its next push, which stores nothing', async () => {
    const { offlineTablet, listServerRecords } = await setUpDeletion();
    await offlineTablet.createRep();
    await syncInOrder(offlineTablet);
    expect(offlineTablet.state.conflictingEpoch).toBe(1);
    expect(listServerRecords('rep')).toEqual([]);
  });

  it('pauses at sign-in, before any push', async () => {
    const { offlineTablet } = await setUpDeletion();
    await offlineTablet.createRep();
    await offlineTablet.signOut();
    offlineTablet.network.setConnected(true);
    await offlineTablet.signIn(COACH);
    expect(offlineTablet.state.conflictingEpoch).toBe(1);
    expect(offlineTablet.network.listRequests('/sync/push')).toEqual([]);
  });

  it('has only the newer data once it erases its copy', async () => {
    const { tablet, offlineTablet } = await setUpDeletion();
    const newAthlete = await tablet.createAthlete();
    await syncInOrder(tablet, offlineTablet);
    await offlineTablet.sync.eraseLocalData();
    await syncInOrder(offlineTablet);
    expect(await offlineTablet.listRecords('athlete')).toEqual([newAthlete]);
  });

  it('restores its copy everywhere once it backs up again', async () => {
    const { tablet, offlineTablet, athlete } = await setUpDeletion();
    await syncInOrder(offlineTablet);
    await offlineTablet.sync.backUpAgain();
    await syncInOrder(offlineTablet, tablet);
    expect(await tablet.listRecords('athlete')).toEqual([athlete]);
  });
});

it('keeps an athlete deleted when two tablets back up again', async () => {
  const { tablet, offlineTablet, athlete, listServerRecords } = await setUpTwoTablets();
  await tablet.createRep();
  await tablet.repositories.athletes.deleteAthlete(athlete.id);
  await tablet.sync.deleteCloudData();
  await syncInOrder(offlineTablet);
  await offlineTablet.sync.backUpAgain();
  await tablet.sync.backUpAgain();
  await syncInOrder(offlineTablet, tablet);
  expect(listServerRecords('athlete')).toEqual([]);
});

it('accepts a target for an athlete whom backing up again restored', async () => {
  const { tablet, offlineTablet, athlete, listServerRecords } = await setUpTwoTablets();
  const target = buildTarget({ athleteId: athlete.id });
  await tablet.repositories.athletes.deleteAthlete(athlete.id);
  await offlineTablet.repositories.targets.saveTarget(target);
  // Under load nothing is pulled, so the tablet learns only of the target's deletion.
  offlineTablet.isUnderLoad.setValue(true);
  await syncInOrder(tablet, offlineTablet);
  await tablet.signOut();
  await offlineTablet.sync.deleteCloudData();
  await offlineTablet.sync.backUpAgain();

  await offlineTablet.repositories.targets.saveTarget(target);
  await syncInOrder(offlineTablet);
  expect(listServerRecords('target')).toHaveLength(1);
});
