import { ListGroup, SectionHeader, Text } from '@airmark/ui';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPrimaryMetric } from '@/domain/protocols/protocol';
import type { CurrentSet } from '@/stores/liveSessionStore';

import { buildQueueEntries, sortByRank } from './queueEntries';
import { QueueRow } from './QueueRow';
import { useQueue } from './useQueue';
import { useStandings } from './useStandings';

const MAX_ROW_COUNT = 8;

type RankingPanelProps = { currentSet: CurrentSet };

/** The leaders and the current athlete. The queue has the whole ranking. */
export const RankingPanel = memo(function RankingPanel({
  currentSet,
}: RankingPanelProps): ReactElement {
  const { t } = useTranslation();
  const entries = buildQueueEntries(useQueue(currentSet.sessionId), useStandings(currentSet));
  const visibleEntries = sortByRank(entries).filter(
    ({ id }, index) => index < MAX_ROW_COUNT || id === currentSet.athleteId,
  );
  return (
    <View>
      <SectionHeader title={t('live.queue.filters.ranking')} />
      <ListGroup>
        {visibleEntries.length === 0 && (
          <Text color="muted" className="p-4.5">
            {t('live.queue.empty.ranking.message')}
          </Text>
        )}
        {visibleEntries.map(entry => (
          <QueueRow
            key={entry.id}
            entry={entry}
            metric={getPrimaryMetric(currentSet.protocol)}
            isHighlighted={entry.id === currentSet.athleteId}
            showsRank
          />
        ))}
      </ListGroup>
    </View>
  );
});
