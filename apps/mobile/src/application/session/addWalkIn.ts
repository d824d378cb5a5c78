import { listRosterAthletes } from '@/application/rosters/rosterQueries';
import type { LocalDatabase } from '@/data/local/localDatabase';
import type { Athlete } from '@/domain/records/records';
import { formatAthleteName, type AthleteIdentity } from '@/domain/rosters/athleteName';
import { buildAthleteFields } from '@/domain/rosters/buildAthleteFields';
import { foldText } from '@/domain/text/foldText';

import type { SessionContext } from './SessionContext';

/** The roster's athletes who were left out of the session. */
export function listUnqueuedAthletes(database: LocalDatabase, sessionId: string): Athlete[] {
  const session = database.sessions.get(sessionId);
  if (!session) return [];
  const queuedIds = new Set(session.athleteIds);
  return listRosterAthletes(database, session.rosterId).filter(({ id }) => !queuedIds.has(id));
}

/** The members of `athletes` that `identity` can mean. A different bib marks a namesake. */
export function listMatchingAthletes(
  athletes: readonly Athlete[],
  identity: AthleteIdentity,
): Athlete[] {
  const foldedName = foldText(formatAthleteName(identity));
  return athletes.filter(
    athlete =>
      foldText(formatAthleteName(athlete)) === foldedName &&
      (identity.bib === null || identity.bib === athlete.bib),
  );
}

/**
 * Appends an athlete to the queue, and to the roster unless they are on it.
 * Returns undefined if no session is open.
 */
export function addWalkIn(
  { database, store }: SessionContext,
  identity: AthleteIdentity,
): Athlete | undefined {
  const { sessionId } = store.getState();
  const session = sessionId === null ? undefined : database.sessions.get(sessionId);
  if (!session) return undefined;

  const athlete =
    listMatchingAthletes(listUnqueuedAthletes(database, session.id), identity)[0] ??
    database.athletes.create(buildAthleteFields(session.rosterId, identity));
  database.sessions.update(session.id, { athleteIds: [...session.athleteIds, athlete.id] });
  return athlete;
}
