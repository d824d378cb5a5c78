import { removeBibPrefix } from '../athleteName';
import { parseAthleteLine, validateParsedAthlete, type LineResult } from '../parseAthleteLine';
import { assignNames, type NameOrder } from '../splitName';

type ColumnRole = 'fullName' | 'firstName' | 'lastName' | 'bib';

/** The column index of each role that a table has. */
export type ColumnLayout = Partial<Record<ColumnRole, number>>;

const PLACEHOLDER_PATTERN = /^(#?n\/a|none|null|tba|tbc|tbd|[-?]*)$/i;

/** True for an empty cell, and for text that stands for one. */
export function isPlaceholder(cell: string): boolean {
  return PLACEHOLDER_PATTERN.test(cell);
}

function getCell(cells: string[], columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

export function parseCells(
  cells: string[],
  layout: ColumnLayout,
  nameOrder: NameOrder,
): LineResult {
  const bibCell = removeBibPrefix(getCell(cells, layout.bib));
  const bib = isPlaceholder(bibCell) ? null : bibCell;

  if (layout.fullName === undefined) {
    const firstName = getCell(cells, layout.firstName);
    const lastName = getCell(cells, layout.lastName);
    return validateParsedAthlete({ ...assignNames(firstName, lastName, nameOrder), bib });
  }

  const result = parseAthleteLine(getCell(cells, layout.fullName), nameOrder);
  if ('reason' in result || bib === null) return result;
  return validateParsedAthlete({ ...result.athlete, bib });
}
