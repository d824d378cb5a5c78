import { hasLetter } from '../parseAthleteLine';
import { isPlaceholder } from '../placeholder';
import { isNameParticle, isNameSuffix } from '../splitName';
import type { ColumnLayout } from './columnLayout';

type CellKind = 'empty' | 'bib' | 'name' | 'other';

/** The non-empty cells of a column, and the kind that most of them have. */
type Column = { cells: string[]; kind: CellKind };

// Excludes numbers that could be years of birth.
const BIB_PATTERN = /^(?!(19|20)\d\d$)(# ?)?[A-Z]?\d{1,5}[A-Z]?$/;
const CATEGORY_PATTERN = /^([FMX]|[Ff]emale|[Mm]ale|U\d\d?)$/;
const EMAIL_OR_QUANTITY_PATTERN = /@|^\d/;
const ABBREVIATION_PATTERN = /^[A-Z]{1,2}(\/[A-Z]+)*$/;
const MAX_CATEGORY_COUNT = 8;

export function classifyCell(cell: string): CellKind {
  if (isPlaceholder(cell)) return 'empty';
  if (CATEGORY_PATTERN.test(cell)) return 'other';
  if (BIB_PATTERN.test(cell)) return 'bib';
  return hasLetter(cell) && !EMAIL_OR_QUANTITY_PATTERN.test(cell) ? 'name' : 'other';
}

export function isFullName(cell: string): boolean {
  const [firstWord = '', ...otherWords] = cell.split(' ').filter(word => !isNameSuffix(word));
  return otherWords.length > 0 && (cell.includes(',') || !isNameParticle(firstWord));
}

function hasMajority<T>(values: T[], predicate: (value: T) => boolean): boolean {
  return values.filter(predicate).length > values.length / 2;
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

function listColumnIndexes(columns: Column[], kind: CellKind): number[] {
  return columns.flatMap((column, index) => (column.kind === kind ? [index] : []));
}

/** Positions and teams are abbreviated ("QB"), or are a few values that repeat. */
function isCategoryColumn({ cells }: Column): boolean {
  return (
    hasMajority(cells, cell => ABBREVIATION_PATTERN.test(cell)) ||
    new Set(cells).size <= Math.min(MAX_CATEGORY_COUNT, cells.length / 2)
  );
}

function inferNameColumns(columns: Column[]): ColumnLayout {
  const [index = 0] = listColumnIndexes(columns, 'name');
  const [column, nextColumn] = columns.slice(index);
  if (column === undefined || nextColumn?.kind !== 'name') return { fullName: index };
  if (isCategoryColumn(column) && hasMajority(nextColumn.cells, isFullName)) {
    return { fullName: index + 1 };
  }
  // One row cannot show whether "Mary Kate" is a full name, so there the next cell decides.
  const sampleCells =
    column.cells.length > 1 ? column.cells : [...column.cells, ...nextColumn.cells];
  return hasMajority(sampleCells, isFullName)
    ? { fullName: index }
    : { firstName: index, lastName: index + 1 };
}

function inferBibColumn(columns: Column[]): number | undefined {
  const [index, nextIndex] = listColumnIndexes(columns, 'bib');
  const isRowCounter =
    index === 0 && columns[0]?.cells.every((cell, rowIndex) => cell === String(rowIndex + 1));
  return isRowCounter ? (nextIndex ?? index) : index;
}

function inferLayout(columns: Column[]): ColumnLayout {
  return { ...inferNameColumns(columns), bib: inferBibColumn(columns) };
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
  const columns = listColumns(rows);
  const sharedLayout = inferLayout(columns);
  const comparedCellCount = (sharedLayout.fullName ?? sharedLayout.firstName ?? 0) + 2;
  return rows.map(cells =>
    matchesColumns(cells.slice(0, comparedCellCount), columns)
      ? sharedLayout
      : inferLayout(listColumns([cells])),
  );
}
