import { screen } from '@testing-library/react-native';
import * as units from '@/domain/units';
import { createInMemorySqlFiles } from '@dev/sql/createInMemorySqlFiles';
import { buildAthlete } from '@tests/support/factories';
import { renderLiveSession } from '@tests/support/liveSession';
import { COACH, renderApp } from '@tests/support/renderApp';
import { advanceTime, applyChange, openTab, pressButton } from '@tests/support/userActions';

it('opens the tabs again after a restart', async () => {
  const app = await renderApp();

  await app.restart();

  expect(await screen.findByRole('tab', { name: 'Athletes', selected: true })).toBeVisible();
});

it('plays a haptic when a tab is selected', async () => {
  const app = await renderApp();

  await openTab('Exercises');

  expect(app.device.playedHaptics).toEqual(['selection']);
});

it('backs up a local write without being asked', async () => {
  const app = await renderApp();

  await applyChange(() => app.repositories.athletes.createAthlete(buildAthlete()));
  await advanceTime(5000);

  expect(app.server.listRecords(COACH.email, 'athlete')).toHaveLength(1);
});

it('gives the next coach a database of their own', async () => {
  const app = await renderApp();
  const nextCoach = { email: 'next@club.example', password: COACH.password };
  app.server.addCoach(nextCoach);
  await applyChange(() => app.repositories.athletes.createAthlete(buildAthlete()));

  await applyChange(() => app.services.account.signOut());
  await applyChange(() => app.services.account.signIn(nextCoach));

  expect(await app.repositories.athletes.listAthletes()).toEqual([]);
});

it('opens the database on a retry after a storage failure', async () => {
  const openSqlConnection = jest
    .fn(createInMemorySqlFiles())
    .mockRejectedValueOnce(new Error('database or disk is full'));
  const app = await renderApp({ isSignedIn: false, dependencies: { openSqlConnection } });
  await applyChange(() => app.services.account.signIn(COACH));
  await screen.findByText('Couldn’t open your results');

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Athletes' })).toBeVisible();
});

describe('a rendering error', () => {
  /** Arms a machine, then makes the live screen's next render throw. */
  async function crashWhileArmed() {
    const session = await renderLiveSession();
    await pressButton('Arm for Amara');
    expect(session.machine.state.getValue().activity).toBe('armed');
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const createUnits = jest.spyOn(units, 'createUnits').mockImplementation(() => {
      throw new Error('Simulated rendering error.');
    });
    await applyChange(() => session.app.services.preferences.updatePreferences({ massUnit: 'lb' }));
    createUnits.mockRestore();
    consoleError.mockRestore();
    return session;
  }

  it('stops the armed machine', async () => {
    const { machine } = await crashWhileArmed();

    expect(screen.getByText('Something went wrong')).toBeVisible();
    expect(machine.state.getValue().activity).toBe('idle');
  });

  it('keeps the session for a retry', async () => {
    await crashWhileArmed();

    await pressButton('Try again');

    expect(await screen.findByText('Session in progress')).toBeVisible();
  });
});
