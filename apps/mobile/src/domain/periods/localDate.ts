import { lightFormat } from 'date-fns/lightFormat';

/** Returns YYYY-MM-DD in the phone's time zone. */
export function formatLocalDate(timeMs: number): string {
  return lightFormat(timeMs, 'yyyy-MM-dd');
}
