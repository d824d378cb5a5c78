import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getSettings } from '@/data/local/settings';
import type { Metric } from '@/domain/metrics/metric';
import { formatMetricValue, type LengthUnit } from '@/domain/metrics/units';

import { useLocalQuery } from './useLocalQuery';

type FormattedMetric = { value: string; unit: string | undefined };

export type MetricFormat = {
  units: LengthUnit;
  getUnit: (metric: Metric) => string | undefined;
  /** Returns the props of a `Measurement` or `Statistic`. */
  formatParts: (metric: Metric, value: number | null) => FormattedMetric;
  /** Returns the value and its unit, such as "30.7 cm". */
  formatText: (metric: Metric, value: number | null) => string;
};

/** Formats stored metric values in the account's units. */
export function useMetricFormat(): MetricFormat {
  const { t } = useTranslation();
  const { units } = useLocalQuery(getSettings);

  return useMemo(() => {
    function getUnit(metric: Metric): string | undefined {
      if (metric === 'rsi') return undefined;
      return t(`metrics.unit.${metric === 'height' ? units : 'ms'}`);
    }

    function formatParts(metric: Metric, value: number | null): FormattedMetric {
      if (value === null) return { value: t('metrics.missingValue'), unit: undefined };
      return { value: formatMetricValue(metric, value, units), unit: getUnit(metric) };
    }

    function formatText(metric: Metric, storedValue: number | null): string {
      const { value, unit } = formatParts(metric, storedValue);
      return unit ? `${value} ${unit}` : value;
    }

    return { units, getUnit, formatParts, formatText };
  }, [t, units]);
}
