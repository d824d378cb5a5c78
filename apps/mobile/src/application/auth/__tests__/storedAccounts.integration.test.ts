import { withDatabaseClient } from '@dev/server/database';
import { startTestServer, type TestServer } from '@dev/server/testServer';

import { createHttpClient } from '@/data/remote/httpClient';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import { createAuthPhone, createRoster } from './testAuth';

type AuthPhone = ReturnType<typeof createAuthPhone>;

/** Starting compiles the server, and dropping its database waits for a PostgreSQL checkpoint. */
const SERVER_HOOK_TIMEOUT_MS = 300_000;

let server: TestServer;
let phone: AuthPhone;
let otherPhone: AuthPhone;

jest.setTimeout(30_000);

beforeAll(async () => {
  server = await startTestServer();
}, SERVER_HOOK_TIMEOUT_MS);

afterAll(() => server?.stop(), SERVER_HOOK_TIMEOUT_MS);

beforeEach(() => {
  phone = createAuthPhone(createHttpClient(server.baseUrl));
  otherPhone = createAuthPhone(createHttpClient(server.baseUrl));
});

afterEach(() => {
  phone.auth.stop();
  otherPhone.auth.stop();
});

function buildCredentials() {
  return { email: `${crypto.randomUUID()}@example.com`, password: 'integration test' };
}

function waitUntil(isMet: () => boolean, subscribe: (listener: () => void) => Unsubscribe) {
  return new Promise<void>(resolve => {
    if (isMet()) resolve();
    else subscribe(() => isMet() && resolve());
  });
}

function syncPhone({ getAccount }: AuthPhone) {
  const { sync } = getAccount();
  sync.syncNow();
  return waitUntil(() => sync.getStatus().state === 'upToDate', sync.subscribe);
}

it('removes the files of an account that another phone deleted', async () => {
  const credentials = buildCredentials();
  await otherPhone.auth.signUp(credentials);
  await phone.auth.signIn(credentials);
  await syncPhone(phone);
  const { user, sync } = phone.getAccount();
  const { store } = phone.auth;
  await otherPhone.auth.deleteAccount(otherPhone.getAccount(), credentials);

  sync.syncNow();
  await waitUntil(() => 'isAccountDeleted' in store.getState(), store.subscribe);

  expect(phone.hasFilesOf(user.id)).toBe(false);
});

it('recovers the records of an account that the database lost, when it signs up again', async () => {
  const credentials = buildCredentials();
  await phone.auth.signUp(credentials);
  const account = phone.getAccount();
  createRoster(account, 'Synced');
  await syncPhone(phone);
  await withDatabaseClient(server.databaseUrl, client =>
    client.query('DELETE FROM users WHERE id = $1', [account.user.id]),
  );
  createRoster(account, 'Pending');
  account.sync.syncNow();
  await waitUntil(() => phone.getStatus() === 'signedOut', phone.auth.store.subscribe);

  await phone.auth.signUp(credentials);
  await syncPhone(phone);
  await otherPhone.auth.signIn(credentials);
  await syncPhone(otherPhone);

  expect(otherPhone.listRosterNames().sort()).toEqual(['Pending', 'Synced']);
});
