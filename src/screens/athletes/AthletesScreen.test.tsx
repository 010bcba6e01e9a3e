import { screen } from '@testing-library/react-native';
import { expectListedAthletes, renderAthletes } from '@tests/support/athletes';
import { buildGroup, buildTag } from '@tests/support/factories';
import { applyChange, fillField, pressButton, pressControl } from '@tests/support/userActions';

const SPRINT_GROUP = buildGroup();
const U18 = buildTag();

let app;
beforeEach(async () => {
  app = await renderAthletes(
    [
      { name: 'Amara Okafor', groupIds: [SPRINT_GROUP.id], tagIds: [U18.id] },
      { name: 'Inês Duarte', groupIds: [SPRINT_GROUP.id] },
      { name: 'Jonas Lind' },
    ],
    ({ groups, tags }) => Promise.all([groups.createGroup(SPRINT_GROUP), tags.createTag(U18)]),
  );
});

describe('the list', () => {
  it('searches regardless of case and accents', async () => {
    await fillField('Search athletes', 'INES');
    expectListedAthletes(['Inês Duarte']);
  });

  it('filters by the selected group', async () => {
    await pressButton('Group: All groups');
    await pressControl('radio', /Sprint group/);
    expectListedAthletes(['Amara Okafor', 'Inês Duarte']);
  });

  it('clears every filter from the no-match state', async () => {
    await pressControl('checkbox', 'U18');
    await fillField('Search athletes', 'Jonas');
    await pressButton('Show all athletes');
    expectListedAthletes(['Amara Okafor', 'Inês Duarte', 'Jonas Lind']);
  });

  it('stops filtering by a tag that is deleted', async () => {
    await pressControl('checkbox', 'U18');
    await applyChange(() => app.repositories.tags.deleteTag(U18.id));
    expectListedAthletes(['Amara Okafor', 'Inês Duarte', 'Jonas Lind']);
  });

  it('shows the selected athlete beside it on a tablet', async () => {
    await pressButton(/Jonas Lind/);
    expect(screen.getByRole('heading', { name: 'Jonas Lind' })).toBeVisible();
    expect(screen.getByRole('button', { name: /Jonas Lind/ })).toBeSelected();
  });

  it('preselects the filtered athletes for a new session', async () => {
    await pressControl('checkbox', 'U18');
    await pressButton('Start session');
    expect(await screen.findByRole('checkbox', { name: /Amara Okafor/ })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: /Jonas Lind/ })).not.toBeChecked();
  });
});

describe('the groups and tags manager', () => {
  beforeEach(async () => {
    await pressButton('More actions');
    await pressButton(/Groups and tags/);
  });

  it('creates a tag with several athletes at once', async () => {
    await pressButton('New tag');
    await fillField('Name', 'Relay');
    await pressButton('Select all');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: /Relay/ })).toHaveTextContent(/3 athletes/);
  });

  it('removes an athlete from a group', async () => {
    await pressButton(/Sprint group/);
    await pressControl('checkbox', /Inês Duarte/);
    await pressButton('Save');
    expect(await app.repositories.athletes.listAthletes()).toMatchObject([
      { groupIds: [SPRINT_GROUP.id] },
      { groupIds: [] },
      { groupIds: [] },
    ]);
  });

  it('renames a group and keeps its athletes', async () => {
    await pressButton(/Sprint group/);
    await fillField('Name', 'Sprinters');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: /Sprinters/ })).toHaveTextContent(/2 athletes/);
  });

  it('rejects a name that differs from another only in case', async () => {
    await pressButton('New tag');
    await fillField('Name', 'u18');
    await pressButton('Save');
    expect(screen.getByText('You already use this name. Choose another.')).toBeVisible();
  });

  it('deletes a group after a confirmation that counts its athletes', async () => {
    await pressButton(/Sprint group/);
    await pressButton('Delete');
    expect(screen.getByText(/^2 athletes will lose this group/)).toBeVisible();
    await pressButton('Delete group');
    expect(screen.getByText('No groups yet')).toBeVisible();
  });
});
