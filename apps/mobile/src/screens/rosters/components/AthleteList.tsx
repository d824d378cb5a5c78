import { ScreenList, SearchField, type ScreenListRef } from '@airmark/ui';
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeleteAthleteDialog } from '@/components/athletes/DeleteAthleteDialog';
import { NoAthleteMatches } from '@/components/athletes/NoAthleteMatches';
import type { RosterTrend } from '@/domain/history/trends';
import type { Athlete } from '@/domain/records/records';
import { useAthleteSearch } from '@/hooks/useAthleteSearch';
import { useSearchMode } from '@/hooks/useSearchMode';

import { useDeferredLowerRows } from '../useDeferredLowerRows';
import { AthleteListHeader } from './AthleteListHeader';
import { AthleteRow } from './AthleteRow';

type Row = { athlete: Athlete; isFirst: boolean; isLast: boolean };

function buildRows(athletes: readonly Athlete[]): Row[] {
  return athletes.map((athlete, index) => ({
    athlete,
    isFirst: index === 0,
    isLast: index === athletes.length - 1,
  }));
}

type AthleteListProps = {
  athletes: Athlete[];
  trend: RosterTrend | null | undefined;
  /** Scrolls with the list, above the search field. A search hides it. */
  header: ReactNode;
};

export function AthleteList({ athletes, trend, header }: AthleteListProps): ReactElement {
  const { t } = useTranslation();
  const { query, setQuery, matches } = useAthleteSearch(athletes);
  const listRef = useRef<ScreenListRef<Row>>(null);
  const { isSearching, setIsSearchFocused } = useSearchMode(query, listRef);
  const rows = useDeferredLowerRows(useMemo(() => buildRows(matches), [matches]));
  const [isEditing, setIsEditing] = useState(false);
  const [athleteToDelete, setAthleteToDelete] = useState<Athlete | null>(null);
  const hasMatches = matches.length > 0;

  const listHeader = useMemo(
    () => (
      <>
        <View className="gap-3.5">
          {!isSearching && header}
          <SearchField
            label={t('common.searchAthletes')}
            value={query}
            onChangeText={setQuery}
            onFocusChange={setIsSearchFocused}
          />
        </View>
        {hasMatches && (
          <AthleteListHeader
            protocol={trend?.protocol}
            isEditing={isEditing}
            onEditingChange={setIsEditing}
          />
        )}
      </>
    ),
    [header, isSearching, query, setQuery, setIsSearchFocused, hasMatches, trend, isEditing, t],
  );
  const renderRow = useCallback(
    ({ item }: { item: Row }) => (
      <AthleteRow {...item} trend={trend} isEditing={isEditing} onDelete={setAthleteToDelete} />
    ),
    [trend, isEditing],
  );

  return (
    <>
      <ScreenList
        ref={listRef}
        data={rows}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <View className="pt-6">
            <NoAthleteMatches />
          </View>
        }
        renderItem={renderRow}
      />
      {athleteToDelete && (
        <DeleteAthleteDialog athlete={athleteToDelete} onClose={() => setAthleteToDelete(null)} />
      )}
    </>
  );
}
