import type { NewRecord, RecordChanges } from '@/database/records/RecordWriter';
import { exercises } from '@/database/schema';
import type { Exercise } from '@/domain/entities';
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

  updateExercise(id: string, changes: RecordChanges<Exercise>): Promise<Exercise> {
    return this.runWrite((writer) => writer.updateRecord('exercise', id, changes));
  }

  /** The exercise's reps remain, under the name that they were recorded with. */
  deleteExercise(id: string): Promise<void> {
    return this.runWrite((writer) => writer.deleteRecord('exercise', id));
  }
}
