import { endSession } from '@/application/session/endSession';

import {
  createRoster,
  createSignedInPhone,
  FIRST_COACH,
  SECOND_COACH,
  startLiveSession,
  waitForSync,
} from './testAuth';

beforeEach(() => jest.useFakeTimers());

describe('the files of an account that another phone deleted', () => {
  it('are removed at the next sync', async () => {
    const { account, server, hasAccountFiles } = await createSignedInPhone();
    server.deleteAccount(FIRST_COACH.email);

    account.sync.syncNow();
    await waitForSync();

    expect(hasAccountFiles()).toBe(false);
  });

  it('are removed at launch from a phone that signed out with pending writes', async () => {
    const { auth, account, server, hasAccountFiles } = await createSignedInPhone();
    createRoster(account);
    auth.signOut();
    server.deleteAccount(FIRST_COACH.email);

    auth.start();
    await waitForSync();

    expect(hasAccountFiles()).toBe(false);
  });

  it('are removed without signing out another account', async () => {
    const { auth, account, server, hasAccountFiles, getStatus } = await createSignedInPhone();
    createRoster(account);
    auth.signOut();
    server.deleteAccount(FIRST_COACH.email);

    await auth.signIn(SECOND_COACH);
    await waitForSync();

    expect([hasAccountFiles(), getStatus()]).toEqual([false, 'signedIn']);
  });

  it('are kept if the account synced after the reported deletion', async () => {
    const { auth, account, server, hasAccountFiles } = await createSignedInPhone();
    createRoster(account);
    auth.signOut();
    jest.setSystemTime(Date.now() - 60_000);
    server.deleteAccount(FIRST_COACH.email);

    auth.start();
    await waitForSync();

    expect(hasAccountFiles()).toBe(true);
  });

  describe('when the status request fails', () => {
    async function failStatusRequest() {
      const phone = await createSignedInPhone();
      phone.server.deleteAccount(FIRST_COACH.email);
      phone.server.setFailure('unavailable', '/account/status');
      phone.account.sync.syncNow();
      await waitForSync();
      return phone;
    }

    it('are kept', async () => {
      const { hasAccountFiles } = await failStatusRequest();

      expect(hasAccountFiles()).toBe(true);
    });

    it('are removed at the next launch', async () => {
      const { auth, server, hasAccountFiles } = await failStatusRequest();
      server.setFailure(null);

      auth.start();
      await waitForSync();

      expect(hasAccountFiles()).toBe(false);
    });
  });

  describe('during a live session', () => {
    async function deleteDuringSession() {
      const phone = await createSignedInPhone();
      phone.server.deleteAccount(FIRST_COACH.email);
      startLiveSession(phone.account);
      await waitForSync();
      return phone;
    }

    it('are kept, also by a relaunch', async () => {
      const { auth, hasAccountFiles } = await deleteDuringSession();

      auth.start();
      await waitForSync();

      expect(hasAccountFiles()).toBe(true);
    });

    it('are removed when the session ends', async () => {
      const { account, hasAccountFiles } = await deleteDuringSession();

      endSession(account.liveSession);
      await waitForSync();

      expect(hasAccountFiles()).toBe(false);
    });
  });
});

it("removes an account's files at the next sync if the response to its deletion is lost", async () => {
  const { auth, account, server, hasAccountFiles } = await createSignedInPhone();
  server.setFailure('lostResponse', '/account');
  await expect(auth.deleteAccount(account, FIRST_COACH)).rejects.toThrow('Network Error');

  account.sync.syncNow();
  await waitForSync();

  expect(hasAccountFiles()).toBe(false);
});

it('does not ask about an account whose files are removed', async () => {
  const { auth, server } = await createSignedInPhone();
  auth.signOut();

  auth.start();
  await waitForSync();

  expect(server.listRequests().map(request => request.path)).not.toContain('/account/status');
});

describe('an account that a server restore dropped', () => {
  async function dropAccountWithRosters() {
    const phone = await createSignedInPhone();
    createRoster(phone.account, 'Synced');
    await waitForSync();
    phone.server.dropAccount(FIRST_COACH.email);
    createRoster(phone.account, 'Pending');
    await waitForSync();
    return phone;
  }

  it('keeps its files', async () => {
    const { hasAccountFiles } = await dropAccountWithRosters();

    expect(hasAccountFiles()).toBe(true);
  });

  it('gets its records back when its email signs up again', async () => {
    const { auth, server } = await dropAccountWithRosters();

    await auth.signUp({ ...FIRST_COACH, email: ' First@Example.com' });
    await waitForSync();

    expect(server.listChanges(FIRST_COACH.email)).toMatchObject([
      { name: 'Pending' },
      { name: 'Synced' },
    ]);
  });

  it('passes no record to a new account with another email', async () => {
    const { auth, listRosterNames } = await dropAccountWithRosters();

    await auth.signUp({ ...FIRST_COACH, email: 'third@example.com' });

    expect(listRosterNames()).toEqual([]);
  });
});

it('passes no record of a deleted account to a new account with its email', async () => {
  const { auth, account, server, listRosterNames } = await createSignedInPhone();
  createRoster(account);
  auth.signOut();
  server.deleteAccount(FIRST_COACH.email);

  await auth.signUp(FIRST_COACH);

  expect(listRosterNames()).toEqual([]);
});
