import { ListGroup, ListRow, SectionHeader } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BibTile } from '@/components/athletes/BibTile';
import type { Athlete } from '@/domain/records/records';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import { searchAthletes } from '@/domain/rosters/searchAthletes';

const MAX_SUGGESTION_COUNT = 3;

type RosterSuggestionsProps = {
  athletes: readonly Athlete[];
  query: string;
  onSelect: (athlete: Athlete) => void;
};

/** Offers the roster's own athletes first, so that a late arrival is not added a second time. */
export function RosterSuggestions({
  athletes,
  query,
  onSelect,
}: RosterSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const suggestions = searchAthletes(athletes, query).slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('live.walkIn.onRoster')} />
      <ListGroup>
        {suggestions.map(athlete => (
          <ListRow
            key={athlete.id}
            title={formatAthleteName(athlete)}
            leading={<BibTile athlete={athlete} />}
            hasChevron
            onPress={() => onSelect(athlete)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
