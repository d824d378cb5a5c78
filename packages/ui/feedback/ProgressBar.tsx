import type { ReactElement } from 'react';
import { View } from 'react-native';

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  fraction: number;
};

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-inset"
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
