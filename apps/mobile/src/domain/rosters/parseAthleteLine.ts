import { MAX_BIB_LENGTH, MAX_NAME_LENGTH } from '@/domain/records/limits';
import { normalizeLine } from '@/domain/text/normalizeText';

import { formatAthleteName, type AthleteIdentity } from './athleteName';
import { isPlaceholder } from './placeholder';
import { splitName, type NameOrder } from './splitName';

export type LineErrorReason =
  | 'missingName'
  | 'unexpectedText'
  | 'multipleNames'
  | 'nameTooLong'
  | 'bibTooLong'
  | 'unclosedQuote'
  | 'extraCells';

export type LineResult = { athlete: AthleteIdentity } | { reason: LineErrorReason };

// Far above any valid line. It bounds the backtracking of the patterns below.
const MAX_LINE_LENGTH = 500;

const LETTER_PATTERN = /\p{L}/u;
// \p{So} covers emoji and the replacement character. A word that starts with a digit is a quantity.
const NON_NAME_TEXT_PATTERN = /[@#:;=/\\|<>()[\]{}!?*\p{So}]|,\S|(^| )\d/u;
const CONJUNCTION_PATTERN = / (and|&) /;
const ROLE_WORDS = new Set(
  (
    'cb db dl ds gk lb mb ol pf pg qb rb sf sg wr captain catcher center defender forward ' +
    'freshman goalkeeper guard hitter libero midfielder pitcher setter sophomore striker'
  ).split(' '),
);
const LIST_MARKER_PATTERN =
  /^(\(?\d+[.)](?!\d)\)?|[a-z][.)](?= [A-Z])|[-–—*•◦▪●○■□·‣✓✔☐☑]|\[[ x]?\]) ?/;
const QUOTED_PATTERN = /^["“„«]([^"“”«»]*)["“”»]$|^['‘](.*)['’]$/;
const DOUBLE_QUOTE_PATTERN = /["“”„]/g;
// The quote in O"Neil is a mistyped apostrophe.
const QUOTE_INSIDE_WORD_PATTERN = /[a-z]"[a-z]/gi;

const BIB_PATTERNS = [
  // "#14 Maya Okafor", "No. 14 Maya Okafor"
  /^(?:# ?|(?:no|nr|bib)\.? ?(?=\d))([a-z\d]+)(?:[ ,.:–—-]+|$)/i,
  // "14 Maya Okafor", "A14 - Maya Okafor"
  /^([A-Z]?\d+[A-Z]?)[ ,:–—-]+/,
  // "14Maya Okafor", as copied from a web page
  /^(\d+)(?=[A-Z][a-z])/,
  // "Maya Okafor #14", "Maya Okafor, no. 14"
  /[ ,:–—-]+(?:# ?|(?:no|nr|bib)\.? ?(?=\d))([a-z\d]+)$/i,
  // "Maya Okafor (14)"
  / ?[([]#?(\d+)[)\]]$/,
  // "Maya Okafor 14". A number that could be a year of birth or a season is not taken as a bib.
  /[ ,:–—-]+(?!(?:19|20)\d\d$)([A-Z]?\d+[A-Z]?)$/,
];

export function hasLetter(text: string): boolean {
  return LETTER_PATTERN.test(text);
}

export function hasUnpairedQuote(text: string): boolean {
  const quoteCount =
    text.replace(QUOTE_INSIDE_WORD_PATTERN, '').match(DOUBLE_QUOTE_PATTERN)?.length ?? 0;
  return quoteCount % 2 === 1;
}

function removeQuotes(text: string): string {
  return text.replace(QUOTED_PATTERN, '$1$2').trim();
}

/** Normalizes a line or a cell, and removes its list number or bullet and its enclosing quotes. */
export function normalizeEntry(text: string): string {
  return removeQuotes(removeQuotes(normalizeLine(text)).replace(LIST_MARKER_PATTERN, ''));
}

function extractBib(text: string): { fullName: string; bib: string | null } {
  for (const pattern of BIB_PATTERNS) {
    const bib = pattern.exec(text)?.[1];
    if (bib !== undefined) return { fullName: removeQuotes(text.replace(pattern, '')), bib };
  }
  return { fullName: text, bib: null };
}

/** True for "Sam Reed QB", but not for "Sam Pitcher", whose second word is the last name. */
function endsWithRole(fullName: string): boolean {
  const words = fullName.toLowerCase().split(' ');
  return words.length > 2 && ROLE_WORDS.has(words.at(-1) ?? '');
}

function exceedsLength(text: string, maxLength: number): boolean {
  return [...text].length > maxLength;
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
  if ([athlete.firstName, athlete.lastName].some(name => exceedsLength(name, MAX_NAME_LENGTH))) {
    return { reason: 'nameTooLong' };
  }
  if (exceedsLength(athlete.bib ?? '', MAX_BIB_LENGTH)) return { reason: 'bibTooLong' };
  return { athlete };
}

/** Parses one written name with an optional bib, such as "#14 Maya Okafor" or "Okafor, Maya". */
export function parseAthleteLine(text: string, nameOrder: NameOrder = 'firstLast'): LineResult {
  const entry = normalizeEntry(text);
  if (entry.length > MAX_LINE_LENGTH) return { reason: 'nameTooLong' };
  const { fullName, bib } = extractBib(entry);
  if (endsWithRole(fullName)) return { reason: 'unexpectedText' };
  const names = splitName(fullName, nameOrder);
  return names ? validateParsedAthlete({ ...names, bib }) : { reason: 'multipleNames' };
}
