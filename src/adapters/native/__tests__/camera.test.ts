import ImageResizer from '@bam.tech/react-native-image-resizer';
import { unlink } from '@dr.pogodin/react-native-fs';
import { launchCamera } from 'react-native-image-picker';
import { camera } from '../camera';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({ unlink: jest.fn(async () => undefined) }));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));

const RESIZED_IMAGE = { uri: 'file:///cache/small.jpg', width: 1600, height: 1200 };

beforeEach(() => {
  ImageResizer.createResizedImage.mockResolvedValue({ ...RESIZED_IMAGE, size: 4096 });
});

it("resolves to the photo's URI", async () => {
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///cache/photo.jpg' }] });

  expect(await camera.takePhoto()).toBe('file:///cache/photo.jpg');
});

it('resolves to null on cancel', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await camera.takePhoto()).toBeNull();
});

it.each([{ errorCode: 'camera_unavailable' }, { errorCode: 'others' }, { assets: [] }])(
  'rejects the response %j with camera_unavailable',
  async response => {
    launchCamera.mockResolvedValue(response);

    await expect(camera.takePhoto()).rejects.toMatchObject({ code: 'camera_unavailable' });
  },
);

it('removes an image by its decoded URI', async () => {
  await camera.removeImage('file:///App%20Cache/photo.jpg');

  expect(unlink).toHaveBeenCalledWith('file:///App Cache/photo.jpg');
});

it('resolves when an image cannot be removed', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  unlink.mockRejectedValueOnce(new Error('ENOENT'));

  await expect(camera.removeImage('file:///cache/photo.jpg')).resolves.toBeUndefined();
});

it('never enlarges an image', async () => {
  await camera.resizeImage('file:///cache/photo.jpg', 1600, 80);

  expect(ImageResizer.createResizedImage.mock.lastCall.at(-1)).toMatchObject({
    onlyScaleDown: true,
  });
});

it("reports the resized image's dimensions and size", async () => {
  const image = await camera.resizeImage('file:///cache/photo.jpg', 1600, 80);

  expect(image).toEqual({ ...RESIZED_IMAGE, sizeBytes: 4096 });
});
