import { useDateLabels } from '@/hooks/useDateLabels';

/** The title includes the time, because a roster can have several sessions on one day. */
export function useSessionTitle(): (startedAtMs: number) => string {
  const { formatDayTitle, formatTime } = useDateLabels();
  return startedAtMs => `${formatDayTitle(startedAtMs)} · ${formatTime(startedAtMs)}`;
}
