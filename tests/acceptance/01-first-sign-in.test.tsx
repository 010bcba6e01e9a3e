import { screen } from '@testing-library/react-native';
import { COACH, renderApp } from '@tests/support/renderApp';
import { submitSignIn } from '@tests/support/submitSignIn';

it('shows the empty Athletes state after the first sign-in of a subscribed coach', async () => {
  await renderApp({ isSignedIn: false });

  await submitSignIn(COACH);

  expect(await screen.findByText('Add your first athlete')).toBeVisible();
});
