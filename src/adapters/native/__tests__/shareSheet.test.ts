import { downloadFile, exists, unlink } from '@dr.pogodin/react-native-fs';
import { shareAsync } from 'expo-sharing';
import { shareSheet } from '../shareSheet';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/App Cache',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const request = {
  url: 'https://example.test/pack',
  headers: { Authorization: 'Bearer token' },
  fileName: 'Store #2.pdf',
  onProgress: jest.fn(),
};

function respondWith(result) {
  downloadFile.mockReturnValue({ promise: Promise.resolve(result) });
}

beforeEach(() => {
  jest.resetAllMocks();
  respondWith({ statusCode: 200 });
});

it('streams the response to the cache directory', async () => {
  await shareSheet.download(request);

  expect(downloadFile.mock.calls[0][0]).toMatchObject({
    fromUrl: request.url,
    toFile: '/App Cache/shared/Store #2.pdf',
  });
});

it('sends the given headers', async () => {
  await shareSheet.download(request);

  expect(downloadFile.mock.calls[0][0].headers).toMatchObject(request.headers);
});

it('escapes the file name in the URI', async () => {
  const { uri } = await shareSheet.download(request);

  expect(uri).toBe('file:///App%20Cache/shared/Store%20%232.pdf');
});

it.each(['content-type', 'Content-Type'])('reads the header %s', async name => {
  respondWith({ statusCode: 200, headers: { [name]: 'application/pdf' } });

  expect((await shareSheet.download(request)).contentType).toBe('application/pdf');
});

it('returns the status and body of a refusal', async () => {
  respondWith({ statusCode: 403, body: '{}' });

  expect(await shareSheet.download(request)).toMatchObject({ status: 403, errorBody: '{}' });
});

it('reports progress only when the length is known', async () => {
  await shareSheet.download(request);
  const { progress } = downloadFile.mock.calls[0][0];

  progress({ bytesWritten: 25, contentLength: -1 });
  progress({ bytesWritten: 25, contentLength: 100 });

  expect(request.onProgress.mock.calls).toEqual([[0.25]]);
});

it('removes the previous download', async () => {
  exists.mockResolvedValue(true);

  await shareSheet.download(request);

  expect(unlink).toHaveBeenCalledWith('/App Cache/shared');
});

it('rejects a failed download', async () => {
  downloadFile.mockImplementation(() => ({ promise: Promise.reject(new Error('reset')) }));

  await expect(shareSheet.download(request)).rejects.toThrow('reset');
});

it('removes the partial file of a failed download', async () => {
  exists.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  downloadFile.mockImplementation(() => ({ promise: Promise.reject(new Error('reset')) }));

  await shareSheet.download(request).catch(() => undefined);

  expect(unlink).toHaveBeenCalledWith('/App Cache/shared');
});

it('rejects when iOS reports a resumable interruption', async () => {
  downloadFile.mockImplementation(({ resumable }) => {
    resumable();
    return { promise: new Promise(() => undefined) };
  });

  await expect(shareSheet.download(request)).rejects.toThrow('interrupted');
});

it('opens the sheet with the MIME type', async () => {
  await shareSheet.open('file:///a.csv', 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', { mimeType: 'text/csv' });
});
