import { eq } from 'drizzle-orm';
import type { Connection } from '../../database/client';
import { type Media, media, mediaUploads } from '../../database/schema/media';
import { enqueueChange } from '../sync/enqueue';
import type { WriteContext } from '../writeContext';
import type { CapturedMedia } from './capture';

export interface MediaParent extends Pick<Media, 'siteId' | 'parentCollection' | 'parentId'> {
  /** What the Sync queue calls the parent record. */
  label: string;
}

/** Records `file` and queues its upload. Enqueue a new parent first, in the same transaction. */
export async function attachMedia(
  transaction: Connection,
  context: WriteContext,
  file: CapturedMedia,
  parent: MediaParent,
): Promise<void> {
  const { id, localPath, ...image } = file;
  const { siteId, label, ...parentFields } = parent;
  const { orgId, userId } = context;
  await transaction
    .insert(media)
    .values({
      id,
      orgId,
      siteId,
      authorId: userId,
      uploadState: 'pending',
      ...image,
      ...parentFields,
    });
  await transaction.insert(mediaUploads).values({
    mediaId: id,
    orgId,
    siteId,
    kind: file.kind,
    localPath,
    label,
    state: 'pending',
    createdAt: file.capturedAt,
  });
  await enqueueChange(transaction, context, {
    collection: 'media',
    docId: id,
    siteId,
    payload: { action: 'create', ...image, ...parentFields },
    parentIds: [parent.parentId],
    label,
  });
}

export async function removeMedia(
  transaction: Connection,
  context: WriteContext,
  { id, siteId, parentId }: Media,
  label: string,
): Promise<void> {
  await transaction.delete(media).where(eq(media.id, id));
  await transaction.delete(mediaUploads).where(eq(mediaUploads.mediaId, id));
  await enqueueChange(transaction, context, {
    collection: 'media',
    docId: id,
    siteId,
    payload: null,
    parentIds: [parentId],
    label,
  });
}
