import fc from 'fast-check';
import Papa from 'papaparse';

import { createIdentitySchema, toIdentityFormValues } from '../athleteForm';
import type { AthleteIdentity } from '../athleteName';
import { parseAthleteList } from '../parseAthleteList';
import { ATHLETE_FORM_MESSAGES } from './formMessages';
import { formatIdentity, parseIdentities } from './identities';

const RUN_COUNT = 300;

const athleteArbitrary = fc.record({
  firstName: fc.constantFrom('Maya', 'Mary Kate', 'Zoë', 'Елена', 'Jean-Luc', '梅'),
  lastName: fc.constantFrom('Okafor', 'O’Neill', 'van der Berg', 'Reed Jr.', 'Nguyễn', 'Петрова'),
  bib: fc.stringMatching(/^\d{1,3}$/),
});

// A bib in its own column has "#", because random numbers can look like ranks or ages.
const lineFormArbitrary = fc.constantFrom<(athlete: AthleteIdentity) => string>(
  ({ firstName, lastName, bib }) => `${bib} ${firstName} ${lastName}`,
  ({ firstName, lastName, bib }) => `#${bib} ${lastName}, ${firstName}`,
  ({ firstName, lastName, bib }) => `• ${firstName}\u00a0${lastName} (${bib})`,
  ({ firstName, lastName, bib }) => `7. ${firstName} ${lastName}, #${bib}`,
  ({ firstName, lastName, bib }) => `${lastName}, ${firstName}, #${bib}`,
  ({ firstName, lastName, bib }) => `#${bib}\t${firstName} ${lastName}`,
  ({ firstName, lastName, bib }) => `"${lastName}, ${firstName}";#${bib}`,
);

const malformedLineArbitrary = fc.string({
  unit: fc.constantFrom(
    'Maya',
    'van',
    'Jr.',
    '14',
    '#',
    '.',
    ' ',
    ',',
    ';',
    '\t',
    '\u0000',
    '🏐',
    'x'.repeat(40),
  ),
});

describe('parseAthleteList', () => {
  it('reads any mix of line forms', () => {
    const property = fc.property(
      fc.array(fc.tuple(athleteArbitrary, lineFormArbitrary)),
      entries => {
        const text = entries.map(([athlete, formatLine]) => formatLine(athlete)).join('\n');

        expect(parseIdentities(text)).toEqual(entries.map(([athlete]) => formatIdentity(athlete)));
      },
    );

    fc.assert(property, { seed: 4201, numRuns: RUN_COUNT });
  });

  it('reads a table alike in every column order and CSV dialect', () => {
    const dialectArbitrary = fc.record({
      columns: fc.shuffledSubarray(['firstName', 'lastName', 'bib', 'notes'], { minLength: 4 }),
      delimiter: fc.constantFrom('\t', ',', ';'),
      newline: fc.constantFrom('\n', '\r\n'),
      quotes: fc.boolean(),
    });
    const notesArbitrary = fc.constantFrom(
      '',
      'setter, captain',
      'left; right',
      '5\'10"',
      'two\nlines',
    );
    const property = fc.property(
      fc.array(fc.tuple(athleteArbitrary, notesArbitrary)),
      dialectArbitrary,
      (entries, dialect) => {
        const text = Papa.unparse(
          entries.map(([athlete, notes]) => ({ ...athlete, notes })),
          dialect,
        );

        expect(parseIdentities(text)).toEqual(entries.map(([athlete]) => formatIdentity(athlete)));
      },
    );

    fc.assert(property, { seed: 4202, numRuns: RUN_COUNT });
  });

  it('reports every line exactly once', () => {
    const property = fc.property(fc.array(malformedLineArbitrary), lines => {
      const { athletes, errors, titles } = parseAthleteList(
        lines.map(line => `${line}a`).join('\n'),
      );
      const lineNumbers = [...athletes, ...errors, ...titles].map(entry => entry.lineNumber);

      expect(lineNumbers.sort((left, right) => left - right)).toEqual(
        lines.map((_, index) => index + 1),
      );
    });

    fc.assert(property, { seed: 4203, numRuns: RUN_COUNT });
  });

  it('returns only athletes that the athlete form accepts', () => {
    const schema = createIdentitySchema(ATHLETE_FORM_MESSAGES);
    const property = fc.property(fc.array(malformedLineArbitrary), lines => {
      const { athletes } = parseAthleteList(lines.join('\n'));

      expect(
        athletes.filter(athlete => !schema.safeParse(toIdentityFormValues(athlete)).success),
      ).toEqual([]);
    });

    fc.assert(property, { seed: 4204, numRuns: RUN_COUNT });
  });
});
