import { QueryClient } from '@tanstack/react-query';
import type { AppStateStatus } from 'react-native';
import { createTestPhone } from '@/data/local/__tests__/testPhone';
import { createTestAccount } from '@/data/sync/__tests__/testAccount';
import { startSync } from '../startSync';

/** A phone and a server, with the connectivity and app state under the test's control. */
export function createTestSync({ isOnline = true } = {}) {
  const account = createTestAccount();
  const phone = createTestPhone();
  let reportConnectivity: (isOnline: boolean) => void;
  let reportAppState: (state: AppStateStatus) => void;

  async function launchSync() {
    const controller = startSync({
      database: phone.database,
      postSync: account.postSync,
      clock: phone.clock,
      queryClient: new QueryClient(),
      connectivity: {
        subscribe(listener) {
          reportConnectivity = listener;
          listener(isOnline);
          return jest.fn();
        },
      },
      appState: {
        addEventListener(_type, listener) {
          reportAppState = listener;
          return { remove: jest.fn() };
        },
      },
    });
    await jest.advanceTimersByTimeAsync(0);
    return controller;
  }

  return {
    ...account,
    phone,
    launchSync,
    async setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      reportConnectivity(isOnline);
      await jest.advanceTimersByTimeAsync(0);
    },
    async setAppState(state: AppStateStatus) {
      reportAppState(state);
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
