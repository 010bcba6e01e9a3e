import { screen } from '@testing-library/react-native';
import { renderLiveSession } from '@tests/support/liveSession';

test('asks for a missing body mass when a body-weight exercise is started', async () => {
  const { app } = await renderLiveSession({
    athletes: [{ name: 'Amara Okafor', bodyMassKg: null }],
    exercises: [{ loadingMethod: 'percentBW' }],
  });

  expect(screen.getByText('Amara Okafor needs a body mass for this load')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add body mass' })).toBeVisible();
  expect(app.coachServices.training.state.getValue().currentSession).toBeNull();
});
