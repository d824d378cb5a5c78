import type { AthleteIdentity } from './athleteName';

export type NameOrder = 'firstLast' | 'lastFirst';
type NameParts = Omit<AthleteIdentity, 'bib'>;

const PARTICLE_PATTERN =
  /^(al|bin|binti|da|das|de|del|della|den|der|di|do|dos|du|el|ibn|la|las|le|los|mac|mc|op|st\.?|te|ten|ter|van|vander|von|zu)$/i;
// Roman numerals match in capitals only, because "Ii" is a last name.
const SUFFIX_PATTERN = /^([JjSs][Nn]?[Rr]|II|III|IV)\.?$/;

export function isNameParticle(word: string): boolean {
  return PARTICLE_PATTERN.test(word);
}

export function isNameSuffix(word: string): boolean {
  return SUFFIX_PATTERN.test(word);
}

/** Assigns two names in `order`. A single name is always the first name. */
export function assignNames(leading: string, trailing: string, order: NameOrder): NameParts {
  if (leading === '' || trailing === '') return { firstName: leading || trailing, lastName: '' };
  return order === 'firstLast'
    ? { firstName: leading, lastName: trailing }
    : { firstName: trailing, lastName: leading };
}

/** Returns the index of the word that starts the second name. A last name includes its particles. */
function findSplitIndex(words: string[], order: NameOrder): number {
  const lastIndex = words.length - 1;
  const splitIndex =
    order === 'firstLast'
      ? words.findIndex((word, index) => index > 0 && isNameParticle(word))
      : words.findIndex(word => !isNameParticle(word)) + 1;
  return splitIndex > 0 ? Math.min(splitIndex, lastIndex) : lastIndex;
}

function splitWords(words: string[], order: NameOrder): NameParts {
  const splitIndex = findSplitIndex(words, order);
  return assignNames(
    words.slice(0, splitIndex).join(' '),
    words.slice(splitIndex).join(' '),
    order,
  );
}

/**
 * Splits "Sam Reed Jr." or "Reed, Sam, Jr."; `lastFirst` reverses either form.
 * Returns null if commas divide `fullName` into more than two names.
 */
export function splitName(fullName: string, order: NameOrder): NameParts | null {
  const segments = fullName.split(/[,，،]/).map(segment => segment.split(' ').filter(Boolean));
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
