import { useEffect, useState } from 'react';

import { loadEarlierResults, type ResultKey } from '@/application/history/resultQueries';
import { createDeferredQuery } from '@/data/local/deferredQuery';
import type { AthleteResult } from '@/domain/history/athleteResult';
import { runAfterPaint } from '@/hooks/runAfterPaint';
import { useAccount } from '@/hooks/useAccount';

/**
 * An athlete's results in earlier sessions, or undefined while they load. They are read once per
 * `resultKey`, after paint: a subscribed query would read them again whenever a set is stored.
 */
export function useAthleteHistory(resultKey: ResultKey): AthleteResult[] | undefined {
  const { database } = useAccount();
  const [history, setHistory] = useState<{ resultKey: ResultKey; results?: AthleteResult[] }>();

  useEffect(() => {
    const query = createDeferredQuery(database, () => loadEarlierResults(database, resultKey));
    let unsubscribe: (() => void) | undefined;
    const cancelStart = runAfterPaint(() => {
      unsubscribe = query.subscribe(() => {
        unsubscribe?.();
        setHistory({ resultKey, results: query.getResult() });
      });
    });
    return () => {
      cancelStart();
      unsubscribe?.();
    };
  }, [database, resultKey]);

  return history?.resultKey === resultKey ? history.results : undefined;
}
