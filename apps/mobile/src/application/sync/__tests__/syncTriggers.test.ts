import { buildRoster } from '@dev/builders/recordBuilders';
import { createJumps } from '@/data/local/__tests__/testPhone';
import { NETWORK_ERROR, SERVER_ERROR, UNAUTHORIZED_ERROR } from '@/data/sync/__tests__/testAccount';
import { createTestSync } from './testSync';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('triggers', () => {
  it('syncs once at launch', async () => {
    const { phone, launchSync, listPushSizes } = createTestSync();
    phone.database.rosters.create(buildRoster());

    await launchSync();

    expect(listPushSizes()).toEqual([1]);
  });

  it('pushes writes in one request, 2 s after the last', async () => {
    const { phone, launchSync, listPushSizes } = createTestSync();
    await launchSync();

    phone.database.rosters.create(buildRoster());
    await jest.advanceTimersByTimeAsync(1999);
    phone.database.rosters.create(buildRoster());
    await jest.advanceTimersByTimeAsync(2000);

    expect(listPushSizes()).toEqual([0, 2]);
  });

  it('pushes within 15 s while writes continue', async () => {
    const { phone, launchSync, listPushSizes } = createTestSync();
    await launchSync();

    for (let second = 0; second < 15; second += 1) {
      phone.database.rosters.create(buildRoster());
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(listPushSizes()).toEqual([0, 15]);
  });

  it('sends nothing while offline', async () => {
    const { phone, postSync, launchSync } = createTestSync({ isOnline: false });
    await launchSync();

    phone.database.rosters.create(buildRoster());
    await jest.advanceTimersByTimeAsync(60_000);

    expect(postSync).not.toHaveBeenCalled();
  });

  it('syncs when the network returns', async () => {
    const { phone, launchSync, setOnline, listPushSizes } = createTestSync({ isOnline: false });
    await launchSync();
    phone.database.rosters.create(buildRoster());

    await setOnline(true);

    expect(listPushSizes()).toEqual([1]);
  });

  it('syncs when the app returns to the foreground', async () => {
    const { postSync, launchSync, setAppState } = createTestSync();
    await launchSync();

    await setAppState('active');

    expect(postSync).toHaveBeenCalledTimes(2);
  });

  it('pushes waiting writes when the app goes to the background', async () => {
    const { phone, launchSync, setAppState, listPushSizes } = createTestSync();
    await launchSync();
    phone.database.rosters.create(buildRoster());

    await setAppState('background');

    expect(listPushSizes()).toEqual([0, 1]);
  });

  it('tries on syncNow even if the system reports no network', async () => {
    const { postSync, launchSync } = createTestSync({ isOnline: false });
    const sync = await launchSync();

    sync.syncNow();
    await jest.advanceTimersByTimeAsync(0);

    expect(postSync).toHaveBeenCalledTimes(1);
  });

  it('starts no second sync while one is running', async () => {
    const { postSync, launchSync, delayResponses, setAppState } = createTestSync();
    delayResponses(5000);
    const sync = await launchSync();

    sync.syncNow();
    await setAppState('active');

    expect(postSync).toHaveBeenCalledTimes(1);
  });
});

describe('retries', () => {
  it('doubles the delay from 2 s up to 60 s', async () => {
    const { postSync, launchSync } = createTestSync();
    const launchTimeMs = Date.now();
    const attemptTimesSec: number[] = [];
    postSync.mockImplementation(() => {
      attemptTimesSec.push((Date.now() - launchTimeMs) / 1000);
      return Promise.reject(SERVER_ERROR);
    });

    await launchSync();
    await jest.advanceTimersByTimeAsync(200_000);

    expect(attemptTimesSec).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  });

  it('does not shorten the backoff for a write', async () => {
    const { phone, postSync, launchSync } = createTestSync();
    postSync.mockRejectedValue(SERVER_ERROR);
    await launchSync();
    await jest.advanceTimersByTimeAsync(30_000);

    phone.database.rosters.create(buildRoster());
    await jest.advanceTimersByTimeAsync(20_000);

    expect(postSync).toHaveBeenCalledTimes(5);
  });

  it('skips the backoff on syncNow', async () => {
    const { postSync, launchSync } = createTestSync();
    postSync.mockRejectedValueOnce(SERVER_ERROR);
    const sync = await launchSync();

    sync.syncNow();
    await jest.advanceTimersByTimeAsync(0);

    expect(sync.getStatus().state).toBe('upToDate');
  });

  it('pushes smaller pages after a failure', async () => {
    const { phone, postSync, launchSync, listPushSizes } = createTestSync();
    createJumps(phone.database, 'set', 250);
    postSync.mockRejectedValueOnce(NETWORK_ERROR);

    await launchSync();
    await jest.advanceTimersByTimeAsync(2000);

    expect(listPushSizes()).toEqual([250, 100, 100, 50]);
  });

  it('does not retry after a 401', async () => {
    const { postSync, launchSync } = createTestSync();
    postSync.mockRejectedValue(UNAUTHORIZED_ERROR);

    await launchSync();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(postSync).toHaveBeenCalledTimes(1);
  });
});

describe('after stop', () => {
  it('writes nothing when a late response arrives', async () => {
    const { phone, launchSync, delayResponses } = createTestSync();
    phone.database.rosters.create(buildRoster());
    delayResponses(5000);
    const sync = await launchSync();
    phone.storage.resetAccessCounts();

    sync.stop();
    await jest.advanceTimersByTimeAsync(5000);

    expect(phone.storage.getAccessCounts().writeCount).toBe(0);
  });

  it('sends nothing for a retry, a write or syncNow', async () => {
    const { phone, postSync, launchSync } = createTestSync();
    postSync.mockRejectedValue(SERVER_ERROR);
    const sync = await launchSync();

    sync.stop();
    phone.database.rosters.create(buildRoster());
    sync.syncNow();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(postSync).toHaveBeenCalledTimes(1);
  });

  it('does not send the page that it had just collected', async () => {
    const { postSync, launchSync } = createTestSync({ isOnline: false });
    const sync = await launchSync();

    sync.syncNow();
    sync.stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(postSync).not.toHaveBeenCalled();
  });
});

it('stores a response no sooner than 60 ms after a local write', async () => {
  const { phone, launchSync, delayResponses } = createTestSync();
  delayResponses(10);
  await launchSync();

  phone.database.rosters.create(buildRoster());
  await jest.advanceTimersByTimeAsync(59);
  expect(phone.database.syncStore.getCursor()).toBeNull();
  await jest.advanceTimersByTimeAsync(2);

  expect(phone.database.syncStore.getCursor()).not.toBeNull();
});
