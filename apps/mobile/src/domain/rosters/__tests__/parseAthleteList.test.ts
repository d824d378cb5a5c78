import { parseAthleteList } from '../parseAthleteList';
import { parseIdentities } from './identities';

describe('a list of written names', () => {
  it('reads each line in its own form', () => {
    const text =
      'Maya Okafor\nReed, Sam, Jr.\n#3 Hana Ito\nRuby\tStone\t6\n9\tAmara Mensah\nBrandt, Zoë, 22';

    expect(parseIdentities(text)).toEqual([
      'Maya|Okafor|',
      'Sam|Reed Jr.|',
      'Hana|Ito|3',
      'Ruby|Stone|6',
      'Amara|Mensah|9',
      'Zoë|Brandt|22',
    ]);
  });

  it('reads a comma without a space as "Last, First" among written names', () => {
    expect(parseIdentities('Reed, Sam\nOkafor,Maya')).toEqual(['Sam|Reed|', 'Maya|Okafor|']);
  });

  it('reads "Last, First, bib" among rows that start with a full name', () => {
    const text = 'Sam Reed, Libero, 7\nHana Ito, Setter, 3\nOkafor, Maya, 14';

    expect(parseIdentities(text)).toEqual(['Sam|Reed|7', 'Hana|Ito|3', 'Maya|Okafor|14']);
  });

  it('reads compound last names in a list of "Last, First"', () => {
    expect(parseIdentities('Pérez Soto, Juan\n14 García López, María José\nReed, Sam')).toEqual([
      'Juan|Pérez Soto|',
      'María José|García López|14',
      'Sam|Reed|',
    ]);
  });

  it.each([
    ['one team', 'Maya Okafor\nSam Reed, Hawks\nHana Ito', [2]],
    ['a repeated team', 'Maya Okafor, Hawks\nSam Reed, Hawks', [1, 2]],
    ['a second name', 'Maya Okafor, Sam Reed,\nHana Ito, Leo Park', [1, 2]],
  ])('reports the comma before %s', (_, text, lineNumbers) => {
    expect(parseAthleteList(text).errors).toMatchObject(
      lineNumbers.map(lineNumber => ({ lineNumber, reason: 'ambiguousComma' })),
    );
  });

  it('removes the address of a mail recipient', () => {
    expect(
      parseIdentities('Maya Okafor <maya@example.com>,\n"Reed, Sam" <sam@example.com>;'),
    ).toEqual(['Maya|Okafor|', 'Sam|Reed|']);
  });

  it('does not take the stray spaces of one line for columns', () => {
    expect(parseIdentities('Mary   Kate   O’Neill\nSam Reed')).toEqual([
      'Mary Kate|O’Neill|',
      'Sam|Reed|',
    ]);
  });

  it('removes the second-level bullet of a word processor list', () => {
    expect(parseIdentities('o\tSam Reed')).toEqual(['Sam|Reed|']);
  });

  it('does not take the numbers of a word processor list as bibs', () => {
    expect(parseIdentities('1.\tMaya Okafor\n2.\tSam Reed')).toEqual(['Maya|Okafor|', 'Sam|Reed|']);
  });

  it('reports an unreadable line with a number that counts blank lines', () => {
    expect(parseAthleteList('Maya Okafor\r\n\r\n42\r\n').errors).toEqual([
      { lineNumber: 3, text: '42', reason: 'missingName' },
    ]);
  });

  it.each(['; ', '\t'])('reports names on one line that are separated by %j', delimiter => {
    const text = ['Maya Okafor', 'Reed, Sam'].join(delimiter);

    expect(parseAthleteList(text).errors).toMatchObject([{ reason: 'multipleNames' }]);
  });

  it.each([
    'Varsity roster 2026',
    'Goalkeepers:',
    'Lincoln High School',
    'U16 Girls',
    'Group 1',
    'Page 1 of 2',
    'Total\t\t24',
  ])('reports %j as a title', text => {
    expect(parseAthleteList(`${text}\nMaya Okafor`).titles).toEqual([{ lineNumber: 1, text }]);
  });
});

