import { toByteArray } from 'base64-js';
import { delMany, get, keys, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm';
import type { FileStore, SqlDriver, TokenStore } from '../../src/adapters/types';
import { createSqlJsDriver } from '../standIns/sqlJsDriver';

export function createBrowserTokenStore<Tokens>(key: string): TokenStore<Tokens> {
  return {
    load: async () => JSON.parse(localStorage.getItem(key) ?? 'null'),
    save: async tokens => localStorage.setItem(key, JSON.stringify(tokens)),
    clear: async () => localStorage.removeItem(key),
  };
}

/** Saves the database to IndexedDB on each commit, so that a reload acts as an app restart. */
export async function openBrowserSqlDriver(name: string): Promise<SqlDriver> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const database = new Database(await get<Uint8Array>(name));
  return createSqlJsDriver(database, () => set(name, database.export()));
}

export const browserFileStore: FileStore = {
  async moveIn(temporaryUri, path) {
    await set(path, await (await fetch(temporaryUri)).blob());
  },
  async writeBase64(path, base64) {
    await set(path, new Blob([new Uint8Array(toByteArray(base64))]));
  },
  async getUri(path) {
    const blob = await get<Blob>(path);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async appendToForm(formData, fieldName, path, mimeType) {
    const blob = await get<Blob>(path);
    if (!blob) {
      throw new Error(`path ${path} does not exist`);
    }
    formData.append(fieldName, new Blob([blob], { type: mimeType }), path);
  },
  async remove(path) {
    const paths = await keys<string>();
    await delMany(paths.filter(other => other === path || other.startsWith(`${path}/`)));
  },
};
