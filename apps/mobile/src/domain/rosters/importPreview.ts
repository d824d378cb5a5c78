import { foldAthleteName, type AthleteIdentity } from './athleteName';
import type { AthleteList, LineError } from './parseAthleteList';

/** The coach's decision on a line: the athlete to add, or null to leave the line out. */
export type LineCorrection = AthleteIdentity | null;

export type SkipReason = 'onRoster' | 'repeated' | 'excluded';

export type PreviewRow = { lineNumber: number } & (
  | { kind: 'included'; athlete: AthleteIdentity }
  | { kind: 'skipped'; athlete: AthleteIdentity; reason: SkipReason }
  | { kind: 'unreadable'; text: string; reason: LineError['reason'] }
  | { kind: 'ignored'; text: string }
);

/**
 * A name on the roster is a duplicate whatever its bib, because bibs change between seasons.
 * Within one list, equal names with different bibs are different athletes.
 */
function markDuplicates(
  list: AthleteList,
  rosterAthletes: readonly AthleteIdentity[],
): PreviewRow[] {
  const rosterNames = new Set(rosterAthletes.map(foldAthleteName));
  const seenKeys = new Set<string>();
  return list.athletes.map(({ lineNumber, ...athlete }) => {
    const name = foldAthleteName(athlete);
    const key = `${name}\n${athlete.bib ?? ''}`;
    if (rosterNames.has(name)) return { lineNumber, kind: 'skipped', athlete, reason: 'onRoster' };
    if (seenKeys.has(key)) return { lineNumber, kind: 'skipped', athlete, reason: 'repeated' };
    seenKeys.add(key);
    return { lineNumber, kind: 'included', athlete };
  });
}

function applyCorrection(row: PreviewRow, correction: LineCorrection | undefined): PreviewRow {
  const { lineNumber } = row;
  if (correction === undefined) return row;
  if (correction !== null) return { lineNumber, kind: 'included', athlete: correction };
  return 'athlete' in row
    ? { lineNumber, kind: 'skipped', athlete: row.athlete, reason: 'excluded' }
    : { lineNumber, kind: 'ignored', text: row.text };
}

/** Returns the unreadable lines first, so that they are seen, then the others in pasted order. */
export function buildImportPreview(
  list: AthleteList,
  rosterAthletes: readonly AthleteIdentity[],
  correctionsByLineNumber: ReadonlyMap<number, LineCorrection>,
): PreviewRow[] {
  const rows = [
    ...list.errors.map((error): PreviewRow => ({ ...error, kind: 'unreadable' })),
    ...list.titles.map((title): PreviewRow => ({ ...title, kind: 'ignored' })),
    ...markDuplicates(list, rosterAthletes),
  ]
    .map(row => applyCorrection(row, correctionsByLineNumber.get(row.lineNumber)))
    .sort((left, right) => left.lineNumber - right.lineNumber);
  return [
    ...rows.filter(row => row.kind === 'unreadable'),
    ...rows.filter(row => row.kind !== 'unreadable'),
  ];
}

export function listIncludedAthletes(rows: readonly PreviewRow[]): AthleteIdentity[] {
  return rows.flatMap(row => (row.kind === 'included' ? [row.athlete] : []));
}
