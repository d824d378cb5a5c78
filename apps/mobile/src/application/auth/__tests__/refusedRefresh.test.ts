import { endSession } from '@/application/session/endSession';

import {
  createRoster,
  createSignedInPhone,
  FIRST_COACH,
  SECOND_COACH,
  startLiveSession,
  waitForSync,
} from './testAuth';

async function createRefusedPhone() {
  const phone = await createSignedInPhone();
  phone.server.endAuthSessions();
  return phone;
}

beforeEach(() => jest.useFakeTimers());

it('signs out and keeps the email for the next sign-in', async () => {
  const { auth, account } = await createRefusedPhone();

  account.sync.syncNow();
  await waitForSync();

  expect(auth.store.getState()).toEqual({ status: 'signedOut', expiredEmail: 'first@example.com' });
});

it('signs out while storage is full', async () => {
  const { account, services, getStatus } = await createRefusedPhone();
  services.storage.failWrites();

  account.sync.syncNow();
  await waitForSync();

  expect(getStatus()).toBe('signedOut');
});

it('keeps the files of a fully synced account', async () => {
  const { account, hasAccountFiles } = await createRefusedPhone();

  account.sync.syncNow();
  await waitForSync();

  expect(hasAccountFiles()).toBe(true);
});

it('keeps a pending write, which the next sign-in pushes', async () => {
  const { auth, account, server } = await createRefusedPhone();
  createRoster(account);
  await waitForSync();

  await auth.signIn(FIRST_COACH);
  await waitForSync();

  expect(server.listChanges(FIRST_COACH.email)).toMatchObject([{ name: 'Sprint Group' }]);
});

it('does not pass a pending write to another account', async () => {
  const { auth, account, server } = await createRefusedPhone();
  createRoster(account);
  await waitForSync();

  await auth.signIn(SECOND_COACH);
  await waitForSync();

  expect(server.listChanges(SECOND_COACH.email)).toEqual([]);
});

it('does not sign out an account that was opened before the refusal arrived', async () => {
  const { auth, account, server, getAccount } = await createRefusedPhone();
  server.setDelayMs(100);
  account.sync.syncNow();
  await jest.advanceTimersByTimeAsync(150);
  server.setDelayMs(0);

  auth.signOut();
  await auth.signIn(SECOND_COACH);
  await waitForSync();

  expect(getAccount().user.email).toBe('second@example.com');
});

describe('during a live session', () => {
  async function refuseDuringSession() {
    const phone = await createRefusedPhone();
    startLiveSession(phone.account);
    await waitForSync();
    return phone;
  }

  it('keeps the account open', async () => {
    const { auth } = await refuseDuringSession();

    expect(auth.store.getState()).toMatchObject({ status: 'signedIn', isExpired: true });
  });

  it('keeps the account open after a relaunch', async () => {
    const { auth } = await refuseDuringSession();

    auth.start();
    await waitForSync();

    expect(auth.store.getState()).toMatchObject({ status: 'signedIn', isExpired: true });
  });

  it('signs out when the session ends', async () => {
    const { account, getStatus } = await refuseDuringSession();

    endSession(account.liveSession);

    expect(getStatus()).toBe('signedOut');
  });

  it('pushes the ended session after the next sign-in', async () => {
    const { auth, account, server } = await refuseDuringSession();
    endSession(account.liveSession);

    await auth.signIn(FIRST_COACH);
    await waitForSync();

    expect(server.listChanges(FIRST_COACH.email)).toContainEqual(
      expect.objectContaining({ type: 'session', state: 'ended' }),
    );
  });
});
