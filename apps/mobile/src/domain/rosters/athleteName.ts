import type { Athlete } from '@/domain/records/records';

export type AthleteIdentity = Pick<Athlete, 'firstName' | 'lastName' | 'bib'>;

export function formatAthleteName({ firstName, lastName }: Omit<AthleteIdentity, 'bib'>): string {
  return `${firstName} ${lastName}`.trim();
}

/** A bib is stored without the "#" that screens put before it. */
export function removeBibPrefix(text: string): string {
  return text.replace(/^# ?/, '');
}
