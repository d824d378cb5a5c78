import { useCallback, useState } from 'react';

import type { ExportSource, SourceRecords } from '@/application/export/exportSource';
import { loadSessionCsvs } from '@/application/export/loadSessionCsvs';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { LONG_SLICE_MS } from '@/data/local/runInSlices';
import { buildExportFileName } from '@/domain/export/exportFileName';
import { sumExportTotals, type ExportTotals, type SessionCsv } from '@/domain/export/sessionCsv';
import { isInRange, type TimeRange } from '@/domain/periods/period';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import { useDeferredQuery } from '@/hooks/useDeferredQuery';

/** Limits how often the progress re-renders the screen. */
const PROGRESS_STEP_COUNT = 20;

export type ExportPreview =
  | { status: 'noSource' | 'noJumps' | 'noJumpsInRange' }
  | { status: 'loading'; fraction: number }
  | { status: 'ready'; totals: ExportTotals; fileName: string; sessions: SessionCsv[] };

type Progress = { source?: ExportSource; fraction: number };

function useSessionCsvs(source: ExportSource | undefined): {
  sessionCsvs: SessionCsv[] | undefined;
  fraction: number;
} {
  const [progress, setProgress] = useState<Progress>({ fraction: 0 });
  const query = useCallback(
    (database: LocalDatabase) =>
      loadSessionCsvs(database, source, exactFraction => {
        const fraction = Math.floor(exactFraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
        setProgress(previous => (previous.fraction === fraction ? previous : { source, fraction }));
      }),
    [source],
  );
  return {
    sessionCsvs: useDeferredQuery(query, LONG_SLICE_MS),
    fraction: progress.source === source ? progress.fraction : 0,
  };
}

export function useExportPreview(
  source: ExportSource | undefined,
  records: SourceRecords | undefined,
  range: TimeRange | null,
): ExportPreview {
  const { sessionCsvs, fraction } = useSessionCsvs(source);
  if (records === undefined) return { status: 'noSource' };
  if (sessionCsvs === undefined) return { status: 'loading', fraction };
  if (sessionCsvs.length === 0) return { status: 'noJumps' };

  const sessions = sessionCsvs.filter(session => isInRange(session.startedAtMs, range));
  const totals = sumExportTotals(sessions);
  if (totals === null) return { status: 'noJumpsInRange' };
  const subjectName = records.athlete ? formatAthleteName(records.athlete) : records.roster.name;
  const fileName = buildExportFileName(subjectName, totals.sessionRange);
  return { status: 'ready', totals, fileName, sessions };
}
