import { Card, Statistic, StatisticRow } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMetricFormat } from '@/hooks/useMetricFormat';

import type { ProtocolResults } from '../../useProtocolResults';

type TotalsCardProps = { results: ProtocolResults };

export function TotalsCard({ results }: TotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatParts } = useMetricFormat();
  const { metric, rows, teamMean, isLoadingComparisons } = results;
  const personalBestCount = rows.filter(row => row.personalBest !== null).length;
  return (
    <Card variant="inverse" className="mt-1">
      <StatisticRow>
        <Statistic label={t('history.session.athletes')} value={String(rows.length)} />
        <Statistic label={t('history.session.teamMean')} {...formatParts(metric, teamMean)} />
        <Statistic
          label={t('history.session.newBests')}
          value={isLoadingComparisons ? t('metrics.missingValue') : String(personalBestCount)}
        />
      </StatisticRow>
    </Card>
  );
}
