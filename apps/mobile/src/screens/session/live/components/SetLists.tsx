import { Button } from '@airmark/ui';
import Target from 'lucide-react-native/icons/target';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HideableView } from '@/features/live-session/HideableView';
import { JumpList } from '@/features/live-session/jumps/JumpList';
import { RankingPanel } from '@/features/live-session/queue/RankingPanel';
import { useLiveLayout } from '@/features/live-session/useLiveLayout';
import type { SetView } from '@/features/live-session/useSetView';

import type { OpenOverlay } from '../Overlay';
import type { SetPhase } from '../useSetPhase';

type TargetsButtonProps = { hasTargets: boolean; openOverlay: OpenOverlay };

const TargetsButton = memo(function TargetsButton({
  hasTargets,
  openOverlay,
}: TargetsButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="plain"
      size="small"
      icon={Target}
      label={t(hasTargets ? 'live.controls.changeTargets' : 'live.controls.setTarget')}
      onPress={() => openOverlay('targets')}
    />
  );
});

type SetListsProps = { view: SetView; phase: SetPhase; openOverlay: OpenOverlay };

export const SetLists = memo(function SetLists({
  view,
  phase,
  openOverlay,
}: SetListsProps): ReactElement {
  const { t } = useTranslation();
  const { scale, isSplit } = useLiveLayout();
  const isTablet = scale === 'large';
  const runningTitle = isTablet ? t('live.thisSet') : undefined;
  return (
    <>
      <JumpList
        view={view}
        isSetComplete={phase === 'summary'}
        title={phase === 'summary' ? t('live.jumps.title') : runningTitle}
      />
      {(isTablet || isSplit) && <RankingPanel currentSet={view.currentSet} />}
      <HideableView isVisible={phase === 'ready' || phase === 'result'} className="items-center">
        <TargetsButton hasTargets={view.targets.length > 0} openOverlay={openOverlay} />
      </HideableView>
    </>
  );
});
