import { createSearchKey } from '@/domain/text';

/** Sorts regardless of case and accents, which SQLite's collations do only for ASCII. */
export function sortByName<T>(records: T[], getName: (record: T) => string): T[] {
  return records
    .map((record) => ({ record, key: createSearchKey(getName(record)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ record }) => record);
}
