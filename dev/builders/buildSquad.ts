import type { Athlete, Roster } from '@/domain/records/records';

import { buildAthlete, buildRoster } from './recordBuilders';

const NAMED_ATHLETES = [
  { firstName: 'Maya', lastName: 'Okafor' },
  { firstName: 'Elena', lastName: 'Petrov' },
  { firstName: 'Tess', lastName: 'Whitford' },
];

export type Squad = { rosters: [Roster]; athletes: Athlete[] };

/**
 * One roster in last-name order, with bibs from 1: Maya Okafor, Elena Petrov, Tess Whitford, then
 * Noor Yilmaz-004, Noor Yilmaz-005 and so on.
 */
export function buildSquad(athleteCount = NAMED_ATHLETES.length): Squad {
  const roster = buildRoster();
  const athletes = Array.from({ length: athleteCount }, (_, index) => {
    const bib = String(index + 1);
    const numberedName = { firstName: 'Noor', lastName: `Yilmaz-${bib.padStart(3, '0')}` };
    return buildAthlete({ rosterId: roster.id, bib, ...(NAMED_ATHLETES[index] ?? numberedName) });
  });
  return { rosters: [roster], athletes };
}
