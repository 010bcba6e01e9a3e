import { orderBy } from 'es-toolkit';
import type { Change } from '@/database/repositories/syncChanges';
import type { SyncedRecord } from '@/domain/entities';
import { createDemoClub } from './createDemoClub';
import { createDemoSession, type DemoSession } from './createDemoSession';
import { SESSION_PLANS } from './demoProgram';

function createUpserts<Entity extends Change['entity'], Payload extends SyncedRecord>(
  entity: Entity,
  payloads: Payload[],
): { entity: Entity; entityId: string; op: 'upsert'; payload: Payload }[] {
  return payloads.map((payload) => ({ entity, entityId: payload.id, op: 'upsert', payload }));
}

/** Returns a club and its season, which ends at `now`. The results do not depend on `now`. */
export function createDemoChanges(now: number): Change[] {
  const club = createDemoClub(now);
  const sessions: DemoSession[] = [];
  for (const plan of orderBy(SESSION_PLANS, ['ageDays'], ['desc'])) {
    const earlierProfiles = sessions.flatMap(({ profiles }) => profiles);
    sessions.push(createDemoSession(plan, { club, now, earlierProfiles }));
  }
  return [
    ...createUpserts('group', club.groups),
    ...createUpserts('tag', club.tags),
    ...createUpserts(
      'athlete',
      club.members.map(({ athlete }) => athlete),
    ),
    ...createUpserts('exercise', club.exercises),
    ...createUpserts('target', club.targets),
    ...sessions.flatMap(({ session, reps, profiles }) => [
      ...createUpserts('session', [session]),
      ...createUpserts('rep', reps),
      ...createUpserts('profile', profiles),
    ]),
  ];
}
