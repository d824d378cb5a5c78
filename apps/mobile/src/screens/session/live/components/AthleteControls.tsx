import { Button, showToast } from '@airmark/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectNextAthlete, selectPreviousAthlete } from '@/application/session/queueOperations';
import { redoSet, undoRedoSet } from '@/application/session/setOperations';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import { useNextAthlete } from '@/features/live-session/queue/useNextAthlete';
import { useLiveLayout } from '@/features/live-session/useLiveLayout';
import { useAccount } from '@/hooks/useAccount';
import { useMatState } from '@/hooks/useMatState';
import { useSave } from '@/hooks/useSave';
import type { CurrentSet } from '@/stores/liveSessionStore';
import { isConnectionPending } from '@/stores/matStore';

import type { SetPhase } from '../useSetPhase';

type AthleteControlsProps = {
  currentSet: CurrentSet;
  ownerId: string | undefined;
  phase: SetPhase;
  hasJumps: boolean;
};

export const AthleteControls = memo(function AthleteControls({
  currentSet,
  ownerId,
  phase,
  hasJumps,
}: AthleteControlsProps): ReactElement {
  const { t } = useTranslation();
  const { liveSession } = useAccount();
  const { isNarrow } = useLiveLayout();
  const save = useSave();
  const nextAthlete = useNextAthlete(currentSet);
  const isMatConnecting = useMatState(state => isConnectionPending(state.status));
  // Resume or Reconnect is then the screen's primary button.
  const isBlocked = phase === 'paused' || (phase === 'matLost' && !isMatConnecting);
  const isSetComplete = phase === 'summary';
  // Rapid taps past athletes who have not jumped are deliberate, unlike those that close a set.
  const isCycling = !hasJumps && !isSetComplete;

  function redoWithUndo(): void {
    const discardedSet = redoSet(liveSession);
    if (!discardedSet) return;
    showToast({
      id: 'setDiscarded',
      message: t('live.summary.discarded'),
      action: {
        label: t('common.undo'),
        onPress: () => save(() => undoRedoSet(liveSession, discardedSet)),
      },
    });
  }

  return (
    <View className="flex-row items-center gap-2">
      {isSetComplete ? (
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : RotateCcw}
          label={t('live.controls.redo')}
          onPress={() => save(redoWithUndo)}
        />
      ) : (
        <Button
          variant="secondary"
          isIconOnly
          icon={ChevronLeft}
          label={t('live.controls.previous')}
          isRepeatable={isCycling}
          onPress={() => save(() => selectPreviousAthlete(liveSession))}
        />
      )}
      <Button
        variant={isBlocked ? 'secondary' : 'primary'}
        className="flex-1 px-3"
        trailingIcon={isNarrow ? undefined : ChevronRight}
        label={
          nextAthlete && nextAthlete.id !== ownerId
            ? t('live.controls.next', { name: formatAthleteName(nextAthlete) })
            : t('live.controls.nextSet')
        }
        isRepeatable={isCycling}
        onPress={() => save(() => selectNextAthlete(liveSession))}
      />
    </View>
  );
});
