import axios from 'axios';
import type { ShareSheet } from '../../src/adapters/types';

/** A browser has no share sheet, so the file is saved as a download. */
export function createBrowserShareSheet(): ShareSheet {
  const link = document.createElement('a');

  async function clear(): Promise<void> {
    URL.revokeObjectURL(link.href);
  }

  return {
    async download({ url, headers, fileName, onProgress }) {
      await clear();
      const { status, data } = await axios.get<Blob>(url, {
        headers,
        responseType: 'blob',
        validateStatus: null,
        onDownloadProgress: ({ progress }) => progress !== undefined && onProgress(progress),
      });
      link.download = fileName;
      const isSuccess = status < 300;
      return {
        status,
        contentType: data.type,
        uri: isSuccess ? URL.createObjectURL(data) : '',
        errorBody: isSuccess ? '' : await data.text(),
      };
    },
    async open(uri) {
      link.href = uri;
      link.click();
    },
    clear,
  };
}
