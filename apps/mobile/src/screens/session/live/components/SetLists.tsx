import { Button } from '@airmark/ui';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JumpList } from '@/features/live-session/jumps/JumpList';
import { RankingPanel } from '@/features/live-session/queue/RankingPanel';
import { useLiveLayout } from '@/features/live-session/useLiveLayout';
import type { SetView } from '@/features/live-session/useSetView';

import type { OpenOverlay } from '../Overlay';
import type { SetPhase } from '../useSetPhase';

type SetListsProps = { view: SetView; phase: SetPhase; openOverlay: OpenOverlay };

export function SetLists({ view, phase, openOverlay }: SetListsProps): ReactElement {
  const { t } = useTranslation();
  const { scale, isSplit } = useLiveLayout();
  const isTablet = scale === 'large';
  const runningTitle = isTablet ? t('live.thisSet') : undefined;
  return (
    <>
      <JumpList
        view={view}
        title={phase.name === 'summary' ? t('live.jumps.title') : runningTitle}
      />
      {(isTablet || isSplit) && <RankingPanel currentSet={view.currentSet} />}
      {(phase.name === 'ready' || phase.name === 'result') && (
        <Button
          variant="plain"
          size="small"
          icon={Target}
          label={t(
            view.targets.length > 0 ? 'live.controls.changeTargets' : 'live.controls.setTarget',
          )}
          onPress={() => openOverlay('targets')}
          className="self-center"
        />
      )}
    </>
  );
}
