import { screen } from '@testing-library/react-native';
import { COACH, renderApp } from '@tests/support/renderApp';
import { submitSignIn } from '@tests/support/submitSignIn';

it('shows "Subscription required" when a lapsed coach signs in', async () => {
  await renderApp({ isSignedIn: false, subscriptionActive: false });

  await submitSignIn(COACH);

  expect(await screen.findByRole('heading', { name: 'Subscription required' })).toBeVisible();
});
