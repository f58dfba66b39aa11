import { type Account, requestAs } from './account';

/** Uploads the JPEG or PNG of a media record that `author` has pushed. */
export async function uploadMediaFile(
  author: Account,
  orgId: string,
  mediaId: string,
  content: Uint8Array,
): Promise<void> {
  const data = new FormData();
  data.append('id', mediaId);
  data.append('orgId', orgId);
  data.append('file', new Blob([content as BlobPart]));
  await requestAs(author, { method: 'POST', url: '/media', data });
}
