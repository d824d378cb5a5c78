import type { RankedResult } from '@/domain/history/ranking';
import type { Athlete } from '@/domain/records/records';

import type { Standings } from './useStandings';

const PRECEDING_ROW_COUNT = 2;

export const QUEUE_FILTERS = ['all', 'notTested', 'ranking'] as const;

export type QueueFilter = (typeof QUEUE_FILTERS)[number];

export type QueueEntry = Athlete & { isTested: boolean; result: RankedResult | undefined };

export function buildQueueEntries(
  queue: readonly Athlete[],
  standings: Standings | undefined,
): QueueEntry[] {
  const resultsById = new Map(standings?.ranking.map(result => [result.athleteId, result]));
  return queue.map(athlete => ({
    ...athlete,
    isTested: standings?.testedIds.has(athlete.id) ?? false,
    result: resultsById.get(athlete.id),
  }));
}

export function sortByRank(entries: readonly QueueEntry[]): QueueEntry[] {
  const getRank = (entry: QueueEntry): number => entry.result?.rank ?? 0;
  return entries
    .filter(entry => entry.result)
    .sort((left, right) => getRank(left) - getRank(right));
}

/** The queue wraps around, so it is listed from just before the current athlete. */
export function filterQueue(
  entries: readonly QueueEntry[],
  filter: QueueFilter,
  currentAthleteId: string,
): QueueEntry[] {
  if (filter === 'ranking') return sortByRank(entries);
  const currentIndex = entries.findIndex(({ id }) => id === currentAthleteId);
  const startIndex = Math.max(0, currentIndex - PRECEDING_ROW_COUNT);
  const rotatedEntries = [...entries.slice(startIndex), ...entries.slice(0, startIndex)];
  return filter === 'all' ? rotatedEntries : rotatedEntries.filter(entry => !entry.isTested);
}
