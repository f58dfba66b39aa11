import { exists, mkdir, moveFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { files } from '../files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/My App',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  exists.mockResolvedValue(true);
});

it('creates the directory of a moved file', async () => {
  await files.moveIn('file:///cache/a.jpg', 'media/user/a.jpg');

  expect(mkdir).toHaveBeenCalledWith('/My App/data/media/user');
});

it('keeps its files out of iOS backups', async () => {
  await files.writeBase64('media/a.png', 'AAAA');

  expect(mkdir).toHaveBeenCalledWith('/My App/data', { NSURLIsExcludedFromBackupKey: true });
});

it('decodes the URI of a moved file', async () => {
  await files.moveIn('file:///App%20Cache/a.jpg', 'media/a.jpg');

  expect(moveFile).toHaveBeenCalledWith('file:///App Cache/a.jpg', '/My App/data/media/a.jpg');
});

it('writes base64 as bytes', async () => {
  await files.writeBase64('media/a.png', 'AAAA');

  expect(writeFile).toHaveBeenCalledWith('/My App/data/media/a.png', 'AAAA', 'base64');
});

it('resolves a path against the data directory', async () => {
  expect(await files.getUri('media/a.jpg')).toBe('file:///My%20App/data/media/a.jpg');
});

it('appends a file to a form by URI', async () => {
  const formData = { append: jest.fn() };

  await files.appendToForm(formData, 'file', 'media/a.jpg', 'image/jpeg');

  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: 'file:///My%20App/data/media/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

it('removes an existing file', async () => {
  await files.remove('media/a.jpg');

  expect(unlink).toHaveBeenCalledWith('/My App/data/media/a.jpg');
});

describe('a missing file', () => {
  beforeEach(() => void exists.mockResolvedValue(false));

  it('has no URI', async () => {
    expect(await files.getUri('media/a.jpg')).toBeNull();
  });

  it('is removed without an error', async () => {
    unlink.mockRejectedValue(new Error('ENOENT'));

    await expect(files.remove('media/a.jpg')).resolves.toBeUndefined();
  });
});
