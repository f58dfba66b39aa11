import { openAuthSessionAsync } from 'expo-web-browser';
import type { SystemBrowser } from '../types';

const RETURN_URL = 'shiftproof://sso';

export const systemBrowser: SystemBrowser = {
  returnUrl: RETURN_URL,
  async openAuthSession(url) {
    // Phones are shared, so iOS is told to keep no cookie of the provider. Android cannot do this.
    const result = await openAuthSessionAsync(url, RETURN_URL, { preferEphemeralSession: true });
    return result.type === 'success' ? result.url : null;
  },
};
