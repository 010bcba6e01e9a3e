import { screen } from '@testing-library/react-native';
import { listStoredReps, renderLiveSession } from '@tests/support/liveSession';
import { advanceTime, applyChange, pressButton } from '@tests/support/userActions';

test('shows "Reconnecting…" and discards the rep when the machine powers off', async () => {
  const { app, machine } = await renderLiveSession();
  await pressButton('Arm for Amara');
  await applyChange(() => machine.startRun());
  await advanceTime(2000);

  await applyChange(() => machine.powerOff());
  await advanceTime(1000);

  expect(screen.getByText('Reconnecting…')).toBeVisible();
  expect(screen.getByText('Discarded')).toBeVisible();
  expect(await listStoredReps(app)).toMatchObject([{ status: 'discarded' }]);
});
