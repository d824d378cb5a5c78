import {
  ListGroup,
  ListGroupItem,
  ListRow,
  ListSheet,
  PickerField,
  SearchField,
  Tile,
} from '@airmark/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AthleteName } from '@/components/athletes/AthleteName';
import { BibTile } from '@/components/athletes/BibTile';
import { NoAthleteMatches } from '@/components/athletes/NoAthleteMatches';
import type { Athlete } from '@/domain/records/records';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import { useAthleteSearch } from '@/hooks/useAthleteSearch';

type AthleteSheetProps = {
  athletes: readonly Athlete[];
  onSelect: (athleteId: string | null) => void;
  onClose: () => void;
};

function AthleteSheet({ athletes, onSelect, onClose }: AthleteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { query, setQuery, matches } = useAthleteSearch(athletes);
  return (
    <ListSheet<Athlete>
      title={t('targets.form.chooseAthlete')}
      onClose={onClose}
      list={{
        data: matches,
        keyExtractor: athlete => athlete.id,
        ListEmptyComponent: <NoAthleteMatches />,
        ListHeaderComponent: (
          <ListGroup className="mb-3">
            <ListRow
              title={t('targets.everyone')}
              leading={<Tile icon={Users} />}
              onPress={() => onSelect(null)}
            />
          </ListGroup>
        ),
        renderItem: ({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <ListRow
              title={<AthleteName athlete={item} />}
              leading={<BibTile athlete={item} />}
              onPress={() => onSelect(item.id)}
            />
          </ListGroupItem>
        ),
      }}
    >
      <SearchField label={t('common.searchAthletes')} value={query} onChangeText={setQuery} />
    </ListSheet>
  );
}

type TargetAthleteFieldProps = {
  athletes: readonly Athlete[];
  /** Null stands for everyone. */
  athleteId: string | null;
  onChange: (athleteId: string | null) => void;
};

export function TargetAthleteField({
  athletes,
  athleteId,
  onChange,
}: TargetAthleteFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const athlete = athletes.find(({ id }) => id === athleteId);
  return (
    <>
      <PickerField
        label={t('targets.form.athlete')}
        value={athlete ? formatAthleteName(athlete) : t('targets.everyone')}
        placeholder={t('targets.everyone')}
        icon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AthleteSheet
          athletes={athletes}
          onSelect={selectedId => {
            setIsSheetOpen(false);
            onChange(selectedId);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
