import { ListRow } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
        <>
          {isPersonalBest && <ShortPersonalBestBadge />}
          <ResultValue metric={metric} value={best} />
        </>
      }
      hasChevron
      onPress={() =>
        navigation.navigate('SessionDetail', { sessionId, athleteId, protocolId: protocol.id })
      }
    />
  );
}
