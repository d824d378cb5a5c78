import { normalizeCharacterForms, normalizeLine } from '@/domain/text/normalizeText';

import { hasAmbiguousComma, isNameSuffix, splitName, type NameOrder } from './splitName';
import { validateParsedAthlete, type LineResult } from './validateParsedAthlete';

// Far above any valid line. It bounds the backtracking of the patterns below.
const MAX_LINE_LENGTH = 500;
const ROLE_WORDS = new Set(
  (
    'cb db dl ds gk lb mb ol pf pg qb rb sf sg wr captain catcher center defender forward ' +
    'freshman goalkeeper guard hitter libero midfielder pitcher setter sophomore striker'
  ).split(' '),
);
const TRAILING_CODE_PATTERN = /\p{Ll} [A-Z]{2,3}$/u;
// The full stop of "Hana Ito.", but not that of "Maya O." or "Sam Reed Jr.".
const FULL_STOP_PATTERN = /(\p{Ll}{2})\.$/u;
// Word copies its bullets as private-use characters (\p{Co}), or as a cell with the letter "o".
const LIST_MARKER_PATTERN =
  /^(\(?\d+[.)](?!\d)\)?|[a-z][.)](?= [A-Z])|[-–—*•◦▪●○■□·‣✓✔☐☑\p{Co}]|o$|\[[ x]?\]) ?/u;
const QUOTED_PATTERN = /^["“„«]([^"“”«»]*)["“”»]$|^['‘](.*)['’]$/;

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

function removeQuotes(text: string): string {
  return text.replace(QUOTED_PATTERN, '$1$2').trim();
}

/** Normalizes a line or a cell, and removes its list number or bullet and its enclosing quotes. */
export function normalizeEntry(text: string): string {
  const line = normalizeCharacterForms(normalizeLine(text));
  return removeQuotes(removeQuotes(line).replace(LIST_MARKER_PATTERN, ''));
}

function extractBib(text: string): { fullName: string; bib: string | null } {
  for (const pattern of BIB_PATTERNS) {
    const bib = pattern.exec(text)?.[1];
    if (bib !== undefined) return { fullName: removeQuotes(text.replace(pattern, '')), bib };
  }
  return { fullName: text, bib: null };
}

export function endsWithRole(text: string): boolean {
  return ROLE_WORDS.has(text.slice(text.lastIndexOf(' ') + 1).toLowerCase());
}

/** True for "Sam Reed captain" and "Sam Reed USA". In "Sam Pitcher", the word is the last name. */
function endsWithRoleOrCode(fullName: string): boolean {
  const words = fullName.split(' ').filter(word => !isNameSuffix(word));
  const text = words.join(' ');
  return words.length > 2 && (endsWithRole(text) || TRAILING_CODE_PATTERN.test(text));
}

export type LineOptions = {
  nameOrder?: NameOrder;
  /** The rest of the list shows that a comma separates the two names of one athlete. */
  isCommaInsideName?: boolean;
};

/** Parses one written name with an optional bib, such as "#14 Maya Okafor" or "Okafor, Maya". */
export function parseAthleteLine(
  text: string,
  { nameOrder = 'firstLast', isCommaInsideName = false }: LineOptions = {},
): LineResult {
  const entry = normalizeEntry(text).replace(FULL_STOP_PATTERN, '$1');
  if (entry.length > MAX_LINE_LENGTH) return { reason: 'nameTooLong' };
  const { fullName, bib } = extractBib(entry);
  if (endsWithRoleOrCode(fullName)) return { reason: 'unexpectedText' };
  const names = splitName(fullName, nameOrder);
  if (names === null) return { reason: 'multipleNames' };

  const result = validateParsedAthlete({ bib, ...names });
  const isAmbiguous = 'athlete' in result && !isCommaInsideName && hasAmbiguousComma(fullName);
  return isAmbiguous ? { reason: 'ambiguousComma' } : result;
}
