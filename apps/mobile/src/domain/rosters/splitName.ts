import type { AthleteIdentity } from './athleteName';

export type NameOrder = 'firstLast' | 'lastFirst';
type NameParts = Omit<AthleteIdentity, 'bib'>;

const PARTICLE_PATTERN =
  /^(al|bin|binti|da|das|de|del|della|den|der|di|do|dos|du|el|ibn|la|las|le|los|mac|mc|op|st\.?|te|ten|ter|van|vander|von|zu)$/i;
// Roman numerals match in capitals only, because "Ii" is a last name.
const SUFFIX_PATTERN = /^([JjSs][Nn]?[Rr]|II|III|IV)\.?$/;
const COMMA_PATTERN = /[,،]/;
// Start lists write the last name in uppercase. Two uppercase letters may be initials: "TJ Watt".
const UPPERCASE_WORD_PATTERN = /\p{Lu}{3}$/u;
const MIXED_CASE_WORD_PATTERN = /\p{Ll}$/u;

export function isNameParticle(word: string): boolean {
  return PARTICLE_PATTERN.test(word);
}

export function isNameSuffix(word: string): boolean {
  return SUFFIX_PATTERN.test(word);
}

/** True for "Sam Reed" and "Reed, Sam", but not for "Reed Jr.", "van Dijk" and "7 Reed". */
export function isFullName(text: string): boolean {
  const [firstWord = '', ...otherWords] = text
    .split(' ')
    .filter(word => !isNameSuffix(word) && !/\d/.test(word));
  return otherWords.length > 0 && (text.includes(',') || !isNameParticle(firstWord));
}

/** "Maya Okafor, Sam Reed" and "Sam Reed, Hawks" have the form of "García López, María José". */
export function hasAmbiguousComma(fullName: string): boolean {
  const [firstSegment = '', ...otherSegments] = fullName
    .split(COMMA_PATTERN)
    .map(segment => segment.trim());
  return (
    isFullName(firstSegment) && otherSegments.some(segment => segment && !isNameSuffix(segment))
  );
}

/** Assigns two names in `order`. A single name is always the first name. */
export function assignNames(leading: string, trailing: string, order: NameOrder): NameParts {
  if (leading === '' || trailing === '') return { firstName: leading || trailing, lastName: '' };
  return order === 'firstLast'
    ? { firstName: leading, lastName: trailing }
    : { firstName: trailing, lastName: leading };
}

/** True for "OKAFOR" if `firstName` is "Maya", but not if it is "MAYA". */
function isUppercaseLastName(word: string, firstName = ''): boolean {
  return UPPERCASE_WORD_PATTERN.test(word) && MIXED_CASE_WORD_PATTERN.test(firstName);
}

/** Returns the index of the word that starts the second name. A last name includes its particles. */
function findSplitIndex(words: string[], order: NameOrder): number {
  const lastIndex = words.length - 1;
  const splitIndex =
    order === 'firstLast'
      ? words.findIndex(
          (word, index) =>
            index > 0 && (isNameParticle(word) || isUppercaseLastName(word, words[0])),
        )
      : words.findIndex(word => !isNameParticle(word)) + 1;
  return splitIndex > 0 ? Math.min(splitIndex, lastIndex) : lastIndex;
}

function splitWords(words: string[], order: NameOrder): NameParts {
  const uppercaseEndIndex =
    words.findLastIndex(word => isUppercaseLastName(word, words.at(-1))) + 1;
  const splitIndex = uppercaseEndIndex > 0 ? uppercaseEndIndex : findSplitIndex(words, order);
  return assignNames(
    words.slice(0, splitIndex).join(' '),
    words.slice(splitIndex).join(' '),
    uppercaseEndIndex > 0 ? 'lastFirst' : order,
  );
}

/**
 * Splits "Sam Reed Jr." or "Reed, Sam, Jr."; `lastFirst` reverses either form, but not "REED Sam".
 * Returns null if commas divide `fullName` into more than two names.
 */
export function splitName(fullName: string, order: NameOrder): NameParts | null {
  const segments = fullName.split(COMMA_PATTERN).map(segment => segment.split(' ').filter(Boolean));
  const allWords = segments.flat();
  // In "JR Smith", the capitals are a first name.
  const suffixes = allWords.filter(
    word => isNameSuffix(word) && (word !== 'JR' || allWords.length > 2),
  );
  const [words = [], wordsAfterComma, ...extraSegments] = segments
    .map(segment => segment.filter(word => !suffixes.includes(word)))
    .filter(segment => segment.length > 0);
  if (extraSegments.length > 0) return null;

  const { firstName, lastName } = wordsAfterComma
    ? assignNames(wordsAfterComma.join(' '), words.join(' '), order)
    : splitWords(words, order);
  if (lastName === '') return { firstName: allWords.join(' '), lastName };
  return { firstName, lastName: [lastName, ...suffixes].join(' ') };
}
