import {
  CachesDirectoryPath,
  downloadFile,
  type DownloadResultT,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { shareAsync } from 'expo-sharing';
import { REQUEST_TIMEOUT_MS } from '../../config/server';
import type { DownloadRequest, ShareSheet } from '../types';

const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/shared`;
const PROGRESS_INTERVAL_MS = 250;
// The server builds some files before it sends their first byte.
const READ_TIMEOUT_MS = 60_000;

async function removeDownloads(): Promise<void> {
  if (await exists(DOWNLOAD_DIRECTORY)) {
    await unlink(DOWNLOAD_DIRECTORY);
  }
}

/** Android keeps the server's letter case in header names, and iOS changes it. */
function getContentType({ headers = {} }: DownloadResultT): string {
  const name = Object.keys(headers).find(other => other.toLowerCase() === 'content-type');
  return name ? String(headers[name]) : '';
}

function streamToFile({
  url,
  headers,
  fileName,
  onProgress,
}: DownloadRequest): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: `${DOWNLOAD_DIRECTORY}/${fileName}`,
      // A compressed response states no length, so it would report no progress.
      headers: { ...headers, 'Accept-Encoding': 'identity' },
      cacheable: false,
      connectionTimeout: REQUEST_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) => {
        if (contentLength > 0) {
          onProgress(bytesWritten / contentLength);
        }
      },
      // After an interruption that it could resume, iOS calls this and never settles the promise.
      resumable: () => reject(new Error(`download of ${url} was interrupted`)),
    }).promise.then(resolve, reject);
  });
}

export const shareSheet: ShareSheet = {
  async download(request) {
    // An Android app can read its file after the sheet closes, so it stays until the next download.
    await removeDownloads();
    await mkdir(DOWNLOAD_DIRECTORY);
    try {
      const result = await streamToFile(request);
      return {
        status: result.statusCode,
        contentType: getContentType(result),
        uri: `file://${encodeURI(DOWNLOAD_DIRECTORY)}/${encodeURIComponent(request.fileName)}`,
        errorBody: result.body ?? '',
      };
    } catch (error) {
      await removeDownloads();
      throw error;
    }
  },

  open: (uri, mimeType) => shareAsync(uri, { mimeType }),

  clear: removeDownloads,
};
