import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { buildAthlete, buildProfile, buildRep } from '@tests/support/factories';
import { renderApp } from '@tests/support/renderApp';
import { applyChange, pressButton } from '@tests/support/userActions';

async function renderAthlete() {
  const app = await renderApp();
  await applyChange(async () => {
    const { id } = await app.repositories.athletes.createAthlete(buildAthlete());
    await app.repositories.profiles.createProfiles([buildProfile({ athleteId: id })]);
  });
  return app;
}

test('shares the report in the units of the coach', async () => {
  const app = await renderAthlete();
  await applyChange(() => app.services.preferences.updatePreferences({ massUnit: 'lb' }));

  await pressButton(/PDF report/);

  expect(app.files.sharedFiles[0]?.content).toContain('176.4 lb');
});

test('shows progress while the next page is read', async () => {
  const app = await renderAthlete();
  const rep = buildRep();
  jest.spyOn(app.repositories.reps, 'countReps').mockResolvedValue(4);
  jest
    .spyOn(app.repositories.reps, 'listRepPage')
    .mockResolvedValueOnce({ items: [rep], nextCursor: { id: rep.id, timestamp: rep.recordedAt } })
    .mockReturnValue(new Promise(noop));

  await pressButton(/Results as CSV/);

  expect(await screen.findByText('25%')).toBeOnTheScreen();
});

test('shows a failure', async () => {
  const app = await renderAthlete();
  app.files.shareError = new Error('ENOSPC');

  await pressButton(/Results as CSV/);

  expect(await screen.findByText('Couldn’t export the file')).toBeOnTheScreen();
});
