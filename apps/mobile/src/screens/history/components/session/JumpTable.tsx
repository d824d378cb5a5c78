import { Icon, IconButton, Measurement, Text, type TextColor } from '@airmark/ui';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinLabel } from '@/components/results/joinText';
import type { PersonalBest } from '@/domain/history/personalBest';
import { isJumpExcluded, type RecordedSet } from '@/domain/metrics/countedJumps';
import { getMetricValue, METRICS, type Metric } from '@/domain/metrics/metric';
import type { Jump } from '@/domain/records/records';
import { useMetricFormat } from '@/hooks/useMetricFormat';

function HeaderRow(): ReactElement {
  const { t } = useTranslation();
  const { getUnit } = useMetricFormat();
  return (
    <View aria-hidden className="flex-row pt-1 pr-8 pb-1.5 pl-6">
      {METRICS.map(metric => (
        <Text
          key={metric}
          variant="footnote"
          color="muted"
          maxFontSizeMultiplier={1.2}
          className="flex-1 text-right"
        >
          {`${t(`history.sets.columns.${metric}`)}\n${getUnit(metric) ?? ''}`}
        </Text>
      ))}
    </View>
  );
}

type JumpRowProps = {
  jump: Jump;
  isExcluded: boolean;
  /** The metric on which this jump is a personal best, if any. */
  personalBestMetric: Metric | null;
  onDelete: () => void;
};

function JumpRow({ jump, isExcluded, personalBestMetric, onDelete }: JumpRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatParts, formatText } = useMetricFormat();
  const valueColor: TextColor = isExcluded ? 'muted' : 'foreground';
  const cells = METRICS.map(metric => ({ metric, value: getMetricValue(jump, metric) }));
  const accessibilityLabel = joinLabel([
    t('history.sets.jumpNumber', { index: jump.index }),
    ...cells.map(
      ({ metric, value }) =>
        value !== null && `${t(`metrics.name.${metric}`)} ${formatText(metric, value)}`,
    ),
    isExcluded && t('history.sets.excluded'),
    personalBestMetric && t('metrics.personalBest'),
  ]);

  return (
    <View className="flex-row items-center border-t border-border">
      <View
        accessible
        role="group"
        aria-label={accessibilityLabel}
        className="flex-1 flex-row items-center"
      >
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3} className="w-6">
          {jump.index}
        </Text>
        {cells.map(({ metric, value }) => (
          <View key={metric} className="flex-1 flex-row items-center justify-end gap-1">
            {metric === personalBestMetric && (
              <Icon icon={Trophy} size={12} color="personal-best" />
            )}
            <Measurement
              size="tile"
              value={formatParts(metric, value).value}
              color={metric === personalBestMetric ? 'personal-best' : valueColor}
            />
          </View>
        ))}
      </View>
      <IconButton
        variant="plain"
        icon={Trash}
        label={t('history.sets.deleteJumpLabel', { index: jump.index })}
        onPress={onDelete}
        className="-mr-3"
      />
    </View>
  );
}

type JumpTableProps = {
  set: RecordedSet;
  personalBest: PersonalBest | null;
  onDeleteJump: (jump: Jump) => void;
};

export function JumpTable({ set, personalBest, onDeleteJump }: JumpTableProps): ReactElement {
  const { t } = useTranslation();
  const isExcluded = (jump: Jump) => isJumpExcluded(jump, set.protocolSnapshot);
  return (
    <View>
      <HeaderRow />
      {set.jumps.map(jump => (
        <JumpRow
          key={jump.id}
          jump={jump}
          isExcluded={isExcluded(jump)}
          personalBestMetric={personalBest?.jumpId === jump.id ? personalBest.metric : null}
          onDelete={() => onDeleteJump(jump)}
        />
      ))}
      {set.jumps.some(isExcluded) && (
        <Text variant="caption" color="muted" className="pt-1 pb-2">
          {t('history.sets.excludedNote')}
        </Text>
      )}
    </View>
  );
}
