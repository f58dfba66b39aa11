import { inArray } from 'drizzle-orm';
import { outbox, type OutboxEntry, sentEntries } from '../../database/schema/sync';
import type { Schemas } from '../../types/api';
import { groupBy } from '../../utils/arrays';
import { releaseHeldDocuments, storeDeletions, storeDocuments } from './documents';
import { reportOverriddenVersions, reportSupersededEntries } from './notices';
import { failEntries } from './outboxState';
import { deleteMediaFiles } from './rowDeletion';
import { saveLastServerContact } from './serverContact';
import type { SyncTransaction } from './transaction';

/** Stores the server's answer to `batch`, and resolves to the entries that lost a conflict. */
export async function storePushResults(
  transaction: SyncTransaction,
  userId: string,
  batch: OutboxEntry[],
  response: Schemas['PushResponse'],
): Promise<OutboxEntry[]> {
  const { connection } = transaction;
  const results = new Map(response.results.map(result => [result.entryId, result]));
  const entriesByOutcome = groupBy(batch, entry => results.get(entry.id)?.outcome);
  const applied = entriesByOutcome.get('applied') ?? [];
  const superseded = entriesByOutcome.get('superseded') ?? [];
  const rejected = entriesByOutcome.get('rejected') ?? [];

  // The entries are still in the outbox here, so their documents are held and then released.
  const deletions = applied
    .filter(entry => entry.op === 'delete')
    .map(({ collection, docId }) => ({ collection, id: docId }));
  await storeDeletions(transaction, deletions);
  await deleteMediaFiles(transaction, deletions);
  await reportOverriddenVersions(connection, userId, response.documents);
  await storeDocuments(connection, response.documents);
  const acknowledgedIds = [...applied, ...superseded].map(entry => entry.id);
  await connection.delete(outbox).where(inArray(outbox.id, acknowledgedIds));
  await releaseHeldDocuments(transaction);

  const getCode = (entry: OutboxEntry): string =>
    results.get(entry.id)?.error?.code ?? 'invalid_entry';
  for (const [errorCode, entries] of groupBy(rejected, getCode)) {
    await failEntries(
      connection,
      entries.map(entry => entry.id),
      errorCode,
    );
  }
  if (applied.length > 0) {
    await connection
      .insert(sentEntries)
      .values(applied.map(entry => ({ ...entry, appliedAt: response.serverTime })))
      .onConflictDoNothing();
  }
  await saveLastServerContact(connection, response.serverTime);
  return reportSupersededEntries(connection, superseded);
}
