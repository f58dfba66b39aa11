import { eq, inArray } from 'drizzle-orm';
import type { Connection } from '../client';
import { mediaUploads } from '../schema/media';
import { responses } from '../schema/runs';
import { outbox } from '../schema/sync';
import { listMedia } from './media';

export type RunSyncState = 'synced' | 'waiting' | 'failed';

/** Returns how far this phone's changes to a run, its answers and their files have got. */
export async function getRunSyncState(
  connection: Connection,
  runId: string,
): Promise<RunSyncState> {
  const runResponses = await connection
    .select({ id: responses.id })
    .from(responses)
    .where(eq(responses.runId, runId));
  const responseIds = runResponses.map(({ id }) => id);
  const mediaIds = (await listMedia(connection, responseIds)).map(({ id }) => id);
  const entries = await connection
    .select({ state: outbox.state })
    .from(outbox)
    .where(inArray(outbox.docId, [runId, ...responseIds, ...mediaIds]));
  const uploads = await connection
    .select({ state: mediaUploads.state })
    .from(mediaUploads)
    .where(inArray(mediaUploads.mediaId, mediaIds));
  const states = [...entries, ...uploads].map(({ state }) => state);
  if (states.includes('failed')) {
    return 'failed';
  }
  return states.includes('queued') || states.includes('pending') ? 'waiting' : 'synced';
}
