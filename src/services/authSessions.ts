import type { Adapters, StoredTokens, TokenStore } from '../adapters/types';
import type { Schemas } from '../types/api';
import { AppError, getErrorCode, RefusalError } from '../utils/errors';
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

/** Works offline: the tokens are set aside for `revokeSignedOutSession`, and serve nothing else. */
export async function endAuthSession({ tokenStore, signedOutTokenStore }: Adapters): Promise<void> {
  const tokens = await tokenStore.load();
  if (tokens) {
    await signedOutTokenStore.save(tokens);
  }
  await tokenStore.clear();
}

/** Does nothing if no session waits. Keeps the tokens for another try if the server is down. */
export async function revokeSignedOutSession({ signedOutTokenStore }: Adapters): Promise<void> {
  const tokens = await signedOutTokenStore.load();
  if (!tokens) {
    return;
  }
  try {
    await revokeAuthSession(tokens);
  } catch (error) {
    if (!(error instanceof RefusalError && error.status === 401)) {
      console.info(`auth session was not revoked: ${getErrorCode(error)}`);
      return;
    }
  }
  // A later sign-out may have stored its own tokens during the requests.
  if ((await signedOutTokenStore.load())?.refreshToken === tokens.refreshToken) {
    await signedOutTokenStore.clear();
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
