import { useCallback } from 'react';

import { listQueue } from '@/application/session/queueOperations';
import type { LocalDatabase } from '@/data/local/localDatabase';
import type { Athlete } from '@/domain/records/records';
import { useLocalQuery } from '@/hooks/useLocalQuery';

export function useQueue(sessionId: string): Athlete[] {
  return useLocalQuery(
    useCallback((database: LocalDatabase) => listQueue(database, sessionId), [sessionId]),
  );
}
