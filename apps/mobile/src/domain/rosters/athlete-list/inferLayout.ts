import { isPlaceholder } from '../placeholder';
import { isFullName } from '../splitName';
import type { LineErrorReason } from '../validateParsedAthlete';
import { classifyCell, type CellKind } from './classifyCell';
import type { ColumnLayout } from './columnLayout';
import { hasMajority } from './majority';

export type LayoutResult = ColumnLayout | { reason: LineErrorReason };

/** The non-empty cells of a column, and the kind that most of them have. */
type Column = { index: number; cells: string[]; kind: CellKind };

const MIN_ROWS_PER_TEAM = 3;
const MIN_AGE = 5;
const MAX_AGE = 99;
const MAX_AGE_SPAN = 3;
const MARKED_BIB_PATTERN = /^(#|0\d)/;

function listColumns(rows: string[][]): Column[] {
  const columnCount = Math.max(...rows.map(cells => cells.length));
  return Array.from({ length: columnCount }, (_, index): Column => {
    const cells = rows.map(row => row[index] ?? '').filter(cell => !isPlaceholder(cell));
    const kinds = cells.map(classifyCell);
    const kind = [...new Set(kinds)].find(value => hasMajority(kinds, other => other === value));
    return { index, cells, kind: kind ?? 'text' };
  }).filter(column => column.cells.length > 0);
}

function hasFullNames({ cells }: Column): boolean {
  return hasMajority(cells, isFullName);
}

function isRepetitive({ cells }: Column): boolean {
  return new Set(cells).size * MIN_ROWS_PER_TEAM <= cells.length;
}

/** The name starts in the first text column. Returns null if the columns allow another reading. */
function findNameColumns(columns: Column[]): ColumnLayout | null {
  const startIndex = columns.findIndex(column => column.kind === 'text');
  const first = columns[startIndex];
  if (!first) return null;
  const laterColumns = columns.slice(startIndex + 1);
  const [second, third] = laterColumns;
  // A later column that repeats is a team, unless the first repeats too and may be the team itself.
  const possibleNames = laterColumns.filter(
    column => column.kind === 'text' && (isRepetitive(first) || !isRepetitive(column)),
  );
  if (possibleNames.some(hasFullNames)) return null;

  if (hasFullNames(first)) {
    // "Maya Okafor | Hawks" has the form of "Mary Kate | Reed".
    const mayHaveLastName =
      second?.kind === 'text' && (possibleNames.includes(second) || !first.cells.every(isFullName));
    return mayHaveLastName || possibleNames.length > 1 ? null : { fullName: first.index };
  }
  if (!columns.some(column => column !== first && ['text', 'label'].includes(column.kind))) {
    return { fullName: first.index };
  }
  // "Maya | Okafor | Hawks" has the form of "Hawks | Maya | Okafor" and "TJ | Watt | Hawks".
  const mayHaveThirdName =
    columns[startIndex - 1]?.kind === 'label' || (third && possibleNames.includes(third));
  if (second?.kind !== 'text' || mayHaveThirdName) return null;
  return { firstName: first.index, lastName: second.index };
}

/** A number before the name is a bib, as in "14 Maya Okafor". */
function mayHaveAges({ index, cells }: Column): boolean {
  const numbers = cells.map(Number);
  const min = Math.min(...numbers);
  const max = Math.max(...numbers);
  return (
    index > 0 && cells.length > 1 && min >= MIN_AGE && max <= MAX_AGE && max - min <= MAX_AGE_SPAN
  );
}

function hasBibs(column: Column): boolean {
  const { cells } = column;
  if (cells.map(classifyCell).includes('text')) return false;
  if (cells.some(cell => MARKED_BIB_PATTERN.test(cell))) return true;
  return new Set(cells).size === cells.length && !mayHaveAges(column);
}

/** Returns the layout of a table that has no header, or the reason why it needs one. */
export function inferLayout(rows: string[][]): LayoutResult {
  // A row that is pasted twice is not evidence that a column repeats.
  const distinctRows = new Map(rows.map(cells => [cells.join('\t'), cells]));
  const columns = listColumns([...distinctRows.values()]);
  const nameColumns = findNameColumns(columns);
  if (nameColumns === null) return { reason: 'ambiguousNameColumns' };

  const [bib, ...otherNumbers] = columns.filter(column => column.kind === 'number');
  if (bib && (!hasBibs(bib) || otherNumbers.some(hasBibs))) {
    return { reason: 'ambiguousBibColumn' };
  }
  return { ...nameColumns, bib: bib?.index };
}
