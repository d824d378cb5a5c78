import { FORMAT_VERSION_KEY } from '@/data/local/keys';

import {
  createRoster,
  createSignedInPhone,
  FIRST_COACH,
  SECOND_COACH,
  waitForSync,
} from './testAuth';

beforeEach(() => jest.useFakeTimers());

it('opens the cached account without a server', async () => {
  const { auth, account, server, listRosterNames } = await createSignedInPhone();
  createRoster(account);
  auth.stop();
  server.setFailure('unreachable');

  auth.start();
  await waitForSync();

  expect(listRosterNames()).toEqual(['Sprint Group']);
});

it('starts signed out after a sign-out', async () => {
  const { auth, getStatus } = await createSignedInPhone();
  auth.signOut();

  auth.start();

  expect(getStatus()).toBe('signedOut');
});

it('stays signed out when the user cannot be stored after the tokens', async () => {
  const { auth, services, getStatus } = await createSignedInPhone();
  auth.signOut();
  await waitForSync();
  services.storage.failWrites({ afterCount: 1 });

  await expect(auth.signIn(FIRST_COACH)).rejects.toThrow('write failure');

  expect(getStatus()).toBe('signedOut');
});

it('pushes nothing when the cached user and the tokens belong to different accounts', async () => {
  const { auth, account, services, server } = await createSignedInPhone();
  createRoster(account);
  auth.stop();
  const { user, ...tokenPair } = server.addAccount(SECOND_COACH);
  await services.tokenStorage.saveTokens({ accountId: user.id, ...tokenPair });

  auth.start();
  await waitForSync();

  expect(server.listChanges(SECOND_COACH.email)).toEqual([]);
});

describe('files of a newer release', () => {
  async function launchOnNewerFiles() {
    const phone = await createSignedInPhone();
    phone.services.storage
      .openStore(`${phone.account.user.id}.records`)
      .set(FORMAT_VERSION_KEY, '999');
    phone.auth.start();
    return phone;
  }

  it('are reported as such', async () => {
    const { auth } = await launchOnNewerFiles();

    expect(auth.store.getState()).toEqual({ status: 'openFailed', cause: 'newerFormat' });
  });

  it('are kept by a sign-out', async () => {
    const { auth, hasAccountFiles } = await launchOnNewerFiles();

    auth.signOut();

    expect(hasAccountFiles()).toBe(true);
  });
});

it('stops what had started when a later part of the account fails to open', async () => {
  const { auth, services } = await createSignedInPhone();
  const unsubscribe = jest.fn();
  jest.spyOn(services.matClient, 'onEvent').mockReturnValue(unsubscribe);
  jest.spyOn(services.connectivity, 'subscribe').mockImplementation(() => {
    throw new Error('Simulated failure');
  });

  auth.start();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
