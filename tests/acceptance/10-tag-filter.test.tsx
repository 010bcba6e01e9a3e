import { expectListedAthletes } from '@tests/support/athletes';
import { renderApp } from '@tests/support/renderApp';
import { fillField, pressButton, pressControl } from '@tests/support/userActions';

async function addAthlete(name, tagLabel?) {
  await pressButton('Add athlete');
  await fillField('Name', name);
  if (tagLabel) {
    await pressButton('New tag');
    await fillField('New tag name', tagLabel);
  }
  await pressButton('Save');
}

it('lists 2 of 5 athletes when filtering by the tag that they share', async () => {
  await renderApp();
  for (const name of ['Amara', 'Luca']) await addAthlete(name, 'U18');
  for (const name of ['Ines', 'Jonas', 'Mei']) await addAthlete(name);
  expectListedAthletes(['Amara', 'Ines', 'Jonas', 'Luca', 'Mei']);

  await pressControl('checkbox', 'U18');

  expectListedAthletes(['Amara', 'Luca']);
});
