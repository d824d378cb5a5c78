import type { ReadOptions } from '@/data/local/countedStore';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { sortOldestFirst } from '@/domain/history/chronology';
import { groupByKey } from '@/domain/history/groupByKey';
import { listVisibleJumps, type RecordedSet } from '@/domain/metrics/countedJumps';
import type { JumpSet, Session } from '@/domain/records/records';

export function readRecordedSet(
  database: LocalDatabase,
  set: JumpSet,
  options?: ReadOptions,
): RecordedSet {
  const jumps = database.jumps.listBy('setId', set.id, options);
  return { ...set, jumps: jumps.sort((left, right) => left.index - right.index) };
}

/** Reads the jumps of `sets`, oldest set first. Discarded and empty sets are omitted. */
export function readVisibleSets(database: LocalDatabase, sets: readonly JumpSet[]): RecordedSet[] {
  return sortOldestFirst(sets)
    .map(set => readRecordedSet(database, set))
    .filter(set => listVisibleJumps(set).length > 0);
}

/** The sessions that `sets` belong to, each with its members of `sets`. */
export function groupSetsBySession(
  database: LocalDatabase,
  sets: readonly JumpSet[],
): (Session & { sets: JumpSet[] })[] {
  return groupByKey(sets, set => set.sessionId).flatMap(group => {
    const session = database.sessions.get(group[0].sessionId);
    return session ? [{ ...session, sets: group }] : [];
  });
}
