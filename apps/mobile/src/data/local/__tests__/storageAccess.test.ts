import {
  buildAthlete,
  buildJump,
  buildRoster,
  buildSession,
  buildSet,
} from '@dev/builders/recordBuilders';
import { seedDatabase } from '@dev/builders/seedRecords';
import { createTestPhone } from './testPhone';

function createPhoneWithHistory(setCount: number) {
  const phone = createTestPhone();
  const roster = buildRoster();
  const athlete = buildAthlete({ rosterId: roster.id });
  const session = buildSession({ rosterId: roster.id });
  const sets = Array.from({ length: setCount }, () =>
    buildSet({ sessionId: session.id, athleteId: athlete.id }),
  );
  const jumps = sets.map(set => buildJump({ setId: set.id }));
  seedDatabase(phone.database, {
    rosters: [roster],
    athletes: [athlete],
    sessions: [session],
    sets,
    jumps,
  });
  phone.relaunch();
  phone.storage.resetAccessCounts();
  return { phone, rosterId: roster.id, setId: sets[0]!.id };
}

it('launches with as many key accesses on a long history as on a short one', () => {
  const [shortHistoryCounts, longHistoryCounts] = [10, 1000].map(setCount => {
    const { phone } = createPhoneWithHistory(setCount);
    phone.relaunch();
    return phone.storage.getAccessCounts();
  });

  expect(longHistoryCounts).toEqual({ readCount: shortHistoryCounts!.readCount, writeCount: 0 });
});

it('saves a jump with as many key accesses on a long history as on a short one', () => {
  const [shortHistoryCounts, longHistoryCounts] = [10, 1000].map(setCount => {
    const { phone, setId } = createPhoneWithHistory(setCount);
    phone.database.jumps.create(buildJump({ setId }));
    return phone.storage.getAccessCounts();
  });

  expect(longHistoryCounts).toEqual({ readCount: shortHistoryCounts!.readCount, writeCount: 5 });
});

it('writes the index and the key counts once for 2,000 athletes', () => {
  const { phone, rosterId } = createPhoneWithHistory(1);

  phone.database.athletes.createMany(
    Array.from({ length: 2000 }, () => buildAthlete({ rosterId })),
  );

  expect(phone.storage.getAccessCounts().writeCount).toBe(2 * 2000 + 3);
});

it('does not cache a list that bypasses the cache', () => {
  const { phone, setId } = createPhoneWithHistory(1);
  phone.database.jumps.listBy('setId', setId, { bypassesCache: true });
  phone.storage.resetAccessCounts();

  phone.database.jumps.listBy('setId', setId);

  expect(phone.storage.getAccessCounts().readCount).toBe(2);
});
