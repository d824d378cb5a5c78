import type { LocalDatabase } from '@/data/local/localDatabase';
import type { AthleteResult } from '@/domain/history/athleteResult';
import {
  buildMetricOverview,
  buildPrimaryOverview,
  type MetricOverview,
  type PrimaryOverview,
} from '@/domain/history/metricOverview';
import { METRICS, type Metric } from '@/domain/metrics/metric';

import { loadAthleteResults } from './resultQueries';

export type AthleteOverview = {
  /** Oldest first. */
  results: AthleteResult[];
  primary: PrimaryOverview | null;
  /** The metrics other than that of `primary`. */
  otherMetrics: { metric: Metric; overview: MetricOverview | null }[];
};

export function* loadAthleteOverview(
  database: LocalDatabase,
  athleteId: string,
): Generator<void, AthleteOverview> {
  const results = yield* loadAthleteResults(database, athleteId);
  const primary = buildPrimaryOverview(results);
  const otherMetrics: AthleteOverview['otherMetrics'] = [];
  for (const metric of METRICS.filter(other => other !== primary?.metric)) {
    yield;
    otherMetrics.push({ metric, overview: buildMetricOverview(results, metric) });
  }
  return { results, primary, otherMetrics };
}
