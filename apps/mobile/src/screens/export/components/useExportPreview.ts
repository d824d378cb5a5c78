import { useCallback } from 'react';

import { countExportedJumps } from '@/application/export/countExportedJumps';
import type { ExportSource, SourceRecords } from '@/application/export/exportSource';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { buildExportFileName } from '@/domain/export/exportFileName';
import { sumExportTotals, type ExportTotals } from '@/domain/export/exportTotals';
import type { TimeRange } from '@/domain/periods/period';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import { useDeferredQuery } from '@/hooks/useDeferredQuery';

import type { ExportRequest } from './useCsvExport';

export type ExportPreview =
  | { status: 'noSource' | 'counting' | 'noJumps' | 'noJumpsInRange' }
  | { status: 'ready'; totals: ExportTotals; request: ExportRequest };

export function useExportPreview(
  source: ExportSource | undefined,
  records: SourceRecords | undefined,
  range: TimeRange | null,
): ExportPreview {
  const sessionCounts = useDeferredQuery(
    useCallback((database: LocalDatabase) => countExportedJumps(database, source), [source]),
  );
  if (source === undefined || records === undefined) return { status: 'noSource' };
  if (sessionCounts === undefined) return { status: 'counting' };
  if (sessionCounts.length === 0) return { status: 'noJumps' };

  const totals = sumExportTotals(sessionCounts, range);
  if (totals === null) return { status: 'noJumpsInRange' };
  const subjectName = records.athlete ? formatAthleteName(records.athlete) : records.roster.name;
  const fileName = buildExportFileName(subjectName, totals.sessionRange);
  return {
    status: 'ready',
    totals,
    request: { source, range, fileName, rowCount: totals.jumpCount },
  };
}
