import { useCallback } from 'react';

import { loadProtocolResults } from '@/application/session/loadProtocolResults';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { getSettings } from '@/data/local/settings';
import { rankResults, type RankedResult } from '@/domain/history/ranking';
import { getPrimaryMetric } from '@/domain/protocols/protocol';
import { useDeferredQuery } from '@/hooks/useDeferredQuery';
import type { CurrentSet } from '@/stores/liveSessionStore';

export type Standings = {
  /** Includes athletes whose jumps have no value to rank. */
  testedIds: ReadonlySet<string>;
  /** Best first. */
  ranking: RankedResult[];
};

/** The session's results under the current protocol. Undefined while loading. */
export function useStandings({ sessionId, protocol }: CurrentSet): Standings | undefined {
  const protocolId = protocol.id;
  const metric = getPrimaryMetric(protocol);
  return useDeferredQuery(
    useCallback(
      function* (database: LocalDatabase) {
        const results = yield* loadProtocolResults(database, sessionId, protocolId);
        return {
          testedIds: new Set(results.map(result => result.athleteId)),
          ranking: rankResults(results, metric, getSettings(database).units),
        };
      },
      [sessionId, protocolId, metric],
    ),
  );
}
