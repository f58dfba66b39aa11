import ImageResizer from '@bam.tech/react-native-image-resizer';
import { unlink } from '@dr.pogodin/react-native-fs';
import { launchCamera } from 'react-native-image-picker';
import { CodedError } from '../../utils/errors';
import type { Camera } from '../types';

const ROTATION_DEGREES = 0;
const OUTPUT_DIRECTORY = null;
// Without EXIF data the orientation is applied to the pixels, and no GPS tag leaves the phone.
const KEEP_METADATA = false;

export const camera: Camera = {
  // The caller requests the camera permission first: without it Android answers `others`.
  async takePhoto() {
    const response = await launchCamera({
      mediaType: 'photo',
      cameraType: 'back',
      saveToPhotos: false,
      presentationStyle: 'fullScreen',
    });
    if (response.didCancel) {
      return null;
    }
    const uri = response.assets?.[0]?.uri;
    if (!uri) {
      throw new CodedError(
        'camera_unavailable',
        `launchCamera returned no photo: errorCode=${response.errorCode}, errorMessage=${response.errorMessage}`,
      );
    }
    return uri;
  },

  async resizeImage(uri, maxSidePx, quality) {
    const image = await ImageResizer.createResizedImage(
      uri,
      maxSidePx,
      maxSidePx,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri: image.uri, width: image.width, height: image.height, sizeBytes: image.size };
  },

  // A file that stays in the cache is no reason to fail the capture.
  removeImage: uri => unlink(decodeURI(uri)).catch(console.warn),
};
