import { ListGroupItem, PageTitle, ScreenList, SectionHeader } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import { isSameMonth } from 'date-fns/isSameMonth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FirstSyncBanner } from '@/components/FirstSyncBanner';
import type { SessionEntry } from '@/domain/history/sessionEntry';
import { useDateLabels } from '@/hooks/useDateLabels';

import { useHistoryFilter } from '../../useHistoryFilter';
import { HistoryFilters } from './HistoryFilters';
import { NoMatchingSessions } from './NoMatchingSessions';
import { SessionRow } from './SessionRow';

function isInSameMonth(entry: SessionEntry, other: SessionEntry | undefined): boolean {
  return other !== undefined && isSameMonth(entry.session.startedAt, other.session.startedAt);
}

type SessionListProps = {
  entries: readonly SessionEntry[];
  /** True while `entries` may be only the first page. */
  isLoading: boolean;
};

export function SessionList({ entries, isLoading }: SessionListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateLabels();
  const filter = useHistoryFilter(entries);
  const { matches } = filter;

  function formatMonth({ session }: SessionEntry): string {
    return formatDate(Date.parse(session.startedAt), 'month');
  }

  function formatSubtitle(): string {
    const oldestEntry = matches.at(-1);
    if (isLoading || oldestEntry === undefined) return t('history.subtitle');
    return t('history.sessionsSince', { count: matches.length, month: formatMonth(oldestEntry) });
  }

  function renderEntry(entry: SessionEntry, index: number): ReactElement {
    const isFirst = !isInSameMonth(entry, matches[index - 1]);
    return (
      <>
        {isFirst && <SectionHeader title={formatMonth(entry)} className="mt-1.5" />}
        <ListGroupItem isFirst={isFirst} isLast={!isInSameMonth(entry, matches[index + 1])}>
          <SessionRow
            entry={entry}
            onPress={() => navigation.navigate('SessionDetail', { sessionId: entry.session.id })}
          />
        </ListGroupItem>
      </>
    );
  }

  return (
    <ScreenList
      data={matches}
      keyExtractor={entry => entry.session.id}
      renderItem={({ item, index }) => renderEntry(item, index)}
      ListHeaderComponent={
        <View className="gap-2.5">
          <PageTitle title={t('history.title')} subtitle={formatSubtitle()} />
          <FirstSyncBanner />
          <HistoryFilters filter={filter} />
        </View>
      }
      ListEmptyComponent={<NoMatchingSessions onClearFilter={filter.clearFilter} />}
    />
  );
}
