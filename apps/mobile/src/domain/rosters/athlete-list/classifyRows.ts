import { groupByKey } from '@/domain/history/groupByKey';

import { isFullName, isNameSuffix } from '../splitName';
import type { ColumnLayout } from './columnLayout';
import { classifyCell, inferLayouts, isCategory } from './inferLayouts';
import { isListForm } from './majority';
import { parseHeader } from './parseHeader';
import { isCsvRow, type PastedRow } from './splitRows';

/** A `written` row is a name as people write it, and a `table` row has spreadsheet columns. */
export type ClassifiedRow = PastedRow &
  ({ kind: 'title' | 'written' } | { kind: 'table'; layout: ColumnLayout; headerCells: string[] });

const MAX_TITLE_ROW_COUNT = 5;
const TITLE_PATTERN =
  /:$|(^| )(athletes|boys|coach|girls|lineup|name|players|report|roster|school|season|squad|team|totals?|varsity)([ :]|$)/i;
const SECTION_LABEL_PATTERN = /^(grade|group|heat|page|wave) (\d+( of \d+)?|[a-z])$/i;
const SUMMARY_LABEL_PATTERN = /^(average|mean|totals?):?$/i;
const LAST_FIRST_BIB_PATTERN = /^ *[^\d ,]+, [^\d,]+, #?\d+ *$/;

function isTitle(row: PastedRow): boolean {
  const [cell = '', ...otherCells] = row.cells.filter(Boolean);
  if (SUMMARY_LABEL_PATTERN.test(cell)) return true;
  return otherCells.length === 0 && (TITLE_PATTERN.test(cell) || SECTION_LABEL_PATTERN.test(cell));
}

/** Removes each header, and gives its layout to the rows below it that have the same delimiter. */
function applyHeaders(rows: PastedRow[]): ClassifiedRow[] {
  const layouts = rows.map(row => parseHeader(row.cells));
  const firstHeaderIndex = layouts.findIndex(layout => layout !== null);
  const titleRowCount = firstHeaderIndex <= MAX_TITLE_ROW_COUNT ? firstHeaderIndex : 0;
  const classifiedRows: ClassifiedRow[] = [];
  let header: (PastedRow & { layout: ColumnLayout }) | undefined;

  for (const [index, row] of rows.entries()) {
    const layout = layouts[index];
    if (layout) {
      header = { ...row, layout };
    } else if (index < titleRowCount || isTitle(row)) {
      classifiedRows.push({ ...row, kind: 'title' });
    } else if (row.delimiter !== null && row.delimiter === header?.delimiter) {
      classifiedRows.push({
        ...row,
        kind: 'table',
        layout: header.layout,
        headerCells: header.cells,
      });
    } else {
      classifiedRows.push({ ...row, kind: 'written' });
    }
  }
  return classifiedRows;
}

/** Tells "Maya,Okafor" in a CSV file from "Okafor, Maya" and "Reed, Sam, Jr.". */
function hasColumns(row: ClassifiedRow, isCsv: boolean): boolean {
  const cells = row.cells.filter(Boolean);
  if (row.kind !== 'written' || row.hasUnclosedQuote || cells.length < 2) return false;
  if (row.delimiter !== ',' || (isCsv && isCsvRow(row))) return true;
  if (LAST_FIRST_BIB_PATTERN.test(row.text)) return false;
  return (
    cells.length > 2 &&
    !cells.some(isNameSuffix) &&
    cells.some(cell => classifyCell(cell) !== 'name')
  );
}

/** "Okafor, Maya, F, 14" starts with the last name, as "Okafor, Maya" does. */
function orderNameColumns(row: PastedRow, layout: ColumnLayout): ColumnLayout {
  const startsWithLastName = row.delimiter === ',' && !isCsvRow(row);
  return startsWithLastName
    ? { ...layout, firstName: layout.lastName, lastName: layout.firstName }
    : layout;
}

/** A lone row such as "Maya Okafor; Sam Reed" lists athletes, not one athlete's columns. */
function isInlineList(tableRows: [PastedRow, ...PastedRow[]]): boolean {
  return tableRows.length === 1 && tableRows[0].cells.filter(Boolean).every(isFullName);
}

function applyInferredLayouts(rows: ClassifiedRow[]): ClassifiedRow[] {
  const isCsv = isListForm(rows, isCsvRow);
  const tables = groupByKey(
    rows.filter(row => hasColumns(row, isCsv)),
    row => row.delimiter ?? '',
  ).filter(tableRows => !isInlineList(tableRows));
  const layoutsByRow = new Map<ClassifiedRow, ColumnLayout | undefined>();
  for (const tableRows of tables) {
    const layouts = inferLayouts(tableRows.map(row => row.cells));
    tableRows.forEach((row, index) => layoutsByRow.set(row, layouts[index]));
  }
  return rows.map(row => {
    const layout = layoutsByRow.get(row);
    return layout
      ? { ...row, kind: 'table', layout: orderNameColumns(row, layout), headerCells: [] }
      : row;
  });
}

/** Whether most written rows are "Last, First", and not two athletes or an athlete and a team. */
export function isLastFirstList(rows: ClassifiedRow[]): boolean {
  const cellsByRow = rows
    .filter(row => row.kind === 'written')
    .map(row => row.cells.filter(Boolean));
  return (
    isListForm(cellsByRow, cells => cells.length > 1 && !cells.every(isFullName)) &&
    !isCategory(cellsByRow.flatMap(cells => cells[1] ?? []))
  );
}

/** Decides how each row is read. Header rows are not returned. */
export function classifyRows(rows: PastedRow[]): ClassifiedRow[] {
  return applyInferredLayouts(applyHeaders(rows));
}
