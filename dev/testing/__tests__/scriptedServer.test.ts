import { createApiClient } from '../../../src/services/api/client';
import { createMemoryTokenStore } from '../../standIns/memoryStores';
import { setUpScriptedServer } from '../scriptedServer';

const server = setUpScriptedServer();

it('signs nobody out on a request for a path without a response', async () => {
  const account = { serverUrl: server.url, userId: 'user' };
  const tokenStore = createMemoryTokenStore({ ...account, accessToken: 'a', refreshToken: 'r' });
  const onAuthSessionEnded = jest.fn();
  const apiClient = createApiClient({ ...account, tokenStore, onAuthSessionEnded });

  await expect(apiClient.request({ url: '/me' })).rejects.toMatchObject({ status: 404 });

  expect(onAuthSessionEnded).not.toHaveBeenCalled();
});
