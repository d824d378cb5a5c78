import { ScreenList, SearchField } from '@airmark/ui';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeleteAthleteDialog } from '@/components/athletes/DeleteAthleteDialog';
import { NoAthleteMatches } from '@/components/athletes/NoAthleteMatches';
import type { RosterTrend } from '@/domain/history/trends';
import type { Athlete } from '@/domain/records/records';
import { useAthleteSearch } from '@/hooks/useAthleteSearch';

import { useDeferredLowerRows } from '../useDeferredLowerRows';
import { AthleteListHeader } from './AthleteListHeader';
import { AthleteRow } from './AthleteRow';

type AthleteListProps = {
  athletes: Athlete[];
  trend: RosterTrend | null | undefined;
  /** Scrolls with the list, above the search field. */
  header: ReactNode;
};

export function AthleteList({ athletes, trend, header }: AthleteListProps): ReactElement {
  const { t } = useTranslation();
  const { query, setQuery, matches } = useAthleteSearch(athletes);
  const rows = useDeferredLowerRows(matches);
  const [isEditing, setIsEditing] = useState(false);
  const [athleteToDelete, setAthleteToDelete] = useState<Athlete | null>(null);
  const hasMatches = matches.length > 0;

  const listHeader = useMemo(
    () => (
      <>
        <View className="gap-3.5">
          {header}
          <SearchField label={t('common.searchAthletes')} value={query} onChangeText={setQuery} />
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
    [header, query, setQuery, hasMatches, trend, isEditing, t],
  );

  return (
    <>
      <ScreenList
        data={rows}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <View className="pt-6">
            <NoAthleteMatches />
          </View>
        }
        renderItem={({ item, index }) => (
          <AthleteRow
            athlete={item}
            trend={trend}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            isEditing={isEditing}
            onDelete={setAthleteToDelete}
          />
        )}
      />
      {athleteToDelete && (
        <DeleteAthleteDialog athlete={athleteToDelete} onClose={() => setAthleteToDelete(null)} />
      )}
    </>
  );
}
