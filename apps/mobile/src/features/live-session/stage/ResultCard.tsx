import { Card, Statistic, StatisticRow } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { summarizeSet } from '@/domain/metrics/setSummary';
import type { Jump } from '@/domain/records/records';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import { JumpStatistics } from '../jumps/JumpStatistics';
import { getHeadlineMetric } from '../jumps/useJumpText';
import { useLiveLayout } from '../useLiveLayout';
import type { SetView } from '../useSetView';

const STATISTIC_COUNT = 3;
const SET_FIGURES = ['best', 'mean'] as const;

type ResultCardProps = { view: SetView; jump: Jump };

/** The last jump's other metrics. The set's best and mean fill the remaining columns. */
export function ResultCard({ view, jump }: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatParts } = useMetricFormat();
  const { isSplit, statisticSize } = useLiveLayout();
  const { protocol, recordedSet } = view;
  const headlineMetric = getHeadlineMetric(jump, protocol);
  const otherMetrics = protocol.metrics.filter(metric => metric !== headlineMetric);
  const summary = recordedSet && summarizeSet(recordedSet);

  return (
    <Card className={isSplit ? 'mt-auto py-3.5' : 'py-3.5'}>
      <StatisticRow>
        <JumpStatistics jump={jump} metrics={otherMetrics} size={statisticSize} />
        {summary &&
          SET_FIGURES.slice(0, STATISTIC_COUNT - otherMetrics.length).map(figure => (
            <Statistic
              key={figure}
              label={t(`live.setFigures.${figure}`)}
              size={statisticSize}
              {...formatParts(summary.metric, summary[figure])}
            />
          ))}
      </StatisticRow>
    </Card>
  );
}
