import { v4 as uuidV4 } from 'uuid';
import type { Adapters, Camera, TemporaryImage } from '../../adapters/types';
import type { Media } from '../../database/schema/media';
import { CodedError } from '../../utils/errors';
import { getMediaPath } from './paths';

/** A file in the data directory that has no record yet. It is JSON, so a draft can hold it. */
export interface CapturedMedia extends Pick<
  Media,
  'id' | 'kind' | 'width' | 'height' | 'capturedAt'
> {
  localPath: string;
}

export interface SignatureImage {
  pngBase64: string;
  width: number;
  height: number;
}

const MAX_SIDE_PX = 1600;
const MAX_PHOTO_BYTES = 1_000_000;
const JPEG_QUALITIES = [80, 65, 50, 35, 20, 10];

export async function compressPhoto(camera: Camera, uri: string): Promise<TemporaryImage> {
  for (const quality of JPEG_QUALITIES) {
    const image = await camera.resizeImage(uri, MAX_SIDE_PX, quality);
    if (image.sizeBytes <= MAX_PHOTO_BYTES) {
      return image;
    }
    await camera.removeImage(image.uri);
  }
  throw new CodedError(
    'photo_too_large',
    `photo exceeds ${MAX_PHOTO_BYTES} bytes at every quality`,
  );
}

function createCapturedMedia(
  { timeProvider }: Adapters,
  storageName: string,
  kind: Media['kind'],
  { width, height }: { width: number; height: number },
): CapturedMedia {
  const id = uuidV4();
  const localPath = getMediaPath(storageName, { id, kind });
  return { id, kind, width, height, localPath, capturedAt: timeProvider.now().toISOString() };
}

/** Resolves to null when the user cancels the camera. */
export async function capturePhoto(
  adapters: Adapters,
  storageName: string,
): Promise<CapturedMedia | null> {
  const uri = await adapters.camera.takePhoto();
  if (uri === null) {
    return null;
  }
  // The original is several megabytes, and its EXIF data can hold a position.
  const image = await compressPhoto(adapters.camera, uri).finally(() =>
    adapters.camera.removeImage(uri),
  );
  const photo = createCapturedMedia(adapters, storageName, 'photo', image);
  await adapters.files.moveIn(image.uri, photo.localPath);
  return photo;
}

export async function storeSignature(
  adapters: Adapters,
  storageName: string,
  image: SignatureImage,
): Promise<CapturedMedia> {
  const signature = createCapturedMedia(adapters, storageName, 'signature', image);
  await adapters.files.writeBase64(signature.localPath, image.pngBase64);
  return signature;
}
