import { Badge, Icon, ListRow, useIsNarrowWindow } from '@airmark/ui';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Target from 'lucide-react-native/icons/target';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AthleteName } from '@/components/athletes/AthleteName';
import { joinCaption } from '@/components/results/joinText';
import type { Athlete } from '@/domain/records/records';
import { formatAthleteName } from '@/domain/rosters/athleteName';

import { listMoves } from './listMoves';

type OrderRowProps = {
  athlete: Athlete;
  index: number;
  rowCount: number;
  isSelected: boolean;
  /** The value of the athlete's first personal target. */
  targetText: string | undefined;
  onToggle: (athlete: Athlete) => void;
  onMove: (athlete: Athlete, toIndex: number) => void;
  onOpenMoveMenu: (athlete: Athlete) => void;
  onEditTarget: (athlete: Athlete) => void;
  /** Undefined while a search hides other rows. */
  onDragStart: (() => void) | undefined;
};

export const OrderRow = memo(function OrderRow({
  athlete,
  index,
  rowCount,
  isSelected,
  targetText,
  onToggle,
  onMove,
  onOpenMoveMenu,
  onEditTarget,
  onDragStart,
}: OrderRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const moves = listMoves(index, rowCount);
  const targetLabel = t('setup.personalTarget', { name: formatAthleteName(athlete) });
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      accessibilityActions={moves.map(({ name }) => ({ name, label: t(`setup.move.${name}`) }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const move = moves.find(({ name }) => name === nativeEvent.actionName);
        if (move) onMove(athlete, move.toIndex);
      }}
      title={
        <AthleteName
          athlete={athlete}
          color={isSelected ? 'foreground' : 'muted'}
          showsBib={!isNarrow}
        />
      }
      subtitle={isNarrow ? joinCaption([athlete.bib && `#${athlete.bib}`, targetText]) : undefined}
      leading={
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          size={24}
          color={isSelected ? 'accent-text' : 'muted'}
        />
      }
      onPress={() => onToggle(athlete)}
      onLongPress={moves.length > 0 ? () => onOpenMoveMenu(athlete) : undefined}
      action={
        <View className="flex-row items-center">
          <Pressable
            role="button"
            aria-label={targetText ? `${targetLabel}: ${targetText}` : targetLabel}
            onPress={() => onEditTarget(athlete)}
            className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
          >
            {targetText && !isNarrow ? (
              <Badge tone="accent" label={targetText} />
            ) : (
              <Icon icon={Target} size={18} color={targetText ? 'accent-text' : 'muted'} />
            )}
          </Pressable>
          {onDragStart && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              testID="drag-handle"
              onPressIn={onDragStart}
              className="h-14 w-11 items-center justify-center"
            >
              <Icon icon={GripVertical} color="muted" />
            </Pressable>
          )}
        </View>
      }
    />
  );
});
