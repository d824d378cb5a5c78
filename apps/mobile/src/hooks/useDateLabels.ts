import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMinute } from 'date-fns/isSameMinute';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';

const DAYS_PER_WEEK = 7;

type DateStyle = 'month' | 'day' | 'shortWeekday' | 'longWeekday';

type DateLabels = {
  /** "January", "Jan 8", "Fri, Jan 8" or "Friday, Jan 8", with the year unless it is this one. */
  formatDate: (timeMs: number, style: DateStyle) => string;
  /** For use inside a sentence: "today", "yesterday", "Tuesday" or "Dec 12". */
  formatRelativeDay: (timeMs: number) => string;
  /** For the title of a row: "Today", "Yesterday" or "Mon, Jan 4". */
  formatDayTitle: (timeMs: number) => string;
  /** "3:30 PM". */
  formatTime: (timeMs: number) => string;
  /** "3:30 to 3:52 PM". A range that ends on a later day shows only its start. */
  formatTimeRange: (startMs: number, endMs: number) => string;
};

function formatTime(timeMs: number): string {
  return format(timeMs, 'h:mm a');
}

export function useDateLabels(): DateLabels {
  const { t } = useTranslation();
  const { clock } = useServices();

  function formatDate(timeMs: number, style: DateStyle): string {
    const year = isSameYear(timeMs, clock.now()) ? 'currentYear' : 'otherYear';
    return format(timeMs, t(`history.dates.patterns.${year}.${style}`));
  }

  function formatRelativeDay(timeMs: number): string {
    const ageDays = differenceInCalendarDays(clock.now(), timeMs);
    if (ageDays === 0) return t('history.dates.today');
    if (ageDays === 1) return t('history.dates.yesterday');
    if (ageDays > 0 && ageDays < DAYS_PER_WEEK) return format(timeMs, 'EEEE');
    return formatDate(timeMs, 'day');
  }

  function formatDayTitle(timeMs: number): string {
    const ageDays = differenceInCalendarDays(clock.now(), timeMs);
    if (ageDays === 0) return t('history.dates.todayTitle');
    if (ageDays === 1) return t('history.dates.yesterdayTitle');
    return formatDate(timeMs, 'shortWeekday');
  }

  function formatTimeRange(startMs: number, endMs: number): string {
    if (!isSameDay(startMs, endMs) || isSameMinute(startMs, endMs)) return formatTime(startMs);
    const isSameDayPeriod = format(startMs, 'a') === format(endMs, 'a');
    const start = isSameDayPeriod ? format(startMs, 'h:mm') : formatTime(startMs);
    return t('history.dates.timeRange', { start, end: formatTime(endMs) });
  }

  return { formatDate, formatRelativeDay, formatDayTitle, formatTime, formatTimeRange };
}
