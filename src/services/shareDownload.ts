import type { DownloadRequest, ShareSheet } from '../adapters/types';
import { CodedError } from '../utils/errors';
import type { ApiClient } from './api/client';
import { createResponseError, getRequestUrl } from './api/transport';

export interface ServerFile {
  /** A path on the server, such as `/runs/{id}/pdf`. */
  url: string;
  params?: Record<string, unknown>;
  /** With its extension. It may hold user text. */
  fileName: string;
  /** A response of another type, such as a captive portal's page, is never shared. */
  mimeType: string;
}

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_STEM_LENGTH = 60;

export function sanitizeFileName(fileName: string): string {
  const extensionIndex = fileName.lastIndexOf('.');
  const stem = fileName
    .slice(0, extensionIndex)
    .replace(/[\s\u0000-\u001f/\\:*?"<>|%]+/g, ' ')
    .replace(/^[. ]+/, '');
  const shortStem = Array.from(stem).slice(0, MAX_STEM_LENGTH).join('').trim();
  return `${shortStem || 'Shiftproof'}${fileName.slice(extensionIndex)}`;
}

async function downloadFile(
  shareSheet: ShareSheet,
  request: DownloadRequest,
  mimeType: string,
): Promise<string> {
  const response = await shareSheet.download(request).catch((error: unknown) => {
    throw new CodedError('download_failed', `${request.url} was not downloaded: ${String(error)}`);
  });
  const { status, contentType, errorBody } = response;
  if (status === 200 && contentType.startsWith(mimeType)) {
    return response.uri;
  }
  const body: unknown = errorBody && contentType.includes('json') ? JSON.parse(errorBody) : null;
  throw createResponseError(request.url, status, contentType, body);
}

/** Downloads `file` as the signed-in user, then opens the share sheet with it. */
export async function shareDownload(
  shareSheet: ShareSheet,
  apiClient: ApiClient,
  file: ServerFile,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const url = getRequestUrl({ baseURL: apiClient.serverUrl, url: file.url, params: file.params });
  const fileName = sanitizeFileName(file.fileName);
  const uri = await apiClient.authorize(accessToken => {
    const headers = { Authorization: `Bearer ${accessToken}` };
    return downloadFile(shareSheet, { url, headers, fileName, onProgress }, file.mimeType);
  });
  await shareSheet.open(uri, file.mimeType);
}
