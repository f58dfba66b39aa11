import { eq } from 'drizzle-orm';
import type { Connection } from '../client';
import { streamCursors } from '../schema/sync';

export async function isStreamLoaded(connection: Connection, streamId: string): Promise<boolean> {
  const row = await connection
    .select({ isLoaded: streamCursors.isLoaded })
    .from(streamCursors)
    .where(eq(streamCursors.streamId, streamId))
    .get();
  return row?.isLoaded ?? false;
}

export async function listLoadedStreamIds(connection: Connection): Promise<string[]> {
  const rows = await connection
    .select({ streamId: streamCursors.streamId })
    .from(streamCursors)
    .where(eq(streamCursors.isLoaded, true));
  return rows.map(row => row.streamId);
}
