import { screen } from '@testing-library/react-native';
import { buildAthlete, buildRepWithSamples } from '@tests/support/factories';
import { COACH, renderApp } from '@tests/support/renderApp';
import { advanceTime, applyChange, pressButton } from '@tests/support/userActions';

it('removes a deleted athlete and their reps locally and, after sync, remotely', async () => {
  const { coachServices, repositories, server } = await renderApp();
  await applyChange(async () => {
    const { id: athleteId } = await repositories.athletes.createAthlete(buildAthlete());
    await repositories.reps.createRep(buildRepWithSamples({ athleteId }));
    await coachServices.sync.syncNow();
  });
  expect(server.listRecords(COACH.email, 'rep')).toHaveLength(1);

  await pressButton('Edit athlete');
  await pressButton('Delete');
  await pressButton('Delete athlete');

  expect(await screen.findByText('Add your first athlete')).toBeVisible();
  expect(await repositories.reps.countReps({})).toBe(0);

  await advanceTime(1000);

  expect(server.listRecords(COACH.email, 'athlete')).toEqual([]);
  expect(server.listRecords(COACH.email, 'rep')).toEqual([]);
});
