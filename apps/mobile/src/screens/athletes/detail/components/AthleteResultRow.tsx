import { ListRow, useIsNarrowWindow } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinLabel } from '@/components/results/joinText';
import { ShortPersonalBestBadge } from '@/components/results/PersonalBestBadge';
import { ResultValue } from '@/components/results/ResultValue';
import {
  listEarlierResults,
  summarizeResults,
  type AthleteResult,
} from '@/domain/history/athleteResult';
import { findPersonalBest } from '@/domain/history/personalBest';
import { getPrimaryMetric } from '@/domain/protocols/protocol';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useMetricFormat } from '@/hooks/useMetricFormat';

type AthleteResultRowProps = { result: AthleteResult; allResults: readonly AthleteResult[] };

export function AthleteResultRow({ result, allResults }: AthleteResultRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const { units, formatText } = useMetricFormat();
  const { sessionId, athleteId, protocol, startedAtMs } = result;
  const title = useDateLabels().formatDayTitle(startedAtMs);
  const metric = getPrimaryMetric(protocol);
  const best = summarizeResults([result], metric)?.best ?? null;
  const isPersonalBest = useMemo(
    () => findPersonalBest(result, listEarlierResults(allResults, result), units) !== null,
    [result, allResults, units],
  );

  return (
    <ListRow
      aria-label={joinLabel([
        title,
        protocol.name,
        best === null ? t('history.session.noResult') : formatText(metric, best),
        isPersonalBest && t('metrics.personalBest'),
      ])}
      title={title}
      subtitle={protocol.name}
      trailing={
        <View
          className={
            isNarrow ? 'flex-col-reverse items-end gap-0.5' : 'flex-row items-center gap-3'
          }
        >
          {isPersonalBest && <ShortPersonalBestBadge />}
          <ResultValue metric={metric} value={best} />
        </View>
      }
      hasChevron
      onPress={() =>
        navigation.navigate('SessionDetail', { sessionId, athleteId, protocolId: protocol.id })
      }
    />
  );
}
