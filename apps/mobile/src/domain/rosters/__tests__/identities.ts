import type { AthleteIdentity } from '../athleteName';
import { parseAthleteList } from '../parseAthleteList';
import type { NameOrder } from '../splitName';

export function buildIdentity(
  firstName: string,
  lastName: string,
  bib: string | null = null,
): AthleteIdentity {
  return { firstName, lastName, bib };
}

/** Formats as "first|last|bib", so that a test shows how a name was split. */
export function formatIdentity({ firstName, lastName, bib }: AthleteIdentity) {
  return `${firstName}|${lastName}|${bib ?? ''}`;
}

export function parseIdentities(text: string, nameOrder?: NameOrder) {
  return parseAthleteList(text, nameOrder).athletes.map(formatIdentity);
}

export function listReasons(text: string) {
  return parseAthleteList(text).errors.map(error => error.reason);
}
