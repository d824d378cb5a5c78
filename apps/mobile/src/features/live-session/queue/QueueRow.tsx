import { Badge, ListRow, MAX_ROW_FONT_SCALE, Measurement, Text } from '@airmark/ui';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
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

type RowTitleProps = PropsWithChildren<{ name: string; caption: string | undefined }>;

/** `children` move below a name that does not fit beside them, so that the name stays whole. */
function RowTitle({ name, caption, children }: RowTitleProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-0.5">
      <View className="shrink">
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
          {name}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
            {caption}
          </Text>
        )}
      </View>
      <View className="grow flex-row items-center justify-end gap-3">{children}</View>
    </View>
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
      title={
        <RowTitle name={formatAthleteName(entry)} caption={result && positionLabel}>
          {result ? <RowResult result={result} metric={metric} /> : positionBadge}
        </RowTitle>
      }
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
      onPress={onPress}
    />
  );
}
