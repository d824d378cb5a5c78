import { ListGroupItem, ScreenList, SearchField } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeleteAthleteDialog } from '@/components/athletes/DeleteAthleteDialog';
import { NoAthleteMatches } from '@/components/athletes/NoAthleteMatches';
import type { RosterTrend } from '@/domain/history/trends';
import type { Athlete } from '@/domain/records/records';
import { useAthleteSearch } from '@/hooks/useAthleteSearch';

import { AthleteListHeader } from './AthleteListHeader';
import { AthleteRow, EditableAthleteRow } from './AthleteRow';

type AthleteListProps = {
  athletes: Athlete[];
  trend: RosterTrend | null | undefined;
  /** Scrolls with the list, above the search field. */
  header: ReactNode;
};

export function AthleteList({ athletes, trend, header }: AthleteListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, setQuery, matches } = useAthleteSearch(athletes);
  const [isEditing, setIsEditing] = useState(false);
  const [athleteToDelete, setAthleteToDelete] = useState<Athlete | null>(null);

  function renderRow(athlete: Athlete): ReactElement {
    const { id: athleteId, rosterId } = athlete;
    return isEditing ? (
      <EditableAthleteRow
        athlete={athlete}
        onEdit={() => navigation.navigate('AthleteForm', { rosterId, athleteId })}
        onDelete={() => setAthleteToDelete(athlete)}
      />
    ) : (
      <AthleteRow
        athlete={athlete}
        trend={trend}
        onPress={() => navigation.navigate('AthleteDetail', { athleteId })}
      />
    );
  }

  return (
    <>
      <ScreenList
        data={matches}
        keyExtractor={athlete => athlete.id}
        ListHeaderComponent={
          <>
            <View className="gap-3.5">
              {header}
              <SearchField
                label={t('common.searchAthletes')}
                value={query}
                onChangeText={setQuery}
              />
            </View>
            {matches.length > 0 && (
              <AthleteListHeader
                protocol={trend?.protocol}
                isEditing={isEditing}
                onToggleEditing={() => setIsEditing(!isEditing)}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <View className="pt-6">
            <NoAthleteMatches />
          </View>
        }
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            {renderRow(item)}
          </ListGroupItem>
        )}
      />
      {athleteToDelete && (
        <DeleteAthleteDialog athlete={athleteToDelete} onClose={() => setAthleteToDelete(null)} />
      )}
    </>
  );
}
