import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNotification } from '../../../dev/testing/notifications';
import { createHandset, startServer } from '../../../dev/testing/syncedPhone';
import { USER_ID } from '../../../dev/testing/workspace';
import { clearAccount, getRuntime } from '../runtime';
import { serverChanged, signedIn } from '../slices/account';
import { retainSync, syncOnce } from '../userSync';

beforeEach(async () => {
  await AsyncStorage.clear();
  global.WebSocket = jest.fn(() => ({ close: jest.fn() }));
});

async function signIn() {
  const server = await startServer();
  const body = { notifications: [createNotification()], mutedKinds: [] };
  server.injectFault('/notifications', () => ({ status: 200, body }));
  const { device, adapters } = createHandset();
  const runtime = getRuntime(adapters);
  await syncOnce(runtime);
  const tokens = server.api.issueTokens(USER_ID);
  await adapters.tokenStore.save({ ...tokens, serverUrl: server.url, userId: USER_ID });
  runtime.store.dispatch(serverChanged(server.url));
  runtime.store.dispatch(signedIn(server.api.users.get(USER_ID)));
  const services = await runtime.userServicesRegistry.open(server.url, USER_ID);
  return { server, device, runtime, services };
}

it('shows an alert from a background pass with no screen mounted', async () => {
  const { device, runtime } = await signIn();

  await syncOnce(runtime);

  expect(device.getState().alerts).toHaveLength(1);
});

it("leaves the screens' sync running after a background pass", async () => {
  const { server, runtime, services } = await signIn();
  const release = retainSync(runtime, services);
  await syncOnce(runtime);
  server.requests.length = 0;

  await services.syncEngine.syncNow();
  release();

  expect(server.requests.map(request => request.path)).toContain('/me');
});

it.each(['alerts', 'reminders'])('removes the %s on sign-out', async listName => {
  const { device, runtime, services } = await signIn();
  retainSync(runtime, services);
  await syncOnce(runtime);
  device.update({ reminders: [{ id: 'reminder', timestampMs: Infinity }] });

  clearAccount(runtime.store, null);

  expect(device.getState()[listName]).toEqual([]);
});
