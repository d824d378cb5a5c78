import { listRosterAthletes } from '@/application/rosters/rosterQueries';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { filterByProtocol } from '@/domain/history/athleteResult';
import type { Athlete, JumpSet } from '@/domain/records/records';

import { listSessionResults } from './resultQueries';

/** `isTested` is true if the athlete has a set of the same protocol in the same session. */
export type MoveCandidate = Athlete & { isTested: boolean };

type MoveOptions = { owner: Athlete | undefined; candidates: MoveCandidate[] };

/** The athlete who has `set`, and the others on the roster, to whom it can be moved. */
export function getMoveOptions(database: LocalDatabase, set: JumpSet): MoveOptions {
  const owner = database.athletes.get(set.athleteId);
  if (owner === undefined) return { owner, candidates: [] };

  const results = filterByProtocol(listSessionResults(database, set.sessionId), set.protocolId);
  const testedIds = new Set(results.map(result => result.athleteId));
  const candidates = listRosterAthletes(database, owner.rosterId)
    .filter(athlete => athlete.id !== owner.id)
    .map(athlete => ({ ...athlete, isTested: testedIds.has(athlete.id) }));
  return { owner, candidates };
}
