import axios from 'axios';
import type { ShareSheet } from '../../src/adapters/types';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface MemoryShareSheet extends ShareSheet {
  /** The files that the sheet was opened with, oldest first. */
  sharedFiles: SharedFile[];
}

/** Downloads over HTTP from the test's own server, and records what is shared. */
export function createMemoryShareSheet(): MemoryShareSheet {
  const contents = new Map<string, string>();
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async download({ url, headers, fileName }) {
      const response = await axios.get<string>(url, {
        headers,
        responseType: 'text',
        validateStatus: null,
      });
      contents.set(fileName, response.data);
      return {
        status: response.status,
        contentType: String(response.headers['content-type'] ?? ''),
        uri: fileName,
        errorBody: response.status < 300 ? '' : response.data,
      };
    },
    async open(uri, mimeType) {
      sharedFiles.push({ fileName: uri, mimeType, content: contents.get(uri) ?? '' });
    },
    clear: async () => contents.clear(),
  };
}
