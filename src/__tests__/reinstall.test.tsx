import { render, screen } from '@testing-library/react-native';
import { createMemoryTokenStore } from '../../dev/standIns/memoryStores';
import { createTestAdapters } from '../../dev/testing/testAdapters';
import { USER_ID } from '../../dev/testing/workspace';
import { App } from '../App';

jest.mock('../config/server', () => ({ DEFAULT_SERVER_URL: 'https://shiftproof.test' }));

it('shows Sign in when only the keychain has survived a reinstall', async () => {
  const tokenStore = createMemoryTokenStore({
    serverUrl: 'https://shiftproof.test',
    userId: USER_ID,
    accessToken: 'access',
    refreshToken: 'refresh',
  });

  render(<App adapters={{ ...createTestAdapters(), tokenStore }} />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
