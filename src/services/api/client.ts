import type { AxiosRequestConfig } from 'axios';
import type { StoredTokens, TokenStore } from '../../adapters/types';
import type { Schemas } from '../../types/api';
import { isUnauthorized, RefusalError, TransportError } from '../../utils/errors';
import { sendRequest } from './transport';

export interface ApiClientOptions {
  serverUrl: string;
  userId: string;
  tokenStore: TokenStore;
  /** Called when the server definitely refuses the refresh token, or none is stored. */
  onAuthSessionEnded: (error: RefusalError) => void;
  /** Sends every request, the refresh included. The default is `sendRequest`. */
  transport?: typeof sendRequest;
}

/** Sends requests as one user to one server, and never with anyone else's tokens. */
export interface ApiClient {
  serverUrl: string;
  /** A 401 triggers one refresh and one retry. Rejects as `sendRequest` does. */
  request<Body>(config: AxiosRequestConfig): Promise<Body>;
  /** Applies the same refresh to a request that another transport sends. */
  authorize<Result>(send: (accessToken: string) => Promise<Result>): Promise<Result>;
  getAccessToken(): Promise<string>;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { serverUrl, userId, tokenStore, onAuthSessionEnded, transport = sendRequest } = options;
  let pendingRefresh: Promise<string> | null = null;

  async function loadTokens(): Promise<StoredTokens> {
    const tokens = await tokenStore.load();
    if (tokens?.userId === userId && tokens.serverUrl === serverUrl) {
      return tokens;
    }
    const error = new RefusalError(401, 'invalid_token', `no tokens are stored for ${userId}`);
    onAuthSessionEnded(error);
    throw error;
  }

  async function refreshAccessToken(refusedAccessToken: string): Promise<string> {
    const tokens = await loadTokens();
    if (tokens.accessToken !== refusedAccessToken) {
      return tokens.accessToken;
    }
    try {
      const { accessToken, refreshToken } = await transport<Schemas['TokenPair']>({
        baseURL: serverUrl,
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken: tokens.refreshToken },
      });
      // A captive portal may answer 200 with JSON of its own.
      if (!accessToken || !refreshToken) {
        throw new TransportError('unexpected_response', '/auth/refresh returned no tokens');
      }
      // Loading again fails if the user signed out while the request was in flight.
      const currentTokens = await loadTokens();
      if (currentTokens.refreshToken !== tokens.refreshToken) {
        // The user has signed in again, and the refreshed auth session is being revoked.
        return currentTokens.accessToken;
      }
      await tokenStore.save({ ...tokens, accessToken, refreshToken });
      return accessToken;
    } catch (error) {
      if (isUnauthorized(error)) {
        onAuthSessionEnded(error);
      }
      throw error;
    }
  }

  function sendWithToken<Body>(config: AxiosRequestConfig, accessToken: string): Promise<Body> {
    const headers = { ...config.headers, Authorization: `Bearer ${accessToken}` };
    return transport<Body>({ ...config, baseURL: serverUrl, headers });
  }

  async function getAccessToken(): Promise<string> {
    return (await loadTokens()).accessToken;
  }

  async function authorize<Result>(
    send: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const accessToken = await getAccessToken();
    try {
      return await send(accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
      pendingRefresh ??= refreshAccessToken(accessToken).finally(() => {
        pendingRefresh = null;
      });
      return send(await pendingRefresh);
    }
  }

  function request<Body>(config: AxiosRequestConfig): Promise<Body> {
    return authorize(accessToken => sendWithToken<Body>(config, accessToken));
  }

  return { serverUrl, request, authorize, getAccessToken };
}
