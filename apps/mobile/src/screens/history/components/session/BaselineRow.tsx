import { Icon, MAX_ROW_FONT_SCALE, Measurement, Text, useIsNarrowWindow } from '@airmark/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { BaselineBadge, formatBaselineStatus } from '@/components/results/BaselineBadge';
import { joinCaption, joinLabel } from '@/components/results/joinText';
import type { BaselineComparison } from '@/domain/history/baseline';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import type { ResultRow } from '../../useProtocolResults';

function formatSignedPercent(value: number, reference: number): string {
  const magnitude = ((Math.abs(value - reference) * 100) / reference).toFixed(1);
  if (Number(magnitude) === 0) return magnitude;
  return `${value > reference ? '+' : '−'}${magnitude}`;
}

function useBaselineCaptions(baseline: BaselineComparison | null): string[] {
  const { t } = useTranslation();
  const { formatParts, formatText } = useMetricFormat();
  if (baseline === null) return [t('history.session.noResult')];
  if (baseline.status === 'insufficientHistory') {
    return [t('history.baseline.missing', { count: baseline.missingSessionCount })];
  }
  const { metric, sessionMean, baselineMean } = baseline;
  return [
    t('history.baseline.sessionMean', { value: formatParts(metric, sessionMean).value }),
    t('history.baseline.baselineMean', { value: formatText(metric, baselineMean) }),
  ];
}

type BaselineRowProps = { row: ResultRow; onSelectAthlete: (athleteId: string) => void };

export const BaselineRow = memo(function BaselineRow({
  row,
  onSelectAthlete,
}: BaselineRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const name = formatAthleteName(row.athlete);
  const captions = useBaselineCaptions(row.baseline);
  const baseline = row.baseline?.status === 'insufficientHistory' ? null : row.baseline;
  const change = baseline && formatSignedPercent(baseline.sessionMean, baseline.baselineMean);
  const unit = t('metrics.unit.percent');
  const status = baseline && formatBaselineStatus(t, baseline);
  const badge = baseline && baseline.status !== 'typical' && <BaselineBadge baseline={baseline} />;

  return (
    <Pressable
      role="button"
      aria-label={joinLabel([name, status, change && `${change}${unit}`, joinCaption(captions)])}
      onPress={() => onSelectAthlete(row.athlete.id)}
      className="min-h-14.5 flex-row items-center gap-2 py-2 pr-3 pl-4 active:opacity-60"
    >
      <View className="flex-1">
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
          {name}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
          {isNarrow ? captions.join('\n') : joinCaption(captions)}
        </Text>
        {isNarrow && badge && <View className="my-1 items-start">{badge}</View>}
      </View>
      <View className="items-end gap-1.5">
        {change !== null && <Measurement value={change} unit={unit} />}
        {!isNarrow && badge}
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Pressable>
  );
});
