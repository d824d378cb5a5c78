import { Icon, MAX_ROW_FONT_SCALE, Measurement, Text } from '@airmark/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { joinLabel } from '@/components/results/joinText';
import { ShortPersonalBestBadge } from '@/components/results/PersonalBestBadge';
import { ResultValue } from '@/components/results/ResultValue';
import type { Metric } from '@/domain/metrics/metric';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import type { ResultRow } from '../../useProtocolResults';

type ResultBarProps = { value: number; topValue: number };

function ResultBar({ value, topValue }: ResultBarProps): ReactElement {
  // The smaller value over the larger, so the first rank has the longest bar on every metric.
  const percent = (Math.min(value, topValue) / Math.max(value, topValue)) * 100;
  return <View className="my-1 h-1.25 rounded-full bg-accent" style={{ width: `${percent}%` }} />;
}

type RankingRowProps = {
  row: ResultRow;
  metric: Metric;
  topValue: number | null;
  onSelectAthlete: (athleteId: string) => void;
};

export const RankingRow = memo(function RankingRow({
  row,
  metric,
  topValue,
  onSelectAthlete,
}: RankingRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatText } = useMetricFormat();
  const { athlete, rank, best, personalBest } = row;
  const name = formatAthleteName(athlete);
  const accessibilityLabel = joinLabel([
    rank !== null && t('history.session.rank', { rank }),
    name,
    best === null ? t('history.session.noResult') : formatText(metric, best),
    personalBest && t('metrics.personalBest'),
  ]);

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onSelectAthlete(row.athlete.id)}
      className="min-h-14.5 flex-row items-center gap-2 py-2 pr-3 pl-4 active:opacity-60"
    >
      <View className="mr-1 min-w-5">
        <Measurement size="tile" color="muted" value={String(rank ?? t('metrics.missingValue'))} />
      </View>
      <View className="flex-1 pr-1">
        <View className="min-h-6 flex-row flex-wrap content-center items-center gap-x-1.5">
          <Text
            variant="bodyStrong"
            maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
            className="max-w-full"
          >
            {name}
          </Text>
          {personalBest && <ShortPersonalBestBadge />}
        </View>
        {best !== null && topValue !== null ? (
          <ResultBar value={best} topValue={topValue} />
        ) : (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
            {t('history.session.noResult')}
          </Text>
        )}
      </View>
      <ResultValue metric={metric} value={best} />
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Pressable>
  );
});
