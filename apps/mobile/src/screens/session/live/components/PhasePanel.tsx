import { StatusView } from '@airmark/ui';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MatLostPanel } from '@/features/live-session/stage/MatLostPanel';
import { ReadyPanel } from '@/features/live-session/stage/ReadyPanel';
import { ReferenceCard } from '@/features/live-session/stage/ReferenceCard';
import { ResultDetails } from '@/features/live-session/stage/ResultDetails';
import { BaselineRow } from '@/features/live-session/summary/BaselineRow';
import { SummaryCard } from '@/features/live-session/summary/SummaryCard';
import { useLiveLayout } from '@/features/live-session/useLiveLayout';
import type { SetView } from '@/features/live-session/useSetView';

import type { SetPhase } from '../useSetPhase';

type PhasePanelProps = { view: SetView; phase: SetPhase };

export function PhasePanel({ view, phase }: PhasePanelProps): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLiveLayout();
  switch (phase.name) {
    case 'ready':
      return (
        <>
          <ReadyPanel protocol={view.protocol} />
          <ReferenceCard view={view} />
        </>
      );
    case 'result':
      return <ResultDetails view={view} jump={phase.jump} />;
    case 'summary':
      return (
        <>
          <SummaryCard view={view} />
          <BaselineRow view={view} />
        </>
      );
    case 'paused':
      return (
        <StatusView
          icon={Pause}
          isCompact={scale === 'compact'}
          title={t('live.paused.title')}
          message={t('live.paused.message')}
        />
      );
    case 'matLost':
      return <MatLostPanel jumpCount={view.jumps.length} />;
  }
}
