import { createStore, type StoreApi } from 'zustand/vanilla';

export type AuthState<Account> =
  | { status: 'starting' }
  /** `expiredEmail` is set when the server, not the coach, ended the auth session. */
  | { status: 'signedOut'; expiredEmail?: string }
  /** `isExpired` means that the account stays open only until its live session ends. */
  | { status: 'signedIn'; account: Account; isExpired: boolean }
  | { status: 'openFailed'; cause: 'newerFormat' | 'storage' };

export function createAuthStore<Account>(): StoreApi<AuthState<Account>> {
  return createStore<AuthState<Account>>(() => ({ status: 'starting' }));
}
