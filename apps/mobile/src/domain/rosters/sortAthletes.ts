import { compareText } from '@/domain/text/compareText';

import type { AthleteIdentity } from './athleteName';

function compareAthletes(left: AthleteIdentity, right: AthleteIdentity): number {
  return (
    compareText(left.lastName || left.firstName, right.lastName || right.firstName) ||
    compareText(left.firstName, right.firstName) ||
    compareText(left.bib ?? '', right.bib ?? '')
  );
}

/** Returns a copy sorted by last name, first name and bib. A single name sorts as a last name. */
export function sortAthletes<T extends AthleteIdentity>(athletes: readonly T[]): T[] {
  return [...athletes].sort(compareAthletes);
}
