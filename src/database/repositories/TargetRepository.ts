import { v5 as createUuidV5 } from 'uuid';
import { isOneOf } from '@/database/conditions';
import type { RecordFields } from '@/database/records/RecordWriter';
import { targets } from '@/database/schema';
import type { Target } from '@/domain/entities';
import { Repository } from './Repository';

/** Changing this namespace would give every stored target a duplicate. */
const TARGET_ID_NAMESPACE = '7b0f5c1e-3d52-4a86-9c47-e1a2d86b54f3';

/** Every tablet derives the same id, so two of them cannot create two targets for one pair. */
export function createTargetId({
  athleteId,
  exerciseId,
}: Pick<Target, 'athleteId' | 'exerciseId'>): string {
  return createUuidV5(`${athleteId}:${exerciseId}`, TARGET_ID_NAMESPACE);
}

export class TargetRepository extends Repository {
  /** Returns the athletes' targets, without the cleared ones. */
  async listTargets(athleteIds: string[]): Promise<Target[]> {
    const rows = await this.query
      .select()
      .from(targets)
      .where(isOneOf(targets.athleteId, athleteIds));
    return rows.filter(
      (row) => (row.targetLoadKg ?? row.targetSpeedMs ?? row.targetDecrementPct) !== null,
    );
  }

  /** Null values clear a target, because a tombstone would block its id permanently. */
  saveTarget(fields: RecordFields<Target>): Promise<Target> {
    const id = createTargetId(fields);
    return this.runWrite((writer) => writer.saveRecord('target', { ...fields, id }));
  }
}
