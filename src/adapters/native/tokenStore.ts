import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStore } from '../types';

async function readKeychain<Tokens>(service: string): Promise<Tokens | null> {
  const credentials = await getGenericPassword({ service });
  return credentials ? (JSON.parse(credentials.password) as Tokens) : null;
}

/** Every request loads the tokens, and a Keystore read is slow, so they are cached in memory. */
export function createTokenStore<Tokens>(entryName = 'tokens'): TokenStore<Tokens> {
  const service = `com.shiftproof.app.${entryName}`;
  let cache: { tokens: Tokens | null } | undefined;

  return {
    async load() {
      if (!cache) {
        const tokens = await readKeychain<Tokens>(service);
        // A save or clear that finished during the read is newer than its result.
        cache ??= { tokens };
      }
      return cache.tokens;
    },

    async save(tokens) {
      const result = await setGenericPassword(entryName, JSON.stringify(tokens), {
        service,
        // Background sync reads the tokens while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`setGenericPassword returned false for service ${service}`);
      }
      cache = { tokens };
    },

    async clear() {
      cache = { tokens: null };
      await resetGenericPassword({ service });
    },
  };
}
