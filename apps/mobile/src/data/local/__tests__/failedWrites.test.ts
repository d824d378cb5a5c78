import { buildJump } from '@dev/builders/recordBuilders';
import { createJumps, createSetWithParents, createTestPhone, listAirTimes } from './testPhone';

// A set's first jump takes six writes: the outbox entry, index entry and record, each after a count.
describe.each([0, 1, 2, 3, 4, 5])('when saving a jump fails after %i writes', afterCount => {
  function createPhoneWithFailedSave(failureCount: number) {
    const phone = createTestPhone();
    const setId = createSetWithParents(phone.database).set.id;
    phone.storage.failWrites({ afterCount, failureCount });
    expect(() => phone.database.jumps.create(buildJump({ setId }))).toThrow('write failure');
    return { phone, setId };
  }

  it('does not show the jump', () => {
    const { phone, setId } = createPhoneWithFailedSave(Infinity);

    expect(listAirTimes(phone.database, setId)).toEqual([]);
  });

  it('does not push the jump', () => {
    const { phone } = createPhoneWithFailedSave(Infinity);

    const pendingTypes = [...phone.database.syncStore.scanPendingChanges()].map(
      change => change.type,
    );

    expect(pendingTypes).toEqual(['roster', 'athlete', 'session', 'set']);
  });

  it('does not bring a rolled-back jump back at launch', () => {
    const { phone, setId } = createPhoneWithFailedSave(1);

    expect(listAirTimes(phone.relaunch(), setId)).toEqual([]);
  });

  it('stores one jump when the save is repeated after storage recovers', () => {
    const { phone, setId } = createPhoneWithFailedSave(Infinity);
    phone.storage.allowWrites();

    phone.database.jumps.create(buildJump({ setId, airMs: 500 }));

    expect(listAirTimes(phone.relaunch(), setId)).toEqual([500]);
  });
});

it('stores none of a batch that fails part-way', () => {
  const phone = createTestPhone();
  const { set } = createSetWithParents(phone.database);
  phone.storage.failWrites({ afterCount: 18, failureCount: 1 });

  expect(() => createJumps(phone.database, set.id, 10)).toThrow('write failure');

  expect(listAirTimes(phone.database, set.id)).toEqual([]);
  expect(listAirTimes(phone.relaunch(), set.id)).toEqual([]);
});

it('keeps every record when a deletion fails after its outbox entry', () => {
  const phone = createTestPhone();
  const { roster, set } = createSetWithParents(phone.database);
  createJumps(phone.database, set.id, 2);
  phone.storage.failWrites({ afterCount: 1, failureCount: 1 });

  expect(() => phone.database.rosters.delete(roster.id)).toThrow('write failure');

  expect(listAirTimes(phone.relaunch(), set.id)).toEqual([500, 500]);
});

it('keeps the earlier pending version when an update fails', () => {
  const { database, storage } = createTestPhone();
  const { roster } = createSetWithParents(database);
  storage.failWrites({ afterCount: 1, failureCount: 1 });

  expect(() => database.rosters.update(roster.id, { name: 'Juniors' })).toThrow('write failure');

  expect([...database.syncStore.scanPendingChanges()]).toContainEqual({
    type: 'roster',
    ...roster,
  });
});
