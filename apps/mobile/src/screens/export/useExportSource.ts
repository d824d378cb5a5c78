import { useCallback, useMemo, useState } from 'react';

import {
  getSourceRecords,
  type ExportScope,
  type ExportSource,
  type SourceRecords,
} from '@/application/export/exportSource';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { useAccount } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalQuery';

export type SourceSelection = {
  scope: ExportScope;
  /** Undefined until a record is chosen for `scope`. */
  source: ExportSource | undefined;
  /** Also undefined if that record is deleted. */
  records: SourceRecords | undefined;
  selectScope: (scope: ExportScope) => void;
  selectId: (id: string) => void;
};

/** Remembers one choice per scope. The roster starts as that of `initialSource`. */
export function useExportSource(initialSource: ExportSource): SourceSelection {
  const { database } = useAccount();
  const [scope, selectScope] = useState(initialSource.scope);
  const [idsByScope, setIdsByScope] = useState<Partial<Record<ExportScope, string>>>(() => ({
    roster: getSourceRecords(database, initialSource)?.roster.id,
    [initialSource.scope]: initialSource.id,
  }));
  const id = idsByScope[scope];
  const source = useMemo(() => (id === undefined ? undefined : { scope, id }), [scope, id]);
  const records = useLocalQuery(
    useCallback(
      (database: LocalDatabase) => source && getSourceRecords(database, source),
      [source],
    ),
  );

  return {
    scope,
    source,
    records,
    selectScope,
    selectId: selectedId => setIdsByScope({ ...idsByScope, [scope]: selectedId }),
  };
}
