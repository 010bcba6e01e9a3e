import { screen } from '@testing-library/react-native';
import { recordRuns, renderProfileBuilder } from '@tests/support/profileBuilder';
import { pressButton } from '@tests/support/userActions';

test('the profile builder disables Save with only 2 loads recorded', async () => {
  const { app } = await renderProfileBuilder();
  await recordRuns(app, [0, 9], [10, 8]);
  await pressButton('Back');

  await pressButton('New profile');

  expect(await screen.findByText('Run 1 more load to save.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save profile' })).toBeDisabled();
});
