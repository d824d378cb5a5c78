import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countAthleteJumps } from '@/application/rosters/jumpCounts';
import { TypedDeleteDialog } from '@/components/rosters/TypedDeleteDialog';
import type { LocalDatabase } from '@/data/local/localDatabase';
import type { Athlete } from '@/domain/records/records';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import { useAccount } from '@/hooks/useAccount';
import { useDeferredQuery } from '@/hooks/useDeferredQuery';
import { useOpenSession } from '@/hooks/useOpenSession';

type DeleteAthleteDialogProps = { athlete: Athlete; onClose: () => void; onDeleted?: () => void };

export function DeleteAthleteDialog({
  athlete,
  onClose,
  onDeleted,
}: DeleteAthleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const { athletes } = useAccount().database;
  const openSession = useOpenSession();
  const jumpCount = useDeferredQuery(
    useCallback((database: LocalDatabase) => countAthleteJumps(database, athlete.id), [athlete.id]),
  );

  return (
    <TypedDeleteDialog
      recordType="athlete"
      name={formatAthleteName(athlete)}
      message={
        jumpCount === undefined
          ? undefined
          : t('rosters.deletion.athlete.message', { count: jumpCount })
      }
      isInOpenSession={openSession?.athleteIds.includes(athlete.id) ?? false}
      onDelete={() => {
        athletes.delete(athlete.id);
        onDeleted?.();
      }}
      onClose={onClose}
    />
  );
}
