import type { ReactElement } from 'react';

import type { JumpMeasurements, Metric } from '@/domain/metrics/metric';
import type { TargetRule } from '@/domain/targets/targets';

import { useLiveLayout } from '../useLiveLayout';
import { TargetBar } from './TargetBar';

type TargetBarsProps = {
  targets: readonly TargetRule[];
  jump: JumpMeasurements;
  headlineMetric: Metric;
};

export function TargetBars({ targets, jump, headlineMetric }: TargetBarsProps): ReactElement[] {
  const { targetBarHeight } = useLiveLayout();
  return targets.map(target => (
    <TargetBar
      key={target.metric}
      target={target}
      jump={jump}
      height={targetBarHeight}
      showsMetricName={targets.length > 1 || target.metric !== headlineMetric}
    />
  ));
}
