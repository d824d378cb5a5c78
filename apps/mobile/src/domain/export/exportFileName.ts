import { formatLocalDate } from '@/domain/periods/localDate';
import type { TimeRange } from '@/domain/periods/period';

/** In code points. At four bytes each, the whole name stays within a file system's 255 bytes. */
const MAX_SLUG_LENGTH = 50;
const APOSTROPHE_PATTERN = /['’]/g;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Returns a name such as `varsity-volleyball-2026-10-01-to-2027-01-08.csv`. */
export function buildExportFileName(subjectName: string, range: TimeRange): string {
  const shortName = [...subjectName.toLowerCase()].slice(0, MAX_SLUG_LENGTH).join('');
  const words = shortName.replace(APOSTROPHE_PATTERN, '').match(WORD_PATTERN) ?? ['jumps'];
  const firstDate = formatLocalDate(range.startMs);
  const lastDate = formatLocalDate(range.endMs);
  const dates = firstDate === lastDate ? firstDate : `${firstDate}-to-${lastDate}`;
  return `${words.join('-')}-${dates}.csv`;
}
