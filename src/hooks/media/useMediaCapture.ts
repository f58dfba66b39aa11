import { useMemo } from 'react';
import {
  type CapturedMedia,
  capturePhoto,
  type SignatureImage,
  storeSignature,
} from '../../services/media/capture';
import { CodedError } from '../../utils/errors';
import { useAdapters } from '../app/useAdapters';
import { useUserServices } from '../app/useUserServices';

export interface MediaCapture {
  /** Resolves to null on cancel. Rejects with `camera_denied` when permission is refused. */
  takePhoto: () => Promise<CapturedMedia | null>;
  saveSignature: (image: SignatureImage) => Promise<CapturedMedia>;
}

export function useMediaCapture(): MediaCapture {
  const adapters = useAdapters();
  const { storageName } = useUserServices();
  return useMemo(
    () => ({
      async takePhoto() {
        const status = await adapters.permissions.request('camera');
        if (status !== 'granted') {
          const code = status === 'unavailable' ? 'camera_unavailable' : 'camera_denied';
          throw new CodedError(code, `camera permission is ${status}`);
        }
        return capturePhoto(adapters, storageName);
      },
      saveSignature: image => storeSignature(adapters, storageName, image),
    }),
    [adapters, storageName],
  );
}
