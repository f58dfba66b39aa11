import {
  createCaptivePortalPage,
  type StandInServer,
} from '../../../dev/standIns/server/standInServer';
import { startServer } from '../../../dev/testing/syncedPhone';
import { createTestAdapters } from '../../../dev/testing/testAdapters';
import { COLLEAGUE_ID, USER_ID } from '../../../dev/testing/workspace';
import type { Adapters } from '../../adapters/types';
import { endAuthSession, revokeSignedOutSessions } from '../authSessions';

let server: StandInServer;
let adapters: Adapters;

beforeEach(async () => {
  server = await startServer();
  adapters = createTestAdapters();
});

async function signOut(userId: string, { api, url } = server) {
  await adapters.tokenStore.save({ ...api.issueTokens(userId), serverUrl: url, userId });
  await endAuthSession(adapters);
}

/** Returns a list that receives the user of each auth session that the server ends. */
function recordLogouts() {
  const userIds: string[] = [];
  server.injectFault('/auth/logout', request => {
    const response = server.api.handle({ ...request, path: '/me' });
    userIds.push(response.body.id);
    return response;
  });
  return userIds;
}

it('revokes a signed-out auth session once the server answers again', async () => {
  await signOut(USER_ID);
  server.injectFault('*', () => createCaptivePortalPage(503));
  await revokeSignedOutSessions(adapters);
  server.clearFaults();
  const userIds = recordLogouts();

  await revokeSignedOutSessions(adapters);

  expect(userIds).toEqual([USER_ID]);
});

it('revokes both auth sessions after two offline sign-outs', async () => {
  const userIds = recordLogouts();
  await signOut(USER_ID);
  await signOut(COLLEAGUE_ID);

  await revokeSignedOutSessions(adapters);

  expect(userIds.sort()).toEqual([USER_ID, COLLEAGUE_ID]);
});

it('erases the tokens of the revoked auth sessions', async () => {
  recordLogouts();
  await signOut(USER_ID);
  await signOut(COLLEAGUE_ID);

  await revokeSignedOutSessions(adapters);

  expect(await adapters.signedOutTokenStore.load()).toBeNull();
});

it('keeps only the tokens whose server is down', async () => {
  const failingServer = await startServer();
  failingServer.injectFault('*', () => 'drop');
  recordLogouts();
  await signOut(USER_ID, failingServer);
  await signOut(COLLEAGUE_ID);

  await revokeSignedOutSessions(adapters);

  expect(await adapters.signedOutTokenStore.load()).toMatchObject([{ userId: USER_ID }]);
});

it('keeps the tokens of a sign-out that happens during a revocation', async () => {
  await signOut(USER_ID);
  server.injectFault('/auth/logout', async () => {
    await signOut(COLLEAGUE_ID);
    return { status: 200, body: {} };
  });

  await revokeSignedOutSessions(adapters);

  expect(await adapters.signedOutTokenStore.load()).toMatchObject([{ userId: COLLEAGUE_ID }]);
});

it('erases the tokens of an auth session that the server has already ended', async () => {
  await signOut(USER_ID);
  server.api.revokeRefreshTokens();

  await revokeSignedOutSessions(adapters);

  expect(await adapters.signedOutTokenStore.load()).toBeNull();
});
