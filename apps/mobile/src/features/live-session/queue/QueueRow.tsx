import { Badge, ListRow, Measurement } from '@airmark/ui';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BibTile } from '@/components/athletes/BibTile';
import { ShortPersonalBestBadge } from '@/components/results/PersonalBestBadge';
import { findPersonalBest } from '@/domain/history/personalBest';
import type { RankedResult } from '@/domain/history/ranking';
import type { Metric } from '@/domain/metrics/metric';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import { useAthleteHistory } from '../useAthleteHistory';
import type { QueueEntry } from './queueEntries';

type RowResultProps = { result: RankedResult; metric: Metric };

function RowResult({ result, metric }: RowResultProps): ReactElement {
  const { units, formatParts } = useMetricFormat();
  const { sessionId, athleteId } = result;
  const protocolId = result.protocol.id;
  const earlierResults = useAthleteHistory(
    useMemo(() => ({ sessionId, athleteId, protocolId }), [sessionId, athleteId, protocolId]),
  );
  return (
    <>
      {earlierResults && findPersonalBest(result, earlierResults, units) && (
        <ShortPersonalBestBadge />
      )}
      <Measurement {...formatParts(metric, result.best)} />
    </>
  );
}

export type QueuePosition = 'jumping' | 'upNext';

type QueueRowProps = {
  entry: QueueEntry;
  metric: Metric;
  position?: QueuePosition;
  isHighlighted: boolean;
  showsRank: boolean;
  onPress?: () => void;
};

export function QueueRow({
  entry,
  metric,
  position,
  isHighlighted,
  showsRank,
  onPress,
}: QueueRowProps): ReactElement {
  const { t } = useTranslation();
  const { result } = entry;
  const positionLabel = position && t(`live.queue.${position}`);
  const positionBadge = positionLabel && (
    <Badge label={positionLabel} tone={position === 'jumping' ? 'accent' : 'neutral'} />
  );
  return (
    <ListRow
      title={formatAthleteName(entry)}
      subtitle={result && positionLabel}
      leading={
        showsRank && result ? (
          <View className="min-w-6 items-center">
            <Measurement
              value={String(result.rank)}
              color={isHighlighted ? 'accent-text' : 'muted'}
            />
          </View>
        ) : (
          <BibTile athlete={entry} isHighlighted={isHighlighted} />
        )
      }
      trailing={result ? <RowResult result={result} metric={metric} /> : positionBadge}
      onPress={onPress}
    />
  );
}
