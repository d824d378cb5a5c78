import { buildAthlete } from '@dev/builders/recordBuilders';
import { seedDatabase } from '@dev/builders/seedRecords';
import { createFakeAppState } from '@dev/fakes/fakeAppState';
import { createFakeServices } from '@dev/fakes/fakeServices';
import { createMemoryServer } from '@dev/fakes/server/memoryServer';
import { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import type { Account } from '@/application/account/Account';
import { startSession } from '@/application/session/startSession';
import { createHttpClient } from '@/data/remote/httpClient';
import { COUNTERMOVEMENT } from '@/domain/protocols/defaultProtocols';

import { createAuthController } from '../authController';

export const FIRST_COACH = { email: 'first@example.com', password: 'first password' };
export const SECOND_COACH = { email: 'second@example.com', password: 'second password' };

/** Covers the debounce after a write and several retries. */
export async function waitForSync() {
  await jest.advanceTimersByTimeAsync(30_000);
}

export function createRoster({ database }: Account, name = 'Sprint Group') {
  return database.rosters.create({ name, createdAt: '2026-03-02T15:00:00.000Z' });
}

export function startLiveSession(account: Account) {
  const rosterId = createRoster(account).id;
  const athlete = buildAthlete({ rosterId });
  seedDatabase(account.database, { athletes: [athlete] });
  startSession(account.liveSession, {
    rosterId,
    athleteIds: [athlete.id],
    protocol: COUNTERMOVEMENT,
    targets: [],
  });
}

export function createAuthPhone(httpClient: AxiosInstance) {
  const services = createFakeServices();
  const auth = createAuthController({
    services,
    httpClient,
    queryClient: new QueryClient(),
    appState: createFakeAppState(),
  });

  function getAccount() {
    const state = auth.store.getState();
    if (state.status !== 'signedIn') throw new Error(`Expected signedIn, got ${state.status}`);
    return state.account;
  }

  return {
    services,
    auth,
    getAccount,
    getStatus: () => auth.store.getState().status,
    listRosterNames: () =>
      getAccount()
        .database.rosters.listAll()
        .map(roster => roster.name),
    hasFilesOf: (accountId: string) =>
      services.storage.listStoreIds().some(storeId => storeId.startsWith(accountId)),
  };
}

/** A phone on which the first coach is signed in and synced. The server knows both coaches. */
export async function createSignedInPhone() {
  const server = createMemoryServer();
  server.addAccount(FIRST_COACH);
  server.addAccount(SECOND_COACH);
  const httpClient = createHttpClient('https://api.airmark.test');
  httpClient.defaults.adapter = server.adapter;
  const phone = createAuthPhone(httpClient);

  await phone.auth.signIn(FIRST_COACH);
  await waitForSync();
  const account = phone.getAccount();
  return { ...phone, server, account, hasAccountFiles: () => phone.hasFilesOf(account.user.id) };
}
