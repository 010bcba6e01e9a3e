import { screen } from '@testing-library/react-native';
import { buildGroup, buildTag } from '@tests/support/factories';
import { AMARA, JONAS, MEI, prepareClub, renderLiveSession } from '@tests/support/liveSession';
import { renderApp, type TestApp } from '@tests/support/renderApp';
import { setWindowSize } from '@tests/support/setWindowSize';
import { applyChange, fillField, pressButton, pressControl } from '@tests/support/userActions';

/** Opens the setup for Amara and Jonas in "Sprint group", Mei tagged "U18", and two machines. */
async function renderSetup() {
  const app = await renderApp();
  const [group, tag] = [buildGroup(), buildTag()];
  await applyChange(() => app.repositories.groups.createGroup(group));
  await applyChange(() => app.repositories.tags.createTag(tag));
  const groupIds = [group.id];
  await prepareClub(app, {
    athletes: [
      { ...AMARA, groupIds },
      { ...JONAS, groupIds },
      { ...MEI, tagIds: [tag.id] },
    ],
    machineIds: ['lane-1', 'lane-2'],
  });
  await pressButton('Start session');
  return app;
}

async function startAndReadSession(app: TestApp) {
  await pressButton('Start');
  return app.coachServices.training.state.getValue().currentSession!.state.getValue();
}

test.each([
  ['Sprint group', [AMARA, JONAS]],
  ['U18', [MEI]],
])('selects the members of %s and names the session after it', async (name, expectedAthletes) => {
  const app = await renderSetup();
  await pressControl('checkbox', name);
  expect(await startAndReadSession(app)).toMatchObject({
    session: { name },
    athletes: expectedAthletes,
  });
});

test('deselects one athlete in the sheet on a phone', async () => {
  setWindowSize('phone');
  const app = await renderSetup();
  await pressButton(/^Choose athletes/);
  await pressControl('checkbox', 'Jonas Lind');
  await pressButton('Done');
  expect((await startAndReadSession(app)).athletes).toMatchObject([AMARA, MEI]);
});

test('keeps the form of a new athlete when the layout changes', async () => {
  await renderSetup();
  await pressButton('New athlete');
  await fillField('Name', 'Noah Keller');
  await applyChange(() => setWindowSize('phone'));
  expect(screen.getByDisplayValue('Noah Keller')).toBeVisible();
});

test('gives a deselected machine no lane', async () => {
  const app = await renderSetup();
  await pressControl('checkbox', /^A · Lane 1/);
  expect((await startAndReadSession(app)).lanes).toMatchObject([{ machines: [{ id: 'lane-2' }] }]);
});

test('lists every problem at once', async () => {
  await renderLiveSession({
    exercises: [{ loadingMethod: 'speedDecrement', presetValue: 50 }],
    machineIds: ['rack-1'],
  });
  expect(screen.getByText('This exercise needs a sprint machine')).toBeVisible();
  expect(screen.getByText(/^Amara Okafor needs a load–velocity profile/)).toBeVisible();
});

test('starts after a missing body mass is entered in place', async () => {
  await renderLiveSession({ athletes: [{ ...AMARA, bodyMassKg: null }] });
  await pressButton('Add body mass');
  await fillField('Body mass', '64');
  await pressButton('Save');
  await pressButton('Start now');
  expect(screen.getByRole('button', { name: 'Load 6.5 kg, 10% of 64 kg' })).toBeVisible();
});

test('starts after a machine is connected in place', async () => {
  await renderLiveSession({ machineIds: [] });
  await pressButton('Find machines');
  await pressButton('Connect Lane 1');
  await pressButton('Close');
  await pressButton('Start now');
  expect(screen.getByRole('button', { name: 'Arm for Amara' })).toBeEnabled();
});

test('blocks only the athlete who has no body mass', async () => {
  await renderLiveSession({ athletes: [{ ...AMARA, bodyMassKg: null }, JONAS] });
  await pressButton('Start anyway');
  expect(screen.getByRole('button', { name: 'Arm for Amara' })).toBeDisabled();
  await pressButton('Skip');
  expect(screen.getByRole('button', { name: 'Arm for Jonas' })).toBeEnabled();
});

test('asks before it ends a running session', async () => {
  await renderLiveSession();
  await pressButton('Minimise session');
  await pressButton('Start session');
  await pressButton('Start');
  expect(screen.getByText('End your other session?')).toBeVisible();
});

it('keeps the machine sheet open when the tablet rotates', async () => {
  await prepareClub(await renderApp());
  await pressButton('Start session');
  await pressButton('Connect another machine');

  await applyChange(() => setWindowSize('portrait-tablet'));

  expect(screen.getByRole('button', { name: 'Connect Lane 2' })).toBeOnTheScreen();
});
