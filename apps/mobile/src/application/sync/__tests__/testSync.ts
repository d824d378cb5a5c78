import { QueryClient } from '@tanstack/react-query';
import type { AppStateStatus } from 'react-native';
import { createFakeConnectivity } from '@dev/fakes/deviceFakes';
import { createFakeAppState } from '@dev/fakes/fakeAppState';
import { createTestPhone } from '@/data/local/__tests__/testPhone';
import { createTestAccount } from '@/data/sync/__tests__/testAccount';
import { startSync } from '../startSync';

/** A phone and a server, with the connectivity and app state under the test's control. */
export function createTestSync({ isOnline = true } = {}) {
  const account = createTestAccount();
  const phone = createTestPhone();
  const appState = createFakeAppState();
  const connectivity = createFakeConnectivity();
  connectivity.setOnline(isOnline);

  return {
    ...account,
    phone,
    async launchSync() {
      const controller = startSync({
        database: phone.database,
        postSync: account.postSync,
        clock: phone.clock,
        queryClient: new QueryClient(),
        connectivity,
        appState,
      });
      await jest.advanceTimersByTimeAsync(0);
      return controller;
    },
    async setOnline(nextIsOnline: boolean) {
      connectivity.setOnline(nextIsOnline);
      await jest.advanceTimersByTimeAsync(0);
    },
    async setAppState(status: AppStateStatus) {
      appState.setStatus(status);
      await jest.advanceTimersByTimeAsync(0);
    },
    delayResponses(delayMs: number) {
      account.postSync.mockImplementation(async request => {
        await new Promise(resolve => setTimeout(resolve, delayMs));
        return account.handleSync(request);
      });
    },
  };
}
