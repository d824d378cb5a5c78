import type { TimeRange } from '@/domain/periods/period';

/** What one session contributes to an export. */
export type SessionCsv = {
  startedAtMs: number;
  /** One terminated line per jump. */
  text: string;
  jumpCount: number;
  athleteIds: ReadonlySet<string>;
};

export type ExportTotals = {
  jumpCount: number;
  athleteCount: number;
  sessionCount: number;
  /** From the start of the first session to the start of the last. */
  sessionRange: TimeRange;
};

/** Adds up `sessions` (oldest first). Returns null if there is none. */
export function sumExportTotals(sessions: readonly SessionCsv[]): ExportTotals | null {
  const firstSession = sessions[0];
  const lastSession = sessions.at(-1);
  if (firstSession === undefined || lastSession === undefined) return null;
  return {
    jumpCount: sessions.reduce((sum, session) => sum + session.jumpCount, 0),
    athleteCount: new Set(sessions.flatMap(session => [...session.athleteIds])).size,
    sessionCount: sessions.length,
    sessionRange: { startMs: firstSession.startedAtMs, endMs: lastSession.startedAtMs },
  };
}
