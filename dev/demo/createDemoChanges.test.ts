import { isSameDay } from 'date-fns';
import { CATEGORIES, MODES } from '@/domain/entities';
import { createDemoChanges } from './createDemoChanges';

const now = new Date(2027, 0, 8, 10).getTime();
const changes = createDemoChanges(now);

function listRecords(entity) {
  return changes.filter((change) => change.entity === entity).map(({ payload }) => payload);
}

it('gives every record its own id', () => {
  expect(new Set(changes.map(({ entityId }) => entityId)).size).toBe(changes.length);
});

it('has results in every mode and category', () => {
  const values = listRecords('rep').flatMap(({ mode, category }) => [mode, category]);

  expect(new Set(values)).toEqual(new Set([...MODES, ...CATEGORIES]));
});

it('ends the season today, before now', () => {
  const latestTime = Math.max(...changes.map(({ payload }) => Date.parse(payload.updatedAt)));

  expect(isSameDay(latestTime, now)).toBe(true);
  expect(latestTime).toBeLessThanOrEqual(now);
});

it('has one athlete without a body mass', () => {
  expect(listRecords('athlete').filter(({ bodyMassKg }) => bodyMassKg === null)).toHaveLength(1);
});

it('has one athlete without a profile', () => {
  const profiledIds = new Set(listRecords('profile').map(({ athleteId }) => athleteId));

  expect(listRecords('athlete').filter(({ id }) => !profiledIds.has(id))).toHaveLength(1);
});