describe('a table with a header', () => {
  it.each([
    'First name\tLast name\tBib\nMaya\tOkafor\t14',
    'Jersey No.;SURNAME;Given name\n14;Okafor;Maya',
    'athlete_first,athlete_last,bib\nMaya,Okafor,#14',
    'Player,#\n"Okafor, Maya",14',
    'Number, Full name\n14, "Okafor, Maya" ',
    'Name (Last, First)\tBib #\nOkafor, Maya\t14',
    'Name\tSurname\tNo\nMaya\tOkafor\t14',
    'Name;Vorname;Nr.\nOkafor;Maya;14',
    'Name;Bib;Mass\nOkafor, Maya;14;72,5',
    'Name,Bib,Notes\nMaya Okafor,14,setter; captain',
    'Parent name\tAthlete name\tBib\nAda Okafor\tMaya Okafor\t14',
    '#\tName\tJersey\n1\tMaya Okafor\t14',
    '| Name | Bib |\n| Maya Okafor | 14 |',
    'Name\n14 Maya Okafor',
    'Name,Bib\nMaya Okafor,14.0',
    'Nome;Cognome;Numero\nMaya;Okafor;14',
    'Timestamp\tWhat is your name?\tVest no\n3/2/2026 10:01\tMaya Okafor\t14',
  ])('reads %j', text => {
    expect(parseIdentities(text)).toEqual(['Maya|Okafor|14']);
  });

  it('takes a lone last name as the first name', () => {
    expect(parseIdentities('First\tLast\n\tPelé')).toEqual(['Pelé||']);
  });

  it('keeps the quote and the comma of a quoted cell', () => {
    expect(parseIdentities('First,Last\nSam,"O""Neil, Jr."')).toEqual(['Sam|O"Neil, Jr.|']);
  });

  it.each(['', '-', 'TBD', 'n/a'])('reads the bib cell %j as no bib', cell => {
    expect(parseAthleteList(`Name\tBib\nMaya Okafor\t${cell}`).athletes[0]?.bib).toBeNull();
  });

  it('names the columns that it leaves out', () => {
    expect(parseAthleteList('Name\tPosition\nMaya Okafor\tSetter').ignoredColumns).toEqual([
      { columnNumber: 2, header: 'Position', sample: 'Setter' },
    ]);
  });

  it('reports a line above the header as a title', () => {
    expect(parseAthleteList('Lincoln High\n\nName,Bib\nMaya Okafor,14').titles).toEqual([
      { lineNumber: 1, text: 'Lincoln High' },
    ]);
  });

  it('applies a second header to the rows below it', () => {
    expect(parseIdentities('First\tLast\nMaya\tOkafor\nLast\tFirst\nReed\tSam')).toEqual([
      'Maya|Okafor|',
      'Sam|Reed|',
    ]);
  });

  it('reports a row with more cells than the header', () => {
    expect(parseAthleteList('Name,Bib\nOkafor, Maya,14').errors).toMatchObject([
      { lineNumber: 2, reason: 'extraCells' },
    ]);
  });

  it('reports a row that has a bib but no name', () => {
    expect(parseAthleteList('Name,Bib\n,\n,14').errors).toMatchObject([
      { lineNumber: 3, reason: 'missingName' },
    ]);
  });

  it('does not take the last name Player for a header', () => {
    expect(parseIdentities('Player, Gary')).toEqual(['Gary|Player|']);
  });
});

