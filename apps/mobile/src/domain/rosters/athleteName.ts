import type { Athlete } from '@/domain/records/records';
import { foldText } from '@/domain/text/foldText';

export type AthleteIdentity = Pick<Athlete, 'firstName' | 'lastName' | 'bib'>;

export function formatAthleteName({ firstName, lastName }: Omit<AthleteIdentity, 'bib'>): string {
  return `${firstName} ${lastName}`.trim();
}

/** Returns a comparison key that ignores case, accents and punctuation. */
export function foldAthleteName(athlete: AthleteIdentity): string {
  return foldText(formatAthleteName(athlete));
}

/** A bib is stored without the "#" that screens put before it. */
export function removeBibPrefix(text: string): string {
  return text.replace(/^# ?/, '');
}
