import { v4 as uuidV4 } from 'uuid';
import type { Connection } from '../../database/client';
import { outbox } from '../../database/schema/sync';
import type { PushEntry } from '../../types/api';
import type { WriteContext } from '../writeContext';
import { findLastServerContact } from './serverContact';

export interface Change<Name extends PushEntry['collection']> {
  collection: Name;
  docId: string;
  /** Null for a document of the organisation's stream. */
  siteId: string | null;
  /** Null deletes the document. */
  payload: Extract<PushEntry, { collection: Name }>['payload'];
  /** The documents that this change depends on. A failed entry of one of them holds it back. */
  parentIds?: string[];
  /** What the Sync queue calls the work that this change is part of, in the user's words. */
  label: string;
}

/** Adds an outbox entry. Call it in the transaction that changes the row. */
export async function enqueueChange<Name extends PushEntry['collection']>(
  transaction: Connection,
  context: WriteContext,
  change: Change<Name>,
): Promise<void> {
  await transaction.insert(outbox).values({
    ...change,
    id: uuidV4(),
    orgId: context.orgId,
    op: change.payload === null ? 'delete' : 'upsert',
    parentIds: change.parentIds ?? [],
    createdAt: context.timeProvider.now().toISOString(),
    lastServerContactAt: await findLastServerContact(transaction),
  });
}
