import type { FileStore, TokenStore } from '../../src/adapters/types';

export function createMemoryTokenStore<Tokens>(
  initialTokens: Tokens | null = null,
): TokenStore<Tokens> {
  let storedTokens = initialTokens;
  return {
    load: async () => storedTokens,
    save: async tokens => {
      storedTokens = tokens;
    },
    clear: async () => {
      storedTokens = null;
    },
  };
}

export function createMemoryFileStore(): FileStore {
  const contents = new Map<string, string>();
  return {
    moveIn: async (temporaryUri, path) => void contents.set(path, temporaryUri),
    writeBase64: async (path, base64) => void contents.set(path, base64),
    getUri: async path => (contents.has(path) ? `file:///documents/${path}` : null),
    appendToForm: async (formData, fieldName, path) =>
      formData.append(fieldName, contents.get(path) ?? ''),
    remove: async path => {
      const paths = [...contents.keys()].filter(other => `${other}/`.startsWith(`${path}/`));
      paths.forEach(other => contents.delete(other));
    },
  };
}
