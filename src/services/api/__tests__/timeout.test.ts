import { signInPhone, startServer } from '../../../../dev/testing/syncedPhone';

// In a file of its own, because other tests' requests would time out too.
jest.mock('../../../config/server', () => ({ REQUEST_TIMEOUT_MS: 50 }));

it('signs nobody out when the refresh times out', async () => {
  const server = await startServer();
  const phone = await signInPhone(server);
  server.api.expireAccessTokens();
  server.injectFault('/auth/refresh', () => 'hang');

  const request = phone.apiClient.request({ url: '/me', timeout: 20_000 });

  await expect(request).rejects.toMatchObject({ code: 'request_timeout' });
  expect(phone.onAuthSessionEnded).not.toHaveBeenCalled();
});
