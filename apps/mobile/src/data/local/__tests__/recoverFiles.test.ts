import { buildJump } from '@dev/builders/recordBuilders';
import {
  createJumps,
  createSetWithParents,
  createTestPhone,
  listAirTimes,
  OUTBOX_STORE_ID,
  RECORDS_STORE_ID,
} from './testPhone';

function createPhoneWithTwoJumps() {
  const phone = createTestPhone();
  const { set } = createSetWithParents(phone.database);
  const [jump] = createJumps(phone.database, set.id, 2);
  return { phone, setId: set.id, jumpKey: `jump/${jump!.id}` };
}

it('completes a write that was killed after its outbox entry', () => {
  const { phone, setId } = createPhoneWithTwoJumps();
  phone.storage.failWrites({ afterCount: 2 });
  expect(() => phone.database.jumps.create(buildJump({ setId, airMs: 600 }))).toThrow();

  expect(listAirTimes(phone.relaunch(), setId)).toEqual([500, 500, 600]);
});

it('rebuilds an emptied records file from the outbox', () => {
  const { phone, setId } = createPhoneWithTwoJumps();

  phone.storage.corruptStore(RECORDS_STORE_ID);

  expect(listAirTimes(phone.relaunch(), setId)).toEqual([500, 500]);
});

it('rebuilds a lost index entry', () => {
  const { phone, setId } = createPhoneWithTwoJumps();

  phone.storage.corruptStore(RECORDS_STORE_ID, key => key.startsWith('index/jump'));

  expect(listAirTimes(phone.relaunch(), setId)).toEqual([500, 500]);
});

it('replaces a record that is not valid JSON with its outbox copy', () => {
  const { phone, setId, jumpKey } = createPhoneWithTwoJumps();

  phone.storage.openStore(RECORDS_STORE_ID).set(jumpKey, '{"id":');

  expect(listAirTimes(phone.relaunch(), setId)).toEqual([500, 500]);
});

it('queues a record again whose outbox entry was lost', () => {
  const { phone, jumpKey } = createPhoneWithTwoJumps();

  phone.storage.corruptStore(OUTBOX_STORE_ID, key => key === jumpKey);

  expect(phone.relaunch().syncStore.getPendingCount()).toBe(6);
});

it('queues a record again whose outbox entry is not valid JSON', () => {
  const { phone, jumpKey } = createPhoneWithTwoJumps();

  phone.storage.openStore(OUTBOX_STORE_ID).set(jumpKey, '{"type":');

  expect(phone.relaunch().syncStore.getPendingCount()).toBe(6);
});

it.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
  'resumes a repair that was killed after %i writes',
  afterCount => {
    const { phone, setId } = createPhoneWithTwoJumps();
    phone.storage.corruptStore(RECORDS_STORE_ID, key => key.startsWith('index/'));
    phone.storage.failWrites({ afterCount });
    expect(() => phone.openDatabase()).toThrow('write failure');

    expect(listAirTimes(phone.relaunch(), setId)).toEqual([500, 500]);
  },
);

it('writes nothing at the launch after a repair', () => {
  const { phone } = createPhoneWithTwoJumps();
  phone.storage.corruptStore(RECORDS_STORE_ID);
  phone.relaunch();
  phone.storage.resetAccessCounts();

  phone.relaunch();

  expect(phone.storage.getAccessCounts().writeCount).toBe(0);
});

it.each([0, 1, 2, 3])(
  'survives a kill that empties the file being written, %i writes into an outbox repair',
  afterCount => {
    const { phone, setId, jumpKey } = createPhoneWithTwoJumps();
    const { storage } = phone;
    // This write stops after the outbox, so the repair has to write to both files.
    storage.failWrites({ afterCount: 1 });
    expect(() => phone.database.sets.update(setId, { state: 'running' })).toThrow('write failure');
    storage.corruptStore(OUTBOX_STORE_ID, key => key === jumpKey);

    storage.failWrites({ afterCount, onFirstFailure: storeId => storage.corruptStore(storeId) });
    expect(() => phone.openDatabase()).toThrow('write failure');

    expect(listAirTimes(phone.relaunch(), setId)).toEqual([500, 500]);
  },
);
