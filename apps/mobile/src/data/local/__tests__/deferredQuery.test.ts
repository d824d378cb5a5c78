import { buildRoster } from '@dev/builders/recordBuilders';
import { createDeferredQuery } from '../deferredQuery';
import { updateSettings } from '../settings';
import { createTestPhone } from './testPhone';

/** Counts the rosters, then calls `afterRead` in a later step. */
function observeRosterCount(afterRead = jest.fn()) {
  const { database } = createTestPhone();
  const deferredQuery = createDeferredQuery(database, function* () {
    const rosterCount = database.rosters.listAll().length;
    yield;
    afterRead();
    return rosterCount;
  });
  const unsubscribe = deferredQuery.subscribe(jest.fn());
  return { database, deferredQuery, unsubscribe, afterRead };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reruns once for several writes in one task', async () => {
  const { database, deferredQuery, afterRead } = observeRosterCount();
  await jest.runAllTimersAsync();

  database.rosters.create(buildRoster());
  database.rosters.create(buildRoster());
  await jest.runAllTimersAsync();

  expect(deferredQuery.getResult()).toBe(2);
  expect(afterRead).toHaveBeenCalledTimes(2);
});

it('does not rerun for a key that it did not read', async () => {
  const { database, afterRead } = observeRosterCount();
  await jest.runAllTimersAsync();

  updateSettings(database, { units: 'in' });
  await jest.runAllTimersAsync();

  expect(afterRead).toHaveBeenCalledTimes(1);
});

it('reruns when a key that it read changes during the run', async () => {
  const { database, deferredQuery, afterRead } = observeRosterCount();
  afterRead.mockImplementationOnce(() => database.rosters.create(buildRoster()));

  await jest.runAllTimersAsync();

  expect(deferredQuery.getResult()).toBe(1);
});

it('stops when it is unsubscribed', async () => {
  const { unsubscribe, afterRead } = observeRosterCount();

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(afterRead).not.toHaveBeenCalled();
});

it('does not rerun for a new subscription if nothing was written', async () => {
  const { deferredQuery, unsubscribe, afterRead } = observeRosterCount();
  await jest.runAllTimersAsync();
  unsubscribe();

  deferredQuery.subscribe(jest.fn());
  await jest.runAllTimersAsync();

  expect(afterRead).toHaveBeenCalledTimes(1);
});

it('sees a write that came between two subscriptions', async () => {
  const { database, deferredQuery, unsubscribe } = observeRosterCount();
  await jest.runAllTimersAsync();
  unsubscribe();
  database.rosters.create(buildRoster());

  deferredQuery.subscribe(jest.fn());
  await jest.runAllTimersAsync();

  expect(deferredQuery.getResult()).toBe(1);
});

it('sees a write that follows a new subscription', async () => {
  const { database, deferredQuery, unsubscribe } = observeRosterCount();
  await jest.runAllTimersAsync();
  unsubscribe();
  deferredQuery.subscribe(jest.fn());

  database.rosters.create(buildRoster());
  await jest.runAllTimersAsync();

  expect(deferredQuery.getResult()).toBe(1);
});

it("rethrows the query's error to its reader", async () => {
  const { deferredQuery, afterRead } = observeRosterCount();
  afterRead.mockImplementation(() => {
    throw new Error('query failed');
  });

  await jest.runAllTimersAsync();

  expect(() => deferredQuery.getResult()).toThrow('query failed');
});
