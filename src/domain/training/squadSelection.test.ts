import { range } from 'es-toolkit';
import type { Collection } from '@/domain/athletes/athleteCollections';
import { buildAthlete } from '@tests/support/factories';
import {
  findSquadName,
  listDefaultSquadIds,
  listMemberIds,
  toggleCollection,
} from './squadSelection';

const GROUP: Collection = { kind: 'group', id: 'sprint', name: 'Sprint group' };
const TAG: Collection = { kind: 'tag', id: 'u18', name: 'U18' };
const ATHLETES = [
  buildAthlete({ id: 'amara', groupIds: [GROUP.id], tagIds: [TAG.id] }),
  buildAthlete({ id: 'jonas', groupIds: [GROUP.id] }),
  buildAthlete({ id: 'mei' }),
];

test.each([
  [40, 40],
  [41, 0],
])('a club of %d starts with %d athletes selected', (athleteCount, expectedCount) => {
  const athletes = range(athleteCount).map(() => buildAthlete());
  expect(listDefaultSquadIds(athletes)).toHaveLength(expectedCount);
});

test('lists a member of two collections once', () => {
  expect(listMemberIds(ATHLETES, [GROUP, TAG])).toEqual(['amara', 'jonas']);
});

test('the first collection replaces the selection', () => {
  const squad = { athleteIds: ['mei'], collections: [] };
  expect(toggleCollection(squad, GROUP, ATHLETES).athleteIds).toEqual(['amara', 'jonas']);
});

test('a second collection keeps individual changes', () => {
  const squad = { athleteIds: ['jonas', 'mei'], collections: [GROUP] };
  expect(toggleCollection(squad, TAG, ATHLETES).athleteIds).toEqual(['jonas', 'mei']);
});

test('removing a collection deselects only its members', () => {
  const squad = { athleteIds: ['jonas', 'mei'], collections: [GROUP] };
  expect(toggleCollection(squad, GROUP, ATHLETES).athleteIds).toEqual(['mei']);
});

test('names a squad after the collection with exactly its members', () => {
  expect(findSquadName(['jonas', 'amara'], ATHLETES, [TAG, GROUP])).toBe('Sprint group');
});

test('gives no name to a squad that matches no collection', () => {
  expect(findSquadName(['jonas', 'mei'], ATHLETES, [TAG, GROUP])).toBeNull();
});
