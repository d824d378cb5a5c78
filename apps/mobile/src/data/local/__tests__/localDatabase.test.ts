import { buildRoster } from '@dev/builders/recordBuilders';
import { UnsupportedFormatError } from '../formatVersion';
import { deleteLocalDatabase, openLocalDatabase } from '../localDatabase';
import { ACCOUNT_ID, createTestPhone, RECORDS_STORE_ID } from './testPhone';

it('refuses files of a newer format without writing to them', () => {
  const phone = createTestPhone();
  phone.storage.openStore(RECORDS_STORE_ID).set('meta/formatVersion', '2');
  phone.storage.corruptStore(RECORDS_STORE_ID, key => key === 'meta/keyCount');
  phone.storage.resetAccessCounts();

  expect(() => phone.relaunch()).toThrow(UnsupportedFormatError);
  expect(phone.storage.getAccessCounts().writeCount).toBe(0);
});

it('opens files of format version 1', () => {
  const phone = createTestPhone();
  const syncFields = '"updatedAt":"2026-03-02T15:00:00Z","deletedAt":null,"changeId":"c1"';
  const records = phone.storage.openStore('account.records');
  records.set('meta/formatVersion', '1');
  records.set('meta/cursor', '{"syncVersion":7,"checkpointId":"k1"}');
  records.set('index/roster', '["r1"]');
  records.set('roster/r1', `{"id":"r1","name":"Varsity",${syncFields}}`);
  records.set('index/athlete/rosterId/r1', '["a1"]');
  records.set('athlete/a1', `{"id":"a1","rosterId":"r1",${syncFields}}`);
  records.set('meta/keyCount', '6');
  const outbox = phone.storage.openStore('account.outbox');
  outbox.set('athlete/a2', `{"type":"athlete","record":{"id":"a2","rosterId":"r1",${syncFields}}}`);
  outbox.set('meta/keyCount', '1');

  const database = phone.relaunch();

  expect(database.rosters.listAll()).toMatchObject([{ name: 'Varsity' }]);
  expect(database.athletes.listBy('rosterId', 'r1')).toMatchObject([{ id: 'a1' }, { id: 'a2' }]);
  expect(database.syncStore.getCursor()).toEqual({ syncVersion: 7, checkpointId: 'k1' });
});

it("shows one account none of another's records or pending writes", () => {
  const { database, storage, clock } = createTestPhone();
  database.rosters.create(buildRoster());

  const otherDatabase = openLocalDatabase({
    storage,
    clock,
    accountId: 'other',
    generateId: () => 'id',
  });

  expect(otherDatabase.rosters.listAll()).toEqual([]);
  expect(otherDatabase.syncStore.getPendingCount()).toBe(0);
});

it('deletes the files of the given account only', () => {
  const { storage } = createTestPhone();
  storage.openStore('other.records');

  deleteLocalDatabase({ storage, accountId: ACCOUNT_ID });

  expect(storage.listStoreIds()).toEqual(['other.records']);
});
