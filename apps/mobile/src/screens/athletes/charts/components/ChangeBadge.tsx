import { Badge } from '@airmark/ui';
import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { computeChange, type ChartSeries } from '@/domain/charts/chartSeries';
import { computeImprovement } from '@/domain/metrics/metric';
import { useMetricFormat } from '@/hooks/useMetricFormat';

type ChangeBadgeProps = { series: ChartSeries };

/** The change from the first point to the last. */
export function ChangeBadge({ series }: ChangeBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { units, formatText } = useMetricFormat();
  const change = computeChange(series, units);
  if (change === 0) return <Badge icon={Equal} label={t('charts.noChange')} />;

  const changeText = `${change > 0 ? '+' : '−'}${formatText(series.metric, Math.abs(change))}`;
  return (
    <Badge
      tone={computeImprovement(series.metric, change, 0) > 0 ? 'success' : 'warning'}
      icon={change > 0 ? TrendingUp : TrendingDown}
      label={changeText}
    />
  );
}
