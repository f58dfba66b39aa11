import { and, eq } from 'drizzle-orm';
import type { Connection } from '../../database/client';
import { type Media, media, type MediaUpload, mediaUploads } from '../../database/schema/media';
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
  await transaction.insert(media).values({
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

/** The file and its upload stay until the server applies the removal, which it may refuse. */
export async function removeMedia(
  transaction: Connection,
  context: WriteContext,
  { id, siteId, parentId }: Media,
  label: string,
): Promise<void> {
  await transaction.delete(media).where(eq(media.id, id));
  await enqueueChange(transaction, context, {
    collection: 'media',
    docId: id,
    siteId,
    payload: null,
    parentIds: [parentId],
    label,
  });
}

/** Tells the server that the file will never arrive, unless its record has left this phone. */
export async function markUploadDiscarded(
  transaction: Connection,
  context: WriteContext,
  { mediaId, siteId, label }: MediaUpload,
): Promise<void> {
  const changedRows = await transaction
    .update(media)
    .set({ uploadState: 'failed' })
    .where(and(eq(media.id, mediaId), eq(media.uploadState, 'pending')))
    .returning({ id: media.id });
  if (changedRows.length > 0) {
    await enqueueChange(transaction, context, {
      collection: 'media',
      docId: mediaId,
      siteId,
      payload: { action: 'discardUpload' },
      label,
    });
  }
}
