import { listVisibleJumps } from '@/domain/metrics/countedJumps';

import type { AthleteResult } from './athleteResult';

/** `jumpCount` includes excluded jumps, so it equals the number of rows in an export. */
export type ResultTotals = { athleteCount: number; jumpCount: number };

export function computeTotals(results: readonly AthleteResult[]): ResultTotals {
  return {
    athleteCount: new Set(results.map(result => result.athleteId)).size,
    jumpCount: results.flatMap(result => result.sets).flatMap(listVisibleJumps).length,
  };
}
