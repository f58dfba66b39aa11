import { inArray, type SQLWrapper } from 'drizzle-orm';
import type { Connection } from '../client';
import { type Media, media } from '../schema/media';

/** Returns the photos and signatures of the given responses, tasks or incidents, oldest first. */
export function listMedia(
  connection: Connection,
  parentIds: string[] | SQLWrapper,
): Promise<Media[]> {
  return connection
    .select()
    .from(media)
    .where(inArray(media.parentId, parentIds))
    .orderBy(media.capturedAt);
}