describe('a table without a header', () => {
  it.each([
    'Maya\tOkafor\t14\nSam\tReed\t7',
    '14;Maya;Okafor\n7;Sam;Reed',
    'Maya Okafor,14\nSam Reed,7',
    '"Okafor, Maya",14\n"Reed, Sam",7',
    'Maya Okafor, 14, Setter\nSam Reed, 7, Libero',
    'Maya Okafor\tSetter\tF\t14\nSam Reed\tOutside hitter\tM\t7',
    '14\tQB\tMaya Okafor\n7\tWR/DB\tSam Reed',
    'Hawks\tMaya Okafor\t14\nHawks\tSam Reed\t7',
    'Hawks\tMaya\tOkafor\t14\nHawks\tSam\tReed\t7',
    'Maya\tA.\tOkafor\t14\nSam\tJ\tReed\t7',
    'TRUE\tMaya Okafor\t14\nFALSE\tSam Reed\t7',
    '14    Maya Okafor  Hawks\n7     Sam Reed     Eagles',
    '1\tMaya\tOkafor\t14\n2\tSam\tReed\t7',
    'maya@example.com\tMaya\tOkafor\t2008\t14\nsam@example.com\tSam\tReed\t2009\t7',
  ])('reads %j', text => {
    expect(parseIdentities(text)).toEqual(['Maya|Okafor|14', 'Sam|Reed|7']);
  });

  it('reads two CSV columns as first and last name', () => {
    expect(parseIdentities('Mary Kate,O’Neill\nSam,Reed')).toEqual([
      'Mary Kate|O’Neill|',
      'Sam|Reed|',
    ]);
  });

  it('reads a column of two-word last names', () => {
    expect(parseIdentities('María\tGarcía López\nJuan\tPérez Soto')).toEqual([
      'María|García López|',
      'Juan|Pérez Soto|',
    ]);
  });

  it('does not take the last name of siblings for a team', () => {
    expect(parseIdentities('Maya\tReed\tSetter\nSam\tReed\tLibero')).toEqual([
      'Maya|Reed|',
      'Sam|Reed|',
    ]);
  });

  it('reads the name columns in reverse order', () => {
    expect(parseIdentities('Okafor\tMaya\nReed\tSam', 'lastFirst')).toEqual([
      'Maya|Okafor|',
      'Sam|Reed|',
    ]);
  });

  it('does not take the initials of a single row for a position', () => {
    expect(parseIdentities('TJ\tWatt\tHawks')).toEqual(['TJ|Watt|']);
  });

  it('does not take a repeated age for the bib', () => {
    expect(parseIdentities('Maya Okafor\t16\t14\nSam Reed\t16\t7\nHana Ito\t16\t3')).toEqual([
      'Maya|Okafor|14',
      'Sam|Reed|7',
      'Hana|Ito|3',
    ]);
  });

  it('keeps the bibs of a list that is pasted twice', () => {
    expect(parseIdentities('Maya Okafor\t14\nSam Reed\t7\n'.repeat(2))[0]).toBe('Maya|Okafor|14');
  });

  it('does not take another number for an empty bib', () => {
    expect(parseIdentities('Maya Okafor\t14\t66\nSam Reed\t\t80')).toEqual([
      'Maya|Okafor|14',
      'Sam|Reed|',
    ]);
  });

  it('describes a column that it leaves out by its number and a sample', () => {
    expect(parseAthleteList('Maya Okafor\tSetter\nSam Reed\tLibero').ignoredColumns).toEqual([
      { columnNumber: 2, header: '', sample: 'Setter' },
    ]);
  });
});

describe('quotes across lines', () => {
  const unclosedQuoteText = 'Name,Bib\n"Okafor, Maya,14\nSam Reed,7\n"Ito, Hana",3';

  it('reports the line of an unclosed quote', () => {
    expect(parseAthleteList(unclosedQuoteText).errors).toMatchObject([
      { lineNumber: 2, reason: 'unclosedQuote' },
    ]);
  });

  it('reads the lines after an unclosed quote', () => {
    expect(parseIdentities(unclosedQuoteText)).toEqual(['Sam|Reed|7', 'Hana|Ito|3']);
  });

  it('does not close a stray quote with a later inch mark', () => {
    expect(parseIdentities('Name,Bib,Height\nMaya Okafor,"14,70\nSam Reed,7,71"')).toEqual([
      'Sam|Reed|7',
    ]);
  });

  it('reads a quoted cell with a line break as part of its row', () => {
    expect(
      parseIdentities('Name\tNotes\tBib\nMaya Okafor\t"Setter\nLeft knee"\t14\nSam Reed\t\t7'),
    ).toEqual(['Maya|Okafor|14', 'Sam|Reed|7']);
  });
});

describe('the line limit', () => {
  it('reads 2,000 names with blank lines between them', () => {
    expect(parseAthleteList('Maya Okafor\n\n'.repeat(2000)).athletes).toHaveLength(2000);
  });

  it('refuses 2,001 lines without reading any', () => {
    expect(parseAthleteList('Maya Okafor\n'.repeat(2001))).toMatchObject({
      athletes: [],
      errors: [{ lineNumber: 2001, reason: 'tooManyLines' }],
    });
  });
});
