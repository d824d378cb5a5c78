import { Icon, Text, useThemeColors } from '@airmark/ui';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { getMetricValue, type JumpMeasurements } from '@/domain/metrics/metric';
import { toStoredValue } from '@/domain/metrics/units';
import { evaluateTarget, type TargetRule } from '@/domain/targets/targets';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import { TARGET_APPEARANCE } from './targetAppearance';
import { useTargetText } from './useTargetText';

/** Where the target lies along the bar. */
const MARKER_PERCENT = 76;
const FILL_DURATION_MS = 240;

type BarFillProps = { percent: number; height: number; color: string };

function BarFill({ percent, height, color }: BarFillProps): ReactElement {
  const animatedPercent = useSharedValue(0);
  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: FILL_DURATION_MS }));
  }, [animatedPercent, percent]);
  // A full-width fill slides in from the left, so the animation needs no layout pass.
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${animatedPercent.get() - 100}%` }],
  }));
  return (
    <Animated.View
      testID="target-bar-fill"
      style={[{ height, borderRadius: height / 2, backgroundColor: color }, slideStyle]}
    />
  );
}

type TargetBarProps = {
  target: TargetRule;
  jump: JumpMeasurements;
  height: number;
  /** For a target on another metric than the number above the bar. */
  showsMetricName: boolean;
};

export function TargetBar({ target, jump, height, showsMetricName }: TargetBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { units, formatText } = useMetricFormat();
  const { formatCondition, formatTarget } = useTargetText();
  const { metric, comparator } = target;
  const result = evaluateTarget(target, jump, units);
  const { icon, color } = TARGET_APPEARANCE[result?.status ?? 'notMeasured'];
  const ratio = (getMetricValue(jump, metric) ?? 0) / target.value;

  function formatResult(): string {
    if (!result) return t('targets.noValue');
    if (result.status === 'met') return t('targets.status.met');
    const difference = toStoredValue(metric, Math.abs(result.displayDifference), units);
    return t(`targets.missedBy.${comparator}`, { difference: formatText(metric, difference) });
  }

  return (
    <View accessible className="gap-2 pt-1">
      <View>
        <View className="overflow-hidden rounded-full bg-inset">
          <BarFill
            percent={Math.min(100, ratio * MARKER_PERCENT)}
            height={height}
            color={colors[color]}
          />
        </View>
        <View
          className="absolute -inset-y-1 -ml-1 w-2 rounded-full border-2 border-background bg-foreground"
          style={{ left: `${MARKER_PERCENT}%` }}
        />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <View className="shrink grow flex-row items-center gap-1.5">
          <Icon icon={icon} size={18} color={color} />
          <Text variant="bodyStrong" color={color} className="shrink">
            {formatResult()}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {showsMetricName ? formatTarget(target) : formatCondition(target)}
        </Text>
      </View>
    </View>
  );
}
