import { screen } from '@testing-library/react-native';
import { prepareClub, recordRep, startSession } from '@tests/support/liveSession';
import { COACH, renderApp } from '@tests/support/renderApp';
import { applyChange } from '@tests/support/userActions';

it('shows 3 offline reps as pending, and backs them up after reconnecting', async () => {
  const app = await renderApp();
  const club = await prepareClub(app);
  await screen.findByText('Synced');
  await applyChange(() => app.network.setConnected(false));

  await startSession(club);
  for (let repIndex = 0; repIndex < 3; repIndex++) await recordRep(app, 'Amara');

  expect(await screen.findByText('Pending 3')).toBeVisible();

  await applyChange(() => app.network.setConnected(true));

  expect(await screen.findByText('Synced')).toBeVisible();
  expect(app.server.listRecords(COACH.email, 'rep')).toHaveLength(3);
});
