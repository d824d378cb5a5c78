import { Button, Card, MAX_ROW_FONT_SCALE, Text } from '@airmark/ui';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PersonalBestBadge } from '@/components/results/PersonalBestBadge';
import { SetStatistics } from '@/components/results/SetStatistics';
import type { PersonalBest } from '@/domain/history/personalBest';
import type { RecordedSet } from '@/domain/metrics/countedJumps';
import { summarizeSet } from '@/domain/metrics/setSummary';
import type { Jump } from '@/domain/records/records';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useLiveSessionState } from '@/hooks/useLiveSessionState';

import { JumpTable } from './JumpTable';

type SetCardProps = {
  set: RecordedSet;
  /** Of the result that `set` belongs to. Its jump may be in another set. */
  personalBest: PersonalBest | null;
  onMove: (set: RecordedSet) => void;
  onDeleteJump: (jump: Jump) => void;
};

export const SetCard = memo(function SetCard({
  set,
  personalBest,
  onMove,
  onDeleteJump,
}: SetCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useDateLabels();
  // Later jumps would follow the live session's current set to the other athlete.
  const isCurrentSet = useLiveSessionState(state => state.currentSet?.id === set.id);
  const summary = summarizeSet(set);
  const hasPersonalBest = set.jumps.some(jump => jump.id === personalBest?.jumpId);

  return (
    <Card className="gap-3 pt-3 pb-1.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text role="heading" variant="bodyStrong" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
            {set.protocolSnapshot.name}
          </Text>
          <View className="min-h-7 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1">
            <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
              {isCurrentSet ? t('history.inProgress') : formatTime(Date.parse(set.startedAt))}
            </Text>
            {personalBest && hasPersonalBest && <PersonalBestBadge personalBest={personalBest} />}
          </View>
        </View>
        {!isCurrentSet && (
          <Button
            variant="link"
            size="small"
            icon={ArrowRightLeft}
            label={t('history.moveSet.shortAction')}
            accessibilityLabel={t('history.moveSet.action')}
            onPress={() => onMove(set)}
          />
        )}
      </View>
      {summary && (
        <SetStatistics showsBest size="row" summary={summary} protocol={set.protocolSnapshot} />
      )}
      <JumpTable set={set} personalBest={personalBest} onDeleteJump={onDeleteJump} />
    </Card>
  );
});
