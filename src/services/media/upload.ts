import { eq } from 'drizzle-orm';
import { MAX_ATTEMPT_COUNT, UPLOAD_TIMEOUT_MS } from '../../config/sync';
import { listUnsentUploads } from '../../database/queries/outbox';
import { type MediaUpload, mediaUploads } from '../../database/schema/media';
import type { Schemas } from '../../types/api';
import { CodedError, RefusalError, TransportError } from '../../utils/errors';
import type { SyncContext } from '../sync/context';
import { requestValidated, runIndependentSteps, isAuthRefusal } from '../sync/requests';
import { findLastServerContact } from '../sync/serverContact';
import { MEDIA_MIME_TYPES } from './paths';

async function sendFile(context: SyncContext, upload: MediaUpload): Promise<void> {
  if ((await context.files.getUri(upload.localPath)) === null) {
    throw new CodedError('invalid_media_file', `file ${upload.localPath} does not exist`);
  }
  const data = new FormData();
  data.append('id', upload.mediaId);
  data.append('orgId', upload.orgId);
  await context.files.appendToForm(data, 'file', upload.localPath, MEDIA_MIME_TYPES[upload.kind]);
  await requestValidated<Schemas['MediaUploadResponse']>(
    context,
    {
      method: 'POST',
      url: '/media',
      data,
      // Without it, axios declares a URL-encoded body on React Native.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
    },
    response => response.id === upload.mediaId,
  );
}

async function updateUpload(
  context: SyncContext,
  upload: MediaUpload,
  changes: Partial<MediaUpload>,
): Promise<void> {
  await context.database.write(connection =>
    connection.update(mediaUploads).set(changes).where(eq(mediaUploads.mediaId, upload.mediaId)),
  );
}

/** Resolves to false when the file is refused. Rejects when it should be sent again later. */
async function uploadFile(
  context: SyncContext,
  upload: MediaUpload,
  countsAsAttempt: boolean,
): Promise<boolean> {
  const attempts = upload.attempts + 1;
  try {
    await sendFile(context, upload);
  } catch (error) {
    if (!(error instanceof CodedError) || (error instanceof RefusalError && isAuthRefusal(error))) {
      throw error;
    }
    if (!(error instanceof TransportError)) {
      await updateUpload(context, upload, { state: 'failed', attempts, lastError: error.code });
      return false;
    }
    const state = attempts >= MAX_ATTEMPT_COUNT ? 'failed' : 'pending';
    if (context.isOnline() && (countsAsAttempt || state === 'failed')) {
      await updateUpload(context, upload, { state, attempts, lastError: error.code });
    }
    throw error;
  }
  const uploadedAt = await context.database.read(findLastServerContact);
  await updateUpload(context, upload, { state: 'uploaded', lastError: null, uploadedAt });
  return true;
}

/**
 * Sends each pending file whose media entry has been applied. One that fails does not stop the
 * others; the promise then rejects with the first error.
 */
export async function uploadPendingFiles(
  context: SyncContext,
  countsAsAttempt: boolean,
  onUploaded: (upload: MediaUpload) => void,
): Promise<void> {
  const uploads = await context.database.read(listUnsentUploads);
  await runIndependentSteps(
    uploads
      .filter(upload => upload.state === 'pending')
      .map(upload => async () => {
        if (await uploadFile(context, upload, countsAsAttempt)) {
          onUploaded(upload);
        }
      }),
  );
}
