import { outbox } from '../../src/database/schema/sync';
import type { WriteContext } from '../../src/services/writeContext';

type DatabaseContext = Pick<WriteContext, 'database'>;

export function listOutboxEntries({ database }: DatabaseContext) {
  return database.read(connection => connection.select().from(outbox).orderBy(outbox.sequence));
}

export async function listPayloads(context: DatabaseContext) {
  return (await listOutboxEntries(context)).map(entry => entry.payload);
}
