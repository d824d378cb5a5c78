import { useEffect, useRef, useState } from 'react';

import { writeCsv } from '@/application/export/writeCsv';
import type { SessionCsv } from '@/domain/export/sessionCsv';
import { useServices } from '@/hooks/useServices';

type ExportStep = 'write' | 'share';

type ExportState = { status: 'idle' | 'running' } | { status: 'failed'; step: ExportStep };

type CsvExport = {
  state: ExportState;
  shareCsv: (fileName: string, sessions: readonly SessionCsv[]) => Promise<void>;
};

/** Runs one export at a time. Leaving the screen cancels it. */
export function useCsvExport(): CsvExport {
  const { csvSharing } = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function shareCsv(fileName: string, sessions: readonly SessionCsv[]): Promise<void> {
    if (abortControllerRef.current !== null) return;
    abortControllerRef.current = new AbortController();
    setState({ status: 'running' });
    let step: ExportStep = 'write';
    try {
      const file = csvSharing.createFile(fileName);
      await writeCsv(file, sessions, abortControllerRef.current.signal);
      step = 'share';
      await file.openShareSheet();
      setState({ status: 'idle' });
    } catch {
      setState({ status: 'failed', step });
    }
    abortControllerRef.current = null;
  }

  return { state, shareCsv };
}
