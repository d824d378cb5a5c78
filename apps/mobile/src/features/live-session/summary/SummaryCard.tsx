import { Card, Measurement, StatisticRow, StatusView, Text } from '@airmark/ui';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PersonalBestBadge, ShortPersonalBestBadge } from '@/components/results/PersonalBestBadge';
import { SetStatistics } from '@/components/results/SetStatistics';
import { listCountedJumps } from '@/domain/metrics/countedJumps';
import { getMetricValue, type Metric } from '@/domain/metrics/metric';
import { summarizeSet } from '@/domain/metrics/setSummary';
import type { Jump } from '@/domain/records/records';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import { JumpBars } from '../jumps/JumpBars';
import { JumpStatistics } from '../jumps/JumpStatistics';
import { LiveValue } from '../stage/LiveValue';
import { TargetBars } from '../targets/TargetBars';
import { useLiveLayout } from '../useLiveLayout';
import type { SetView } from '../useSetView';
import { RankBadge } from './RankBadge';

const CARD_PADDING = 18;
const VALUE_WIDTH_FRACTION = 0.7;
/** Fractions of the live number's font size. */
const VALUE_SIZE_RATIO = 0.72;
const BARS_HEIGHT_RATIO = 0.52;

type LastJumpValueProps = { jump: Jump; metric: Metric };

/** The landing that completes a set opens this card, so its own result is shown here. */
function LastJumpValue({ jump, metric }: LastJumpValueProps): ReactElement {
  const { t } = useTranslation();
  const { statisticSize } = useLiveLayout();
  const { value } = useMetricFormat().formatParts(metric, getMetricValue(jump, metric));
  return (
    <View accessible className="items-end gap-1 pb-2">
      <Text variant="overline" color="muted" maxFontSizeMultiplier={1}>
        {t('live.summary.lastJump')}
      </Text>
      <Measurement value={value} size={statisticSize} />
    </View>
  );
}

type SummaryCardProps = { view: SetView };

export function SummaryCard({ view }: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { mainPaneWidth, maxValueFontSize, statisticSize, isSplit, isNarrow } = useLiveLayout();
  const { protocol, recordedSet, targets, personalBest } = view;
  const summary = recordedSet && summarizeSet(recordedSet);
  const countedJumps = recordedSet ? listCountedJumps(recordedSet) : [];
  const lastJump = countedJumps.at(-1);
  if (!summary || !lastJump) {
    return (
      <StatusView
        isCompact
        tone="neutral"
        icon={CircleDashed}
        title={t('live.summary.emptyTitle')}
        message={t('live.summary.emptyMessage')}
      />
    );
  }

  const { metric } = summary;
  const width = mainPaneWidth - 2 * CARD_PADDING;
  return (
    <Card
      variant="inverse"
      className={`justify-between gap-2.5 ${isSplit ? 'grow' : ''}`}
      style={{ padding: CARD_PADDING }}
    >
      <View className="-mb-2.5 min-h-6 flex-row items-center gap-1.5">
        <Text variant="overline" color="muted" maxFontSizeMultiplier={1.4} className="flex-1">
          {t(`metrics.best.${metric}`)}
        </Text>
        <RankBadge view={view} />
        {personalBest &&
          (isNarrow ? (
            <ShortPersonalBestBadge />
          ) : (
            <PersonalBestBadge personalBest={personalBest} />
          ))}
      </View>
      {countedJumps.length === 1 ? (
        <>
          <LiveValue
            metric={metric}
            value={summary.best}
            maxFontSize={maxValueFontSize}
            maxWidth={width}
          />
          <TargetBars targets={targets} jump={lastJump} headlineMetric={metric} />
          <StatisticRow>
            <JumpStatistics
              jump={lastJump}
              metrics={protocol.metrics.slice(1)}
              size={statisticSize}
            />
          </StatisticRow>
        </>
      ) : (
        <>
          <View className="flex-row items-end justify-between">
            <LiveValue
              metric={metric}
              value={summary.best}
              maxFontSize={maxValueFontSize * VALUE_SIZE_RATIO}
              maxWidth={width * VALUE_WIDTH_FRACTION}
            />
            <LastJumpValue jump={lastJump} metric={metric} />
          </View>
          <JumpBars
            jumps={countedJumps}
            metric={metric}
            targets={targets}
            width={width}
            height={maxValueFontSize * BARS_HEIGHT_RATIO}
          />
          <SetStatistics summary={summary} protocol={protocol} size={statisticSize} />
        </>
      )}
    </Card>
  );
}
