import {
  buildAthlete,
  buildJump,
  buildRoster,
  buildSession,
  buildSet,
} from '@dev/builders/recordBuilders';
import { createMemoryStorage } from '@dev/fakes/storage/memoryStorage';
import { openLocalDatabase, type LocalDatabase } from '../localDatabase';

export const ACCOUNT_ID = 'account';
export const RECORDS_STORE_ID = 'account.records';
export const OUTBOX_STORE_ID = 'account.outbox';

export type TestPhone = ReturnType<typeof createTestPhone>;

/** A database on in-memory storage, with a clock that only moves when `clock.nowMs` is set. */
export function createTestPhone(generateId: () => string = () => crypto.randomUUID()) {
  const storage = createMemoryStorage();
  const clock = { nowMs: Date.parse('2026-06-01T12:00:00.000Z'), now: () => clock.nowMs };
  const openDatabase = () =>
    openLocalDatabase({ storage, accountId: ACCOUNT_ID, clock, generateId });
  const phone = {
    storage,
    clock,
    openDatabase,
    database: openDatabase(),
    /** Discards everything held in memory, and opens the files with working storage. */
    relaunch() {
      storage.allowWrites();
      phone.database = openDatabase();
      return phone.database;
    },
  };
  return phone;
}

/** Creates a set with its athlete, session and roster. */
export function createSetWithParents(database: LocalDatabase) {
  const roster = database.rosters.create(buildRoster());
  const athlete = database.athletes.create(buildAthlete({ rosterId: roster.id }));
  const session = database.sessions.create(buildSession({ rosterId: roster.id }));
  const set = database.sets.create(buildSet({ sessionId: session.id, athleteId: athlete.id }));
  return { roster, athlete, session, set };
}

export function createJumps(database: LocalDatabase, setId: string, jumpCount: number) {
  return database.jumps.createMany(
    Array.from({ length: jumpCount }, (_, offset) => buildJump({ setId, index: offset + 1 })),
  );
}

export function listAirTimes(database: LocalDatabase, setId: string) {
  return database.jumps
    .listBy('setId', setId)
    .map(jump => jump.airMs)
    .sort((left, right) => left - right);
}
