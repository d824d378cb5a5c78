import { isPlaceholder } from '../placeholder';
import { isFullName } from '../splitName';
import { hasLetter } from '../validateParsedAthlete';
import type { ColumnLayout } from './columnLayout';
import { hasMajority } from './majority';

type CellKind = 'empty' | 'bib' | 'name' | 'other';

/** The non-empty cells of a column, and the kind that most of them have. */
type Column = { cells: string[]; kind: CellKind };

// Excludes numbers that could be years of birth.
const BIB_PATTERN = /^(?!(19|20)\d\d$)(# ?)?[A-Z]?\d{1,5}[A-Z]?$/;
const CATEGORY_PATTERN = /^([FMX]|[Ff]emale|[Mm]ale|U\d\d?|TRUE|FALSE)$/;
const EMAIL_OR_QUANTITY_PATTERN = /@|^\d/;
const ABBREVIATION_PATTERN = /^[A-Z]{1,2}\.?(\/[A-Z]+)*$/;
const MAX_CATEGORY_COUNT = 8;

export function classifyCell(cell: string): CellKind {
  if (isPlaceholder(cell)) return 'empty';
  if (CATEGORY_PATTERN.test(cell)) return 'other';
  if (BIB_PATTERN.test(cell)) return 'bib';
  return hasLetter(cell) && !EMAIL_OR_QUANTITY_PATTERN.test(cell) ? 'name' : 'other';
}

function describeColumn(cells: string[]): Column {
  const cellKinds = cells.map(classifyCell);
  const kind = [...new Set(cellKinds)].find(candidate =>
    hasMajority(cellKinds, cellKind => cellKind === candidate),
  );
  return { cells, kind: kind ?? 'other' };
}

function listColumns(rows: string[][]): Column[] {
  const cellsByColumn: string[][] = [];
  for (const cells of rows) {
    for (const [index, cell] of cells.entries()) {
      cellsByColumn[index] ??= [];
      if (!isPlaceholder(cell)) cellsByColumn[index].push(cell);
    }
  }
  return cellsByColumn.map(describeColumn);
}

function isAbbreviated(cells: string[]): boolean {
  return hasMajority(cells, cell => ABBREVIATION_PATTERN.test(cell));
}

/** Positions, teams and ages are abbreviated ("QB"), or are a few values that repeat. */
export function isCategory(cells: string[]): boolean {
  return (
    isAbbreviated(cells) || new Set(cells).size <= Math.min(MAX_CATEGORY_COUNT, cells.length / 2)
  );
}

function inferNameColumns(columns: Column[], index: number): ColumnLayout {
  const [column, nextColumn, thirdColumn] = columns.slice(index);
  if (column === undefined || nextColumn?.kind !== 'name') return { fullName: index };
  const hasThirdName = thirdColumn?.kind === 'name' && !isCategory(thirdColumn.cells);
  const hasSeveralRows = column.cells.length > 1;
  const isNameAfter = (hasSeveralRows && hasThirdName) || hasMajority(nextColumn.cells, isFullName);
  if (isNameAfter && isCategory(column.cells)) return inferNameColumns(columns, index + 1);

  // One row cannot show whether "Mary Kate" is a full name, so there the next cell decides.
  const sampleCells = hasSeveralRows ? column.cells : [...column.cells, ...nextColumn.cells];
  if (hasMajority(sampleCells, isFullName)) return { fullName: index };
  const hasMiddleInitial = hasThirdName && isAbbreviated(nextColumn.cells);
  return { firstName: index, lastName: index + (hasMiddleInitial ? 2 : 1) };
}

/** Ages and grades repeat, and bibs do not. Two rows are too few to tell. */
function isBibColumn({ kind, cells }: Column): boolean {
  return kind === 'bib' && (cells.length <= 2 || !isCategory(cells));
}

function inferBibColumn(columns: Column[]): number | undefined {
  const [index, nextIndex] = columns.flatMap((column, columnIndex) =>
    isBibColumn(column) ? [columnIndex] : [],
  );
  const isRowCounter =
    index === 0 && columns[0]?.cells.every((cell, rowIndex) => cell === String(rowIndex + 1));
  return isRowCounter ? (nextIndex ?? index) : index;
}

function inferLayout(columns: Column[]): ColumnLayout {
  const nameIndex = Math.max(
    0,
    columns.findIndex(column => column.kind === 'name'),
  );
  return { ...inferNameColumns(columns, nameIndex), bib: inferBibColumn(columns) };
}

function matchesColumns(cells: string[], columns: Column[]): boolean {
  return cells
    .map(classifyCell)
    .every((kind, index) => kind === 'empty' || kind === 'other' || kind === columns[index]?.kind);
}

/**
 * Finds the name and bib columns of each row of a table that has no header. Rows share one layout,
 * except a row that has a number where the others have a name, or the reverse.
 */
export function inferLayouts(rows: string[][]): ColumnLayout[] {
  // A repeated row would make every column look like a category.
  const distinctRows = new Map(rows.map(cells => [cells.join('\t'), cells]));
  const columns = listColumns([...distinctRows.values()]);
  const sharedLayout = inferLayout(columns);
  const comparedCellCount = (sharedLayout.fullName ?? sharedLayout.firstName ?? 0) + 2;
  return rows.map(cells =>
    matchesColumns(cells.slice(0, comparedCellCount), columns)
      ? sharedLayout
      : inferLayout(listColumns([cells])),
  );
}
