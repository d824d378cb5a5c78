import { normalizeLine } from '@/domain/text/normalizeText';

import type { AthleteIdentity } from './athleteName';
import { parseAthleteLine } from './parseAthleteLine';

const MAX_WORD_COUNT = 8;

/** Reads the longest valid start of an unreadable line, as a draft for the coach to confirm. */
export function suggestAthlete(text: string): AthleteIdentity | undefined {
  const words = normalizeLine(text).split(' ', MAX_WORD_COUNT);
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const result = parseAthleteLine(words.slice(0, wordCount).join(' '));
    if ('athlete' in result) return result.athlete;
  }
  return undefined;
}
