import { useCallback } from 'react';

import { findNextAthlete } from '@/application/session/queueOperations';
import type { LocalDatabase } from '@/data/local/localDatabase';
import type { Athlete } from '@/domain/records/records';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { CurrentSet } from '@/stores/liveSessionStore';

export function useNextAthlete(currentSet: CurrentSet): Athlete | undefined {
  return useLocalQuery(
    useCallback((database: LocalDatabase) => findNextAthlete(database, currentSet), [currentSet]),
  );
}
