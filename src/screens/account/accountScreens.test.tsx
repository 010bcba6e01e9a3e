import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { buildAthlete } from '@tests/support/factories';
import { COACH, renderApp } from '@tests/support/renderApp';
import { submitSignIn } from '@tests/support/submitSignIn';
import { advanceTime, applyChange, fillField, pressButton } from '@tests/support/userActions';

function findSelectedTab(name) {
  return screen.findByRole('tab', { name, selected: true });
}

describe('sign-in', () => {
  it('asks for each empty field', async () => {
    await renderApp({ isSignedIn: false });
    await pressButton('Sign in');
    expect(screen.getByText(/^Enter your email/)).toBeVisible();
    expect(screen.getByText('Enter your password.')).toBeVisible();
  });

  it('accepts an email with capitals and spaces', async () => {
    await renderApp({ isSignedIn: false });
    await submitSignIn({ ...COACH, email: ` ${COACH.email.toUpperCase()} ` });
    expect(await findSelectedTab('Athletes')).toBeVisible();
  });

  it('reports a wrong password', async () => {
    await renderApp({ isSignedIn: false });
    await submitSignIn({ ...COACH, password: 'wrong' });
    expect(await screen.findByText('That email or password is incorrect.')).toBeVisible();
  });

  it('reports that the device is offline', async () => {
    const { network } = await renderApp({ isSignedIn: false });
    network.setConnected(false);
    await submitSignIn(COACH);
    expect(await screen.findByText(/can’t reach the server/)).toBeVisible();
  });

  it('reports a timeout after 10 s', async () => {
    const { network } = await renderApp({ isSignedIn: false });
    network.stallNextRequest('/auth/login');
    await submitSignIn(COACH);
    await advanceTime(10_000);
    expect(screen.getByText(/took too long/)).toBeVisible();
  });

  it('reports a rate limit', async () => {
    const { network } = await renderApp({ isSignedIn: false });
    network.replaceNextResponse('/auth/login', { code: 'rate_limited', detail: '' }, 429);
    await submitSignIn(COACH);
    expect(await screen.findByText(/^Too many attempts/)).toBeVisible();
  });

  it('reveals the password on request', async () => {
    await renderApp({ isSignedIn: false });
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    await pressButton('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('returns with an explanation after a 401', async () => {
    const { coachServices, server } = await renderApp();
    server.revokeTokens(COACH.email);
    await applyChange(() => coachServices.sync.syncNow());
    expect(await screen.findByText('Please sign in again')).toBeVisible();
  });
});

describe('password reset', () => {
  async function openPasswordReset() {
    const app = await renderApp({ isSignedIn: false });
    await fillField('Email', COACH.email);
    await pressButton('Forgot password?');
    return app;
  }

  async function submitNewPassword(code, password = 'a new password') {
    await fillField('Code', code);
    await fillField('New password', password);
    await pressButton('Save and sign in');
  }

  it('signs in with the mailed code, even if it is pasted with spaces', async () => {
    const { server } = await openPasswordReset();
    await pressButton('Send code');
    await submitNewPassword(server.getResetCode(COACH.email).replace(/.../g, '$& '));
    expect(await findSelectedTab('Athletes')).toBeVisible();
  });

  it('accepts an invitation code without replacing it', async () => {
    const { server, services } = await openPasswordReset();
    await services.account.requestPasswordReset(COACH.email);
    const code = server.getResetCode(COACH.email);
    await pressButton('I already have a code');
    await submitNewPassword(code);
    expect(await findSelectedTab('Athletes')).toBeVisible();
  });

  it.each([
    ['999999', 'a new password', 'That code is incorrect or has expired.'],
    ['123', 'a new password', 'Enter the 6 digits from the email.'],
    ['999999', 'short', 'Use at least 8 characters.'],
    ['999999', 'é'.repeat(37), 'That password is too long.'],
  ])('answers code %s and password "%s" with "%s"', async (code, password, expected) => {
    await openPasswordReset();
    await pressButton('Send code');
    await submitNewPassword(code, password);
    expect(await screen.findByText(expected)).toBeVisible();
  });
});

describe('a lapsed subscription', () => {
  it('keeps history readable, under a notice', async () => {
    await renderApp({ subscriptionActive: false });
    await pressButton('View history');
    expect(await findSelectedTab('Sessions')).toBeVisible();
    expect(screen.getByText('Subscription ended')).toBeVisible();
  });

  it('keeps Settings within reach', async () => {
    await renderApp({ subscriptionActive: false });
    await pressButton('Settings');
    expect(screen.getByText('Request data deletion')).toBeVisible();
  });

  it('is reported again on Retry', async () => {
    await renderApp({ subscriptionActive: false });
    await pressButton('Retry');
    expect(await screen.findByText('Your subscription is still inactive')).toBeOnTheScreen();
  });

  it('opens Home on Retry once it is renewed', async () => {
    const { server } = await renderApp({ subscriptionActive: false });
    server.setSubscriptionActive(COACH.email, true);
    await pressButton('Retry');
    expect(await findSelectedTab('Athletes')).toBeVisible();
  });

  it.each(['Start session', 'New profile'])('blocks "%s"', async (buttonName) => {
    const { coachServices, repositories, server } = await renderApp();
    await applyChange(() => repositories.athletes.createAthlete(buildAthlete()));
    server.setSubscriptionActive(COACH.email, false);
    await applyChange(() => coachServices.subscription.checkSubscription());
    await pressButton(buttonName);
    expect(await screen.findByText('Subscription required')).toBeVisible();
  });
});

describe('an offline launch', () => {
  async function relaunchOffline(elapsedDays) {
    const app = await renderApp();
    await applyChange(() => app.repositories.athletes.createAthlete(buildAthlete()));
    await applyChange(() => app.network.setConnected(false));
    jest.setSystemTime(Date.now() + elapsedDays * millisecondsInDay);
    await app.restart();
  }

  it('gives notice in the last days of the grace period', async () => {
    await relaunchOffline(12);
    expect(await screen.findByText('Go online within 2 days')).toBeVisible();
  });

  it('opens Home after the token has expired, and blocks only new sessions', async () => {
    await relaunchOffline(90);
    await pressButton('Start session');
    expect(await screen.findByText('Subscription required')).toBeVisible();
  });
});
