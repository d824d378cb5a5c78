import { classifyRows, isLastFirstList, type ClassifiedRow } from './athlete-list/classifyRows';
import { parseCells } from './athlete-list/columnLayout';
import {
  findLineOverLimit,
  listLines,
  normalizeLines,
  type PastedLine,
} from './athlete-list/pastedLines';
import { splitRows } from './athlete-list/splitRows';
import type { AthleteIdentity } from './athleteName';
import { parseAthleteLine, type LineOptions } from './parseAthleteLine';
import type { NameOrder } from './splitName';
import type { LineErrorReason, LineResult } from './validateParsedAthlete';

export type LineError = PastedLine & { reason: LineErrorReason | 'tooManyLines' };

/** `header` is empty for a column that has none; `sample` is one of its cells. */
export type IgnoredColumn = { columnNumber: number; header: string; sample: string };

export type AthleteList = {
  athletes: (AthleteIdentity & { lineNumber: number })[];
  errors: LineError[];
  /** Lines that describe the list instead of an athlete, such as "Varsity roster" or "Total". */
  titles: PastedLine[];
  ignoredColumns: IgnoredColumn[];
};

function parseRow(row: ClassifiedRow, options: Required<LineOptions>): LineResult {
  if (row.hasUnclosedQuote) return { reason: 'unclosedQuote' };
  if (row.kind !== 'table') return parseAthleteLine(row.cells.filter(Boolean).join(', '), options);
  const { cells, headerCells, layout } = row;
  if ('reason' in layout) return layout;
  // An unquoted delimiter inside a cell shifts every later cell to the wrong column.
  const hasExtraCells = headerCells.length > 0 && cells.slice(headerCells.length).some(Boolean);
  if (hasExtraCells) return { reason: 'extraCells' };
  // Two lists side by side repeat the heading of the name.
  const nameIndex = layout.fullName ?? layout.firstName ?? 0;
  const secondName = cells[headerCells.indexOf(headerCells[nameIndex] ?? '', nameIndex + 1)];
  return secondName ? { reason: 'multipleNames' } : parseCells(cells, layout, options.nameOrder);
}

function listIgnoredColumns(rows: ClassifiedRow[]): IgnoredColumn[] {
  const columns = new Map<string | number, IgnoredColumn>();
  for (const row of rows) {
    if (row.kind !== 'table') continue;
    const usedIndexes = Object.values(row.layout);
    for (const [index, sample] of row.cells.entries()) {
      const header = row.headerCells[index] ?? '';
      const key = header || index;
      if (usedIndexes.includes(index) || columns.has(key) || (!header && !sample)) continue;
      columns.set(key, { columnNumber: index + 1, header, sample });
    }
  }
  return [...columns.values()];
}

/**
 * Reads pasted names or spreadsheet rows. Every row that is neither blank nor a header ends up in
 * `athletes`, `errors` or `titles`. `lastFirst` reverses the order in which names are read.
 */
export function parseAthleteList(text: string, nameOrder: NameOrder = 'firstLast'): AthleteList {
  const list: AthleteList = { athletes: [], errors: [], titles: [], ignoredColumns: [] };
  const lineOverLimit = findLineOverLimit(text);
  if (lineOverLimit) return { ...list, errors: [{ ...lineOverLimit, reason: 'tooManyLines' }] };

  const rows = classifyRows(splitRows(normalizeLines(listLines(text))));
  const isCommaInsideName = isLastFirstList(rows);
  const athleteRows: ClassifiedRow[] = [];
  for (const row of rows) {
    const line = { lineNumber: row.lineNumber, text: row.text };
    if (row.kind === 'title') {
      list.titles.push(line);
      continue;
    }
    const result = parseRow(row, { nameOrder, isCommaInsideName });
    if ('reason' in result) {
      list.errors.push({ ...line, reason: result.reason });
    } else {
      list.athletes.push({ lineNumber: row.lineNumber, ...result.athlete });
      athleteRows.push(row);
    }
  }
  return { ...list, ignoredColumns: listIgnoredColumns(athleteRows) };
}
