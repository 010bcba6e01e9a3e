import { eq } from 'drizzle-orm';
import { readRecords } from '@/database/records/recordRows';
import type { NewRecord, RecordChanges } from '@/database/records/RecordWriter';
import { exercises, targets } from '@/database/schema';
import { CLEARED_TARGET } from '@/domain/athletes/athleteTargets';
import type { Exercise } from '@/domain/entities';
import { isLoadReversed } from '@/domain/training/load';
import { Repository } from './Repository';
import { sortByName } from './sortByName';

export class ExerciseRepository extends Repository {
  async listExercises(): Promise<Exercise[]> {
    return sortByName(await this.query.select().from(exercises), ({ name }) => name);
  }

  createExercise(fields: NewRecord<Exercise>): Promise<Exercise> {
    return this.runWrite((writer) => writer.saveRecord('exercise', fields));
  }

  createExercises(newExercises: NewRecord<Exercise>[]): Promise<Exercise[]> {
    return this.runWrite((writer) => writer.saveRecords('exercise', newExercises));
  }

  /** A change between resisting and assisting clears the targets, whose loads would reverse. */
  updateExercise(id: string, changes: RecordChanges<Exercise>): Promise<Exercise> {
    return this.runWrite(async (writer, reader) => {
      const [exercise] = await readRecords(reader, 'exercise', [id]);
      if (exercise && isLoadReversed(exercise.mode, changes.mode ?? exercise.mode)) {
        const storedTargets = await reader.select().from(targets).where(eq(targets.exerciseId, id));
        const clearedTargets = storedTargets.map((target) => ({ ...target, ...CLEARED_TARGET }));
        await writer.saveRecords('target', clearedTargets);
      }
      return writer.updateRecord('exercise', id, changes);
    });
  }

  /** The exercise's reps remain, under the name that they were recorded with. */
  deleteExercise(id: string): Promise<void> {
    return this.runWrite((writer) => writer.deleteRecord('exercise', id));
  }
}
