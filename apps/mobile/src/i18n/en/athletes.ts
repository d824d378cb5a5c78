import { MAX_BIB_LENGTH, MAX_NAME_LENGTH } from '@/domain/records/limits';

export const athletes = {
  add: 'Add athlete',
  edit: 'Edit athlete',
  editNamed: 'Edit {{name}}',
  deleteNamed: 'Delete {{name}}',
  bibLabel: 'bib {{bib}}',
  form: {
    newTitle: 'New athlete',
    firstName: 'First name',
    lastName: 'Last name',
    bib: 'Bib number',
    birthDate: 'Date of birth',
    birthDatePattern: 'MMM d, yyyy',
    clear: 'Clear',
    clearBirthDate: 'Clear date of birth',
    sex: 'Sex',
    sexes: { none: 'Not set', F: 'Female', M: 'Male', X: 'Other' },
    mass: 'Body mass (kg)',
    notes: 'Notes',
    notesPlaceholder: 'Position, injuries, anything to remember',
    optional: 'Optional',
    save: 'Save athlete',
    added: '{{name}} added',
  },
  errors: {
    tooLong: 'Use {{max, number}} characters or fewer.',
    nameRequired: 'Enter a first or last name.',
    massInvalid: 'Enter {{min}} to {{max}} kg.',
    birthDateInvalid: 'Check the year of birth.',
    birthDateInFuture: 'A date of birth can’t be in the future.',
  },
  lineErrors: {
    missingName: 'A name is missing.',
    unexpectedText: 'Use only a name and a bib, like Maya Okafor #14.',
    multipleNames: 'This looks like more than one name. Write one athlete on a line.',
    ambiguousComma:
      'What follows the comma may not be a first name. Keep only the name, like Maya Okafor.',
    ambiguousNameColumns:
      'It isn’t clear which column is the name. Add a header row, like “Name, Team”, and keep one athlete on a line.',
    ambiguousBibColumn: 'A number here may not be a bib. Add a header row, like “Bib, Name, Age”.',
    nameTooLong: `A first or last name can have up to ${MAX_NAME_LENGTH} characters.`,
    bibTooLong: `A bib can have up to ${MAX_BIB_LENGTH} characters.`,
    unclosedQuote: 'A quotation mark isn’t closed.',
    extraCells: 'This has more columns than the header.',
    tooManyLines: 'The list is too long.',
  },
} as const;
