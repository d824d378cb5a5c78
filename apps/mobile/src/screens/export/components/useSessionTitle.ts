import { format } from 'date-fns/format';

import { useDateLabels } from '@/hooks/useDateLabels';

/** The title includes the time, because a roster can have several sessions on one day. */
export function useSessionTitle(): (startedAtMs: number) => string {
  const { formatDayTitle } = useDateLabels();
  return startedAtMs => `${formatDayTitle(startedAtMs)} · ${format(startedAtMs, 'p')}`;
}
