import { getSettings } from '@/data/local/settings';
import type { Metric } from '@/domain/metrics/metric';
import { formatMetricValue, type LengthUnit } from '@/domain/metrics/units';
import { i18n } from '@/i18n/i18n';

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

function createMetricFormat(units: LengthUnit): MetricFormat {
  const lengthSymbol = i18n.t(`metrics.unit.${units}`);
  const timeSymbol = i18n.t('metrics.unit.ms');

  function getUnit(metric: Metric): string | undefined {
    if (metric === 'rsi') return undefined;
    return metric === 'height' ? lengthSymbol : timeSymbol;
  }

  function formatParts(metric: Metric, value: number | null): FormattedMetric {
    if (value === null) return { value: i18n.t('metrics.missingValue'), unit: undefined };
    return { value: formatMetricValue(metric, value, units), unit: getUnit(metric) };
  }

  function formatText(metric: Metric, storedValue: number | null): string {
    const { value, unit } = formatParts(metric, storedValue);
    return unit ? `${value} ${unit}` : value;
  }

  return { units, getUnit, formatParts, formatText };
}

// Created once, because every list row formats values and the app's language never changes.
const FORMATS_BY_UNITS = { cm: createMetricFormat('cm'), in: createMetricFormat('in') };

/** Formats stored metric values in the account's units. */
export function useMetricFormat(): MetricFormat {
  return FORMATS_BY_UNITS[useLocalQuery(getSettings).units];
}
