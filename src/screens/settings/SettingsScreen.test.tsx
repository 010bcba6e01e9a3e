import { screen } from '@testing-library/react-native';
import { buildAthlete, buildRepWithSamples } from '@tests/support/factories';
import { COACH, renderApp } from '@tests/support/renderApp';
import { submitSignIn } from '@tests/support/submitSignIn';
import { applyChange, pressButton, pressControl } from '@tests/support/userActions';

/** Opens Settings with one athlete and one rep, which are backed up unless `isOffline`. */
async function openSettings({ isOffline = false } = {}) {
  const app = await renderApp();
  await applyChange(async () => {
    app.network.setConnected(!isOffline);
    const { id: athleteId } = await app.repositories.athletes.createAthlete(buildAthlete());
    await app.repositories.reps.createRep(buildRepWithSamples({ athleteId }));
    await app.coachServices.sync.syncNow();
  });
  await pressButton('Settings');
  return app;
}

it('names the signed-in coach', async () => {
  await openSettings();
  expect(screen.getByText(COACH.email)).toBeVisible();
});

it('checks the subscription when its row is pressed', async () => {
  const { server } = await openSettings();
  server.setSubscriptionActive(COACH.email, false);
  await pressButton(/Subscription/);
  expect(screen.getByText('Ended')).toBeVisible();
});

it.each([
  ['radio', 'lb', { massUnit: 'lb' }],
  ['radio', 'mph', { speedUnit: 'mph' }],
  ['radio', 'yd', { distanceUnit: 'yd' }],
  ['radio', 'Dark', { appearance: 'dark' }],
  ['switch', /Spoken results/, { speaksResults: true }],
])('stores the %s %s as %j', async (role, name, expected) => {
  const { services } = await openSettings();
  await pressControl(role, name);
  expect(services.preferences.state.getValue()).toMatchObject(expected);
});

it('exports all results', async () => {
  const { files } = await openSettings();
  await pressButton(/Export all results/);
  expect(files.sharedFiles).toMatchObject([{ content: expect.stringContaining('Amara Okafor') }]);
});

describe('signing out', () => {
  it('warns with the pending count', async () => {
    await openSettings({ isOffline: true });
    await pressButton(/Sign out/);
    expect(screen.getByText('Sign out with 2 changes not backed up?')).toBeVisible();
  });

  it('keeps pending changes for the next sign-in', async () => {
    const { network, server } = await openSettings({ isOffline: true });
    await pressButton(/Sign out/);
    await pressButton('Sign out now');
    network.setConnected(true);
    await submitSignIn(COACH);
    expect(server.listRecords(COACH.email, 'rep')).toHaveLength(1);
  });
});

describe('a deletion request', () => {
  async function requestDeletion() {
    await pressButton(/Request data deletion/);
    await pressButton('Delete cloud data');
  }

  it('deletes nothing when it is cancelled', async () => {
    const { server } = await openSettings();
    await pressButton(/Request data deletion/);
    await pressButton('Cancel');
    expect(server.listRecords(COACH.email, 'rep')).toHaveLength(1);
  });

  it('deletes the cloud data, then asks about the local copy', async () => {
    const { server } = await openSettings();
    await requestDeletion();
    expect(server.listRecords(COACH.email, 'rep')).toEqual([]);
    expect(screen.getByText(/still has 1 athlete and 1 result/)).toBeVisible();
  });

  it('erases the local copy and signs out', async () => {
    await openSettings();
    await requestDeletion();
    await pressButton('Erase and sign out');
    await submitSignIn(COACH);
    expect(await screen.findByText('Add your first athlete')).toBeVisible();
  });

  it('erases the cached copy of an export', async () => {
    const { files } = await openSettings();
    await pressButton(/Export all results/);
    await requestDeletion();
    await pressButton('Erase and sign out');
    expect(files.sharedFiles).toEqual([]);
  });

  it('does not upload a kept local copy at the next sign-in', async () => {
    const { server } = await openSettings();
    await requestDeletion();
    await pressButton('Keep it and sign out');
    await submitSignIn(COACH);
    expect(await screen.findByText('Backup is paused')).toBeVisible();
    expect(server.listRecords(COACH.email, 'rep')).toEqual([]);
  });

  it('says offline that nothing was deleted', async () => {
    const { repositories } = await openSettings({ isOffline: true });
    await requestDeletion();
    expect(await screen.findByText('Nothing was deleted')).toBeOnTheScreen();
    expect(await repositories.reps.countReps({})).toBe(1);
  });

  it('does not claim that nothing was deleted when the response is lost', async () => {
    const { network } = await openSettings();
    network.dropNextResponse('/account/data');
    await requestDeletion();
    expect(await screen.findByText('Couldn’t confirm the deletion')).toBeOnTheScreen();
  });
});
