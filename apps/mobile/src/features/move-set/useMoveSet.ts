import { showToast } from '@airmark/ui';
import { useTranslation } from 'react-i18next';

import type { Athlete, JumpSet } from '@/domain/records/records';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import { useAccount } from '@/hooks/useAccount';
import { useSave, useSaveOnce } from '@/hooks/useSave';

/** Returns a function that moves `set` to an athlete, once, and offers to undo the move. */
export function useMoveSet(set: JumpSet, onMoved: () => void): (athlete: Athlete) => void {
  const { t } = useTranslation();
  const { database } = useAccount();
  const save = useSave();
  const saveOnce = useSaveOnce();

  function undoMove(): void {
    save(() => database.sets.update(set.id, { athleteId: set.athleteId }));
  }

  return athlete => {
    if (!saveOnce(() => database.sets.update(set.id, { athleteId: athlete.id }))) return;
    showToast({
      id: 'setMoved',
      message: t('history.moveSet.moved', { name: formatAthleteName(athlete) }),
      action: { label: t('common.undo'), onPress: undoMove },
    });
    onMoved();
  };
}
