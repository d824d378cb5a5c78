import { StatusView } from '@airmark/ui';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isJumpExcluded } from '@/domain/metrics/countedJumps';

import { useLiveLayout } from '../useLiveLayout';
import type { SetView } from '../useSetView';

type EmptyReason = 'jumpsDeleted' | 'firstJumpExcluded' | 'groundTimeMissing';

function getEmptyReason({ jumps, protocol }: SetView): EmptyReason {
  if (jumps.length === 0) return 'jumpsDeleted';
  if (jumps.every(jump => isJumpExcluded(jump, protocol))) return 'firstJumpExcluded';
  return 'groundTimeMissing';
}

type EmptySummaryProps = { view: SetView };

/** Says why a complete set has no value of its primary metric. */
export function EmptySummary({ view }: EmptySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useLiveLayout();
  return (
    <StatusView
      isCompact={isShort}
      tone="neutral"
      icon={CircleDashed}
      title={t('live.summary.emptyTitle')}
      message={t('live.summary.emptyMessage', {
        reason: t(`live.summary.emptyReasons.${getEmptyReason(view)}`),
      })}
    />
  );
}
