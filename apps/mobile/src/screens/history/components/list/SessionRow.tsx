import { Badge, ListRow } from '@airmark/ui';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { loadSessionTotals } from '@/application/history/sessionDetail';
import { DayTile } from '@/components/DayTile';
import { joinCaption, joinLabel } from '@/components/results/joinText';
import type { LocalDatabase } from '@/data/local/localDatabase';
import type { SessionEntry } from '@/domain/history/sessionEntry';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useDeferredQuery } from '@/hooks/useDeferredQuery';
import { useLiveSessionState } from '@/hooks/useLiveSessionState';

import { formatTotals } from '../../formatTotals';

const NO_BREAK_SPACE = '\u00A0';

/** Empty until the totals are loaded. */
function useTotalTexts(sessionId: string): string[] {
  const { t } = useTranslation();
  const totals = useDeferredQuery(
    useCallback((database: LocalDatabase) => loadSessionTotals(database, sessionId), [sessionId]),
  );
  return totals === undefined ? [] : formatTotals(t, totals);
}

type SessionRowProps = { entry: SessionEntry; onPress: () => void };

export function SessionRow({ entry, onPress }: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateLabels();
  const { session, rosterName } = entry;
  const totalTexts = useTotalTexts(session.id);
  const isOpen = useLiveSessionState(state => state.sessionId === session.id);
  const startedAtMs = Date.parse(session.startedAt);
  const date = formatDate(startedAtMs, 'longWeekday');

  return (
    <ListRow
      aria-label={joinLabel([rosterName, date, ...totalTexts, isOpen && t('history.inProgress')])}
      title={rosterName}
      // The placeholder keeps the row's height while the totals load.
      subtitle={joinCaption(totalTexts) || NO_BREAK_SPACE}
      leading={<DayTile timeMs={startedAtMs} />}
      trailing={isOpen && <Badge tone="accent" label={t('history.inProgressShort')} />}
      hasChevron
      onPress={onPress}
    />
  );
}
