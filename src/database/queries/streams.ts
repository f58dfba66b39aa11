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
