import { listCountedValues, type RecordedSet } from '@/domain/metrics/countedJumps';
import type { Metric } from '@/domain/metrics/metric';
import { summarizeValues, type MetricSummary } from '@/domain/metrics/statistics';
import type { Protocol } from '@/domain/protocols/protocol';
import type { Session } from '@/domain/records/records';

import { sortOldestFirst } from './chronology';
import { groupByKey } from './groupByKey';

/** The sets of one athlete under one protocol in one session. */
export type AthleteResult = {
  athleteId: string;
  sessionId: string;
  /** The start of the session. */
  startedAtMs: number;
  /** The snapshot of the latest set. */
  protocol: Protocol;
  /** Oldest first. */
  sets: RecordedSet[];
};

/** Groups the sets of `session` by athlete and protocol, in the order of each group's first set. */
export function buildResults(session: Session, sets: readonly RecordedSet[]): AthleteResult[] {
  const groups = groupByKey(sortOldestFirst(sets), set => `${set.athleteId}/${set.protocolId}`);
  return groups.map(group => ({
    athleteId: group[0].athleteId,
    sessionId: session.id,
    startedAtMs: Date.parse(session.startedAt),
    protocol: (group.at(-1) ?? group[0]).protocolSnapshot,
    sets: group,
  }));
}

export function filterByProtocol(
  results: readonly AthleteResult[],
  protocolId: string,
): AthleteResult[] {
  return results.filter(result => result.protocol.id === protocolId);
}

/** The members of `results` from the same athlete and protocol as `result`, in earlier sessions. */
export function listEarlierResults(
  results: readonly AthleteResult[],
  result: AthleteResult,
): AthleteResult[] {
  return filterByProtocol(results, result.protocol.id).filter(
    other => other.athleteId === result.athleteId && other.startedAtMs < result.startedAtMs,
  );
}

/** Summarizes the counted jumps of all `results` together. Returns null if none has `metric`. */
export function summarizeResults(
  results: readonly AthleteResult[],
  metric: Metric,
): MetricSummary | null {
  const sets = results.flatMap(result => result.sets);
  const values = sets.flatMap(set => listCountedValues(set, metric));
  return summarizeValues(metric, values);
}
