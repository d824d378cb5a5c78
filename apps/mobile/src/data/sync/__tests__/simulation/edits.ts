import { buildJump } from '@dev/builders/recordBuilders';
import { createSetWithParents } from '@/data/local/__tests__/testPhone';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { updateSettings } from '@/data/local/settings';

export const EDIT_NAMES = [
  'saveJump',
  'createSet',
  'renameAthlete',
  'moveSet',
  'deleteJump',
  'undoDeletion',
  'deleteAthlete',
  'endSession',
  'deleteSession',
  'changeSettings',
] as const;

export function selectElement<T>(elements: readonly T[], selector: number) {
  return elements[selector % elements.length];
}

/** Reads through the indexes, as the screens do. */
export function listVisibleRecords(database: LocalDatabase) {
  const rosters = database.rosters.listAll();
  const athletes = rosters.flatMap(({ id }) => database.athletes.listBy('rosterId', id));
  const sessions = database.sessions.listAll();
  const sets = athletes.flatMap(({ id }) => database.sets.listBy('athleteId', id));
  const jumps = sets.flatMap(({ id }) => database.jumps.listBy('setId', id));
  return { rosters, athletes, sessions, sets, jumps };
}

/** A saved jump gets `stepNumber` as its index, so a duplicate shows as a repeated index. */
export function applyEdit(
  database: LocalDatabase,
  { name, selector }: { name: (typeof EDIT_NAMES)[number]; selector: number },
  stepNumber: number,
) {
  const { athletes, sessions, sets, jumps } = listVisibleRecords(database);
  const athlete = selectElement(athletes, selector + 1);
  const session = selectElement(sessions, selector);
  const set = selectElement(sets, selector);
  const jump = selectElement(jumps, selector);

  switch (name) {
    case 'saveJump':
      if (set) database.jumps.create(buildJump({ setId: set.id, index: stepNumber }));
      break;
    case 'createSet':
      createSetWithParents(database);
      break;
    case 'renameAthlete':
      if (athlete) database.athletes.update(athlete.id, { firstName: `Step ${stepNumber}` });
      break;
    case 'moveSet':
      if (set && athlete) database.sets.update(set.id, { athleteId: athlete.id });
      break;
    case 'deleteJump':
      if (jump) database.jumps.delete(jump.id);
      break;
    case 'undoDeletion':
      if (!jump) break;
      database.jumps.delete(jump.id);
      database.jumps.restore(jump.id);
      break;
    case 'deleteAthlete':
      if (athlete && athletes.length > 1) database.athletes.delete(athlete.id);
      break;
    case 'endSession':
      if (session) database.sessions.update(session.id, { state: 'ended' });
      break;
    case 'deleteSession':
      if (session && sessions.length > 1) database.sessions.delete(session.id);
      break;
    case 'changeSettings':
      updateSettings(database, { soundOn: selector % 2 === 0 });
  }
}
