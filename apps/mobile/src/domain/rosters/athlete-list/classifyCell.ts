import { endsWithRole } from '../parseAthleteLine';
import { isPlaceholder } from '../placeholder';
import { hasLetter } from '../validateParsedAthlete';

/** `text` may be a name, `label` is a position or a sex, and `data` is a date, address or measure. */
export type CellKind = 'empty' | 'number' | 'text' | 'label' | 'data';

// Excludes years of birth and age groups ("U16").
const NUMBER_PATTERN = /^(?!(19|20)\d\d$|U\d)(# ?)?[A-Z]?\d{1,5}[A-Z]?$/;
const DATA_PATTERN = /@|^(U\d\d?|TRUE|FALSE|\d\S*( [a-z]{1,3})?|\d.*\d)$/;
const LABEL_PATTERN = /^([A-Z]{1,2}(\/[A-Z]+)*|[Ff]emale|[Mm]ale|Junior|Senior)$/;

export function classifyCell(cell: string): CellKind {
  if (isPlaceholder(cell)) return 'empty';
  if (NUMBER_PATTERN.test(cell)) return 'number';
  if (DATA_PATTERN.test(cell) || !hasLetter(cell)) return 'data';
  return LABEL_PATTERN.test(cell) || endsWithRole(cell) ? 'label' : 'text';
}
