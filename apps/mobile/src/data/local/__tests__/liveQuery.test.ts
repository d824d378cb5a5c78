import { buildAthlete, buildJump } from '@dev/builders/recordBuilders';
import { seedDatabase } from '@dev/builders/seedRecords';
import { createLiveQuery } from '../liveQuery';
import type { LocalDatabase } from '../localDatabase';
import { createJumps, createSetWithParents, createTestPhone } from './testPhone';

/** Subscribes as React does, and collects the first result and that of each rerun. */
function collectResults<T>(database: LocalDatabase, query: () => T) {
  const liveQuery = createLiveQuery(database, query);
  const results = [liveQuery.getResult()];
  const unsubscribe = liveQuery.subscribe(() => results.push(liveQuery.getResult()));
  return { results, unsubscribe };
}

function observeJumpCount() {
  const { database } = createTestPhone();
  const records = createSetWithParents(database);
  const [jump] = createJumps(database, records.set.id, 3);
  const observation = collectResults(
    database,
    () => database.jumps.listBy('setId', records.set.id).length,
  );
  return { database, ...records, jump: jump!, ...observation };
}

it('reruns when a record joins a list that it read', () => {
  const { database, set, results } = observeJumpCount();

  database.jumps.create(buildJump({ setId: set.id }));

  expect(results).toEqual([3, 4]);
});

it('reruns when a listed record changes', () => {
  const { database, jump, results } = observeJumpCount();

  database.jumps.delete(jump.id);

  expect(results).toEqual([3, 2]);
});

it('reruns when a record moves out of a list that it read', () => {
  const { database, athlete, set } = observeJumpCount();
  const { results } = collectResults(
    database,
    () => database.sets.listBy('athleteId', athlete.id).length,
  );

  database.sets.update(set.id, { athleteId: 'other' });

  expect(results).toEqual([1, 0]);
});

it('reruns when a record that it missed arrives', () => {
  const { database, roster } = observeJumpCount();
  const athlete = buildAthlete({ rosterId: roster.id, firstName: 'Anouk' });
  const { results } = collectResults(database, () => database.athletes.get(athlete.id)?.firstName);

  seedDatabase(database, { athletes: [athlete] });

  expect(results).toEqual([undefined, 'Anouk']);
});

it('does not rerun for a jump in another set', () => {
  const { database, results } = observeJumpCount();

  database.jumps.create(buildJump({ setId: 'other' }));

  expect(results).toEqual([3]);
});

it('reruns once for a merge of 1,000 records', () => {
  const { database, set, results } = observeJumpCount();

  seedDatabase(database, {
    jumps: Array.from({ length: 1000 }, () => buildJump({ setId: set.id })),
  });

  expect(results).toEqual([3, 1003]);
});

it('reruns once for a cascading deletion', () => {
  const { database, roster, results } = observeJumpCount();

  database.rosters.delete(roster.id);

  expect(results).toEqual([3, 0]);
});

it('does not rerun after it is unsubscribed', () => {
  const { database, jump, results, unsubscribe } = observeJumpCount();

  unsubscribe();
  database.jumps.delete(jump.id);

  expect(results).toEqual([3]);
});

it('sees a write that came between its first run and its subscription', () => {
  const { database, roster } = observeJumpCount();
  const liveQuery = createLiveQuery(database, () => database.rosters.get(roster.id)?.name);
  liveQuery.getResult();
  database.rosters.update(roster.id, { name: 'Juniors' });

  liveQuery.subscribe(jest.fn());

  expect(liveQuery.getResult()).toBe('Juniors');
});
