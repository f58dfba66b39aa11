import type { Camera } from '../../src/adapters/types';
import { CodedError } from '../../src/utils/errors';
import type { SimulatedDevice } from '../standIns/simulatedDevice';

const PHOTO_WIDTH = 2016;
const PHOTO_HEIGHT = 1512;
const SHELF_COUNT = 3;
const PRODUCT_WIDTH = 200;

/** Draws stocked shelves, in different colours each time. */
function drawShelves(context: OffscreenCanvasRenderingContext2D): void {
  const shelfHeight = PHOTO_HEIGHT / SHELF_COUNT;
  context.fillStyle = '#DCE3E8';
  context.fillRect(0, 0, PHOTO_WIDTH, PHOTO_HEIGHT);
  for (let shelfBottom = shelfHeight; shelfBottom <= PHOTO_HEIGHT; shelfBottom += shelfHeight) {
    for (let left = 30; left < PHOTO_WIDTH; left += PRODUCT_WIDTH + 24) {
      const productHeight = 240 + Math.random() * 160;
      context.fillStyle = `hsl(${Math.random() * 360} 38% 58%)`;
      context.fillRect(left, shelfBottom - productHeight - 50, PRODUCT_WIDTH, productHeight);
    }
    context.fillStyle = '#74818C';
    context.fillRect(0, shelfBottom - 50, PHOTO_WIDTH, 50);
  }
}

export function createBrowserCamera(device: SimulatedDevice): Camera {
  return {
    async takePhoto() {
      const { camera } = device.getState();
      if (camera === 'broken') {
        throw new CodedError('camera_unavailable', 'simulated camera is broken');
      }
      if (camera === 'cancelled') {
        return null;
      }
      const canvas = new OffscreenCanvas(PHOTO_WIDTH, PHOTO_HEIGHT);
      drawShelves(canvas.getContext('2d') as OffscreenCanvasRenderingContext2D);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
    },
    async resizeImage(uri, maxSidePx, quality) {
      const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
      const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
      const width = Math.round(bitmap.width * scale);
      const height = Math.round(bitmap.height * scale);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
      return { uri: URL.createObjectURL(blob), width, height, sizeBytes: blob.size };
    },
    removeImage: async uri => URL.revokeObjectURL(uri),
  };
}
