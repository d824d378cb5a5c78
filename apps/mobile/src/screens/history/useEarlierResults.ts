import { useCallback } from 'react';

import { loadEarlierResults, type ResultKey } from '@/application/history/resultQueries';
import type { LocalDatabase } from '@/data/local/localDatabase';
import type { AthleteResult } from '@/domain/history/athleteResult';
import { useDeferredQuery } from '@/hooks/useDeferredQuery';

/** An athlete's results under a protocol before a session, oldest first. Undefined while loading. */
export function useEarlierResults({
  sessionId,
  athleteId,
  protocolId,
}: ResultKey): AthleteResult[] | undefined {
  return useDeferredQuery(
    useCallback(
      (database: LocalDatabase) =>
        loadEarlierResults(database, { sessionId, athleteId, protocolId }),
      [sessionId, athleteId, protocolId],
    ),
  );
}
