import { StatisticRow } from '@airmark/ui';
import type { ReactElement } from 'react';

import { SetStatistics } from '@/components/results/SetStatistics';
import type { SetSummary } from '@/domain/metrics/setSummary';
import type { Jump } from '@/domain/records/records';

import { JumpBars } from '../jumps/JumpBars';
import { JumpStatistics } from '../jumps/JumpStatistics';
import { TargetBars } from '../targets/TargetBars';
import { useLiveLayout } from '../useLiveLayout';
import type { SetView } from '../useSetView';

/** A fraction of the live number's font size. */
const BARS_HEIGHT_RATIO = 0.52;
const MAX_BARS_HEIGHT = 110;

type SummaryDetailsProps = {
  view: SetView;
  summary: SetSummary;
  countedJumps: readonly Jump[];
  width: number;
};

export function SummaryDetails({
  view: { protocol, targets },
  summary,
  countedJumps,
  width,
}: SummaryDetailsProps): ReactElement {
  const { maxValueFontSize, statisticSize } = useLiveLayout();
  const onlyJump = countedJumps.length === 1 ? countedJumps[0] : undefined;
  if (onlyJump) {
    return (
      <>
        <TargetBars targets={targets} jump={onlyJump} headlineMetric={summary.metric} />
        <StatisticRow>
          <JumpStatistics
            jump={onlyJump}
            metrics={protocol.metrics.slice(1)}
            size={statisticSize}
          />
        </StatisticRow>
      </>
    );
  }
  return (
    <>
      <JumpBars
        jumps={countedJumps}
        metric={summary.metric}
        targets={targets}
        width={width}
        height={Math.min(MAX_BARS_HEIGHT, maxValueFontSize * BARS_HEIGHT_RATIO)}
      />
      <SetStatistics summary={summary} protocol={protocol} size={statisticSize} />
    </>
  );
}
