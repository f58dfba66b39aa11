import { fromByteArray } from 'base64-js';
import type { FileStore } from '../../adapters/types';
import type { Media } from '../../database/schema/media';
import type { UserServices } from '../userServices';
import { getMediaPath } from './paths';

/** A media record, or a captured file that has no record yet. */
export type MediaSource = Pick<Media, 'id' | 'kind' | 'capturedAt'> &
  Partial<Pick<Media, 'remoteUrl' | 'uploadState' | 'authorId'>>;

// Two images of one file share a download, so that neither reads a half-written file.
const pendingUris = new Map<string, Promise<string | null>>();

async function loadFile(
  files: FileStore,
  { apiClient }: UserServices,
  path: string,
  remoteUrl: string | null | undefined,
): Promise<string | null> {
  const localUri = await files.getUri(path);
  if (localUri !== null || !remoteUrl) {
    return localUri;
  }
  const content = await apiClient.request<ArrayBuffer>({
    url: remoteUrl,
    responseType: 'arraybuffer',
  });
  await files.writeBase64(path, fromByteArray(new Uint8Array(content)));
  return files.getUri(path);
}

/** Downloads the file if this phone lacks it. Resolves to null until its author has uploaded it. */
export function loadMediaUri(
  files: FileStore,
  services: UserServices,
  source: Pick<MediaSource, 'id' | 'kind' | 'remoteUrl'>,
): Promise<string | null> {
  const path = getMediaPath(services.storageName, source);
  const key = `${path} ${source.remoteUrl}`;
  const uri =
    pendingUris.get(key) ??
    loadFile(files, services, path, source.remoteUrl).finally(() => pendingUris.delete(key));
  pendingUris.set(key, uri);
  return uri;
}
