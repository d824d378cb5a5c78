import { Card, Statistic, StatisticRow } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { summarizeResults } from '@/domain/history/athleteResult';
import { listSessionPoints } from '@/domain/history/trends';
import { getPrimaryMetric } from '@/domain/protocols/protocol';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import { useLiveLayout } from '../useLiveLayout';
import type { SetView } from '../useSetView';

type ReferenceCardProps = { view: SetView };

/** The numbers to beat: the athlete's best, their last result and their target. */
export function ReferenceCard({ view }: ReferenceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatParts } = useMetricFormat();
  const { statisticSize } = useLiveLayout();
  const { protocol, targets, result, earlierResults = [] } = view;
  const metric = getPrimaryMetric(protocol);
  const allResults = result && view.earlierResults ? [...earlierResults, result] : earlierResults;
  const best = summarizeResults(allResults, metric)?.best ?? null;
  const lastBest = listSessionPoints(earlierResults, metric).at(-1)?.best ?? null;
  const target = targets.find(candidate => candidate.metric === metric) ?? targets[0];

  return (
    <Card className="py-3.5">
      <StatisticRow>
        <Statistic
          label={t('live.ready.best')}
          size={statisticSize}
          {...formatParts(metric, best)}
        />
        <Statistic
          label={t('live.ready.lastTime')}
          size={statisticSize}
          {...formatParts(metric, lastBest)}
        />
        <Statistic
          label={t('live.ready.target')}
          size={statisticSize}
          {...formatParts(target?.metric ?? metric, target?.value ?? null)}
        />
      </StatisticRow>
    </Card>
  );
}
