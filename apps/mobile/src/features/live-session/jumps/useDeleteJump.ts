import { showToast } from '@airmark/ui';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { restoreJump } from '@/application/session/jumpOperations';
import type { Jump } from '@/domain/records/records';
import { useAccount } from '@/hooks/useAccount';
import { useSave } from '@/hooks/useSave';
import { useServices } from '@/hooks/useServices';

const UNDO_DURATION_MS = 5000;

type Deletion = { jump: Jump; deletedAtMs: number };

/** Returns a function that deletes a jump and offers Undo for all deletions of the last 5 s. */
export function useDeleteJump(): (jump: Jump) => void {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { database, liveSession } = useAccount();
  const save = useSave();
  const deletionsRef = useRef<Deletion[]>([]);

  return useCallback(
    jump => {
      if (!save(() => database.jumps.delete(jump.id))) return;
      const nowMs = clock.now();
      const recentDeletions = deletionsRef.current.filter(
        ({ deletedAtMs }) => nowMs - deletedAtMs < UNDO_DURATION_MS,
      );
      deletionsRef.current = [...recentDeletions, { jump, deletedAtMs: nowMs }];

      function undoDeletions(): void {
        save(() =>
          deletionsRef.current.forEach(deletion => restoreJump(liveSession, deletion.jump)),
        );
        deletionsRef.current = [];
      }

      showToast({
        id: 'jumpDeleted',
        message: t('live.jumps.deleted', { count: deletionsRef.current.length }),
        durationMs: UNDO_DURATION_MS,
        action: { label: t('common.undo'), onPress: undoDeletions },
      });
    },
    [clock, database, liveSession, save, t],
  );
}
