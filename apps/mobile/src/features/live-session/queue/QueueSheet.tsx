import { Button, ListGroupItem, ListSheet, SearchField, SegmentedControl } from '@airmark/ui';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectAthlete } from '@/application/session/queueOperations';
import { getPrimaryMetric } from '@/domain/protocols/protocol';
import { useAccount } from '@/hooks/useAccount';
import { useAthleteSearch } from '@/hooks/useAthleteSearch';
import { useLiveSessionState } from '@/hooks/useLiveSessionState';
import { useSaveOnce } from '@/hooks/useSave';
import type { CurrentSet } from '@/stores/liveSessionStore';

import { useLiveLayout } from '../useLiveLayout';
import { EmptyQueue } from './EmptyQueue';
import {
  buildQueueEntries,
  filterQueue,
  QUEUE_FILTERS,
  type QueueEntry,
  type QueueFilter,
} from './queueEntries';
import { QueueRow, type QueuePosition } from './QueueRow';
import { useNextAthlete } from './useNextAthlete';
import { useQueue } from './useQueue';
import { useStandings } from './useStandings';

type QueueSheetProps = {
  currentSet: CurrentSet;
  /** Receives the search text, which is often the walk-in's name. */
  onAddAthlete: (name: string) => void;
  onClose: () => void;
};

export function QueueSheet({ currentSet, onAddAthlete, onClose }: QueueSheetProps): ReactElement {
  const { t } = useTranslation();
  const { liveSession } = useAccount();
  const { isSplit } = useLiveLayout();
  const saveOnce = useSaveOnce();
  const [filter, setFilter] = useState<QueueFilter>('all');
  const isSetComplete = useLiveSessionState(state => state.isSetComplete);
  const queue = useQueue(currentSet.sessionId);
  const standings = useStandings(currentSet);
  const nextAthleteId = useNextAthlete(currentSet)?.id;
  const entries = useMemo(
    () => filterQueue(buildQueueEntries(queue, standings), filter, currentSet.athleteId),
    [queue, standings, filter, currentSet.athleteId],
  );
  const { query, setQuery, matches } = useAthleteSearch(entries);
  const addAthlete = (): void => onAddAthlete(query.trim());

  function getPosition(athleteId: string): QueuePosition | undefined {
    if (athleteId === currentSet.athleteId && !isSetComplete) return 'jumping';
    return athleteId === nextAthleteId ? 'upNext' : undefined;
  }

  function testAthlete(athleteId: string): void {
    if (saveOnce(() => selectAthlete(liveSession, athleteId))) onClose();
  }

  return (
    <ListSheet<QueueEntry>
      title={t('live.queue.title')}
      subtitle={
        standings
          ? t('live.queue.testedCount', {
              testedCount: standings.testedIds.size,
              athleteCount: queue.length,
            })
          : t('common.athleteCount', { count: queue.length })
      }
      action={
        <Button
          variant="surface"
          size="small"
          icon={UserPlus}
          label={t('live.walkIn.title')}
          onPress={addAthlete}
        />
      }
      onClose={onClose}
      list={{
        data: matches,
        keyExtractor: entry => entry.id,
        ListEmptyComponent: <EmptyQueue filter={filter} query={query} onAddAthlete={addAthlete} />,
        renderItem: ({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <QueueRow
              entry={item}
              metric={getPrimaryMetric(currentSet.protocol)}
              position={getPosition(item.id)}
              isHighlighted={item.id === currentSet.athleteId}
              showsRank={filter === 'ranking'}
              onPress={() => testAthlete(item.id)}
            />
          </ListGroupItem>
        ),
      }}
    >
      <View className={isSplit ? 'flex-row gap-3' : 'gap-3'}>
        <View className={isSplit ? 'flex-1' : undefined}>
          <SearchField label={t('common.searchAthletes')} value={query} onChangeText={setQuery} />
        </View>
        <SegmentedControl
          label={t('live.queue.filter')}
          options={QUEUE_FILTERS.map(value => ({ value, label: t(`live.queue.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
          className="min-w-64"
        />
      </View>
    </ListSheet>
  );
}
