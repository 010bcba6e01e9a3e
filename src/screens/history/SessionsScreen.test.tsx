import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createLocalSession } from '@/services/training/localSessions';
import { buildSession } from '@tests/support/factories';
import { renderHistory } from '@tests/support/history';
import { renderApp } from '@tests/support/renderApp';
import { setWindowSize } from '@tests/support/setWindowSize';
import { applyChange, openTab, pressButton, pressControl } from '@tests/support/userActions';

describe('the list', () => {
  it('offers to start a session when there is none', async () => {
    await renderApp();
    await openTab('Sessions');
    expect(await screen.findByRole('button', { name: 'Start a session' })).toBeOnTheScreen();
  });

  it('lists an active session above newer ended ones', async () => {
    setWindowSize('phone');
    const { sessions } = (await renderApp()).repositories;
    const activeSession = buildSession({ status: 'active', startedAt: '2026-12-15T10:00:00.000Z' });
    await applyChange(() => sessions.createSession(activeSession));
    await applyChange(() => sessions.createSession(buildSession()));
    await openTab('Sessions');
    const headings = screen.getAllByRole('heading', { name: /In progress|2026|2027/ });
    expect(headings.map((heading) => heading.props.children)).toEqual([
      'In progress',
      'January 2027',
    ]);
  });

  it('loads older sessions when it is scrolled to the end', async () => {
    setWindowSize('phone');
    const { app } = await renderHistory();
    const olderSessions = range(10, 40).map((minute) =>
      buildSession({ name: `Group ${minute}`, startedAt: `2026-12-15T10:${minute}:00.000Z` }),
    );
    await applyChange(() =>
      Promise.all(olderSessions.map((session) => app.repositories.sessions.createSession(session))),
    );
    for (const y of [600, 1200]) {
      const [row] = screen.getAllByText(/^Group /);
      await applyChange(() =>
        fireEvent.scroll(row, { nativeEvent: { contentOffset: { x: 0, y } } }),
      );
    }
    expect(await screen.findByText('Group 10')).toBeOnTheScreen();
  });

  it('opens a session on its own screen on a phone', async () => {
    setWindowSize('phone');
    await renderHistory();
    await pressButton(/Sprint group/);
    expect(await screen.findByText('No reps recorded')).toBeOnTheScreen();
  });
});

describe('an active session', () => {
  it.each(['training', 'profile'] as const)("reopens this device's %s session", async (kind) => {
    setWindowSize('phone');
    const { app, amara, session } = await renderHistory();
    const fields = {
      kind,
      name: 'Relay team',
      athleteIds: [amara.id],
      exerciseIds: session.exerciseIds,
    };
    await applyChange(() =>
      createLocalSession(app.repositories, buildSession({ ...fields, status: 'active' })),
    );
    await pressButton(/1 athlete/);
    await pressButton('Resume');
    expect(await screen.findByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  it("lets the coach correct a rep of this device's session on a phone", async () => {
    setWindowSize('phone');
    const { app, amara, createRep } = await renderHistory();
    const session = buildSession({ status: 'active', athleteIds: [amara.id] });
    await applyChange(() => createLocalSession(app.repositories, session));
    await createRep({ sessionId: session.id });
    await pressButton(/1 athlete/);
    await pressButton('Rep 1');
    expect(await screen.findByRole('button', { name: 'Correct rep' })).toBeOnTheScreen();
  });

  it("offers no correction for a rep of another device's session", async () => {
    const { createRep } = await renderHistory({ session: { status: 'active', endedAt: null } });
    await createRep();
    await pressButton('Rep 1');
    await screen.findByRole('button', { name: 'Export samples' });
    expect(screen.queryByRole('button', { name: 'Correct rep' })).toBeNull();
  });

  it("shows another device's session without a way to resume it", async () => {
    await renderHistory({ session: { status: 'active', endedAt: null } });
    expect(await screen.findByText('In progress on another device')).toBeOnTheScreen();
    expect(screen.queryByText('Resume')).toBeNull();
  });
});

describe('the detail', () => {
  it("marks an athlete's fastest valid rep as their all-time best", async () => {
    const { createRep } = await renderHistory();
    await createRep({ peakSpeedMs: 9.9, status: 'discarded' });
    await createRep({ peakSpeedMs: 7.84 });
    expect(screen.getByRole('button', { name: 'All-time best' })).toHaveTextContent(
      /^Rep 1.*7\.84 m\/s/,
    );
  });

  it('says when the top speed was assisted', async () => {
    const { createRep } = await renderHistory();
    await createRep({ mode: 'assisted', peakSpeedMs: 10.2 });
    expect(await screen.findByText('Top speed, assisted')).toBeOnTheScreen();
  });

  it('exports the session as CSV', async () => {
    const { app, createRep } = await renderHistory();
    await createRep({ peakSpeedMs: 7.84 });
    await pressButton('Export CSV');
    expect(app.files.sharedFiles[0].content).toMatch(/Amara Okafor.*7\.84/);
  });

  it('repeats a session with its athletes selected', async () => {
    await renderHistory();
    await pressButton('Repeat session');
    expect(await screen.findByRole('checkbox', { name: /Jonas Lind/ })).toBeChecked();
  });

  it('asks for a subscription before repeating a session', async () => {
    const { app } = await renderHistory();
    await applyChange(() => app.network.setConnected(false));
    jest.setSystemTime(new Date('2027-02-01'));
    await pressButton('Repeat session');
    expect(await screen.findByRole('heading', { name: 'Subscription required' })).toBeOnTheScreen();
  });
});

describe("an athlete's history", () => {
  async function openAthleteHistory() {
    const { jonas, createRep } = await renderHistory();
    await createRep({ peakSpeedMs: 7.84 });
    await createRep({ athleteId: jonas.id, peakSpeedMs: 8.12 });
    await openTab('Athletes');
    await pressButton(/^See all/);
  }

  it("shows only that athlete's reps", async () => {
    await openAthleteHistory();
    expect(await screen.findByRole('button', { name: /^Rep 1/ })).toHaveTextContent(/7\.84/);
  });

  it("shows each session's best with its mode and load", async () => {
    await openAthleteHistory();
    expect(await screen.findByRole('button', { name: 'Sprint group' })).toHaveTextContent(
      /7\.84 m\/sResisted · 8\.0 kg/,
    );
  });

  it("shows everyone's reps on request", async () => {
    await openAthleteHistory();
    await pressControl('checkbox', 'Everyone');
    expect(screen.getAllByRole('button', { name: /^Rep 1/ })).toHaveLength(2);
  });
});
