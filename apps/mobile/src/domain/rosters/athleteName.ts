import type { Athlete } from '@/domain/records/records';

export type AthleteIdentity = Pick<Athlete, 'firstName' | 'lastName' | 'bib'>;

export function formatAthleteName({ firstName, lastName }: Omit<AthleteIdentity, 'bib'>): string {
  return `${firstName} ${lastName}`.trim();
}
