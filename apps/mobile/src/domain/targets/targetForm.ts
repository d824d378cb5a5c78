import { z } from 'zod';

import { AIR_MS_RANGE, GROUND_MS_RANGE } from '@/domain/capture/flightRules';
import { computeHeightCm, computeRsi } from '@/domain/metrics/jumpMetrics';
import { METRICS, type Metric } from '@/domain/metrics/metric';
import { roundForDisplay, toStoredValue, type LengthUnit } from '@/domain/metrics/units';
import type { NumberRange } from '@/domain/records/limits';
import { parseDecimal } from '@/domain/text/parseDecimal';

import type { TargetRule } from './targets';

const THOUSANDS_SEPARATOR_PATTERN = /^\s*(\d)[,.](?=\d{3}\b)/;

export const targetRuleSchema = z.object({
  athleteId: z.string().nullable(),
  metric: z.enum(METRICS),
  comparator: z.enum(['gte', 'lte']),
  value: z.number().positive(),
});

/** `value` is the typed text, in the display unit. */
export type TargetFormValues = Omit<TargetRule, 'value'> & { value: string };

type TargetFormMessages = {
  notPositive: string;
  formatOutOfRange: (metric: Metric, displayRange: NumberRange) => string;
};

export function getDefaultComparator(metric: Metric): TargetRule['comparator'] {
  return metric === 'ground' ? 'lte' : 'gte';
}

/** Excludes values that no valid jump can have, such as seconds typed for milliseconds. */
function getDisplayRange(metric: Metric, units: LengthUnit): NumberRange {
  const maxHeightCm = computeHeightCm(AIR_MS_RANGE.max);
  const maxRsi = computeRsi(AIR_MS_RANGE.max, GROUND_MS_RANGE.min);
  const ranges = {
    height: { min: 0.1, max: roundForDisplay('height', maxHeightCm, units) },
    rsi: { min: 0.01, max: roundForDisplay('rsi', maxRsi, units) },
    air: AIR_MS_RANGE,
    ground: GROUND_MS_RANGE,
  };
  return ranges[metric];
}

/** Times are whole milliseconds, so their "1,200" has a thousands separator. */
function parseDisplayValue({ metric, value }: TargetFormValues): number | null {
  const isTime = metric === 'air' || metric === 'ground';
  return parseDecimal(isTime ? value.replace(THOUSANDS_SEPARATOR_PATTERN, '$1') : value);
}

export function createTargetFormSchema(
  units: LengthUnit,
  messages: TargetFormMessages,
): z.ZodType<TargetRule, TargetFormValues> {
  return targetRuleSchema.extend({ value: z.string() }).transform((values, context) => {
    const displayValue = parseDisplayValue(values) ?? 0;
    const range = getDisplayRange(values.metric, units);
    if (displayValue >= range.min && displayValue <= range.max) {
      return { ...values, value: toStoredValue(values.metric, displayValue, units) };
    }
    const message =
      displayValue > 0 ? messages.formatOutOfRange(values.metric, range) : messages.notPositive;
    context.addIssue({ code: 'custom', path: ['value'], message });
    return z.NEVER;
  });
}
