import { createStore, type StoreApi } from 'zustand/vanilla';

export type AuthState<Account> =
  | { status: 'starting' }
  /**
   * `expiredEmail` is set when the server, not the coach, ended the auth session.
   * `isAccountDeleted` replaces it once that account's files are removed.
   */
  | { status: 'signedOut'; expiredEmail?: string; isAccountDeleted?: boolean }
  /** `isExpired` means that the account stays open only until its live session ends. */
  | { status: 'signedIn'; account: Account; isExpired: boolean }
  | { status: 'openFailed'; cause: 'newerFormat' | 'storage' };

export function createAuthStore<Account>(): StoreApi<AuthState<Account>> {
  return createStore<AuthState<Account>>(() => ({ status: 'starting' }));
}
