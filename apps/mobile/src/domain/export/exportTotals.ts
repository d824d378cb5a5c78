import { isInRange, type TimeRange } from '@/domain/periods/period';

/** What one session contributes to an export. */
export type SessionCounts = { startedAtMs: number; jumpCount: number; athleteIds: Set<string> };

export type ExportTotals = {
  jumpCount: number;
  athleteCount: number;
  sessionCount: number;
  /** From the start of the first session to the start of the last. */
  sessionRange: TimeRange;
};

/** Adds up the `sessions` (oldest first) within `range`. Returns null if there is none. */
export function sumExportTotals(
  sessions: readonly SessionCounts[],
  range: TimeRange | null,
): ExportTotals | null {
  const includedSessions = sessions.filter(session => isInRange(session.startedAtMs, range));
  const firstSession = includedSessions[0];
  const lastSession = includedSessions.at(-1);
  if (firstSession === undefined || lastSession === undefined) return null;
  return {
    jumpCount: includedSessions.reduce((sum, session) => sum + session.jumpCount, 0),
    athleteCount: new Set(includedSessions.flatMap(session => [...session.athleteIds])).size,
    sessionCount: includedSessions.length,
    sessionRange: { startMs: firstSession.startedAtMs, endMs: lastSession.startedAtMs },
  };
}
