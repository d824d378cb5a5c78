import { useCallback } from 'react';

import type { LocalDatabase } from '@/data/local/localDatabase';
import type { Session } from '@/domain/records/records';

import { useLiveSessionState } from './useLiveSessionState';
import { useLocalQuery } from './useLocalQuery';

/** The session that is open on this phone, whether it is running or paused. */
export function useOpenSession(): Session | undefined {
  const sessionId = useLiveSessionState(state => state.sessionId);
  return useLocalQuery(
    useCallback(
      (database: LocalDatabase) =>
        sessionId === null ? undefined : database.sessions.get(sessionId),
      [sessionId],
    ),
  );
}
