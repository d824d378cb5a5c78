import { ListGroupItem, ListRow, ListSheet, Spinner, StatusView } from '@airmark/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { loadSessionEntries } from '@/application/history/sessionEntries';
import type { SessionEntry } from '@/domain/history/sessionEntry';
import { useDeferredQuery } from '@/hooks/useDeferredQuery';

import { useSessionTitle } from '../useSessionTitle';

type SessionPickerSheetProps = { onSelect: (sessionId: string) => void; onClose: () => void };

export function SessionPickerSheet({ onSelect, onClose }: SessionPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatSessionTitle = useSessionTitle();
  const entries = useDeferredQuery(loadSessionEntries);
  return (
    <ListSheet<SessionEntry>
      title={t('csvExport.choose.session')}
      onClose={onClose}
      list={{
        data: entries,
        keyExtractor: entry => entry.session.id,
        ListEmptyComponent: entries ? (
          <StatusView isCompact icon={CalendarDays} title={t('csvExport.noSessions')} />
        ) : (
          <Spinner />
        ),
        renderItem: ({ item: entry, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={entry === entries?.at(-1)}>
            <ListRow
              title={formatSessionTitle(Date.parse(entry.session.startedAt))}
              subtitle={entry.rosterName}
              onPress={() => {
                onClose();
                onSelect(entry.session.id);
              }}
            />
          </ListGroupItem>
        ),
      }}
    />
  );
}
