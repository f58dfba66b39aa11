import { eq } from 'drizzle-orm';
import type { Connection } from '../../database/client';
import { type StreamCursor, streamCursors } from '../../database/schema/sync';
import { getStreamId, type StreamAddress } from '../../database/syncedTables';

function createEmptyCursor(stream: StreamAddress): typeof streamCursors.$inferInsert {
  return { streamId: getStreamId(stream), orgId: stream.orgId, cursor: '', isLoaded: false };
}

export function findCursor(
  connection: Connection,
  stream: StreamAddress,
): Promise<StreamCursor | undefined> {
  return connection
    .select()
    .from(streamCursors)
    .where(eq(streamCursors.streamId, getStreamId(stream)))
    .get();
}

export async function saveCursor(
  connection: Connection,
  stream: StreamAddress,
  changes: Partial<StreamCursor>,
): Promise<void> {
  await connection
    .insert(streamCursors)
    .values({ ...createEmptyCursor(stream), ...changes })
    .onConflictDoUpdate({ target: streamCursors.streamId, set: changes });
}

/** Call it when a push returns rows, because only a stream that has a cursor is ever deleted. */
export async function registerStream(connection: Connection, stream: StreamAddress): Promise<void> {
  await connection.insert(streamCursors).values(createEmptyCursor(stream)).onConflictDoNothing();
}

/** A site created on this device has nothing to download, so its screens need not wait. */
export async function markSitesLoaded(
  connection: Connection,
  sites: StreamAddress[],
): Promise<void> {
  const rows = sites.map(site => ({ ...createEmptyCursor(site), isLoaded: true }));
  await connection.insert(streamCursors).values(rows).onConflictDoNothing();
}

export async function listStoredStreams(connection: Connection): Promise<StreamAddress[]> {
  const rows = await connection.select().from(streamCursors);
  return rows.map(({ orgId, streamId }) => ({
    orgId,
    siteId: streamId === orgId ? null : streamId,
  }));
}
