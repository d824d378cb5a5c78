import type { LocalDatabase } from '@/data/local/localDatabase';
import { sortNewestFirst } from '@/domain/history/chronology';
import { groupByKey } from '@/domain/history/groupByKey';
import type { SessionEntry } from '@/domain/history/sessionEntry';
import type { Protocol } from '@/domain/protocols/protocol';

import { readVisibleSets } from './recordedSets';

/** Enough rows to fill a phone's screen. */
const FIRST_PAGE_SIZE = 8;

/** Usually reads the jumps of only one set for each protocol. */
function listSessionProtocols(database: LocalDatabase, sessionId: string): Protocol[] {
  return groupByKey(database.sets.listBy('sessionId', sessionId), set => set.protocolId)
    .map(sets => sets.find(set => readVisibleSets(database, [set]).length > 0)?.protocolSnapshot)
    .filter(protocol => protocol !== undefined);
}

function* iterateSessionEntries(database: LocalDatabase): Generator<SessionEntry> {
  for (const session of sortNewestFirst(database.sessions.listAll())) {
    const roster = database.rosters.get(session.rosterId);
    const protocols = listSessionProtocols(database, session.id);
    if (roster && protocols.length > 0) yield { session, rosterName: roster.name, protocols };
  }
}

/** The first page of `loadSessionEntries`, which is short enough to read during render. */
export function listLatestSessionEntries(database: LocalDatabase): SessionEntry[] {
  const entries: SessionEntry[] = [];
  for (const entry of iterateSessionEntries(database)) {
    entries.push(entry);
    if (entries.length === FIRST_PAGE_SIZE) break;
  }
  return entries;
}

/** Every session that has a jump, newest first. */
export function* loadSessionEntries(database: LocalDatabase): Generator<void, SessionEntry[]> {
  const entries: SessionEntry[] = [];
  for (const entry of iterateSessionEntries(database)) {
    entries.push(entry);
    yield;
  }
  return entries;
}
