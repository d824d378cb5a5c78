import { ListGroupItem, ScreenList, SegmentedControl, Text } from '@airmark/ui';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SessionDetail } from '@/application/history/sessionDetail';
import { LoadingCard } from '@/components/LoadingCard';
import { sortByDecline } from '@/domain/history/baseline';
import type { Protocol } from '@/domain/protocols/protocol';

import { useProtocolResults, type ResultRow } from '../../useProtocolResults';
import { BaselineRow } from './BaselineRow';
import { ProtocolSelector } from './ProtocolSelector';
import { RankingRow } from './RankingRow';
import { SessionTitle } from './SessionTitle';
import { TotalsCard } from './TotalsCard';

function BaselineMethod(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="muted" className="px-1 pt-3.5">
      {t('history.baseline.method')}
    </Text>
  );
}

type ResultListProps = {
  detail: SessionDetail;
  protocol: Protocol;
  onSelectProtocol: (protocolId: string) => void;
  onSelectAthlete: (athleteId: string) => void;
};

export const ResultList = memo(function ResultList({
  detail,
  protocol,
  onSelectProtocol,
  onSelectAthlete,
}: ResultListProps): ReactElement {
  const { t } = useTranslation();
  const results = useProtocolResults(detail, protocol);
  const [view, setView] = useState<'ranking' | 'baseline'>('ranking');
  const viewOptions = [
    { value: 'ranking', label: t('history.session.ranking') },
    { value: 'baseline', label: t('history.baseline.title') },
  ] as const;
  const rows = useMemo(() => {
    if (view === 'ranking') return results.rows;
    return results.isLoadingComparisons ? [] : sortByDecline(results.rows);
  }, [view, results]);

  function renderRow(row: ResultRow): ReactElement {
    if (view === 'baseline') return <BaselineRow row={row} onSelectAthlete={onSelectAthlete} />;
    return (
      <RankingRow
        row={row}
        metric={results.metric}
        topValue={results.teamBest}
        onSelectAthlete={onSelectAthlete}
      />
    );
  }

  return (
    <ScreenList
      data={rows}
      keyExtractor={row => row.athlete.id}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {renderRow(item)}
        </ListGroupItem>
      )}
      ListHeaderComponent={
        <View className="gap-2.5 pb-3.5">
          <SessionTitle detail={detail} />
          <TotalsCard results={results} />
          <ProtocolSelector
            results={detail.results}
            protocol={protocol}
            onSelect={onSelectProtocol}
          />
          <SegmentedControl
            label={t('history.session.view')}
            options={viewOptions}
            value={view}
            onChange={setView}
          />
        </View>
      }
      ListEmptyComponent={<LoadingCard message={t('history.baseline.loading')} />}
      ListFooterComponent={view === 'baseline' ? <BaselineMethod /> : null}
    />
  );
});
