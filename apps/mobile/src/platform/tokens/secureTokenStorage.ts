import * as SecureStore from 'expo-secure-store';

import type { AuthTokens, TokenStorage } from './TokenStorage';

const TOKENS_KEY = 'authTokens';

// Sync also runs as the phone locks, and a backup must not carry an auth session to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Both tokens share one item, so that they are always replaced together. */
export const secureTokenStorage: TokenStorage = {
  async loadTokens() {
    const json = await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as AuthTokens);
  },
  saveTokens: tokens => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
