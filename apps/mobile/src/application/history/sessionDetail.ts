import type { LocalDatabase } from '@/data/local/localDatabase';
import type { AthleteResult } from '@/domain/history/athleteResult';
import { computeTotals, type ResultTotals } from '@/domain/history/resultTotals';
import type { Athlete, Roster, Session } from '@/domain/records/records';

import { listSessionResults, loadSessionResults } from './resultQueries';

export type SessionDetail = {
  session: Session;
  roster: Roster;
  results: AthleteResult[];
  athleteById: ReadonlyMap<string, Athlete>;
};

export function getSessionDetail(
  database: LocalDatabase,
  sessionId: string,
): SessionDetail | undefined {
  const session = database.sessions.get(sessionId);
  const roster = session && database.rosters.get(session.rosterId);
  if (session === undefined || roster === undefined) return undefined;

  const athletes = database.athletes.listBy('rosterId', roster.id);
  const athleteById = new Map(athletes.map(athlete => [athlete.id, athlete]));
  return { session, roster, results: listSessionResults(database, sessionId), athleteById };
}

export function* loadSessionTotals(
  database: LocalDatabase,
  sessionId: string,
): Generator<void, ResultTotals> {
  return computeTotals(yield* loadSessionResults(database, sessionId));
}
