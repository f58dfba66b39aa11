import { createRefusal } from '../../../dev/standIns/server/routes';
import {
  createCaptivePortalPage,
  type StandInServer,
  startStandInServer,
} from '../../../dev/standIns/server/standInServer';
import { createTestAdapters } from '../../../dev/testing/testAdapters';
import type { Adapters } from '../../adapters/types';
import { endAuthSession, revokeSignedOutSession } from '../authSessions';

let server: StandInServer;
let adapters: Adapters;

beforeEach(async () => {
  server = await startStandInServer();
  adapters = createTestAdapters();
  const tokens = { serverUrl: server.url, userId: 'user', accessToken: 'a', refreshToken: 'r' };
  await adapters.tokenStore.save(tokens);
  await endAuthSession(adapters);
});

afterEach(() => server.close());

it('revokes a signed-out session once the server answers again', async () => {
  server.injectFault('/auth/refresh', () => createCaptivePortalPage(503));
  await revokeSignedOutSession(adapters);
  server.clearFaults();
  server.injectFault('/auth/refresh', () => ({ status: 200, body: { accessToken: 'a2' } }));
  server.injectFault('/auth/logout', () => ({ status: 200, body: {} }));

  await revokeSignedOutSession(adapters);

  expect(server.requests.at(-1).path).toBe('/auth/logout');
  expect(await adapters.signedOutTokenStore.load()).toBeNull();
});

it('erases the tokens of a session that the server has already ended', async () => {
  server.injectFault('/auth/refresh', () => createRefusal(401, 'invalid_token'));

  await revokeSignedOutSession(adapters);

  expect(await adapters.signedOutTokenStore.load()).toBeNull();
});
