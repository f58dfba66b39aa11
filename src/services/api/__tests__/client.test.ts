import {
  createCaptivePortalPage,
  type StandInServer,
} from '../../../../dev/standIns/server/standInServer';
import { signInPhone, startServer, type SyncedPhone } from '../../../../dev/testing/syncedPhone';

let server: StandInServer;
let phone: SyncedPhone;

beforeEach(async () => {
  server = await startServer();
  phone = await signInPhone(server);
});

const requestMe = () => phone.apiClient.request({ url: '/me' });

describe('an expired access token', () => {
  beforeEach(() => server.api.expireAccessTokens());

  it('is refreshed once for five concurrent requests', async () => {
    await Promise.all(Array.from({ length: 5 }, requestMe));

    expect(server.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
  });

  it.each([
    ['a 503', createCaptivePortalPage(503), 'server_failure'],
    ['a captive portal', createCaptivePortalPage(401), 'unexpected_response'],
    ['no answer', 'drop' as const, 'network_unavailable'],
  ])('signs nobody out when the refresh gets %s', async (_, result, code) => {
    server.injectFault('/auth/refresh', () => result);

    await expect(requestMe()).rejects.toMatchObject({ code });

    expect(phone.onAuthSessionEnded).not.toHaveBeenCalled();
  });

  it('keeps the stored tokens when a captive portal answers the refresh with JSON', async () => {
    const { tokenStore } = phone.adapters;
    const tokens = await tokenStore.load();
    server.injectFault('/auth/refresh', () => ({ status: 200, body: { captive: true } }));

    await expect(requestMe()).rejects.toMatchObject({ code: 'unexpected_response' });

    expect(await tokenStore.load()).toEqual(tokens);
  });

  it('keeps the tokens of a sign-in that happened during the refresh', async () => {
    const { tokenStore } = phone.adapters;
    const { userId } = phone.context;
    const newTokens = { ...server.api.issueTokens(userId), serverUrl: server.url, userId };
    server.injectFault('/auth/refresh', (_request, handle) => {
      void tokenStore.save(newTokens);
      return handle();
    });

    await requestMe();

    expect(await tokenStore.load()).toEqual(newTokens);
  });

  it('ends the auth session when the refresh is refused', async () => {
    server.api.revokeRefreshTokens();

    await expect(requestMe()).rejects.toMatchObject({ code: 'invalid_token' });

    expect(phone.onAuthSessionEnded).toHaveBeenCalled();
  });

  it('leaves entries queued when the refresh is refused', async () => {
    server.api.revokeRefreshTokens();
    await phone.addTask();

    await phone.sync();

    expect(await phone.listEntries()).toMatchObject([{ state: 'queued', attempts: 0 }]);
  });
});
