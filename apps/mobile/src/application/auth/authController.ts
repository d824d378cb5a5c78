import type { StoreApi } from 'zustand/vanilla';

import type { Account } from '@/application/account/Account';
import { openAccount, type AccountDependencies } from '@/application/account/openAccount';
import { UnsupportedFormatError } from '@/data/local/formatVersion';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { createAuthApi, type AuthApi, type AuthResponse } from '@/data/remote/authApi';
import type { Schemas } from '@/data/remote/Schemas';
import type { CsvSharing } from '@/platform/sharing/CsvSharing';
import { createAuthStore, type AuthState } from '@/stores/authStore';

import { openCachedUser, persistAuthResponse, revokeTokens } from './persistedAuth';
import { findStoredAccountId, removeDeletedAccounts, removeStoredAccount } from './storedAccounts';

/** Decides which account is open. At most one is, and it outlives the React tree that shows it. */
export type AuthController = {
  store: StoreApi<AuthState<Account>>;
  /** Opens the cached user's account, if there is one. */
  start: () => void;
  /** Closes the open account without signing out. */
  stop: () => void;
  signIn: (request: Schemas['LogInRequest']) => Promise<void>;
  signUp: (request: Schemas['SignUpRequest']) => Promise<void>;
  requestPasswordReset: AuthApi['requestPasswordReset'];
  confirmPasswordReset: (request: Schemas['ConfirmPasswordResetRequest']) => Promise<void>;
  /** Keeps the account's files if they hold unsynced records. Throws if storage fails. */
  signOut: () => void;
  deleteAccount: (account: Account, request: Schemas['DeleteAccountRequest']) => Promise<void>;
};

function isFullySynced({ syncStore }: LocalDatabase): boolean {
  return syncStore.getPendingCount() === 0 && syncStore.listFailedChanges().length === 0;
}

function deleteExport(csvSharing: CsvSharing): void {
  try {
    csvSharing.deleteFile();
  } catch {
    // Signing out must continue. The next export, sign-out or signed-out launch deletes the file.
  }
}

export function createAuthController(dependencies: AccountDependencies): AuthController {
  const { storage, tokenStorage, csvSharing } = dependencies.services;
  const store = createAuthStore<Account>();
  const authApi = createAuthApi(dependencies.httpClient);
  let pendingRevocation: Promise<void> | undefined;

  // An export holds athletes' personal data, so none may outlive its account.
  store.subscribe(({ status }) => {
    if (status === 'signedOut') deleteExport(csvSharing);
  });

  function getOpenAccount(): Account | undefined {
    const state = store.getState();
    return state.status === 'signedIn' ? state.account : undefined;
  }

  function loadAuthState(): AuthState<Account> {
    try {
      const user = openCachedUser(storage).get();
      if (!user) return { status: 'signedOut' };
      const account = openAccount({ ...dependencies, user, onExpire: () => handleExpiry(account) });
      return { status: 'signedIn', account, isExpired: false };
    } catch (error) {
      return {
        status: 'openFailed',
        cause: error instanceof UnsupportedFormatError ? 'newerFormat' : 'storage',
      };
    }
  }

  function checkForDeletedAccounts(): void {
    void removeDeletedAccounts(storage, authApi, ({ email }) => {
      const state = store.getState();
      if (state.status === 'signedOut' && state.expiredEmail === email) {
        store.setState({ status: 'signedOut', isAccountDeleted: true }, true);
      }
    });
  }

  function start(): void {
    getOpenAccount()?.close();
    store.setState(loadAuthState(), true);
    checkForDeletedAccounts();
  }

  async function completeSignIn(authResponse: AuthResponse): Promise<void> {
    await pendingRevocation;
    await persistAuthResponse({ storage, tokenStorage }, authResponse);
    start();
  }

  function completeSignOut(expiredEmail?: string): void {
    getOpenAccount()?.close();
    pendingRevocation = revokeTokens(tokenStorage, authApi);
    store.setState({ status: 'signedOut', expiredEmail }, true);
  }

  /** Signs out of an account that the server no longer accepts, even if storage fails. */
  function forceSignOut(expiredEmail?: string): void {
    completeSignOut(expiredEmail);
    try {
      openCachedUser(storage).clear();
    } catch {
      // The next launch finds a user without tokens, and signs out again.
    }
  }

  // A refusal alone removes no files: after a server restore they can hold a record's only copy.
  function handleExpiry(account: Account): void {
    const sessionStore = account.liveSession.store;
    function signOutUnlessLive(): void {
      const isLive = sessionStore.getState().sessionId !== null;
      if (isLive || getOpenAccount() !== account) return;
      forceSignOut(account.user.email);
      checkForDeletedAccounts();
    }

    store.setState({ status: 'signedIn', account, isExpired: true }, true);
    sessionStore.subscribe(signOutUnlessLive);
    signOutUnlessLive();
  }

  return {
    store,
    start,
    stop() {
      getOpenAccount()?.close();
      store.setState({ status: 'starting' }, true);
    },
    signIn: request => authApi.logIn(request).then(completeSignIn),
    async signUp(request) {
      const previousAccountId = findStoredAccountId(storage, request.email);
      await completeSignIn(await authApi.signUp({ ...request, previousAccountId }));
    },
    requestPasswordReset: authApi.requestPasswordReset,
    confirmPasswordReset: request => authApi.confirmPasswordReset(request).then(completeSignIn),
    signOut() {
      const account = getOpenAccount();
      openCachedUser(storage).clear();
      completeSignOut();
      if (account && isFullySynced(account.database)) removeStoredAccount(storage, account.user.id);
    },
    async deleteAccount(account, request) {
      await account.api.deleteAccount(request);
      if (getOpenAccount() === account) forceSignOut();
      removeStoredAccount(storage, account.user.id);
    },
  };
}
