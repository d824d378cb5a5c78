import { ListGroupItem, ListRow, ListSheet, StatusView } from '@airmark/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { loadSessionEntries } from '@/application/history/sessionEntries';
import { DayTile } from '@/components/DayTile';
import { LoadingCard } from '@/components/LoadingCard';
import { joinCaption, joinLabel } from '@/components/results/joinText';
import type { SessionEntry } from '@/domain/history/sessionEntry';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useDeferredQuery } from '@/hooks/useDeferredQuery';

type SessionOptionProps = { entry: SessionEntry; onPress: () => void };

/** Shows the time too, because a roster can have several sessions on one day. */
function SessionOption({ entry, onPress }: SessionOptionProps): ReactElement {
  const { formatDate, formatTime } = useDateLabels();
  const startedAtMs = Date.parse(entry.session.startedAt);
  const startTexts = [formatDate(startedAtMs, 'day'), formatTime(startedAtMs)];
  return (
    <ListRow
      aria-label={joinLabel([entry.rosterName, ...startTexts])}
      title={entry.rosterName}
      subtitle={joinCaption(startTexts)}
      leading={<DayTile timeMs={startedAtMs} />}
      onPress={onPress}
    />
  );
}

type SessionPickerSheetProps = { onSelect: (sessionId: string) => void; onClose: () => void };

export function SessionPickerSheet({ onSelect, onClose }: SessionPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const entries = useDeferredQuery(loadSessionEntries);
  return (
    <ListSheet<SessionEntry>
      title={t('csvExport.choose.session')}
      onClose={onClose}
      list={{
        data: entries,
        keyExtractor: entry => entry.session.id,
        ListEmptyComponent: entries ? (
          <StatusView
            isCompact
            icon={CalendarDays}
            title={t('csvExport.noSessions')}
            message={t('csvExport.noSessionsHint')}
          />
        ) : (
          <LoadingCard message={t('csvExport.loadingSessions')} />
        ),
        renderItem: ({ item: entry, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={entry === entries?.at(-1)}>
            <SessionOption
              entry={entry}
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
