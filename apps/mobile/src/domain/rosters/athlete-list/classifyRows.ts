import { groupByKey } from '@/domain/history/groupByKey';

import { isFullName, isNameSuffix } from '../splitName';
import { classifyCell } from './classifyCell';
import type { ColumnLayout } from './columnLayout';
import { inferLayout, type LayoutResult } from './inferLayout';
import { hasMajority, isListForm } from './majority';
import { parseHeader } from './parseHeader';
import { isCsvRow, type PastedRow } from './splitRows';

/** A `written` row is a name as people write it, and a `table` row has spreadsheet columns. */
export type ClassifiedRow = PastedRow &
  ({ kind: 'title' | 'written' } | { kind: 'table'; layout: LayoutResult; headerCells: string[] });

const MAX_TITLE_ROW_COUNT = 5;
const TITLE_PATTERN =
  /:$|(^| )(athletes|boys|coach|girls|lineup|name|players|report|roster|school|season|squad|team|totals?|varsity)([ :]|$)/i;
const SECTION_LABEL_PATTERN = /^(grade|group|heat|page|wave) (\d+( of \d+)?|[a-z])$/i;
const SUMMARY_LABEL_PATTERN = /^(average|mean|totals?):?$/i;
const LAST_FIRST_PREFIX_PATTERN = /^\s*[^\d\s,@"]+,\s[^\d,@]+,/;

function isTitle(row: PastedRow): boolean {
  const [cell = '', ...otherCells] = row.cells.filter(Boolean);
  if (SUMMARY_LABEL_PATTERN.test(cell)) return true;
  return otherCells.length === 0 && (TITLE_PATTERN.test(cell) || SECTION_LABEL_PATTERN.test(cell));
}

/** A header with commas also applies to rows with tabs, because a phone keyboard has no tab key. */
function matchesHeader({ delimiter }: PastedRow, header: PastedRow): boolean {
  return delimiter !== null && (delimiter === header.delimiter || header.delimiter === ',');
}

/** Removes each header, and gives its layout to the rows below it. */
function applyHeaders(rows: PastedRow[]): ClassifiedRow[] {
  const layouts = rows.map(row => parseHeader(row.cells));
  const firstHeaderIndex = layouts.findIndex(layout => layout !== null);
  const titleRowCount = firstHeaderIndex <= MAX_TITLE_ROW_COUNT ? firstHeaderIndex : 0;
  let header: (PastedRow & { layout: ColumnLayout }) | undefined;

  return rows.flatMap<ClassifiedRow>((row, index) => {
    const layout = layouts[index];
    if (layout) {
      header = { ...row, layout };
      return [];
    }
    if (index < titleRowCount || isTitle(row)) return { kind: 'title', ...row };
    if (!header || !matchesHeader(row, header)) return { kind: 'written', ...row };
    return { kind: 'table', layout: header.layout, headerCells: header.cells, ...row };
  });
}

/** In "Okafor, Maya, F, 14", the first comma is inside the name, as it is in "Okafor, Maya". */
function joinLastFirstCells(row: ClassifiedRow): ClassifiedRow {
  if (row.delimiter !== ',' || !LAST_FIRST_PREFIX_PATTERN.test(row.text)) return row;
  return { ...row, cells: [row.cells.slice(0, 2).join(', '), ...row.cells.slice(2)] };
}

/** Tells "Maya,Okafor" in a CSV file and "Sam Reed, 7, QB" from "Reed, Sam" and "Sam Reed, Jr.". */
function hasColumns(row: ClassifiedRow, isCsv: boolean): boolean {
  const cells = row.cells.filter(Boolean);
  if (row.kind !== 'written' || row.hasUnclosedQuote || cells.length < 2) return false;
  if (row.delimiter !== ',' || (isCsv && isCsvRow(row))) return true;
  if (cells.some(isNameSuffix)) return false;
  const kinds = cells.map(classifyCell);
  const name = cells[kinds.indexOf('text')] ?? '';
  return (
    (kinds.includes('number') || kinds.includes('data')) && (isCsvRow(row) || isFullName(name))
  );
}

function applyInferredLayout(rows: PastedRow[]): ClassifiedRow[] {
  const layout = inferLayout(rows.map(row => row.cells));
  return rows.map(row => ({ layout, headerCells: [], ...row, kind: 'table' }));
}

/** Whether at least half of the written rows are like "Reed, Sam", which has only one reading. */
export function isLastFirstList(rows: ClassifiedRow[]): boolean {
  const cellsByRow = rows
    .filter(row => row.kind === 'written')
    .map(row => row.cells.filter(Boolean));
  return !hasMajority(cellsByRow, ([cell = '', nextCell]) => !nextCell || isFullName(cell));
}

/** Decides how each row is read. Header rows are not returned. */
export function classifyRows(pastedRows: PastedRow[]): ClassifiedRow[] {
  const rows = applyHeaders(pastedRows);
  const isCsv = isListForm(rows, isCsvRow);
  const columnRows = rows.map(joinLastFirstCells).filter(row => hasColumns(row, isCsv));
  const tables = groupByKey(columnRows, row => `${row.delimiter}${row.cells.length}`);
  const rowsByLine = new Map(tables.flatMap(applyInferredLayout).map(row => [row.lineNumber, row]));
  return rows.map(row => rowsByLine.get(row.lineNumber) ?? row);
}
