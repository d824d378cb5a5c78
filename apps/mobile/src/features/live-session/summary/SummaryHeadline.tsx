import { Measurement, Text } from '@airmark/ui';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMetricValue } from '@/domain/metrics/metric';
import type { SetSummary } from '@/domain/metrics/setSummary';
import type { Jump } from '@/domain/records/records';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import { LiveValue } from '../stage/LiveValue';
import { useLiveLayout } from '../useLiveLayout';

/** The best value's share of the width and font size when the last jump is shown beside it. */
const SHARED_ROW_RATIO = 0.71;

type SummaryHeadlineProps = {
  summary: SetSummary;
  /** The landing that completes a set opens the summary, so its own result is shown here. */
  lastJump: Jump | undefined;
  badges: ReactNode;
  /** Its badge leaves no room for a metric name longer than "RSI". */
  isPersonalBest: boolean;
  width: number;
};

export function SummaryHeadline({
  summary: { metric, best },
  lastJump,
  badges,
  isPersonalBest,
  width,
}: SummaryHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const { formatParts } = useMetricFormat();
  const { maxValueFontSize, statisticSize } = useLiveLayout();
  const sizeRatio = lastJump ? SHARED_ROW_RATIO : 1;
  return (
    <View>
      <View className="min-h-6 flex-row items-center gap-1.5">
        <Text variant="overline" color="muted" maxFontSizeMultiplier={1.4} className="flex-1">
          {isPersonalBest && metric !== 'rsi'
            ? t('live.summary.best')
            : t(`metrics.best.${metric}`)}
        </Text>
        {badges}
      </View>
      <View className="flex-row items-end justify-between">
        <LiveValue
          metric={metric}
          value={best}
          maxFontSize={Math.floor(maxValueFontSize * sizeRatio)}
          maxWidth={width * sizeRatio}
        />
        {lastJump && (
          <View accessible className="items-end gap-1 pb-2">
            <Text variant="overline" color="muted" maxFontSizeMultiplier={1}>
              {t('live.summary.lastJump')}
            </Text>
            <Measurement
              {...formatParts(metric, getMetricValue(lastJump, metric))}
              size={statisticSize}
            />
          </View>
        )}
      </View>
    </View>
  );
}
