import { Card, Text } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BaselineBadge } from '@/components/results/BaselineBadge';
import { compareWithBaseline } from '@/domain/history/baseline';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import type { SetView } from '../useSetView';

type BaselineRowProps = { view: SetView };

export function BaselineRow({ view }: BaselineRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatText } = useMetricFormat();
  const { result, earlierResults } = view;
  const baseline = result && earlierResults && compareWithBaseline(result, earlierResults);
  if (!baseline) return null;

  const hasBaseline = baseline.status !== 'insufficientHistory';
  return (
    <Card accessible className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-2.5">
      <View className="shrink">
        <Text variant="bodyStrong">{t('history.baseline.title')}</Text>
        <Text variant="caption" color="muted">
          {hasBaseline
            ? t('live.summary.usualMean', {
                value: formatText(baseline.metric, baseline.baselineMean),
              })
            : t('history.baseline.missing', { count: baseline.missingSessionCount })}
        </Text>
      </View>
      {hasBaseline && <BaselineBadge baseline={baseline} />}
    </Card>
  );
}
