import { screen } from '@testing-library/react-native';
import { renderAthletes } from '@tests/support/athletes';
import { createReps } from '@tests/support/database';
import { buildAthlete, buildTag } from '@tests/support/factories';
import { setWindowSize } from '@tests/support/setWindowSize';
import { applyChange, fillField, pressButton, pressControl } from '@tests/support/userActions';

const U18 = buildTag();
const AMARA = buildAthlete({ bodyMassKg: 64, tagIds: [U18.id] });

let app;

async function readOnlyAthlete() {
  const athletes = await app.repositories.athletes.listAthletes();
  expect(athletes).toHaveLength(1);
  return athletes[0];
}

describe('creating', () => {
  beforeEach(async () => {
    app = await renderAthletes([]);
    await pressButton('Add athlete');
    await fillField('Name', 'Mei Tanaka');
  });

  it('stores a body mass of "65,5" as 65.5 kg', async () => {
    await fillField('Body mass', '65,5');
    await pressButton('Save');
    expect(await readOnlyAthlete()).toMatchObject({ name: 'Mei Tanaka', bodyMassKg: 65.5 });
  });

  it('shows a message for each invalid field', async () => {
    await fillField('Name', ' ');
    await fillField('Body mass', '8');
    await fillField('Height', '1.78');
    await pressButton('Save');
    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'Enter a name.',
      'Enter a number from 15 to 250 kg.',
      'Enter a number from 80 to 250 cm.',
    ]);
  });

  it('creates a group in place', async () => {
    await pressButton('New group');
    await fillField('New group name', 'Relay');
    await pressButton('Add group');
    await pressButton('Save');
    const { groupIds } = await readOnlyAthlete();
    expect(await app.repositories.groups.listGroups()).toMatchObject([
      { id: groupIds[0], name: 'Relay' },
    ]);
  });

  it('creates no tag when the form is discarded', async () => {
    await pressButton('New tag');
    await fillField('New tag name', 'Senior');
    await pressButton('Add tag');
    await pressButton('Close');
    await pressButton('Discard');
    expect(await app.repositories.tags.listTags()).toEqual([]);
  });

  it('keeps the typed values when the write fails', async () => {
    jest
      .spyOn(app.repositories.athletes, 'createAthlete')
      .mockRejectedValue(new Error('Disk full'));
    await pressButton('Save');
    expect(screen.getByText('Couldn’t save this change')).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mei Tanaka');
  });
});

describe('editing', () => {
  beforeEach(async () => {
    app = await renderAthletes([AMARA], ({ tags }) => tags.createTag(U18));
  });

  it('keeps changes to other fields that arrive while the form is open', async () => {
    await pressButton('Edit athlete');
    await fillField('Name', 'Amara Lind');
    await applyChange(() =>
      app.repositories.athletes.updateAthlete(AMARA.id, { bodyMassKg: 66, tagIds: [] }),
    );
    await pressButton('Save');
    expect(await readOnlyAthlete()).toMatchObject({
      name: 'Amara Lind',
      bodyMassKg: 66,
      tagIds: [],
    });
  });

  it('does not round an unedited body mass through pounds', async () => {
    await applyChange(() => app.services.preferences.updatePreferences({ massUnit: 'lb' }));
    await pressButton('Edit athlete');
    await fillField('Birth year', '2010');
    await pressButton('Save');
    expect(await readOnlyAthlete()).toMatchObject({ birthYear: 2010, bodyMassKg: 64 });
  });

  it('removes the athlete’s only tag', async () => {
    await pressButton('Edit athlete');
    await pressControl('checkbox', 'U18');
    await pressButton('Save');
    expect(await readOnlyAthlete()).toMatchObject({ tagIds: [] });
  });
});

describe('deleting', () => {
  beforeEach(async () => {
    setWindowSize('phone');
    app = await renderAthletes([AMARA], (repositories) =>
      createReps(repositories, { athleteId: AMARA.id }, [{}, {}, {}]),
    );
    await pressButton(/Amara Okafor/);
    await pressButton('Edit athlete');
    await pressButton('Delete');
  });

  it('names the result count in the confirmation', () => {
    expect(screen.getByText('Delete Amara Okafor and their 3 results?')).toBeVisible();
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    await pressButton('Cancel');
    expect(await app.repositories.reps.countReps({})).toBe(3);
  });

  it('deletes cached exports and rosters', async () => {
    const deleteCachedFiles = jest.spyOn(app.files, 'deleteCachedFiles');
    await pressButton('Delete athlete');
    expect(deleteCachedFiles).toHaveBeenCalled();
  });

  it('returns to the list on a phone', async () => {
    await pressButton('Delete athlete');
    expect(await screen.findByText('Add your first athlete')).toBeVisible();
  });
});
