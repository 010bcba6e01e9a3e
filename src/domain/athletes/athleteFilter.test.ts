import { buildAthlete } from '@tests/support/factories';
import { filterAthletes } from './athleteFilter';

const ATHLETES = [
  buildAthlete({ name: 'Inês Duarte', tagIds: ['u18', 'relay'], groupIds: ['sprint'] }),
  buildAthlete({ name: "Sean O'Brien", tagIds: ['u18'] }),
  buildAthlete({ name: 'Søren Lind', groupIds: ['sprint'] }),
];

function listMatchingNames(filter) {
  return filterAthletes(ATHLETES, { searchText: '', ...filter }).map(({ name }) => name);
}

it.each([
  ['INES', 'Inês Duarte'],
  ['soren', 'Søren Lind'],
  ['Seán', "Sean O'Brien"],
  [' duarte, in ', 'Inês Duarte'],
  ['o’bri', "Sean O'Brien"],
])('matches "%s" to %s', (searchText, expected) => {
  expect(listMatchingNames({ searchText })).toEqual([expected]);
});

it('treats regular expression syntax as text', () => {
  expect(listMatchingNames({ searchText: '.*' })).toEqual([]);
});

it('requires membership of every selected group and tag', () => {
  const collections = [
    { kind: 'group', id: 'sprint' },
    { kind: 'tag', id: 'u18' },
  ];
  expect(listMatchingNames({ collections })).toEqual(['Inês Duarte']);
});
