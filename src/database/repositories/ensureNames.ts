import { uniq } from 'es-toolkit';
import type { Reader } from '@/database/Database';
import type { RecordWriter } from '@/database/records/RecordWriter';
import { groups, tags } from '@/database/schema';
import { createSearchKey } from '@/domain/text';

const NAMED_ENTITIES = {
  group: { table: groups, nameColumn: groups.name, createFields: (name: string) => ({ name }) },
  tag: { table: tags, nameColumn: tags.label, createFields: (label: string) => ({ label }) },
};

interface NameRequest {
  entity: keyof typeof NAMED_ENTITIES;
  names: string[];
}

/**
 * Creates a group or tag for each of `names` that has none, ignoring case and accents.
 * Returns the record id of every name.
 */
export async function ensureNames(
  writer: RecordWriter,
  reader: Reader,
  { entity, names }: NameRequest,
): Promise<Map<string, string>> {
  const { table, nameColumn, createFields } = NAMED_ENTITIES[entity];
  const rows = await reader.select({ id: table.id, name: nameColumn }).from(table);
  const idsBySearchKey = new Map(rows.map(({ id, name }) => [createSearchKey(name), id]));
  const idsByName = new Map<string, string>();
  for (const name of uniq(names)) {
    const searchKey = createSearchKey(name);
    const id =
      idsBySearchKey.get(searchKey) ?? (await writer.saveRecord(entity, createFields(name))).id;
    idsBySearchKey.set(searchKey, id);
    idsByName.set(name, id);
  }
  return idsByName;
}
