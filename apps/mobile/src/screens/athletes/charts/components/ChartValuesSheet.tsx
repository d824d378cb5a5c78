import { ListGroupItem, ListRow, ListSheet, Measurement } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChartPoint, ChartSeries } from '@/domain/charts/chartSeries';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useMetricFormat } from '@/hooks/useMetricFormat';

type ChartValuesSheetProps = {
  series: ChartSeries;
  onOpenSession: (sessionId: string) => void;
  onClose: () => void;
};

/** The plotted points as text, newest first. */
export function ChartValuesSheet({
  series: { metric, points },
  onOpenSession,
  onClose,
}: ChartValuesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatParts } = useMetricFormat();
  const { formatDayTitle } = useDateLabels();
  return (
    <ListSheet<ChartPoint>
      title={t(`metrics.fullName.${metric}`)}
      subtitle={t('common.sessionCount', { count: points.length })}
      onClose={onClose}
      list={{
        data: [...points].reverse(),
        keyExtractor: point => point.sessionId,
        renderItem: ({ item: point, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === points.length - 1}>
            <ListRow
              title={formatDayTitle(point.timeMs)}
              subtitle={t('common.jumpCount', { count: point.jumpCount })}
              trailing={<Measurement {...formatParts(metric, point.value)} />}
              hasChevron
              onPress={() => onOpenSession(point.sessionId)}
            />
          </ListGroupItem>
        ),
      }}
    />
  );
}
