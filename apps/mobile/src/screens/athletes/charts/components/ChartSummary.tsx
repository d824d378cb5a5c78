import { ListGroup, ListRow, Statistic, StatisticRow } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChartSeries } from '@/domain/charts/chartSeries';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import { ChartValuesSheet } from './ChartValuesSheet';

type ChartSummaryProps = { athleteId: string; protocolId?: string; series: ChartSeries };

export function ChartSummary({ athleteId, protocolId, series }: ChartSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatParts } = useMetricFormat();
  const [isListOpen, setIsListOpen] = useState(false);
  const { metric, points, summary } = series;

  function openSession(sessionId: string): void {
    setIsListOpen(false);
    navigation.navigate('SessionDetail', { sessionId, athleteId, protocolId });
  }

  return (
    <>
      <ListGroup>
        <View className="p-4">
          <StatisticRow>
            <Statistic label={t('charts.best')} {...formatParts(metric, summary.best)} />
            <Statistic label={t('charts.mean')} {...formatParts(metric, summary.mean)} />
            <Statistic label={t('charts.sessions')} value={String(points.length)} />
          </StatisticRow>
        </View>
        <ListRow title={t('charts.showValues')} hasChevron onPress={() => setIsListOpen(true)} />
      </ListGroup>
      {isListOpen && (
        <ChartValuesSheet
          series={series}
          onOpenSession={openSession}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
