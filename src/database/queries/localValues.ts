import { eq } from 'drizzle-orm';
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
