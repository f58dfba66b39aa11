import { and, eq, gte, lt } from 'drizzle-orm';
import type { Connection } from '../client';
import { localValues } from '../schema/localValues';

/** The caller states the type that it stored under `key`. */
export async function findLocalValue<Value>(
  connection: Connection,
  key: string,
): Promise<Value | null> {
  const row = await connection.select().from(localValues).where(eq(localValues.key, key)).get();
  return row ? (row.value as Value) : null;
}

/** Lists the values whose key starts with `keyPrefix`. A range uses the index, unlike LIKE. */
export async function listLocalValues<Value>(
  connection: Connection,
  keyPrefix: string,
): Promise<Value[]> {
  const rows = await connection
    .select()
    .from(localValues)
    .where(and(gte(localValues.key, keyPrefix), lt(localValues.key, `${keyPrefix}\uffff`)));
  return rows.map(row => row.value as Value);
}

export async function saveLocalValue(
  transaction: Connection,
  key: string,
  value: unknown,
): Promise<void> {
  await transaction
    .insert(localValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: localValues.key, set: { value } });
}

export async function deleteLocalValue(transaction: Connection, key: string): Promise<void> {
  await transaction.delete(localValues).where(eq(localValues.key, key));
}
