import { useEffect, useRef, useState } from 'react';

import type { ExportSource } from '@/application/export/exportSource';
import { writeCsv } from '@/application/export/writeCsv';
import type { TimeRange } from '@/domain/periods/period';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';

type ExportStep = 'write' | 'share';

type ExportState =
  | { status: 'idle' | 'sharing' }
  | { status: 'writing'; writtenRowCount: number; rowCount: number }
  | { status: 'failed'; step: ExportStep };

export type ExportRequest = {
  source: ExportSource;
  range: TimeRange | null;
  fileName: string;
  rowCount: number;
};

type CsvExport = { state: ExportState; shareCsv: (request: ExportRequest) => Promise<void> };

/** Runs one export at a time. Leaving the screen cancels it. */
export function useCsvExport(): CsvExport {
  const { database } = useAccount();
  const { csvSharing } = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function shareCsv({ source, range, fileName, rowCount }: ExportRequest): Promise<void> {
    if (abortControllerRef.current !== null) return;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const reportProgress = (writtenRowCount: number): void =>
      setState({ status: 'writing', writtenRowCount, rowCount });
    let step: ExportStep = 'write';
    try {
      reportProgress(0);
      const file = csvSharing.createFile(fileName);
      await writeCsv({ database, source, range, file, signal, onProgress: reportProgress });
      step = 'share';
      setState({ status: 'sharing' });
      await file.openShareSheet();
      setState({ status: 'idle' });
    } catch {
      setState({ status: 'failed', step });
    }
    abortControllerRef.current = null;
  }

  return { state, shareCsv };
}
