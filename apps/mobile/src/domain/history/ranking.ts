import { computeImprovement, type Metric } from '@/domain/metrics/metric';
import { roundForDisplay, type LengthUnit } from '@/domain/metrics/units';

import { summarizeResults, type AthleteResult } from './athleteResult';

export type RankedResult = AthleteResult & { rank: number; best: number };

/**
 * Ranks results by their best value of `metric`, and omits those without one. Values that are
 * displayed alike share a rank, and the next rank is skipped: 1, 2, 2, 4.
 */
export function rankResults(
  results: readonly AthleteResult[],
  metric: Metric,
  units: LengthUnit,
): RankedResult[] {
  const sortedResults = results
    .flatMap(result => {
      const summary = summarizeResults([result], metric);
      return summary ? [{ ...result, best: summary.best }] : [];
    })
    .sort((left, right) => computeImprovement(metric, right.best, left.best));
  const displayedValues = sortedResults.map(({ best }) => roundForDisplay(metric, best, units));
  let rank = 0;
  return sortedResults.map((result, index) => {
    if (displayedValues[index] !== displayedValues[index - 1]) rank = index + 1;
    return { ...result, rank };
  });
}
