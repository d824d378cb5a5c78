import { setItemAsync } from 'expo-secure-store';

import { secureTokenStorage } from '../secureTokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: (key: string) => Promise.resolve(items.get(key) ?? null),
    setItemAsync: jest.fn((key: string, value: string) => Promise.resolve(items.set(key, value))),
    deleteItemAsync: (key: string) => Promise.resolve(items.delete(key)),
  };
});

const TOKENS = { accountId: 'account', token: 'access', refreshToken: 'refresh' };

it('loads the saved tokens', async () => {
  await secureTokenStorage.saveTokens(TOKENS);

  expect(await secureTokenStorage.loadTokens()).toEqual(TOKENS);
});

it('loads null after the tokens are cleared', async () => {
  await secureTokenStorage.saveTokens(TOKENS);

  await secureTokenStorage.clearTokens();

  expect(await secureTokenStorage.loadTokens()).toBeNull();
});

it('binds the tokens to this device', async () => {
  await secureTokenStorage.saveTokens(TOKENS);

  expect(setItemAsync).toHaveBeenLastCalledWith('authTokens', expect.any(String), {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
