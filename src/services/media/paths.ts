import type { Schemas } from '../../types/api';

type MediaKind = Schemas['MediaKind'];

export const MEDIA_MIME_TYPES: Record<MediaKind, string> = {
  photo: 'image/jpeg',
  signature: 'image/png',
};

const FILE_EXTENSIONS: Record<MediaKind, string> = { photo: 'jpg', signature: 'png' };

export function getMediaDirectory(storageName: string): string {
  return `media/${storageName}`;
}

/** Where the file lives on this phone, whether it was captured here or downloaded. */
export function getMediaPath(storageName: string, media: { id: string; kind: MediaKind }): string {
  return `${getMediaDirectory(storageName)}/${media.id}.${FILE_EXTENSIONS[media.kind]}`;
}
