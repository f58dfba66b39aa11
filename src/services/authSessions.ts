import type { StoredTokens, TokenStore } from '../adapters/types';
import type { Schemas } from '../types/api';
import { AppError, getErrorCode } from '../utils/errors';
import { sendRequest } from './api/transport';

export type SignInRequest =
  | { url: '/auth/login'; data: Schemas['LoginRequest'] }
  | { url: '/auth/register'; data: Schemas['RegistrationRequest'] }
  | { url: '/auth/password/reset'; data: Schemas['PasswordResetRequest'] }
  | { url: '/auth/oidc/token'; data: Schemas['OidcTokenRequest'] };

/** Replaces whatever tokens are stored, such as those that the keychain kept over a reinstall. */
export async function startAuthSession(
  tokenStore: TokenStore,
  serverUrl: string,
  request: SignInRequest,
): Promise<Schemas['Me']> {
  const { me, accessToken, refreshToken } = await sendRequest<Schemas['SignInResponse']>({
    ...request,
    baseURL: serverUrl,
    method: 'POST',
  });
  await tokenStore.save({ serverUrl, userId: me.id, accessToken, refreshToken });
  return me;
}

/** Refreshes first, because the stored access token may have expired. */
async function revokeAuthSession({ serverUrl, refreshToken }: StoredTokens): Promise<void> {
  const request = { baseURL: serverUrl, method: 'POST' };
  const { accessToken } = await sendRequest<Schemas['TokenPair']>({
    ...request,
    url: '/auth/refresh',
    data: { refreshToken },
  });
  const headers = { Authorization: `Bearer ${accessToken}` };
  await sendRequest({ ...request, url: '/auth/logout', headers });
}

/** Erases the tokens without waiting for the server, so that signing out works offline. */
export async function endAuthSession(tokenStore: TokenStore): Promise<void> {
  const tokens = await tokenStore.load();
  await tokenStore.clear();
  if (tokens) {
    revokeAuthSession(tokens).catch((error: unknown) =>
      console.info(`auth session was not revoked: ${getErrorCode(error)}`),
    );
  }
}

/** Rejects unless a Shiftproof API answers at `serverUrl`. */
export async function checkServer(serverUrl: string): Promise<void> {
  try {
    const options = await sendRequest<Partial<Schemas['AuthOptions']>>({
      baseURL: serverUrl,
      url: '/auth/options',
    });
    if (typeof options.registrationOpen === 'boolean') {
      return;
    }
  } catch (error) {
    if (!(error instanceof AppError) || error.code === 'server_failure') {
      throw error;
    }
  }
  throw new AppError('server_not_found', `no Shiftproof API answered at ${serverUrl}`);
}
