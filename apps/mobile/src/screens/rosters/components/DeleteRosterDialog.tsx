import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countRosterJumps } from '@/application/rosters/jumpCounts';
import type { RosterSummary } from '@/application/rosters/rosterQueries';
import { TypedDeleteDialog } from '@/components/rosters/TypedDeleteDialog';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { LONG_SLICE_MS } from '@/data/local/runInSlices';
import { useAccount } from '@/hooks/useAccount';
import { useDeferredQuery } from '@/hooks/useDeferredQuery';
import { useOpenSession } from '@/hooks/useOpenSession';

type DeleteRosterDialogProps = RosterSummary & { onClose: () => void; onDeleted?: () => void };

export function DeleteRosterDialog({
  roster,
  athleteCount,
  onClose,
  onDeleted,
}: DeleteRosterDialogProps): ReactElement {
  const { t } = useTranslation();
  const { rosters } = useAccount().database;
  const openSession = useOpenSession();
  const jumpCount = useDeferredQuery(
    useCallback((database: LocalDatabase) => countRosterJumps(database, roster.id), [roster.id]),
    LONG_SLICE_MS,
  );
  const message =
    jumpCount === undefined
      ? undefined
      : t('rosters.deletion.roster.message', {
          athletes: t('common.athleteCount', { count: athleteCount }),
          jumps: t('common.jumpCount', { count: jumpCount }),
        });

  return (
    <TypedDeleteDialog
      recordType="roster"
      name={roster.name}
      message={message}
      isInOpenSession={openSession?.rosterId === roster.id}
      onDelete={() => {
        rosters.delete(roster.id);
        onDeleted?.();
      }}
      onClose={onClose}
    />
  );
}
