import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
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
};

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

  return { formatDate, formatRelativeDay, formatDayTitle };
}
