import { Badge, Icon, MAX_ROW_FONT_SCALE, Measurement, SwipeToDelete, Text } from '@airmark/ui';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShortPersonalBestBadge } from '@/components/results/PersonalBestBadge';
import type { Protocol } from '@/domain/protocols/protocol';
import type { Jump } from '@/domain/records/records';

import { TARGET_APPEARANCE } from '../targets/targetAppearance';
import { useJumpText, type JumpMarks } from './useJumpText';

type JumpRowProps = JumpMarks & { jump: Jump; protocol: Protocol; onDelete: (jump: Jump) => void };

export const JumpRow = memo(function JumpRow({
  jump,
  protocol,
  onDelete,
  ...marks
}: JumpRowProps): ReactElement {
  const { t } = useTranslation();
  const { primary, details, description } = useJumpText(jump, protocol, marks);
  return (
    <SwipeToDelete
      label={t('live.jumpLabel', { index: jump.index, details: description })}
      onDelete={() => onDelete(jump)}
    >
      <View className="min-h-12 flex-row items-center gap-3 px-4 py-1">
        <Text
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
          className="min-w-4"
        >
          {jump.index}
        </Text>
        <Measurement {...primary} color={marks.isExcluded ? 'muted' : 'foreground'} />
        <Text
          variant="caption"
          color="muted"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
          className="flex-1"
        >
          {details}
        </Text>
        {marks.isExcluded && <Badge label={t('live.jumps.excluded')} />}
        {marks.isPersonalBest && <ShortPersonalBestBadge />}
        {marks.targetStatus && <Icon {...TARGET_APPEARANCE[marks.targetStatus]} size={18} />}
      </View>
    </SwipeToDelete>
  );
});
