import type { NewRecord } from '@/database/records/RecordWriter';
import { tags } from '@/database/schema';
import type { Tag } from '@/domain/entities';
import { ensureNames } from './ensureNames';
import { Repository } from './Repository';
import { sortByName } from './sortByName';

export class TagRepository extends Repository {
  async listTags(): Promise<Tag[]> {
    return sortByName(await this.query.select().from(tags), ({ label }) => label);
  }

  createTag(fields: NewRecord<Tag>): Promise<Tag> {
    return this.runWrite((writer) => writer.saveRecord('tag', fields));
  }

  /** Returns the ids of the tags with `labels`, creating those that do not exist. */
  ensureTags(labels: string[]): Promise<string[]> {
    return this.runWrite(async (writer, reader) => {
      const idsByName = await ensureNames(writer, reader, { entity: 'tag', names: labels });
      return [...idsByName.values()];
    });
  }

  renameTag(id: string, label: string): Promise<Tag> {
    return this.runWrite((writer) => writer.updateRecord('tag', id, { label }));
  }

  /** Athletes keep `id` in `tagIds`: rewriting them could override another tablet's edits. */
  deleteTag(id: string): Promise<void> {
    return this.runWrite((writer) => writer.deleteRecord('tag', id));
  }
}
