import { Badge, ListGroupItem, ListRow, ListSheet, SearchField, StatusView } from '@airmark/ui';
import Users from 'lucide-react-native/icons/users';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMoveOptions, type MoveCandidate } from '@/application/history/moveOptions';
import { AthleteName } from '@/components/athletes/AthleteName';
import { BibTile } from '@/components/athletes/BibTile';
import { NoAthleteMatches } from '@/components/athletes/NoAthleteMatches';
import type { LocalDatabase } from '@/data/local/localDatabase';
import type { RecordedSet } from '@/domain/metrics/countedJumps';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import { useAthleteSearch } from '@/hooks/useAthleteSearch';
import { useLocalQuery } from '@/hooks/useLocalQuery';

import { useMoveSet } from './useMoveSet';

function NoOtherAthletes(): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView
      isCompact
      icon={Users}
      title={t('history.moveSet.noAthletesTitle')}
      message={t('history.moveSet.noAthletesMessage')}
    />
  );
}

type CandidateRowProps = { candidate: MoveCandidate; onPress: () => void };

function CandidateRow({ candidate, onPress }: CandidateRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={<AthleteName athlete={candidate} />}
      leading={<BibTile athlete={candidate} />}
      trailing={candidate.isTested && <Badge label={t('history.moveSet.alreadyTested')} />}
      onPress={onPress}
    />
  );
}

type MoveSetSheetProps = {
  set: RecordedSet;
  onClose: () => void;
  /** Called after `onClose`, once the move is saved. */
  onMoved?: () => void;
};

export function MoveSetSheet({ set, onClose, onMoved }: MoveSetSheetProps): ReactElement {
  const { t } = useTranslation();
  const { owner, candidates } = useLocalQuery(
    useCallback((database: LocalDatabase) => getMoveOptions(database, set), [set]),
  );
  const { query, setQuery, matches } = useAthleteSearch(candidates);
  const moveSet = useMoveSet(set, () => {
    onClose();
    onMoved?.();
  });
  const jumps = t('common.jumpCount', { count: set.jumps.length });

  return (
    <ListSheet<MoveCandidate>
      title={t('history.moveSet.title')}
      subtitle={owner && t('history.moveSet.subtitle', { jumps, name: formatAthleteName(owner) })}
      onClose={onClose}
      list={{
        data: matches,
        keyExtractor: candidate => candidate.id,
        ListEmptyComponent: candidates.length === 0 ? <NoOtherAthletes /> : <NoAthleteMatches />,
        renderItem: ({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <CandidateRow candidate={item} onPress={() => moveSet(item)} />
          </ListGroupItem>
        ),
      }}
    >
      {candidates.length > 0 && (
        <SearchField label={t('common.searchAthletes')} value={query} onChangeText={setQuery} />
      )}
    </ListSheet>
  );
}
