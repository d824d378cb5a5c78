import { Measurement } from '@airmark/ui';
import type { ReactElement } from 'react';

import type { Metric } from '@/domain/metrics/metric';
import { useMetricFormat } from '@/hooks/useMetricFormat';

/** Advance widths as fractions of the font size. */
const WIDTH_RATIOS = { digit: 0.49, decimalPoint: 0.22, unit: 0.32 };

/** Computed from the text, because a measured layout would show the number one frame late. */
function computeWidthRatio(value: string, unit: string | undefined): number {
  const digitCount = value.replace('.', '').length;
  return (
    digitCount * WIDTH_RATIOS.digit +
    (value.includes('.') ? WIDTH_RATIOS.decimalPoint : 0) +
    (unit ? WIDTH_RATIOS.unit : 0)
  );
}

type LiveValueProps = {
  metric: Metric;
  value: number | null;
  maxFontSize: number;
  maxWidth: number;
};

/** The largest number on the screen. */
export function LiveValue({ metric, value, maxFontSize, maxWidth }: LiveValueProps): ReactElement {
  const parts = useMetricFormat().formatParts(metric, value);
  const fittedFontSize = Math.floor(maxWidth / computeWidthRatio(parts.value, parts.unit));
  return (
    <Measurement testID="live-value" {...parts} size={Math.min(maxFontSize, fittedFontSize)} />
  );
}
