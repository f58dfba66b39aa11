import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { v4 as uuidV4 } from 'uuid';
import type { SystemBrowser } from '../adapters/types';
import type { Schemas } from '../types/api';
import { CodedError } from '../utils/errors';
import { getQueryParameter } from '../utils/urls';
import { sendRequest } from './api/transport';

const CALLBACK_ERROR_CODES = ['sso_cancelled', 'sso_email_unverified'] as const;

/** Returns the S256 challenge of RFC 7636. */
async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

function readCode(returnedUrl: string | null): string {
  if (returnedUrl === null) {
    throw new CodedError('sso_cancelled', 'the browser was closed before it returned');
  }
  const code = getQueryParameter(returnedUrl, 'code');
  if (code) {
    return code;
  }
  const error = getQueryParameter(returnedUrl, 'error');
  const errorCode = CALLBACK_ERROR_CODES.find(knownCode => knownCode === error) ?? 'sso_failed';
  throw new CodedError(errorCode, `the callback returned error ${error}`);
}

/**
 * Signs in at the provider, and resolves to what `/auth/oidc/token` takes. The verifier never
 * enters the browser, so another app that catches the return link cannot use its code.
 */
export async function authorizeInBrowser(
  browser: SystemBrowser,
  serverUrl: string,
): Promise<Schemas['OidcTokenRequest']> {
  const codeVerifier = `${uuidV4()}${uuidV4()}`;
  const data: Schemas['OidcStartRequest'] = {
    codeChallenge: await createCodeChallenge(codeVerifier),
    returnUrl: browser.returnUrl,
  };
  const { authorizationUrl } = await sendRequest<Schemas['OidcStartResponse']>({
    baseURL: serverUrl,
    method: 'POST',
    url: '/auth/oidc/start',
    data,
  });
  return { code: readCode(await browser.openAuthSession(authorizationUrl)), codeVerifier };
}
