import { MAX_BIB_LENGTH, MAX_NAME_LENGTH } from '@/domain/records/limits';

export const athletes = {
  errors: {
    tooLong: 'Use {{max, number}} characters or fewer.',
  },
  lineErrors: {
    missingName: 'A name is missing.',
    unexpectedText: 'Use only a name and a bib, like Maya Okafor #14.',
    multipleNames: 'This looks like more than one name.',
    nameTooLong: `A first or last name can have up to ${MAX_NAME_LENGTH} characters.`,
    bibTooLong: `A bib can have up to ${MAX_BIB_LENGTH} characters.`,
    unclosedQuote: 'A quotation mark isn’t closed.',
    extraCells: 'This has more columns than the header.',
  },
} as const;
