import { signInPhone, startServer } from '../../../../dev/testing/syncedPhone';

// In a file of its own, because a slow machine would time other tests' requests out too.
jest.mock('../../../config/server', () => ({ REQUEST_TIMEOUT_MS: 3000 }));

it('signs nobody out when the refresh times out', async () => {
  const server = await startServer();
  const phone = await signInPhone(server);
  server.api.expireAccessTokens();
  server.injectFault('/auth/refresh', () => 'hang');

  const request = phone.apiClient.request({ url: '/me' });

  await expect(request).rejects.toMatchObject({ code: 'request_timeout' });
  expect(phone.onAuthSessionEnded).not.toHaveBeenCalled();
});
