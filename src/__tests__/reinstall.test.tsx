import { render, screen } from '@testing-library/react-native';
import { setUpScriptedServer } from '../../dev/testing/scriptedServer';
import { createTestAdapters } from '../../dev/testing/testAdapters';
import { USER_ID } from '../../dev/testing/workspace';
import { App } from '../App';
import { getRuntime } from '../store/runtime';
import { serverChanged } from '../store/slices/account';

const server = setUpScriptedServer();

it('shows Sign in when only the keychain has survived a reinstall', async () => {
  const adapters = createTestAdapters();
  const tokens = { accessToken: 'access', refreshToken: 'refresh' };
  await adapters.tokenStore.save({ ...tokens, serverUrl: server.url, userId: USER_ID });
  getRuntime(adapters).store.dispatch(serverChanged(server.url));

  render(<App adapters={adapters} />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
