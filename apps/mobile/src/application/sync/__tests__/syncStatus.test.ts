import { buildRoster, buildTarget } from '@dev/builders/recordBuilders';
import { createJumps, createSetWithParents } from '@/data/local/__tests__/testPhone';
import { NETWORK_ERROR, SERVER_ERROR } from '@/data/sync/__tests__/testAccount';
import { createTestSync } from './testSync';

const REJECTION = { field: 'updatedAt', reason: 'must be a timestamp' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('is up to date, with the time, after a sync', async () => {
  const sync = await createTestSync().launchSync();

  expect(sync.getStatus()).toEqual({
    state: 'upToDate',
    isFirstSync: false,
    lastSyncedAtMs: Date.parse('2026-06-01T12:00:00Z'),
    pendingCount: 0,
    failedRecords: [],
    progress: null,
  });
});

it('reports the progress of a first sync', async () => {
  const { phone, launchSync, delayResponses } = createTestSync();
  createJumps(phone.database, 'set', 1200);
  delayResponses(1000);
  const sync = await launchSync();

  await jest.advanceTimersByTimeAsync(1000);

  expect(sync.getStatus()).toMatchObject({
    state: 'syncing',
    isFirstSync: true,
    pendingCount: 200,
    progress: { pushedCount: 1000, pulledCount: 0 },
  });
});

it('remembers the last sync across an offline relaunch', async () => {
  const { phone, launchSync, setOnline } = createTestSync();
  await launchSync();
  await setOnline(false);

  phone.relaunch();
  const sync = await launchSync();

  expect(sync.getStatus()).toMatchObject({
    isFirstSync: false,
    lastSyncedAtMs: Date.parse('2026-06-01T12:00:00Z'),
  });
});

it('counts the writes that wait while offline', async () => {
  const { phone, launchSync } = createTestSync({ isOnline: false });
  const sync = await launchSync();

  createJumps(phone.database, 'set', 3);

  expect(sync.getStatus()).toMatchObject({ state: 'offline', pendingCount: 3 });
});

it.each([
  ['unreachable', NETWORK_ERROR],
  ['serverError', SERVER_ERROR],
])('goes from syncing straight to %s', async (expectedState, error) => {
  const { postSync, launchSync } = createTestSync();
  const sync = await launchSync();
  const states = new Set<string>();
  sync.subscribe(() => states.add(sync.getStatus().state));
  postSync.mockRejectedValue(error);

  sync.syncNow();
  await jest.advanceTimersByTimeAsync(0);

  expect([...states]).toEqual(['syncing', expectedState]);
});

it('reports full storage', async () => {
  const { phone, launchSync } = createTestSync();
  phone.database.rosters.create(buildRoster());
  phone.storage.failWrites();

  const sync = await launchSync();

  expect(sync.getStatus().state).toBe('storageError');
});

it('lists failed records by name and reason', async () => {
  const { phone, validateChange, launchSync } = createTestSync();
  const { session, set } = createSetWithParents(phone.database);
  createJumps(phone.database, set.id, 1);
  phone.database.targets.create(buildTarget({ sessionId: session.id }));
  validateChange.mockReturnValue(REJECTION);

  const sync = await launchSync();

  expect(sync.getStatus().failedRecords).toMatchObject([
    { type: 'roster', name: 'Varsity Volleyball', ...REJECTION },
    { type: 'athlete', name: 'Maya Okafor' },
    { type: 'session', name: 'Varsity Volleyball' },
    { type: 'set', name: 'Maya Okafor' },
    { type: 'jump', name: 'Maya Okafor' },
    { type: 'target', name: 'Varsity Volleyball' },
  ]);
});

it('retries failed records on syncNow', async () => {
  const { phone, recordLog, validateChange, launchSync } = createTestSync();
  phone.database.rosters.create(buildRoster());
  validateChange.mockReturnValueOnce(REJECTION);
  const sync = await launchSync();

  sync.syncNow();
  await jest.advanceTimersByTimeAsync(0);

  expect(sync.getStatus().failedRecords).toEqual([]);
  expect(recordLog.listChanges()).toHaveLength(1);
});
