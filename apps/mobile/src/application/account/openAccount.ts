import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { AppStateStatic } from 'react-native';

import type { User } from '@/application/auth/persistedAuth';
import { createMatConnection } from '@/application/mat/matConnection';
import { createLiveSession } from '@/application/session/liveSession';
import { startSync } from '@/application/sync/startSync';
import { openLocalDatabase } from '@/data/local/localDatabase';
import { createAccountApi } from '@/data/remote/accountApi';
import { createAuthApi } from '@/data/remote/authApi';
import { createAuthSession } from '@/data/remote/authSession';
import type { AppServices } from '@/platform/AppServices';

import type { Account } from './Account';

export type AccountDependencies = {
  services: AppServices;
  httpClient: AxiosInstance;
  queryClient: QueryClient;
  appState: Pick<AppStateStatic, 'addEventListener'>;
};

type OpenAccountOptions = AccountDependencies & {
  user: User;
  /** Called when the account's tokens are refused or missing. */
  onExpire: () => void;
};

/** Needs no network. Throws, and leaves nothing running, if the account's files cannot be opened. */
export function openAccount({
  services,
  httpClient,
  queryClient,
  appState,
  user,
  onExpire,
}: OpenAccountOptions): Account {
  const { storage, tokenStorage, connectivity, clock, generateId } = services;
  const accountId = user.id;
  const database = openLocalDatabase({ storage, accountId, clock, generateId });
  const authApi = createAuthApi(httpClient);
  const authSession = createAuthSession({ accountId, authApi, tokenStorage, onExpire });
  const api = createAccountApi(httpClient, authSession);
  const stopFunctions = [authSession.close];

  function close(): void {
    stopFunctions.forEach(stop => stop());
  }

  try {
    const mat = createMatConnection({ ...services, appState });
    stopFunctions.unshift(mat.stop);
    const liveSession = createLiveSession({ services, database, mat, appState });
    stopFunctions.unshift(liveSession.stop);
    const { postSync } = api;
    const sync = startSync({ database, postSync, connectivity, queryClient, clock, appState });
    stopFunctions.unshift(sync.stop);
    return { user, api, database, sync, mat, liveSession, close };
  } catch (error) {
    close();
    throw error;
  }
}
