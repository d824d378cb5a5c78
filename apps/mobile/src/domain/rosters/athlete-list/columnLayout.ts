import { removeBibPrefix } from '../athleteName';
import { parseAthleteLine } from '../parseAthleteLine';
import { isPlaceholder } from '../placeholder';
import { assignNames, type NameOrder } from '../splitName';
import { validateParsedAthlete, type LineResult } from '../validateParsedAthlete';

type ColumnRole = 'fullName' | 'firstName' | 'lastName' | 'bib';

/** The column index of each role that a table has. */
export type ColumnLayout = Partial<Record<ColumnRole, number>>;

// Some exports write the integers of a column that has empty cells as "14.0".
const ZERO_FRACTION_PATTERN = /\.0$/;

function getCell(cells: string[], columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

export function parseCells(
  cells: string[],
  layout: ColumnLayout,
  nameOrder: NameOrder,
): LineResult {
  const bibCell = getCell(cells, layout.bib).replace(ZERO_FRACTION_PATTERN, '');
  const bib = isPlaceholder(bibCell) ? null : removeBibPrefix(bibCell);

  if (layout.fullName === undefined) {
    const firstName = getCell(cells, layout.firstName);
    const lastName = getCell(cells, layout.lastName);
    return validateParsedAthlete({ bib, ...assignNames(firstName, lastName, nameOrder) });
  }

  const result = parseAthleteLine(getCell(cells, layout.fullName), {
    nameOrder,
    isCommaInsideName: true,
  });
  if ('reason' in result || bib === null) return result;
  return validateParsedAthlete({ ...result.athlete, bib });
}
