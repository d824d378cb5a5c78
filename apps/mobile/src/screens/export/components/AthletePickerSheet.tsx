import { ListGroupItem, ListRow, ListSheet, SearchField, StatusView } from '@airmark/ui';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listAllAthletes, type RosterAthlete } from '@/application/export/listAllAthletes';
import { AthleteName } from '@/components/athletes/AthleteName';
import { BibTile } from '@/components/athletes/BibTile';
import { NoAthleteMatches } from '@/components/athletes/NoAthleteMatches';
import { useAthleteSearch } from '@/hooks/useAthleteSearch';
import { useLocalQuery } from '@/hooks/useLocalQuery';

type AthletePickerSheetProps = { onSelect: (athleteId: string) => void; onClose: () => void };

export function AthletePickerSheet({ onSelect, onClose }: AthletePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const athletes = useLocalQuery(listAllAthletes);
  const { query, setQuery, matches } = useAthleteSearch(athletes);
  return (
    <ListSheet<RosterAthlete>
      title={t('csvExport.choose.athlete')}
      onClose={onClose}
      list={{
        data: matches,
        keyExtractor: athlete => athlete.id,
        ListEmptyComponent:
          athletes.length === 0 ? (
            <StatusView
              isCompact
              icon={Users}
              title={t('csvExport.noAthletes')}
              message={t('csvExport.noAthletesHint')}
            />
          ) : (
            <NoAthleteMatches />
          ),
        renderItem: ({ item: athlete, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <ListRow
              title={<AthleteName athlete={athlete} />}
              subtitle={athlete.rosterName}
              leading={<BibTile athlete={athlete} />}
              onPress={() => {
                onClose();
                onSelect(athlete.id);
              }}
            />
          </ListGroupItem>
        ),
      }}
    >
      <SearchField label={t('common.searchAthletes')} value={query} onChangeText={setQuery} />
    </ListSheet>
  );
}
