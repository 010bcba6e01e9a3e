import { screen } from '@testing-library/react-native';
import { renderLiveSession } from '@tests/support/liveSession';
import { pressButton } from '@tests/support/userActions';

test('shows and applies 8.0 kg for 10% of an 80 kg body mass', async () => {
  const { machine } = await renderLiveSession({
    athletes: [{ name: 'Amara Okafor', bodyMassKg: 80 }],
    exercises: [{ loadingMethod: 'percentBW', presetValue: 10 }],
  });

  await pressButton('Arm for Amara');

  expect(screen.getByText('8.0 kg')).toBeVisible();
  expect(screen.getByText('10% of 80 kg')).toBeVisible();
  expect(machine.state.getValue()).toMatchObject({ activity: 'armed', settings: { loadKg: 8 } });
});
