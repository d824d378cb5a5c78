import { createLiveQuery } from '../liveQuery';
import { createJumps, createSetWithParents, createTestPhone } from './testPhone';

/** Lists a set's three jumps once, so that their ancestors are known to be visible. */
function createListedSet() {
  const { database } = createTestPhone();
  const records = createSetWithParents(database);
  createJumps(database, records.set.id, 3);
  const countJumps = () => database.jumps.listBy('setId', records.set.id).length;
  countJumps();
  const liveQuery = createLiveQuery(database, countJumps);
  const onChange = jest.fn();
  liveQuery.getResult();
  liveQuery.subscribe(onChange);
  return { database, ...records, liveQuery, onChange };
}

it('hides the jumps once a known ancestor is deleted', () => {
  const { database, roster, liveQuery } = createListedSet();

  database.rosters.delete(roster.id);

  expect(liveQuery.getResult()).toBe(0);
});

it('hides the jumps once a known ancestor moves to an absent parent', () => {
  const { database, set, liveQuery } = createListedSet();

  database.sets.update(set.id, { athleteId: 'absent' });

  expect(liveQuery.getResult()).toBe(0);
});

it('shows the jumps again once the ancestor is restored', () => {
  const { database, athlete, liveQuery } = createListedSet();
  database.athletes.delete(athlete.id);
  liveQuery.getResult();

  database.athletes.restore(athlete.id);

  expect(liveQuery.getResult()).toBe(3);
});

it('does not rerun a query when a known ancestor is renamed', () => {
  const { database, roster, onChange } = createListedSet();

  database.rosters.update(roster.id, { name: 'Juniors' });

  expect(onChange).not.toHaveBeenCalled();
});
