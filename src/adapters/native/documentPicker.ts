import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '../types';

export const documentPicker: DocumentPicker = {
  async pickFile() {
    // Providers label CSV with many MIME types, and a filter would grey some of those files out.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    // React Native's XMLHttpRequest streams a part of this shape from disk. DOM types lack it.
    const filePart = { uri: asset.uri, name: 'upload', type: 'application/octet-stream' };
    return {
      name: asset.name,
      sizeBytes: asset.size ?? null,
      content: filePart as unknown as Blob,
    };
  },
};
