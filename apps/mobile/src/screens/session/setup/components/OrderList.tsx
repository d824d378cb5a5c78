import {
  Button,
  ListGroupItem,
  SCREEN_MARGIN,
  SearchField,
  SECTION_GAP,
  SectionHeader,
} from '@airmark/ui';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { NoAthleteMatches } from '@/components/athletes/NoAthleteMatches';
import type { Athlete } from '@/domain/records/records';
import { useAthleteSearch } from '@/hooks/useAthleteSearch';
import { useMetricFormat } from '@/hooks/useMetricFormat';
import { useSearchMode } from '@/hooks/useSearchMode';

import type { SetupDraft } from '../useSetupDraft';
import { OrderRow } from './OrderRow';

const MIN_ATHLETE_COUNT_FOR_SEARCH = 30;
const DRAG_ACTIVATION_DISTANCE = 10;

type OrderHeaderProps = { draft: SetupDraft };

function OrderHeader({ draft }: OrderHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { athletes, selectedIds, updateChoices } = draft;
  const isAllSelected = selectedIds.size === athletes.length;
  return (
    <SectionHeader
      className="mt-1.5"
      title={t('setup.order', { selectedCount: selectedIds.size, athleteCount: athletes.length })}
      action={
        <Button
          variant="link"
          size="small"
          label={t(isAllSelected ? 'setup.selectNone' : 'setup.selectAll')}
          onPress={() => updateChoices({ excludedIds: isAllSelected ? [...selectedIds] : [] })}
        />
      }
    />
  );
}

type OrderListProps = {
  draft: SetupDraft;
  /** Scrolls with the list. A search hides it, so that the matches fit above the keyboard. */
  header: ReactElement;
  onOpenMoveMenu: (athlete: Athlete) => void;
  onEditTarget: (athlete: Athlete) => void;
};

export function OrderList({
  draft,
  header,
  onOpenMoveMenu,
  onEditTarget,
}: OrderListProps): ReactElement {
  const { t } = useTranslation();
  const { formatText } = useMetricFormat();
  const { athletes, choices } = draft;
  const { query, setQuery, matches } = useAthleteSearch(athletes);
  const listRef = useRef<FlatList<Athlete>>(null);
  const { isSearching, setIsSearchFocused } = useSearchMode(query, listRef);

  function renderRow({ item: athlete, drag, isActive }: RenderItemParams<Athlete>): ReactElement {
    const target = choices.targets.find(({ athleteId }) => athleteId === athlete.id);
    return (
      <View className={isActive ? 'rounded-card shadow-overlay' : undefined}>
        <ListGroupItem
          isFirst={isActive || athlete === matches[0]}
          isLast={isActive || athlete === matches.at(-1)}
        >
          <OrderRow
            athlete={athlete}
            index={athletes.indexOf(athlete)}
            rowCount={athletes.length}
            isSelected={draft.selectedIds.has(athlete.id)}
            targetText={target && formatText(target.metric, target.value)}
            onToggle={draft.toggleAthlete}
            onMove={draft.moveAthlete}
            onOpenMoveMenu={onOpenMoveMenu}
            onEditTarget={onEditTarget}
            onDragStart={matches.length === athletes.length ? drag : undefined}
          />
        </ListGroupItem>
      </View>
    );
  }

  return (
    <DraggableFlatList
      ref={listRef}
      data={[...matches]}
      keyExtractor={athlete => athlete.id}
      renderItem={renderRow}
      onDragEnd={({ data, from, to }) => {
        if (from !== to) draft.updateChoices({ orderedIds: data.map(({ id }) => id) });
      }}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      containerStyle={{ flex: 1 }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: SECTION_GAP }}
      ListEmptyComponent={<NoAthleteMatches />}
      ListHeaderComponent={
        <View className="pt-1.5">
          {!isSearching && header}
          <OrderHeader draft={draft} />
          {athletes.length >= MIN_ATHLETE_COUNT_FOR_SEARCH && (
            <View className="pb-3">
              <SearchField
                label={t('common.searchAthletes')}
                value={query}
                onChangeText={setQuery}
                onFocusChange={setIsSearchFocused}
              />
            </View>
          )}
        </View>
      }
    />
  );
}
