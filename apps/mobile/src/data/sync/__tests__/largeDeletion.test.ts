import { buildAthlete, buildJump, buildSet } from '@dev/builders/recordBuilders';
import { seedDatabase } from '@dev/builders/seedRecords';
import { createSyncedPhones } from './testAccount';

/** An athlete with more sets than one deletion tombstones, and a jump in the last of them. */
async function createLongHistory() {
  const context = await createSyncedPhones();
  const { phone, otherPhone, athlete, session, recordLog } = context;
  const setFields = buildSet({ sessionId: session.id, athleteId: athlete.id });
  const lastSet = phone.database.sets
    .createMany(Array.from({ length: 505 }, () => setFields))
    .at(-1)!;
  phone.database.jumps.create(buildJump({ setId: lastSet.id, airMs: 500 }));
  await context.syncPhones(phone, otherPhone);
  const listUndeletedOnServer = () =>
    recordLog.listChanges().filter(change => change.deletedAt === null);
  return { ...context, lastSet, listUndeletedOnServer };
}

it('tombstones every descendant on the server', async () => {
  const { phone, roster, syncPhones, listUndeletedOnServer } = await createLongHistory();

  phone.database.rosters.delete(roster.id);
  await syncPhones(phone);

  expect(listUndeletedOnServer()).toEqual([]);
});

it.each([1, 2, 3, 4, 40])('finishes after a kill %i writes into its sync', async afterCount => {
  const { phone, roster, syncPhones, listUndeletedOnServer } = await createLongHistory();
  phone.database.rosters.delete(roster.id);
  phone.storage.failWrites({ afterCount });
  await expect(syncPhones(phone)).rejects.toThrow('write failure');

  phone.relaunch();
  await syncPhones(phone);

  expect(listUndeletedOnServer()).toEqual([]);
});

it('keeps a set that another phone moved after the deletion', async () => {
  const { phone, otherPhone, roster, athlete, lastSet, syncPhones } = await createLongHistory();
  phone.database.athletes.delete(athlete.id);
  otherPhone.clock.nowMs += 1000;
  const otherAthlete = otherPhone.database.athletes.create(buildAthlete({ rosterId: roster.id }));
  otherPhone.database.sets.update(lastSet.id, { athleteId: otherAthlete.id });

  phone.clock.nowMs += 2000;
  await syncPhones(phone, otherPhone, phone);

  expect(phone.database.sets.get(lastSet.id)?.athleteId).toBe(otherAthlete.id);
});

it('keeps a jump that another phone saved after the deletion', async () => {
  const { phone, set, syncPhones, recordLog } = await createSyncedPhones();
  phone.database.sets.delete(set.id);
  seedDatabase(phone.database, {
    jumps: [buildJump({ setId: set.id, updatedAt: '2026-06-01T12:00:01Z' })],
  });

  await syncPhones(phone);

  const tombstones = recordLog.listChanges().filter(change => change.deletedAt !== null);
  expect(tombstones).toMatchObject([{ type: 'set' }]);
});
