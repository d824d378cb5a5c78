import { Text } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinCaption } from '@/components/results/joinText';
import { PersonalBestBadge } from '@/components/results/PersonalBestBadge';
import { isJumpExcluded } from '@/domain/metrics/countedJumps';
import { getMetricValue } from '@/domain/metrics/metric';
import type { Jump } from '@/domain/records/records';

import { JumpBars } from '../jumps/JumpBars';
import { getHeadlineMetric } from '../jumps/useJumpText';
import { useLiveLayout } from '../useLiveLayout';
import type { SetView } from '../useSetView';
import { LiveValue } from './LiveValue';
import { RestTimer } from './RestTimer';

const RECENT_JUMP_COUNT = 6;
/** Fractions of the pane's width that stay free beside the number. */
const ASIDE_FRACTIONS = { restTimer: 0.17, bars: 0.28 };
/** Fractions of the font size. The inset aligns the aside with the digits' top or baseline. */
const BARS_HEIGHT_RATIO = 0.42;
const DIGIT_INSET_RATIO = 0.1;

type ResultHeadlineProps = { view: SetView; jump: Jump };

/** The last jump's number, with the rest timer or, for rebounds, the recent jumps beside it. */
export function ResultHeadline({ view, jump }: ResultHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const { mainPaneWidth, maxValueFontSize } = useLiveLayout();
  const { protocol, jumps, targets, personalBest } = view;
  const metric = getHeadlineMetric(jump, protocol);
  const hasRest = protocol.restSec > 0;
  const asideWidth = mainPaneWidth * ASIDE_FRACTIONS[hasRest ? 'restTimer' : 'bars'];
  const recentJumps = jumps
    .filter(other => getMetricValue(other, metric) !== null)
    .slice(-RECENT_JUMP_COUNT);

  return (
    <View>
      <View className="min-h-6 flex-row flex-wrap content-center items-center justify-between gap-x-2">
        <Text variant="overline" color="muted" maxFontSizeMultiplier={1.4}>
          {t(`metrics.fullName.${metric}`)}
        </Text>
        {personalBest?.jumpId === jump.id ? (
          <PersonalBestBadge personalBest={personalBest} />
        ) : (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
            {joinCaption([
              t('live.jumpNumber', { index: jump.index }),
              isJumpExcluded(jump, protocol) && t('live.jumps.excluded'),
            ])}
          </Text>
        )}
      </View>
      <View className="flex-row items-end justify-between">
        <LiveValue
          metric={metric}
          value={getMetricValue(jump, metric)}
          maxFontSize={maxValueFontSize}
          maxWidth={mainPaneWidth - asideWidth}
        />
        <View
          className={hasRest ? 'self-start' : 'self-end'}
          style={{ marginVertical: maxValueFontSize * DIGIT_INSET_RATIO }}
        >
          {hasRest && <RestTimer />}
          {!hasRest && recentJumps.length > 1 && (
            <JumpBars
              jumps={recentJumps}
              metric={metric}
              targets={targets}
              width={(asideWidth * recentJumps.length) / RECENT_JUMP_COUNT}
              height={maxValueFontSize * BARS_HEIGHT_RATIO}
            />
          )}
        </View>
      </View>
    </View>
  );
}
