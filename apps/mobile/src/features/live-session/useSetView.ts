import { useCallback, useMemo } from 'react';

import { getAthleteResult } from '@/application/history/resultQueries';
import { getSetOwnerId } from '@/application/session/setLifecycle';
import type { LocalDatabase } from '@/data/local/localDatabase';
import type { AthleteResult } from '@/domain/history/athleteResult';
import { findPersonalBest, type PersonalBest } from '@/domain/history/personalBest';
import type { RecordedSet } from '@/domain/metrics/countedJumps';
import type { Protocol } from '@/domain/protocols/protocol';
import type { Athlete, Jump } from '@/domain/records/records';
import { resolveTargets, type TargetRule } from '@/domain/targets/targets';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useMetricFormat } from '@/hooks/useMetricFormat';
import type { CurrentSet } from '@/stores/liveSessionStore';

import { useSessionTargets } from './targets/useSessionTargets';
import { useAthleteHistory } from './useAthleteHistory';

/** Everything stored that the screen shows about the current set. */
export type SetView = {
  currentSet: CurrentSet;
  protocol: Protocol;
  /** The set's owner. After a move, it differs from `currentSet.athleteId`. */
  athlete: Athlete | undefined;
  /** Undefined while the set has no jumps. */
  recordedSet: RecordedSet | undefined;
  jumps: readonly Jump[];
  targets: TargetRule[];
  /** All of the athlete's sets under this protocol in this session. */
  result: AthleteResult | undefined;
  /** Undefined while loading. */
  earlierResults: AthleteResult[] | undefined;
  /** Null unless one of `jumps` is the personal best. */
  personalBest: PersonalBest | null;
};

function getSetOwner(database: LocalDatabase, currentSet: CurrentSet): Athlete | undefined {
  return database.athletes.get(getSetOwnerId(database, currentSet));
}

export function useSetView(currentSet: CurrentSet): SetView {
  const { sessionId, protocol } = currentSet;
  const { units } = useMetricFormat();
  const athlete = useLocalQuery(
    useCallback((database: LocalDatabase) => getSetOwner(database, currentSet), [currentSet]),
  );
  const athleteId = athlete?.id ?? currentSet.athleteId;
  const protocolId = protocol.id;
  const resultKey = useMemo(
    () => ({ sessionId, athleteId, protocolId }),
    [sessionId, athleteId, protocolId],
  );
  const result = useLocalQuery(
    useCallback((database: LocalDatabase) => getAthleteResult(database, resultKey), [resultKey]),
  );
  const earlierResults = useAthleteHistory(resultKey);
  const sessionTargets = useSessionTargets(sessionId);

  return useMemo(() => {
    const targets = resolveTargets(sessionTargets, athleteId);
    const recordedSet = result?.sets.find(({ id }) => id === currentSet.id);
    const jumps = recordedSet?.jumps ?? [];
    const sessionBest =
      result && earlierResults ? findPersonalBest(result, earlierResults, units) : null;
    const personalBest = jumps.some(({ id }) => id === sessionBest?.jumpId) ? sessionBest : null;
    return {
      currentSet,
      protocol,
      athlete,
      recordedSet,
      jumps,
      targets,
      result,
      earlierResults,
      personalBest,
    };
  }, [currentSet, protocol, athlete, athleteId, sessionTargets, result, earlierResults, units]);
}
