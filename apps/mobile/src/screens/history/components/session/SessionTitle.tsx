import { PageTitle } from '@airmark/ui';
import type { ReactElement } from 'react';

import type { SessionDetail } from '@/application/history/sessionDetail';
import { joinCaption } from '@/components/results/joinText';
import { useDateLabels } from '@/hooks/useDateLabels';

type SessionTitleProps = { detail: SessionDetail };

export function SessionTitle({ detail: { session, roster } }: SessionTitleProps): ReactElement {
  const { formatDate, formatTimeRange } = useDateLabels();
  const startedAtMs = Date.parse(session.startedAt);
  const endedAtMs = Date.parse(session.endedAt ?? session.startedAt);
  return (
    <PageTitle
      title={formatDate(startedAtMs, 'longWeekday')}
      subtitle={joinCaption([roster.name, formatTimeRange(startedAtMs, endedAtMs)])}
    />
  );
}
