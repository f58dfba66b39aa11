import { Mutex } from 'async-mutex';
import type { Adapters, StoredTokens, TokenStore } from '../adapters/types';
import type { Schemas } from '../types/api';
import { CodedError, getErrorCode, isUnauthorized } from '../utils/errors';
import { sendRequest } from './api/transport';

export type SignInRequest =
  | { url: '/auth/login'; data: Schemas['LoginRequest'] }
  | { url: '/auth/register'; data: Schemas['RegistrationRequest'] }
  | { url: '/auth/password/reset'; data: Schemas['PasswordResetRequest'] }
  | { url: '/auth/oidc/token'; data: Schemas['OidcTokenRequest'] };

// A sign-out can add to the stored list while a revocation removes from it.
const signedOutTokensMutex = new Mutex();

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

function changeSignedOutTokens(
  { signedOutTokenStore }: Adapters,
  change: (tokenList: StoredTokens[]) => StoredTokens[],
): Promise<void> {
  return signedOutTokensMutex.runExclusive(async () => {
    const tokenList = change((await signedOutTokenStore.load()) ?? []);
    await (tokenList.length > 0
      ? signedOutTokenStore.save(tokenList)
      : signedOutTokenStore.clear());
  });
}

/** Works offline: the tokens are set aside for `revokeSignedOutSessions`, and serve nothing else. */
export async function endAuthSession(adapters: Adapters): Promise<void> {
  const tokens = await adapters.tokenStore.load();
  if (tokens) {
    await changeSignedOutTokens(adapters, tokenList => [...tokenList, tokens]);
  }
  await adapters.tokenStore.clear();
}

async function revokeSignedOutSession(adapters: Adapters, tokens: StoredTokens): Promise<void> {
  try {
    await revokeAuthSession(tokens);
  } catch (error) {
    if (!isUnauthorized(error)) {
      console.info(`auth session was not revoked: ${getErrorCode(error)}`);
      return;
    }
  }
  await changeSignedOutTokens(adapters, tokenList =>
    tokenList.filter(({ refreshToken }) => refreshToken !== tokens.refreshToken),
  );
}

/** Keeps the tokens of an auth session for another try if its server is down. */
export async function revokeSignedOutSessions(adapters: Adapters): Promise<void> {
  const tokenList = (await adapters.signedOutTokenStore.load()) ?? [];
  await Promise.all(tokenList.map(tokens => revokeSignedOutSession(adapters, tokens)));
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
    if (!(error instanceof CodedError) || error.code === 'server_failure') {
      throw error;
    }
  }
  throw new CodedError('server_not_found', `no Shiftproof API answered at ${serverUrl}`);
}
