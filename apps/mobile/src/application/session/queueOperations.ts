import type { LocalDatabase } from '@/data/local/localDatabase';
import type { Athlete } from '@/domain/records/records';
import type { CurrentSet } from '@/stores/liveSessionStore';

import type { SessionContext } from './SessionContext';
import { getSetOwnerId, startNextSet } from './setLifecycle';

/** The session's athletes in queue order, without deleted ones. */
export function listQueue(database: LocalDatabase, sessionId: string): Athlete[] {
  const athleteIds = database.sessions.get(sessionId)?.athleteIds ?? [];
  return athleteIds.flatMap(athleteId => database.athletes.get(athleteId) ?? []);
}

/** Skips deleted athletes and wraps around, so the only athlete of a queue follows themself. */
export function findAdjacentAthlete(
  database: LocalDatabase,
  { sessionId, athleteId }: CurrentSet,
  direction: 1 | -1,
): Athlete | undefined {
  const athleteIds = database.sessions.get(sessionId)?.athleteIds ?? [];
  const currentIndex = athleteIds.indexOf(athleteId);
  for (let offset = 1; offset <= athleteIds.length; offset += 1) {
    const candidateId = athleteIds.at((currentIndex + offset * direction) % athleteIds.length);
    const athlete = candidateId && database.athletes.get(candidateId);
    if (athlete) return athlete;
  }
  return undefined;
}

/** An athlete whose set was moved to someone else has not jumped yet, and is therefore next. */
export function findNextAthlete(
  database: LocalDatabase,
  currentSet: CurrentSet,
): Athlete | undefined {
  const isSetMoved = getSetOwnerId(database, currentSet) !== currentSet.athleteId;
  return isSetMoved
    ? database.athletes.get(currentSet.athleteId)
    : findAdjacentAthlete(database, currentSet, 1);
}

export function selectNextAthlete(context: SessionContext): void {
  const { currentSet } = context.store.getState();
  const athlete = currentSet && findNextAthlete(context.database, currentSet);
  if (athlete) startNextSet(context, { athleteId: athlete.id });
}

export function selectPreviousAthlete(context: SessionContext): void {
  const { currentSet } = context.store.getState();
  const athlete = currentSet && findAdjacentAthlete(context.database, currentSet, -1);
  if (athlete) startNextSet(context, { athleteId: athlete.id });
}

/** Selecting the athlete who is jumping leaves their set running. */
export function selectAthlete(context: SessionContext, athleteId: string): void {
  const { currentSet, isSetComplete } = context.store.getState();
  if (isSetComplete || currentSet?.athleteId !== athleteId) startNextSet(context, { athleteId });
}
