import { openAuthSessionAsync } from 'expo-web-browser';
import { systemBrowser } from '../systemBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const PROVIDER_URL = 'https://login.example.com/authorize';
const openAuthSession = openAuthSessionAsync as jest.Mock;

it('resolves to the address that the browser returned with', async () => {
  openAuthSession.mockResolvedValue({ type: 'success', url: 'shiftproof://sso?code=abc' });

  expect(await systemBrowser.openAuthSession(PROVIDER_URL)).toBe('shiftproof://sso?code=abc');
});

it.each(['cancel', 'dismiss'])('resolves to null after %s', async type => {
  openAuthSession.mockResolvedValue({ type });

  expect(await systemBrowser.openAuthSession(PROVIDER_URL)).toBeNull();
});

it('asks for a session that keeps no cookies', async () => {
  openAuthSession.mockResolvedValue({ type: 'cancel' });

  await systemBrowser.openAuthSession(PROVIDER_URL);

  expect(openAuthSession).toHaveBeenLastCalledWith(PROVIDER_URL, 'shiftproof://sso', {
    preferEphemeralSession: true,
  });
});
