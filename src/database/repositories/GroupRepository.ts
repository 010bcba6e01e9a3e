import type { NewRecord } from '@/database/records/RecordWriter';
import { groups } from '@/database/schema';
import type { Group } from '@/domain/entities';
import { ensureNames } from './ensureNames';
import { Repository } from './Repository';
import { sortByName } from './sortByName';

export class GroupRepository extends Repository {
  async listGroups(): Promise<Group[]> {
    return sortByName(await this.query.select().from(groups), ({ name }) => name);
  }

  createGroup(fields: NewRecord<Group>): Promise<Group> {
    return this.runWrite((writer) => writer.saveRecord('group', fields));
  }

  /** Returns the ids of the groups with `names`, creating those that do not exist. */
  ensureGroups(names: string[]): Promise<string[]> {
    return this.runWrite(async (writer, reader) => {
      const idsByName = await ensureNames(writer, reader, { entity: 'group', names });
      return [...idsByName.values()];
    });
  }

  renameGroup(id: string, name: string): Promise<Group> {
    return this.runWrite((writer) => writer.updateRecord('group', id, { name }));
  }

  /** Athletes keep `id` in `groupIds`: rewriting them could override another tablet's edits. */
  deleteGroup(id: string): Promise<void> {
    return this.runWrite((writer) => writer.deleteRecord('group', id));
  }
}
