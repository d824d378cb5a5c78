import { parseAthleteLine } from '../parseAthleteLine';
import type { NameOrder } from '../splitName';
import { formatIdentity } from './identities';

function describeLine(text: string, nameOrder?: NameOrder) {
  const result = parseAthleteLine(text, { nameOrder });
  return 'reason' in result ? result.reason : formatIdentity(result.athlete);
}

describe('parseAthleteLine', () => {
  it.each([
    ['Maya Okafor', 'Maya|Okafor|'],
    ['Okafor, Maya', 'Maya|Okafor|'],
    ['Okafor,Maya', 'Maya|Okafor|'],
    ['Anouk van der Berg', 'Anouk|van der Berg|'],
    ['Lucía De La Cruz', 'Lucía|De La Cruz|'],
    ['Van Morrison', 'Van|Morrison|'],
    ['Linh Le', 'Linh|Le|'],
    ['Mary Kate O’Neill', 'Mary Kate|O’Neill|'],
    ['Robert "Bobby" Smith', 'Robert "Bobby"|Smith|'],
    ['Sam Pitcher', 'Sam|Pitcher|'],
    ['j. smith', 'j.|smith|'],
    ['JR Smith', 'JR|Smith|'],
    ['De La Cruz, Juan Carlos', 'Juan Carlos|De La Cruz|'],
    ['Maria Eduarda da Silva dos Santos', 'Maria Eduarda|da Silva dos Santos|'],
    ['Maya O.', 'Maya|O.|'],
    ['Pelé', 'Pelé||'],
    ['Neymar Jr.', 'Neymar Jr.||'],
    ['Елена Петрова', 'Елена|Петрова|'],
    ['محمد صلاح', 'محمد|صلاح|'],
    ['张梅', '张梅||'],
  ])('splits the name %j', (text, expected) => {
    expect(describeLine(text)).toBe(expected);
  });

  it.each([
    ['OKAFOR Maya', 'Maya|OKAFOR|'],
    ['GARCÍA LÓPEZ María José', 'María José|GARCÍA LÓPEZ|'],
    ['Ana GARCÍA LÓPEZ', 'Ana|GARCÍA LÓPEZ|'],
  ])('takes the uppercase words of %j as the last name', (text, expected) => {
    expect(describeLine(text)).toBe(expected);
  });

  it.each([
    ['TJ Watt', 'TJ|Watt|'],
    ['MARY KATE O’NEILL', 'MARY KATE|O’NEILL|'],
    ['JOHN McDONALD', 'JOHN|McDONALD|'],
    ['SAM REED Jr.', 'SAM|REED Jr.|'],
  ])('keeps the uppercase first name of %j', (text, expected) => {
    expect(describeLine(text)).toBe(expected);
  });

  it('removes a full stop that ends a sentence', () => {
    expect(describeLine('Hana Ito.')).toBe('Hana|Ito|');
  });

  it('replaces the ligatures of a PDF with letters', () => {
    expect(describeLine('So\ufb01a Gri\ufb03n')).toBe('Sofia|Griffin|');
  });

  it.each(['Sam Reed Jr.', 'Sam Reed, Jr.', 'Reed, Sam, Jr.', 'Reed Jr., Sam', 'Reed, Sam Jr.'])(
    'adds the suffix of %j to the last name',
    text => {
      expect(describeLine(text)).toBe('Sam|Reed Jr.|');
    },
  );

  it.each([
    '14 Maya Okafor',
    '#14 Maya Okafor',
    'No. 14 Maya Okafor',
    '14 - Maya Okafor',
    '14Maya Okafor',
    '１４ Maya Okafor',
    '14 Okafor, Maya',
    '3. #14 Maya Okafor',
    'Maya Okafor 14',
    'Maya Okafor #14',
    'Maya Okafor (14)',
    'Maya Okafor – 14',
    'Okafor, Maya, 14',
  ])('reads the bib of %j', text => {
    expect(describeLine(text)).toBe('Maya|Okafor|14');
  });

  it('keeps the leading zero of a bib', () => {
    expect(describeLine('02 Maya Okafor')).toBe('Maya|Okafor|02');
  });

  it.each([
    '1. Maya Okafor',
    '1.Maya Okafor',
    '１．Maya Okafor',
    '12) Maya Okafor',
    '(3) Maya Okafor',
    'a. Maya Okafor',
    'b) Maya Okafor',
    '• Maya Okafor',
    '\uf0b7 Maya Okafor',
    '- Maya Okafor',
  ])('removes the list marker of %j', text => {
    expect(describeLine(text)).toBe('Maya|Okafor|');
  });

  it.each([
    '"Maya Okafor"',
    '“Maya Okafor”',
    "'Maya Okafor'",
    '"Okafor, Maya"',
    ' \u00a0Maya \u00a0Okafor\u200b ',
  ])('removes the quotes and spaces around %j', text => {
    expect(describeLine(text)).toBe('Maya|Okafor|');
  });

  it.each([
    ['', 'missingName'],
    ['#14', 'missingName'],
    ['14 TBD', 'missingName'],
    ['Sam Reed QB', 'unexpectedText'],
    ['14 OKAFOR Maya NGR', 'unexpectedText'],
    ['Sam Reed, Libero', 'unexpectedText'],
    ['Maya Okafor 72kg', 'unexpectedText'],
    ['Maya Okafor🏐', 'unexpectedText'],
    ['Zo\ufffd Brandt', 'unexpectedText'],
    ['maya@example.com', 'unexpectedText'],
    ['Maya Okafor (captain)', 'unexpectedText'],
    ['Maya Okafor 2008', 'unexpectedText'],
    ['14 Maya Okafor 66', 'unexpectedText'],
    ['Maya Okafor, Sam Reed, Hana Ito', 'multipleNames'],
    ['Maya Okafor and Sam Reed', 'multipleNames'],
    ['Maya Okafor Sam Reed Hana Ito', 'multipleNames'],
    ['王芳、李明', 'multipleNames'],
    ['Maya Okafor, Sam Reed', 'ambiguousComma'],
    ['7 Sam Reed, Hawks', 'ambiguousComma'],
    ['محمد علي، سارة حسن', 'ambiguousComma'],
    ['"Maya Okafor', 'unclosedQuote'],
    ['#12345678901 Maya Okafor', 'bibTooLong'],
    [`Maya ${'a'.repeat(61)}`, 'nameTooLong'],
  ])('rejects %j as %s', (text, expected) => {
    expect(describeLine(text)).toBe(expected);
  });

  it.each([
    ['Okafor Maya', 'Maya|Okafor|'],
    ['OKAFOR Maya', 'Maya|OKAFOR|'],
    ['O’Neill Mary Kate', 'Mary Kate|O’Neill|'],
    ['van der Berg Anouk', 'Anouk|van der Berg|'],
    ['Le Linh', 'Linh|Le|'],
    ['Reed Jr. Sam', 'Sam|Reed Jr.|'],
    ['Maya, Okafor', 'Maya|Okafor|'],
    ['Pelé', 'Pelé||'],
  ])('splits %j in reverse order', (text, expected) => {
    expect(describeLine(text, 'lastFirst')).toBe(expected);
  });
});
