import { useCallback, useMemo } from 'react';

import { loadComparisons, type ResultComparison } from '@/application/history/resultComparisons';
import type { SessionDetail } from '@/application/history/sessionDetail';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { filterByProtocol, summarizeResults } from '@/domain/history/athleteResult';
import { rankResults } from '@/domain/history/ranking';
import type { Metric } from '@/domain/metrics/metric';
import { getPrimaryMetric, type Protocol } from '@/domain/protocols/protocol';
import type { Athlete } from '@/domain/records/records';
import { useDeferredQuery } from '@/hooks/useDeferredQuery';
import { useMetricFormat } from '@/hooks/useMetricFormat';

/** Most of a frame: the screen is waiting for the comparisons, but its list must keep scrolling. */
const COMPARISON_SLICE_MS = 12;

const NO_COMPARISON: ResultComparison = { personalBest: null, baseline: null };

/** `rank` and `best` are null for an athlete who has jumps but no counted value of the metric. */
export type ResultRow = ResultComparison & {
  athlete: Athlete;
  rank: number | null;
  best: number | null;
};

export type ProtocolResults = {
  metric: Metric;
  /** In rank order. */
  rows: ResultRow[];
  teamBest: number | null;
  teamMean: number | null;
  /** Comparisons read every athlete's history, so they arrive after the first paint. */
  isLoadingComparisons: boolean;
};

export function useProtocolResults(detail: SessionDetail, protocol: Protocol): ProtocolResults {
  const { units } = useMetricFormat();
  const sessionId = detail.session.id;
  const comparisons = useDeferredQuery(
    useCallback(
      (database: LocalDatabase) => loadComparisons(database, sessionId, protocol.id),
      [sessionId, protocol.id],
    ),
    COMPARISON_SLICE_MS,
  );

  return useMemo(() => {
    const metric = getPrimaryMetric(protocol);
    const results = filterByProtocol(detail.results, protocol.id);
    const unrankedResults = results
      .filter(result => summarizeResults([result], metric) === null)
      .map(({ athleteId }) => ({ athleteId, rank: null, best: null }));
    const rows = [...rankResults(results, metric, units), ...unrankedResults].flatMap(
      ({ athleteId, rank, best }) => {
        const athlete = detail.athleteById.get(athleteId);
        const comparison = comparisons?.get(athleteId) ?? NO_COMPARISON;
        return athlete ? [{ ...comparison, athlete, rank, best }] : [];
      },
    );
    const summary = summarizeResults(results, metric);
    return {
      metric,
      rows,
      teamBest: summary?.best ?? null,
      teamMean: summary?.mean ?? null,
      isLoadingComparisons: comparisons === undefined,
    };
  }, [detail, protocol, units, comparisons]);
}
