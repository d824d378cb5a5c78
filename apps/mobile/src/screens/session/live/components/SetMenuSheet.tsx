import { ActionSheet, type SheetAction } from '@airmark/ui';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Repeat from 'lucide-react-native/icons/repeat';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { startNextSet } from '@/application/session/setLifecycle';
import type { SetView } from '@/features/live-session/useSetView';
import { useAccount } from '@/hooks/useAccount';
import { useSaveOnce } from '@/hooks/useSave';

import type { OpenOverlay } from '../Overlay';

type SetMenuSheetProps = { view: SetView; openOverlay: OpenOverlay; onClose: () => void };

export function SetMenuSheet({ view, openOverlay, onClose }: SetMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const { liveSession } = useAccount();
  const saveOnce = useSaveOnce();
  const moveAction: SheetAction = {
    label: t('live.summary.moveSet'),
    icon: ArrowRightLeft,
    onPress: () => openOverlay('moveSet'),
  };
  return (
    <ActionSheet
      title={t('live.thisSet')}
      subtitle={view.protocol.name}
      actions={[
        {
          label: t('live.summary.anotherSet'),
          description: t('live.summary.anotherSetHint'),
          icon: Repeat,
          onPress: () => saveOnce(() => startNextSet(liveSession)),
        },
        ...(view.recordedSet ? [moveAction] : []),
        {
          label: t('live.controls.changeTargets'),
          icon: Target,
          onPress: () => openOverlay('targets'),
        },
      ]}
      onClose={onClose}
    />
  );
}
