import { buildHistory, type SessionInput } from '@dev/builders/historyBuilder';
import { buildAthlete, buildRoster } from '@dev/builders/recordBuilders';
import { seedDatabase } from '@dev/builders/seedRecords';

import { createTestPhone } from '@/data/local/__tests__/testPhone';

export const roster = buildRoster();
export const maya = buildAthlete({ rosterId: roster.id });
export const elena = buildAthlete({ rosterId: roster.id, firstName: 'Elena', lastName: 'Petrov' });

/** One session a day from March 1, 2026, each with one jump by Maya. */
export function buildDailySessions(heightsCm: readonly number[]): SessionInput[] {
  return heightsCm.map((heightCm, index) => ({
    startedAt: new Date(2026, 2, index + 1, 15).toISOString(),
    sets: [{ athlete: maya, jumps: [heightCm] }],
  }));
}

/** Returns a database that has just been opened, so it has cached nothing. */
export function seedHistory(sessionInputs: readonly SessionInput[]) {
  const phone = createTestPhone();
  const history = buildHistory(sessionInputs);
  seedDatabase(phone.database, { rosters: [roster], athletes: [maya, elena], ...history });
  return { ...history, database: phone.relaunch() };
}
