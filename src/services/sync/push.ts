import { inArray } from 'drizzle-orm';
import { MAX_ATTEMPT_COUNT, MAX_PUSH_ENTRY_COUNT } from '../../config/sync';
import type { Connection } from '../../database/client';
import { listEntrySummaries } from '../../database/queries/outbox';
import { outbox, type OutboxEntry } from '../../database/schema/sync';
import { getStreamId, type StreamAddress } from '../../database/syncedTables';
import type { PushEntry, Schemas } from '../../types/api';
import { RefusalError, TransportError } from '../../utils/errors';
import type { SyncContext } from './context';
import { findCursor, registerStream } from './cursors';
import { selectSendableEntries } from './dependencies';
import { startNewEpoch } from './epoch';
import { failEntries, recordAttempt } from './outboxState';
import { storePushResults } from './pushResults';
import { requestValidated, isAuthRefusal } from './requests';
import { writeAndRemoveFiles } from './transaction';

/** Consecutive sendable entries of one stream. */
interface Batch {
  stream: StreamAddress;
  /** Null before the stream's first pull, and after a reset. */
  cursor: string | null;
  entries: OutboxEntry[];
}

export interface PushListener {
  onPushed(stream: StreamAddress, supersededEntries: OutboxEntry[]): void;
  /** The server was restored from backup, so every stream must be pulled again. */
  onNewEpoch(): void;
}

/** Sends every sendable entry in order. Rejects when an entry that got no answer stays queued. */
export type DrainOutbox = (countsAsAttempt: boolean) => Promise<void>;

async function readBatch(connection: Connection, batchSize: number): Promise<Batch | null> {
  const candidates = selectSendableEntries(await listEntrySummaries(connection)).slice(
    0,
    batchSize,
  );
  const [first] = candidates;
  if (!first) {
    return null;
  }
  const endIndex = candidates.findIndex(entry => getStreamId(entry) !== getStreamId(first));
  const ids = candidates.slice(0, endIndex === -1 ? undefined : endIndex).map(entry => entry.id);
  const entries = await connection
    .select()
    .from(outbox)
    .where(inArray(outbox.id, ids))
    .orderBy(outbox.sequence);
  const stream = { orgId: first.orgId, siteId: first.siteId };
  return { stream, cursor: (await findCursor(connection, stream))?.cursor || null, entries };
}

function toPushEntry(entry: OutboxEntry): PushEntry {
  const { id, collection, docId, op, payload, createdAt, lastServerContactAt } = entry;
  return { id, collection, docId, op, payload, createdAt, lastServerContactAt } as PushEntry;
}

function sendBatch(context: SyncContext, batch: Batch): Promise<Schemas['PushResponse']> {
  const data: Schemas['PushRequest'] = {
    ...batch.stream,
    userId: context.userId,
    cursor: batch.cursor,
    deviceTime: context.timeProvider.now().toISOString(),
    entries: batch.entries.map(toPushEntry),
  };
  return requestValidated<Schemas['PushResponse']>(
    context,
    { method: 'POST', url: '/sync/push', data },
    ({ results, reset }) =>
      reset === 'epoch'
        ? batch.cursor !== null
        : Array.isArray(results) && results.some(({ entryId }) => entryId === batch.entries[0]?.id),
  );
}

function mayDependOnBatchSize(error: RefusalError | TransportError): boolean {
  return error.status === 413 || error.status === 500 || error.code === 'request_timeout';
}

/** These errors mean that the request did not reach the API, whatever entries it held. */
function isOutage(error: TransportError): boolean {
  return error.code === 'network_unavailable' || [502, 503, 504].includes(error.status ?? 0);
}

export function createOutboxDrain(context: SyncContext, listener: PushListener): DrainOutbox {
  const { database } = context;
  let batchSize = MAX_PUSH_ENTRY_COUNT;

  async function pushBatch(batch: Batch): Promise<void> {
    const response = await sendBatch(context, batch);
    if (response.reset) {
      await database.write(connection => startNewEpoch(connection, response.serverTime));
      listener.onNewEpoch();
      return;
    }
    const supersededEntries = await writeAndRemoveFiles(context, async transaction => {
      await registerStream(transaction.connection, batch.stream);
      return storePushResults(transaction, context.userId, batch.entries, response);
    });
    listener.onPushed(batch.stream, supersededEntries);
  }

  /** Resolves to true when the drain can continue with the next batch. */
  async function handleFailure(
    { entries }: Batch,
    error: RefusalError | TransportError,
    countsAsAttempt: boolean,
  ): Promise<boolean> {
    const entryIds = entries.map(entry => entry.id);
    if (mayDependOnBatchSize(error)) {
      batchSize = Math.ceil(entries.length / 2);
    }
    if (error.status === 413 && entries.length > 1) {
      return true;
    }
    if (error instanceof RefusalError) {
      if (isAuthRefusal(error)) {
        return false;
      }
      await database.write(connection => failEntries(connection, entryIds, error.code));
      return true;
    }
    const isLastAttempt = entries.some(entry => entry.attempts + 1 >= MAX_ATTEMPT_COUNT);
    if (!context.isOnline() || !(countsAsAttempt || isLastAttempt)) {
      return false;
    }
    // Only an entry that fails alone is known to be the one that the server cannot process.
    const isIsolating = isLastAttempt && !isOutage(error);
    if (isIsolating && entries.length > 1) {
      batchSize = Math.ceil(entries.length / 2);
      return true;
    }
    await database.write(connection => recordAttempt(connection, entryIds, error.code));
    return isIsolating;
  }

  return async function drainOutbox(countsAsAttempt) {
    let batch: Batch | null;
    while ((batch = await database.read(connection => readBatch(connection, batchSize)))) {
      try {
        await pushBatch(batch);
      } catch (error) {
        const isRequestError = error instanceof RefusalError || error instanceof TransportError;
        if (!isRequestError || !(await handleFailure(batch, error, countsAsAttempt))) {
          throw error;
        }
      }
    }
    batchSize = MAX_PUSH_ENTRY_COUNT;
  };
}
