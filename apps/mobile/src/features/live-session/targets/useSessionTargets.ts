import { useCallback } from 'react';

import type { LocalDatabase } from '@/data/local/localDatabase';
import type { Target } from '@/domain/records/records';
import { useLocalQuery } from '@/hooks/useLocalQuery';

export function useSessionTargets(sessionId: string): Target[] {
  return useLocalQuery(
    useCallback(
      (database: LocalDatabase) => database.targets.listBy('sessionId', sessionId),
      [sessionId],
    ),
  );
}
