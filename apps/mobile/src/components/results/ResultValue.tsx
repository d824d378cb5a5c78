import { Measurement } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Metric } from '@/domain/metrics/metric';
import { useMetricFormat } from '@/hooks/useMetricFormat';

type ResultValueProps = { metric: Metric; value: number | null };

/** A value in a row that does not name its metric. RSI has no unit, so its name takes that place. */
export function ResultValue({ metric, value }: ResultValueProps): ReactElement {
  const { t } = useTranslation();
  const parts = useMetricFormat().formatParts(metric, value);
  const unit = metric === 'rsi' && value !== null ? t('metrics.name.rsi') : parts.unit;
  return <Measurement value={parts.value} unit={unit} />;
}
