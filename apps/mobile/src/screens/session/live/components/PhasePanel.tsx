import { StatusView } from '@airmark/ui';
import Pause from 'lucide-react-native/icons/pause';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHeadlineMetric } from '@/features/live-session/jumps/useJumpText';
import { MatLostPanel } from '@/features/live-session/stage/MatLostPanel';
import { ReferenceCard } from '@/features/live-session/stage/ReferenceCard';
import { ResultCard } from '@/features/live-session/stage/ResultCard';
import { BaselineRow } from '@/features/live-session/summary/BaselineRow';
import { SummaryCard } from '@/features/live-session/summary/SummaryCard';
import { TargetBars } from '@/features/live-session/targets/TargetBars';
import { useLiveLayout } from '@/features/live-session/useLiveLayout';
import type { SetView } from '@/features/live-session/useSetView';
import { useLiveSessionState } from '@/hooks/useLiveSessionState';

import type { SetPhase } from '../useSetPhase';

type PhasePanelProps = { view: SetView; phase: SetPhase; showsDetails: boolean };

export const PhasePanel = memo(function PhasePanel({
  view,
  phase,
  showsDetails,
}: PhasePanelProps): ReactElement | null {
  const { t } = useTranslation();
  const { isShort, isSplit } = useLiveLayout();
  const hasPendingFlight = useLiveSessionState(state => state.pendingFlights.length > 0);
  // In a short window the card would push the flight that needs a decision off the screen.
  const showsCard = !(hasPendingFlight && isShort && !isSplit);
  const lastJump = view.jumps.at(-1);

  switch (phase) {
    case 'ready':
      return showsCard ? <ReferenceCard view={view} /> : null;
    case 'result':
      if (!lastJump || !showsDetails) return null;
      return (
        <>
          <TargetBars
            targets={view.targets}
            jump={lastJump}
            headlineMetric={getHeadlineMetric(lastJump, view.protocol)}
          />
          {showsCard && <ResultCard view={view} jump={lastJump} />}
        </>
      );
    case 'summary':
      return (
        <>
          <SummaryCard view={view} showsDetails={showsDetails} />
          {showsDetails && <BaselineRow view={view} />}
        </>
      );
    case 'paused':
      return (
        <StatusView
          icon={Pause}
          isCompact={isShort}
          title={t('live.paused.title')}
          message={t('live.paused.message')}
        />
      );
    case 'matLost':
      return <MatLostPanel jumpCount={view.jumps.length} />;
  }
});
