import { exists, mkdir, moveFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../types';
import { createDataDirectory, getDataDirectory } from './dataDirectory';

function getAbsolutePath(path: string): string {
  return `${getDataDirectory()}/${path}`;
}

function getFileUri(path: string): string {
  return encodeURI(`file://${getAbsolutePath(path)}`);
}

async function createParentDirectory(path: string): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  await createDataDirectory();
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
}

export const files: FileStore = {
  async moveIn(temporaryUri, path) {
    await createParentDirectory(path);
    // The library removes `file://` but does not decode percent escapes.
    await moveFile(decodeURI(temporaryUri), getAbsolutePath(path));
  },

  async writeBase64(path, base64) {
    await createParentDirectory(path);
    await writeFile(getAbsolutePath(path), base64, 'base64');
  },

  async getUri(path) {
    return (await exists(getAbsolutePath(path))) ? getFileUri(path) : null;
  },

  async appendToForm(formData, fieldName, path, mimeType) {
    // React Native's XMLHttpRequest streams a part of this shape from disk. DOM types lack it.
    const filePart = { uri: getFileUri(path), name: path.split('/').pop(), type: mimeType };
    formData.append(fieldName, filePart as unknown as Blob);
  },

  async remove(path) {
    if (await exists(getAbsolutePath(path))) {
      await unlink(getAbsolutePath(path));
    }
  },
};
