import type { LocalDatabase } from '@/data/local/localDatabase';
import type { SessionCounts } from '@/domain/export/exportTotals';
import { listVisibleJumps } from '@/domain/metrics/countedJumps';

import type { ExportSource } from './exportSource';
import { readExportedSets } from './readExportedSets';

/** Counts each session of `source`, oldest first, so that a change of dates needs no new read. */
export function* countExportedJumps(
  database: LocalDatabase,
  source: ExportSource | undefined,
): Generator<void, SessionCounts[]> {
  if (source === undefined) return [];
  const countsBySessionId = new Map<string, SessionCounts>();
  for (const { set, sessionStartedAtMs } of readExportedSets(database, source, null)) {
    yield;
    const jumpCount = listVisibleJumps(set).length;
    if (jumpCount === 0) continue;
    const counts = countsBySessionId.get(set.sessionId) ?? {
      startedAtMs: sessionStartedAtMs,
      jumpCount: 0,
      athleteIds: new Set(),
    };
    counts.jumpCount += jumpCount;
    counts.athleteIds.add(set.athleteId);
    countsBySessionId.set(set.sessionId, counts);
  }
  return [...countsBySessionId.values()];
}
