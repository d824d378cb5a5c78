import { useTranslation } from 'react-i18next';

import { joinCaption, joinLabel } from '@/components/results/joinText';
import { getMetricValue, type JumpMeasurements, type Metric } from '@/domain/metrics/metric';
import { getPrimaryMetric, type Protocol } from '@/domain/protocols/protocol';
import type { TargetStatus } from '@/domain/targets/targets';
import { useMetricFormat, type MetricFormat } from '@/hooks/useMetricFormat';

const MAX_ROW_DETAIL_COUNT = 2;
const NO_BREAK_SPACE = '\u00A0';

export type JumpMarks = {
  targetStatus: TargetStatus | null;
  isPersonalBest: boolean;
  isExcluded: boolean;
};

type JumpText = {
  primary: ReturnType<MetricFormat['formatParts']>;
  /** The next metrics, for a row: "29.2 cm · 212 ms". */
  details: string;
  /** Every metric and mark, for screen readers. */
  description: string;
};

/** The metric to show largest. A standing start has no RSI or ground time, so it shows height. */
export function getHeadlineMetric(jump: JumpMeasurements, protocol: Protocol): Metric {
  const metric = getPrimaryMetric(protocol);
  return getMetricValue(jump, metric) === null ? 'height' : metric;
}

export function useJumpText(
  jump: JumpMeasurements,
  protocol: Protocol,
  marks?: JumpMarks,
): JumpText {
  const { t } = useTranslation();
  const { formatParts, formatText } = useMetricFormat();
  const primaryMetric = getPrimaryMetric(protocol);
  const metrics = [...new Set([getHeadlineMetric(jump, protocol), ...protocol.metrics])];
  const isMeasured = (metric: Metric): boolean => getMetricValue(jump, metric) !== null;
  const formatValue = (metric: Metric): string => formatText(metric, getMetricValue(jump, metric));
  const formatDetail = (metric: Metric): string => formatValue(metric).replace(' ', NO_BREAK_SPACE);
  // Details have no labels, so an air time must not take the position of a missing ground time.
  const detailMetrics = metrics
    .filter(metric => metric !== primaryMetric)
    .slice(0, MAX_ROW_DETAIL_COUNT)
    .filter(isMeasured);
  const descriptionParts = [
    ...metrics
      .filter(isMeasured)
      .map(metric => `${t(`metrics.name.${metric}`)} ${formatValue(metric)}`),
    marks?.targetStatus && t(`targets.status.${marks.targetStatus}`),
    marks?.isPersonalBest && t('metrics.personalBest'),
    marks?.isExcluded && t('live.jumps.excluded'),
  ];
  return {
    primary: formatParts(primaryMetric, getMetricValue(jump, primaryMetric)),
    details: joinCaption(detailMetrics.map(formatDetail)),
    description: joinLabel(descriptionParts),
  };
}
