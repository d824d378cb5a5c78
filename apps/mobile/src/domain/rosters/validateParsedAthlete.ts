import { MAX_BIB_LENGTH, MAX_NAME_LENGTH } from '@/domain/records/limits';

import { formatAthleteName, type AthleteIdentity } from './athleteName';
import { isPlaceholder } from './placeholder';
import { isNameParticle, isNameSuffix } from './splitName';

export type LineErrorReason =
  | 'missingName'
  | 'unexpectedText'
  | 'multipleNames'
  | 'ambiguousComma'
  | 'ambiguousNameColumns'
  | 'ambiguousBibColumn'
  | 'nameTooLong'
  | 'bibTooLong'
  | 'unclosedQuote'
  | 'extraCells';

export type LineResult = { athlete: AthleteIdentity } | { reason: LineErrorReason };

/** Particles and suffixes do not count. */
const MAX_NAME_WORD_COUNT = 5;

const LETTER_PATTERN = /\p{L}/u;
// \p{So} covers emoji and the replacement character. A word that starts with a digit is a quantity.
const NON_NAME_TEXT_PATTERN = /[@#:;=/\\|<>()[\]{}!?*\p{So}]|,\S|(^| )\d/u;
const CONJUNCTION_PATTERN = / (and|&) |、/;
const DOUBLE_QUOTE_PATTERN = /["“”„]/g;
// The quote in O"Neil is a mistyped apostrophe.
const QUOTE_INSIDE_WORD_PATTERN = /[a-z]"[a-z]/gi;

export function hasLetter(text: string): boolean {
  return LETTER_PATTERN.test(text);
}

export function hasUnpairedQuote(text: string): boolean {
  const quoteCount =
    text.replace(QUOTE_INSIDE_WORD_PATTERN, '').match(DOUBLE_QUOTE_PATTERN)?.length ?? 0;
  return quoteCount % 2 === 1;
}

function exceedsLength(text: string, maxLength: number): boolean {
  return [...text].length > maxLength;
}

function countNameWords(fullName: string): number {
  return fullName.split(' ').filter(word => !isNameParticle(word) && !isNameSuffix(word)).length;
}

/** Accepts an athlete whose name has only name-like words and whose fields are within the limits. */
export function validateParsedAthlete(athlete: AthleteIdentity): LineResult {
  const fullName = formatAthleteName(athlete);
  if (!hasLetter(fullName) || isPlaceholder(fullName)) return { reason: 'missingName' };
  if (CONJUNCTION_PATTERN.test(fullName)) return { reason: 'multipleNames' };
  if (hasUnpairedQuote(fullName)) return { reason: 'unclosedQuote' };
  if (NON_NAME_TEXT_PATTERN.test(fullName) || !fullName.split(' ').every(hasLetter)) {
    return { reason: 'unexpectedText' };
  }
  if (countNameWords(fullName) > MAX_NAME_WORD_COUNT) return { reason: 'multipleNames' };
  if ([athlete.firstName, athlete.lastName].some(name => exceedsLength(name, MAX_NAME_LENGTH))) {
    return { reason: 'nameTooLong' };
  }
  if (exceedsLength(athlete.bib ?? '', MAX_BIB_LENGTH)) return { reason: 'bibTooLong' };
  return { athlete };
}
