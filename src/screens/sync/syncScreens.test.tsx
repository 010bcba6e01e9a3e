import { screen } from '@testing-library/react-native';
import { buildAthlete } from '@tests/support/factories';
import { ManualClock } from '@tests/support/ManualClock';
import { COACH, renderApp } from '@tests/support/renderApp';
import { SyncTablet } from '@tests/support/SyncTablet';
import { applyChange, pressButton } from '@tests/support/userActions';

function findChip(text) {
  return screen.findByRole('button', { name: `Backup: ${text}` });
}

function createAthlete(app, overrides) {
  return applyChange(() => app.repositories.athletes.createAthlete(buildAthlete(overrides)));
}

async function addOtherTablet({ server }) {
  const tablet = new SyncTablet(server, new ManualClock());
  await tablet.signIn(COACH);
  return tablet;
}

it('shows the pending count beside "Offline"', async () => {
  const app = await renderApp();
  await applyChange(() => app.network.setConnected(false));
  await createAthlete(app);
  expect(await findChip('Offline, Pending 1')).toBeVisible();
});

it('lists the last backup and the pending changes in the sheet', async () => {
  await createAthlete(await renderApp());
  await pressButton('Backup: Pending 1');
  expect(screen.getByText(/^Today, \d\d:\d\d$/)).toBeVisible();
  expect(screen.getByText('1 change')).toBeVisible();
});

it('backs up at once on "Sync now"', async () => {
  await createAthlete(await renderApp());
  await pressButton('Backup: Pending 1');
  await pressButton('Sync now');
  expect(screen.getByText('Everything is backed up')).toBeVisible();
});

it('lists a rejected record with its reason', async () => {
  await createAthlete(await renderApp(), { bodyMassKg: 1 });
  await pressButton('Backup: 1 failed');
  expect(await screen.findByText('Athlete · Amara Okafor')).toBeVisible();
  expect(screen.getByText('The server didn’t accept the body mass.')).toBeVisible();
});

it('uploads a rejected record on Retry', async () => {
  const app = await renderApp();
  const { id: entityId } = await createAthlete(app);
  app.network.replaceNextResponse('/sync/push', {
    results: [{ entityId, status: 422, outcome: 'rejected', detail: 'payload.name: invalid' }],
    serverTime: new Date().toISOString(),
  });
  await pressButton('Backup: 1 failed');
  await pressButton('Retry');
  expect(app.server.listRecords(COACH.email, 'athlete')).toHaveLength(1);
});

it('shows a change from another tablet on the open screen', async () => {
  const otherTablet = await addOtherTablet(await renderApp());
  await otherTablet.createAthlete({ name: 'Mei Tanaka' });
  await applyChange(() => otherTablet.sync.syncNow());
  expect(await screen.findAllByText('Mei Tanaka')).not.toHaveLength(0);
});

describe('the first download', () => {
  /** Signs in to a backup of two pages, the second of which never arrives. */
  async function startStalledDownload() {
    const app = await renderApp({ isSignedIn: false });
    const otherTablet = await addOtherTablet(app);
    await otherTablet.createReps(2, { samples: new Uint8Array(200_000) });
    await otherTablet.sync.syncNow();
    const { network, services } = app;
    network.runBeforeNextResponse('/sync/pull', () => network.stallNextRequest('/sync/pull'));
    await applyChange(() => services.account.signIn(COACH));
    return app;
  }

  it('shows its progress instead of the first-use empty state', async () => {
    await startStalledDownload();
    expect(await screen.findByText('50%')).toBeVisible();
    expect(await screen.findByText('Getting your data')).toBeVisible();
  });

  it('warns that data is missing when it is interrupted', async () => {
    const { network } = await startStalledDownload();
    await applyChange(() => network.setConnected(false));
    expect(screen.getByText('Your backup isn’t fully downloaded')).toBeVisible();
  });
});

describe('after another tablet requested deletion', () => {
  async function renderPausedApp() {
    const app = await renderApp();
    await createAthlete(app);
    const otherTablet = await addOtherTablet(app);
    await applyChange(() => otherTablet.sync.deleteCloudData());
    await findChip('Paused');
    return app;
  }

  it('erases the local copy on confirmation', async () => {
    await renderPausedApp();
    await pressButton('Erase copy');
    await pressButton('Erase');
    expect(await screen.findByText('Add your first athlete')).toBeVisible();
    expect(await findChip('Synced')).toBeVisible();
  });

  it('stays paused with the local copy when the erasure is cancelled', async () => {
    const { repositories } = await renderPausedApp();
    await pressButton('Erase copy');
    await pressButton('Cancel');
    expect(await repositories.athletes.listAthletes()).toHaveLength(1);
    expect(await findChip('Paused')).toBeVisible();
  });

  it('backs the local copy up again on confirmation', async () => {
    const { server } = await renderPausedApp();
    await pressButton('Back up again');
    await pressButton('Back up');
    expect(server.listRecords(COACH.email, 'athlete')).toHaveLength(1);
  });
});
