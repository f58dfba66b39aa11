import { createHash } from 'node:crypto';
import { setUpScriptedServer } from '../../../dev/testing/scriptedServer';
import { authorizeInBrowser } from '../singleSignOn';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: async (_: string, text: string, options: { encoding: string }) =>
    jest.requireActual('node:crypto').createHash('sha256').update(text).digest(options.encoding),
}));

const server = setUpScriptedServer();

beforeEach(() => {
  server.respond('/auth/oidc/start', { body: { authorizationUrl: 'https://login.example.com' } });
});

function runAuthorization(returnedUrl: string | null) {
  const browser = { returnUrl: 'shiftproof://sso', openAuthSession: async () => returnedUrl };
  return authorizeInBrowser(browser, server.url);
}

it('resolves to the returned code, without a fragment that the provider added', async () => {
  expect(await runAuthorization('shiftproof://sso?code=abc#_=_')).toMatchObject({ code: 'abc' });
});

it('starts with the challenge of the verifier that it holds', async () => {
  const { codeVerifier } = await runAuthorization('shiftproof://sso?code=abc');

  expect(server.listRequestBodies('/auth/oidc/start')).toEqual([
    {
      codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      returnUrl: 'shiftproof://sso',
    },
  ]);
});

it.each([
  [null, 'sso_cancelled'],
  ['shiftproof://sso?error=sso_cancelled', 'sso_cancelled'],
  ['shiftproof://sso?error=sso_email_unverified', 'sso_email_unverified'],
  ['shiftproof://sso?error=anything', 'sso_failed'],
  ['shiftproof://sso', 'sso_failed'],
])('rejects a return of %s with %s', async (returnedUrl, code) => {
  await expect(runAuthorization(returnedUrl)).rejects.toMatchObject({ code });
});
