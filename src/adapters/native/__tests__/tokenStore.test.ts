import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createTokenStore } from '../tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const TOKENS = {
  serverUrl: 'https://shiftproof.test',
  userId: 'user-1',
  accessToken: 'access-1',
  refreshToken: 'refresh-1',
};

beforeEach(() => {
  jest.resetAllMocks();
  getGenericPassword.mockResolvedValue({ password: JSON.stringify(TOKENS) });
  setGenericPassword.mockResolvedValue({ service: 'tokens' });
});

it('loads null when the keychain has no entry', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await createTokenStore().load()).toBeNull();
});

it('reads the keychain once for repeated loads', async () => {
  const tokenStore = createTokenStore();

  await tokenStore.load();
  await tokenStore.load();

  expect(getGenericPassword).toHaveBeenCalledTimes(1);
});

it('rejects a load while the keychain is unavailable', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('locked'));

  await expect(createTokenStore().load()).rejects.toThrow('locked');
});

it('reads again after the keychain was unavailable', async () => {
  const tokenStore = createTokenStore();
  getGenericPassword.mockRejectedValueOnce(new Error('locked'));

  await tokenStore.load().catch(() => undefined);

  expect(await tokenStore.load()).toEqual(TOKENS);
});

it('saves both tokens in one entry', async () => {
  await createTokenStore().save(TOKENS);

  expect(setGenericPassword.mock.calls).toEqual([
    ['tokens', JSON.stringify(TOKENS), expect.anything()],
  ]);
});

it('keeps the entry on this device', async () => {
  await createTokenStore().save(TOKENS);

  expect(setGenericPassword.mock.lastCall[2].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

it('rejects a save that the keychain refuses', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(createTokenStore().save(TOKENS)).rejects.toThrow('returned false');
});

it('does not restore tokens that were cleared during a load', async () => {
  const tokenStore = createTokenStore();

  await Promise.all([tokenStore.load(), tokenStore.clear()]);

  expect(await tokenStore.load()).toBeNull();
});

it('clears the entry that it saved', async () => {
  const tokenStore = createTokenStore();
  await tokenStore.save(TOKENS);

  await tokenStore.clear();

  const { service } = setGenericPassword.mock.calls[0][2];
  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
