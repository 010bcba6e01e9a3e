import { screen } from '@testing-library/react-native';
import { recordRuns, renderProfileBuilder } from '@tests/support/profileBuilder';
import { pressButton } from '@tests/support/userActions';

test('runs of 9, 8 and 7 m/s at 0, 10 and 20 kg save a profile that prescribes 45 kg', async () => {
  const { app, athleteId } = await renderProfileBuilder();

  await recordRuns(app, [0, 9], [10, 8], [20, 7]);
  expect(screen.getByText('45.0 kg')).toBeVisible();
  await pressButton('Save profile');

  expect(await app.repositories.profiles.listProfiles(athleteId)).toMatchObject([
    { v0: 9, slope: 0.1, l0: 90 },
  ]);
});
