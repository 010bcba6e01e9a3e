import { screen } from '@testing-library/react-native';
import { renderLiveSession } from '@tests/support/liveSession';

test('blocks a synchro exercise on one machine with "Connect machine B"', async () => {
  const { app } = await renderLiveSession({
    exercises: [{ synchro: true }],
    machineIds: ['lane-1'],
  });

  expect(screen.getByText('Connect machine B')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Start anyway' })).toBeNull();
  expect(app.coachServices.training.state.getValue().currentSession).toBeNull();
});
