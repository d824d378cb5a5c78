import { listRosterAthletes } from '@/application/rosters/rosterQueries';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { listMatchingAthletes } from '@/domain/queue/walkIn';
import type { Athlete, Session } from '@/domain/records/records';
import type { AthleteIdentity } from '@/domain/rosters/athleteName';
import { buildAthleteFields } from '@/domain/rosters/buildAthleteFields';

function requireSession(database: LocalDatabase, sessionId: string): Session {
  const session = database.sessions.get(sessionId);
  if (!session) throw new Error(`No session has id ${sessionId}`);
  return session;
}

/** The roster's athletes who were left out of the session. */
export function listUnqueuedAthletes(database: LocalDatabase, sessionId: string): Athlete[] {
  const session = database.sessions.get(sessionId);
  if (!session) return [];
  const queuedIds = new Set(session.athleteIds);
  return listRosterAthletes(database, session.rosterId).filter(({ id }) => !queuedIds.has(id));
}

export function appendToQueue(database: LocalDatabase, sessionId: string, athleteId: string): void {
  const { athleteIds } = requireSession(database, sessionId);
  if (athleteIds.includes(athleteId)) return;
  database.sessions.update(sessionId, { athleteIds: [...athleteIds, athleteId] });
}

/** Appends an athlete to the queue, and adds them to the roster unless they are on it. */
export function addWalkIn(
  database: LocalDatabase,
  sessionId: string,
  identity: AthleteIdentity,
): Athlete {
  const { rosterId } = requireSession(database, sessionId);
  const [rosterAthlete] = listMatchingAthletes(listUnqueuedAthletes(database, sessionId), identity);
  const athlete = rosterAthlete ?? database.athletes.create(buildAthleteFields(rosterId, identity));
  appendToQueue(database, sessionId, athlete.id);
  return athlete;
}
