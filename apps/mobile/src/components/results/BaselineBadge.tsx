import { Badge } from '@airmark/ui';
import type { TFunction } from 'i18next';
import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BaselineComparison } from '@/domain/history/baseline';

const APPEARANCE_BY_STATUS = {
  better: { tone: 'success', icon: TrendingUp },
  typical: { tone: 'neutral', icon: Equal },
  worse: { tone: 'warning', icon: TrendingDown },
  insufficientHistory: { tone: 'neutral', icon: undefined },
} as const;

export function formatBaselineStatus(t: TFunction, baseline: BaselineComparison): string {
  if (baseline.status === 'insufficientHistory') {
    return t('history.baseline.missingBadge', { count: baseline.missingSessionCount });
  }
  return baseline.metric === 'ground'
    ? t(`history.baseline.ground.${baseline.status}`)
    : t(`history.baseline.${baseline.status}`);
}

type BaselineBadgeProps = { baseline: BaselineComparison };

export function BaselineBadge({ baseline }: BaselineBadgeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge {...APPEARANCE_BY_STATUS[baseline.status]} label={formatBaselineStatus(t, baseline)} />
  );
}
