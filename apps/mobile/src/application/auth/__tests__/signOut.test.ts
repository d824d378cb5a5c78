import {
  createRoster,
  createSignedInPhone,
  FIRST_COACH,
  SECOND_COACH,
  waitForSync,
} from './testAuth';

beforeEach(() => jest.useFakeTimers());

describe('signing out', () => {
  it('removes the files of a fully synced account', async () => {
    const { auth, account, hasAccountFiles } = await createSignedInPhone();
    createRoster(account);
    await waitForSync();

    auth.signOut();
    await waitForSync();

    expect(hasAccountFiles()).toBe(false);
  });

  it('keeps a pending write, which the next sign-in pushes', async () => {
    const { auth, account, server } = await createSignedInPhone();
    createRoster(account);

    auth.signOut();
    await auth.signIn(FIRST_COACH);
    await waitForSync();

    expect(server.listChanges(FIRST_COACH.email)).toMatchObject([{ name: 'Sprint Group' }]);
  });

  it('keeps a record that the server rejected', async () => {
    const { auth, account, server, listRosterNames } = await createSignedInPhone();
    server.rejectRecords(() => ({ field: 'name', reason: 'must not be blank' }));
    createRoster(account);
    await waitForSync();

    auth.signOut();
    await auth.signIn(FIRST_COACH);

    expect(listRosterNames()).toEqual(['Sprint Group']);
  });

  it('ends the auth session on the server', async () => {
    const { auth, services, server } = await createSignedInPhone();
    const tokens = await services.tokenStorage.loadTokens();

    auth.signOut();
    await waitForSync();

    expect(server.listRequests().at(-1)).toEqual({
      path: '/auth/logout',
      body: { refreshToken: tokens?.refreshToken },
    });
  });

  it('removes the tokens without a server', async () => {
    const { auth, services, server } = await createSignedInPhone();
    server.setFailure('unreachable');

    auth.signOut();
    await waitForSync();

    expect(await services.tokenStorage.loadTokens()).toBeNull();
  });

  it('leaves the account open when storage fails', async () => {
    const { auth, services, getStatus } = await createSignedInPhone();
    services.storage.failWrites();

    expect(auth.signOut).toThrow('write failure');

    expect(getStatus()).toBe('signedIn');
  });
});

describe('the last CSV export', () => {
  async function createPhoneWithExport() {
    const phone = await createSignedInPhone();
    phone.services.csvSharing.createFile('team.csv');
    return phone;
  }

  it('is deleted on sign-out, also with a pending write', async () => {
    const { auth, account, services } = await createPhoneWithExport();
    createRoster(account);

    auth.signOut();

    expect(services.csvSharing.hasFile()).toBe(false);
  });

  it('is deleted with the account', async () => {
    const { auth, account, services } = await createPhoneWithExport();

    await auth.deleteAccount(account, FIRST_COACH);

    expect(services.csvSharing.hasFile()).toBe(false);
  });

  it('is deleted when the auth session expires', async () => {
    const { auth, services } = await createPhoneWithExport();
    await services.tokenStorage.clearTokens();

    auth.start();
    await waitForSync();

    expect(services.csvSharing.hasFile()).toBe(false);
  });

  it('does not prevent a sign-out if its deletion fails', async () => {
    const { auth, services, getStatus } = await createPhoneWithExport();
    services.csvSharing.setWriteFailure(true);

    auth.signOut();

    expect(getStatus()).toBe('signedOut');
  });

  it('is deleted at the next launch after a failed deletion', async () => {
    const { auth, services } = await createPhoneWithExport();
    services.csvSharing.setWriteFailure(true);
    auth.signOut();
    services.csvSharing.setWriteFailure(false);

    auth.start();

    expect(services.csvSharing.hasFile()).toBe(false);
  });
});

// With an expired token and 100 ms a response, a sync is refused, refreshes and is repeated.
describe.each([
  ['before the push', 0],
  ['during the refused push', 2050],
  ['during the refresh', 2150],
  ['during the repeated push', 2250],
])('another account signing in %s of a pending write', (_phase, elapsedMs) => {
  async function switchAccount() {
    const phone = await createSignedInPhone();
    phone.server.expireAccessTokens();
    phone.server.setDelayMs(100);
    createRoster(phone.account);
    await jest.advanceTimersByTimeAsync(elapsedMs);
    phone.server.setDelayMs(0);
    phone.auth.signOut();
    await phone.auth.signIn(SECOND_COACH);
    await waitForSync();
    return phone;
  }

  it('does not see the write', async () => {
    const { listRosterNames } = await switchAccount();

    expect(listRosterNames()).toEqual([]);
  });

  it('pushes only its own writes, also after a relaunch', async () => {
    const { auth, server, getAccount } = await switchAccount();

    auth.start();
    createRoster(getAccount(), 'Throwers');
    await waitForSync();

    expect(server.listChanges(SECOND_COACH.email)).toMatchObject([{ name: 'Throwers' }]);
  });

  it('leaves the write for its owner', async () => {
    const { auth, server } = await switchAccount();

    auth.signOut();
    await auth.signIn(FIRST_COACH);
    await waitForSync();

    expect(server.listChanges(FIRST_COACH.email)).toMatchObject([{ name: 'Sprint Group' }]);
  });
});

describe('deleting the account', () => {
  it('signs out', async () => {
    const { auth, account } = await createSignedInPhone();

    await auth.deleteAccount(account, FIRST_COACH);

    expect(auth.store.getState()).toEqual({ status: 'signedOut' });
  });

  it('removes its files, including pending writes', async () => {
    const { auth, account, hasAccountFiles } = await createSignedInPhone();
    createRoster(account);

    await auth.deleteAccount(account, FIRST_COACH);

    expect(hasAccountFiles()).toBe(false);
  });

  it('keeps its files when the password is wrong', async () => {
    const { auth, account, hasAccountFiles } = await createSignedInPhone();

    await expect(auth.deleteAccount(account, { password: 'wrong' })).rejects.toThrow();

    expect(hasAccountFiles()).toBe(true);
  });

  it('does not sign out an account that was opened before the response', async () => {
    const { auth, account, server, getAccount } = await createSignedInPhone();
    server.setDelayMs(5000);
    void auth.deleteAccount(account, FIRST_COACH);
    await jest.advanceTimersByTimeAsync(100);
    server.setDelayMs(0);

    auth.signOut();
    await auth.signIn(SECOND_COACH);
    await waitForSync();

    expect(getAccount().user.email).toBe('second@example.com');
  });
});
