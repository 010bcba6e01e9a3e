import { screen } from '@testing-library/react-native';
import { ProfileChart } from '@/components/charts/ProfileChart';
import { buildAthlete, buildProfile, buildRepWithSamples } from '@tests/support/factories';
import { renderApp } from '@tests/support/renderApp';
import { applyChange, pressButton, pressControl } from '@tests/support/userActions';

const athlete = buildAthlete();
const latestProfile = buildProfile({ athleteId: athlete.id });
const earlierProfile = buildProfile({
  athleteId: athlete.id,
  createdAt: '2026-11-03T12:00:00.000Z',
  v0: 8,
  l0: 80,
});

async function renderHistory() {
  const app = await renderApp();
  await applyChange(async () => {
    await app.repositories.athletes.createAthlete(athlete);
    await app.repositories.profiles.createProfiles([earlierProfile, latestProfile]);
  });
  await pressButton('All profiles');
  return app;
}

test('opens an earlier profile with its own prescription', async () => {
  await renderHistory();

  await pressControl('radio', /Nov 2026/);

  expect(screen.getByText('40.0 kg')).toBeVisible();
});

test('overlays an earlier profile and the latest', async () => {
  await renderHistory();

  await pressControl('radio', /Nov 2026/);

  expect(screen.UNSAFE_getAllByType(ProfileChart).at(-1)?.props).toMatchObject({
    fit: { id: earlierProfile.id },
    comparedProfile: { id: latestProfile.id },
  });
});

test('deletes the open profile after a confirmation', async () => {
  const app = await renderHistory();

  await pressButton('Delete profile');
  await pressButton('Delete');

  expect(await app.repositories.profiles.listProfiles(athlete.id)).toMatchObject([
    { id: earlierProfile.id },
  ]);
});

test('flags a profile whose run is discarded', async () => {
  const app = await renderHistory();
  const rep = buildRepWithSamples({
    id: latestProfile.points[0]!.repId,
    athleteId: athlete.id,
    status: 'discarded',
  });

  await applyChange(() => app.repositories.reps.createRep(rep));

  expect(screen.getByText('A run in this profile was corrected')).toBeVisible();
});
