import { createSimulatedDevice } from '../../../../dev/standIns/simulatedDevice';
import { createTestAdapters } from '../../../../dev/testing/testAdapters';
import { capturePhoto, compressPhoto } from '../capture';

function createCamera(getSizeBytes: (quality: number) => number) {
  return {
    takePhoto: jest.fn(),
    removeImage: jest.fn(),
    resizeImage: jest.fn(async (uri: string, maxSidePx: number, quality: number) => ({
      uri: `${uri}@${quality}`,
      width: maxSidePx,
      height: 1200,
      sizeBytes: getSizeBytes(quality),
    })),
  };
}

it('limits the long side to 1600 px', async () => {
  const image = await compressPhoto(
    createCamera(() => 300_000),
    'file:///photo.jpg',
  );

  expect(image.width).toBe(1600);
});

it('lowers the quality of a noisy photo until it is at most 1 MB', async () => {
  const image = await compressPhoto(
    createCamera(quality => quality * 25_000),
    'file:///photo.jpg',
  );

  expect(image.sizeBytes).toBe(875_000);
});

it('refuses a photo that no quality makes small enough', async () => {
  const compression = compressPhoto(
    createCamera(() => 2_000_000),
    'file:///photo.jpg',
  );

  await expect(compression).rejects.toMatchObject({ code: 'photo_too_large' });
});

it('removes each resized copy that is too large', async () => {
  const camera = createCamera(quality => quality * 15_000);

  await compressPhoto(camera, 'file:///photo.jpg');

  expect(camera.removeImage.mock.calls).toEqual([['file:///photo.jpg@80']]);
});

it("removes the camera's original", async () => {
  const adapters = createTestAdapters();
  const removeImage = jest.spyOn(adapters.camera, 'removeImage');

  await capturePhoto(adapters, 'storage');

  expect(removeImage).toHaveBeenCalledWith('file:///cache/photo.jpg');
});

it('moves the photo out of the cache, to a relative path', async () => {
  const adapters = createTestAdapters();

  const photo = await capturePhoto(adapters, 'storage');

  expect(await adapters.files.getUri(`media/storage/${photo.id}.jpg`)).not.toBeNull();
});

it('resolves to null when the camera is cancelled', async () => {
  const adapters = createTestAdapters(createSimulatedDevice({ camera: 'cancelled' }));

  expect(await capturePhoto(adapters, 'storage')).toBeNull();
});
