import { buildAthlete, buildJump, buildRoster } from '@dev/builders/recordBuilders';
import { seedDatabase } from '@dev/builders/seedRecords';
import { createJumps, createSetWithParents, createTestPhone } from './testPhone';

describe('writes', () => {
  it('keeps a created record across a relaunch', () => {
    const phone = createTestPhone();

    const roster = phone.database.rosters.create(buildRoster());

    expect(phone.relaunch().rosters.listAll()).toEqual([roster]);
  });

  it('gives an update the current time', () => {
    const { database, clock } = createTestPhone();
    const roster = database.rosters.create(buildRoster());
    clock.nowMs += 5000;

    const updated = database.rosters.update(roster.id, { name: 'Juniors' });

    expect(updated.updatedAt).toBe('2026-06-01T12:00:05.000Z');
  });

  it('gives an update a new changeId', () => {
    const { database } = createTestPhone();
    const roster = database.rosters.create(buildRoster());

    const updated = database.rosters.update(roster.id, { name: 'Juniors' });

    expect(updated.changeId).not.toBe(roster.changeId);
  });

  it('advances updatedAt by 1 ms when the clock is behind the previous version', () => {
    const { database, clock } = createTestPhone();
    const roster = database.rosters.create(buildRoster());
    clock.nowMs -= 60_000;

    const updated = database.rosters.update(roster.id, { name: 'Juniors' });

    expect(updated.updatedAt).toBe('2026-06-01T12:00:00.001Z');
  });

  it('refuses to update an unknown id', () => {
    const { database } = createTestPhone();

    expect(() => database.rosters.update('r1', { name: 'Juniors' })).toThrow('No roster has id r1');
  });

  it('keeps an updated tombstone deleted', () => {
    const { database } = createTestPhone();
    const roster = database.rosters.create(buildRoster());
    database.rosters.delete(roster.id);

    database.rosters.update(roster.id, { name: 'Juniors' });

    expect(database.rosters.get(roster.id)).toBeUndefined();
  });

  it('lists a moved set under its new athlete only', () => {
    const { database } = createTestPhone();
    const { roster, athlete, set } = createSetWithParents(database);
    const otherAthlete = database.athletes.create(buildAthlete({ rosterId: roster.id }));

    const movedSet = database.sets.update(set.id, { athleteId: otherAthlete.id });

    expect(database.sets.listBy('athleteId', athlete.id)).toEqual([]);
    expect(database.sets.listBy('athleteId', otherAthlete.id)).toEqual([movedSet]);
  });

  it('lists a set once after it is moved away and back', () => {
    const { database } = createTestPhone();
    const { athlete, set } = createSetWithParents(database);

    database.sets.update(set.id, { athleteId: 'other' });
    database.sets.update(set.id, { athleteId: athlete.id });

    expect(database.sets.listBy('athleteId', athlete.id)).toHaveLength(1);
  });
});

describe('deletion', () => {
  it('hides the descendants of a roster at once', () => {
    const { database } = createTestPhone();
    const { roster, set } = createSetWithParents(database);
    const jump = database.jumps.create(buildJump({ setId: set.id }));

    database.rosters.delete(roster.id);

    expect(database.jumps.get(jump.id)).toBeUndefined();
  });

  it('takes two storage writes for a roster with a long history', () => {
    const { database, storage } = createTestPhone();
    const { roster, set } = createSetWithParents(database);
    createJumps(database, set.id, 600);
    storage.resetAccessCounts();

    database.rosters.delete(roster.id);

    expect(storage.getAccessCounts().writeCount).toBe(2);
  });

  it('keeps the session of a deleted athlete, without their sets', () => {
    const { database } = createTestPhone();
    const { athlete, session } = createSetWithParents(database);

    database.athletes.delete(athlete.id);

    expect(database.sessions.listAll()).toEqual([session]);
    expect(database.sets.listBy('sessionId', session.id)).toEqual([]);
  });

  it('restores a deleted jump as a newer version', () => {
    const { database } = createTestPhone();
    const { set } = createSetWithParents(database);
    const jump = database.jumps.create(buildJump({ setId: set.id }));
    database.jumps.delete(jump.id);

    database.jumps.restore(jump.id);

    expect(database.jumps.listBy('setId', set.id)).toMatchObject([
      { id: jump.id, updatedAt: '2026-06-01T12:00:00.002Z' },
    ]);
  });

  it('writes nothing when a record is deleted twice', () => {
    const { database, storage } = createTestPhone();
    const { roster } = createSetWithParents(database);
    database.rosters.delete(roster.id);
    storage.resetAccessCounts();

    database.rosters.delete(roster.id);

    expect(storage.getAccessCounts().writeCount).toBe(0);
  });
});

describe('reads', () => {
  it('hides a record until its parent arrives', () => {
    const { database } = createTestPhone();
    const roster = buildRoster();
    const athlete = buildAthlete({ rosterId: roster.id });

    seedDatabase(database, { athletes: [athlete] });
    expect(database.athletes.get(athlete.id)).toBeUndefined();

    seedDatabase(database, { rosters: [roster] });
    expect(database.athletes.get(athlete.id)).toEqual(athlete);
  });

  it('hides a jump whose roster was deleted on another phone', () => {
    const { database } = createTestPhone();
    const { roster, set } = createSetWithParents(database);
    createJumps(database, set.id, 1);
    const deletedAt = '2026-06-02T00:00:00Z';

    seedDatabase(database, { rosters: [{ ...roster, deletedAt, updatedAt: deletedAt }] });

    expect(database.jumps.listBy('setId', set.id)).toEqual([]);
  });

  it('returns the same object for an unchanged record', () => {
    const phone = createTestPhone();
    const { roster, athlete } = createSetWithParents(phone.database);
    const database = phone.relaunch();

    expect(database.athletes.listBy('rosterId', roster.id)[0]).toBe(
      database.athletes.get(athlete.id),
    );
  });
});

describe('a pull', () => {
  it.each([
    ['a later updatedAt', { updatedAt: '2026-03-02T15:00:01Z', changeId: 'a' }, 'Incoming'],
    [
      'a later updatedAt that sorts first as text',
      { updatedAt: '2026-03-02T15:00:00.5Z', changeId: 'a' },
      'Incoming',
    ],
    ['an earlier updatedAt', { updatedAt: '2026-03-02T14:00:00Z', changeId: 'c' }, 'Stored'],
    [
      'an equal updatedAt and a greater changeId',
      { updatedAt: '2026-03-02T15:00:00.000Z', changeId: 'c' },
      'Incoming',
    ],
    [
      'an equal updatedAt and a smaller changeId',
      { updatedAt: '2026-03-02T15:00:00.000Z', changeId: 'a' },
      'Stored',
    ],
  ])('keeps the greater version, given %s', (_, version, expectedName) => {
    const { database } = createTestPhone();
    const roster = buildRoster({
      name: 'Stored',
      updatedAt: '2026-03-02T15:00:00Z',
      changeId: 'b',
    });
    seedDatabase(database, { rosters: [roster] });

    seedDatabase(database, { rosters: [{ ...roster, ...version, name: 'Incoming' }] });

    expect(database.rosters.get(roster.id)?.name).toBe(expectedName);
  });

  it('queues nothing for a push', () => {
    const { database } = createTestPhone();

    seedDatabase(database, { rosters: [buildRoster()] });

    expect(database.syncStore.getPendingCount()).toBe(0);
  });
});
