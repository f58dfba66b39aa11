// A real OpenID Connect provider on loopback. It signs in any email address, with no password.
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import Provider from 'oidc-provider';

const OIDC_ISSUER = process.env.OIDC_ISSUER ?? '';
const OIDC_CLIENT_ID = process.env.OIDC_CLIENT_ID ?? '';
const SCOPE = 'openid email profile';
const LIFETIME_SECONDS = 600;

const LOGIN_PAGE = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Local provider</title>
<body style="font: 16px system-ui; max-width: 320px; margin: 48px auto">
<h1>Local provider</h1>
<p>Any address signs in. One that starts with "unverified" is reported as not verified.</p>
<form method="post" style="display: grid; gap: 12px">
  <label for="email">Work email</label>
  <input id="email" name="email" type="email" required autofocus>
  <button>Continue</button>
  <button name="cancel" value="true" formnovalidate>Cancel</button>
</form>`;

const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

const provider = new Provider(OIDC_ISSUER, {
  clients: [
    {
      client_id: OIDC_CLIENT_ID,
      client_secret: process.env.OIDC_CLIENT_SECRET,
      redirect_uris: [`${process.env.PUBLIC_URL}/auth/oidc/callback`],
    },
  ],
  claims: { email: ['email', 'email_verified'], profile: ['name'] },
  cookies: { keys: [randomUUID()] },
  features: { devInteractions: { enabled: false } },
  findAccount: (_, email) => ({
    accountId: email,
    claims: () => ({ sub: email, email, email_verified: !email.startsWith('unverified') }),
  }),
  jwks: { keys: [privateKey.export({ format: 'jwk' })] },
  pkce: { required: () => true },
  ttl: {
    AccessToken: LIFETIME_SECONDS,
    Grant: LIFETIME_SECONDS,
    IdToken: LIFETIME_SECONDS,
    Interaction: LIFETIME_SECONDS,
    Session: LIFETIME_SECONDS,
  },
});

async function handleLogin(request: IncomingMessage, response: ServerResponse): Promise<void> {
  if (request.method === 'GET') {
    response.setHeader('Content-Type', 'text/html; charset=utf-8').end(LOGIN_PAGE);
    return;
  }
  const form = new URLSearchParams(await readText(request));
  if (form.has('cancel')) {
    return provider.interactionFinished(request, response, { error: 'access_denied' });
  }
  const accountId = form.get('email') ?? '';
  const grant = new provider.Grant({ accountId, clientId: OIDC_CLIENT_ID });
  grant.addOIDCScope(SCOPE);
  return provider.interactionFinished(request, response, {
    login: { accountId },
    consent: { grantId: await grant.save() },
  });
}

const handleProtocolRequest = provider.callback();
const { hostname, port } = new URL(OIDC_ISSUER);

createServer((request, response) => {
  if (request.url?.startsWith('/interaction/')) {
    handleLogin(request, response).catch(error => response.writeHead(400).end(String(error)));
  } else {
    void handleProtocolRequest(request, response);
  }
}).listen(Number(port), hostname);
