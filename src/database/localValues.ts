import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Reader, Transaction } from './Database';
import { localState } from './schema';

/** Identifies a JSON value that stays on this tablet. The module that uses it declares the key. */
export interface LocalKey<T> {
  name: string;
  schema: z.ZodType<T>;
}

/** The server's clock minus this tablet's clock. */
export const CLOCK_OFFSET_MILLIS: LocalKey<number> = {
  name: 'clockOffsetMillis',
  schema: z.number(),
};

/** Returns null if `key` has no value, or one that does not match `key.schema`. */
export async function readLocalValue<T>(reader: Reader, key: LocalKey<T>): Promise<T | null> {
  const [row] = await reader.select().from(localState).where(eq(localState.key, key.name));
  return key.schema.safeParse(row?.value).data ?? null;
}

export async function writeLocalValue<T>(
  transaction: Transaction,
  key: LocalKey<T>,
  value: NoInfer<T> | null,
): Promise<void> {
  await transaction
    .insert(localState)
    .values({ key: key.name, value })
    .onConflictDoUpdate({ target: localState.key, set: { value } });
}
