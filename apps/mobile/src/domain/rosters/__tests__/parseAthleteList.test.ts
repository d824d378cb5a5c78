import { parseAthleteList } from '../parseAthleteList';
import { listReasons, parseIdentities } from './identities';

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

  it('reads a compound last name in a list of "Last, First"', () => {
    expect(parseIdentities('14 García López, María José\n7 Reed, Sam')).toEqual([
      'María José|García López|14',
      'Sam|Reed|7',
    ]);
  });

  it('reads consecutive numbers before written names as bibs', () => {
    expect(parseIdentities('1 Maya Okafor\n2 Sam Reed')).toEqual(['Maya|Okafor|1', 'Sam|Reed|2']);
  });

  it.each([
    ['one team', 'Maya Okafor\nSam Reed, Hawks\nHana Ito', [2]],
    ['a repeated team', 'Maya Okafor, Hawks\nSam Reed, Hawks', [1, 2]],
    ['different teams', 'Maya Okafor, Hawks\nSam Reed, Eagles', [1, 2]],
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

    expect(listReasons(text)).toEqual(['ambiguousNameColumns']);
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

  it('applies a header with commas to rows with tabs', () => {
    expect(parseIdentities('Rank, Name, Bib\n1\tMaya Okafor\t14')).toEqual(['Maya|Okafor|14']);
  });

  it('reports a second name under a repeated heading', () => {
    expect(listReasons('Name\tName\nMaya Okafor\tSam Reed\nHana Ito\t')).toEqual(['multipleNames']);
  });

  it('takes a lone last name as the first name', () => {
    expect(parseIdentities('First\tLast\n\tPelé')).toEqual(['Pelé||']);
  });

  it('keeps the quote and the comma of a quoted cell', () => {
    expect(parseIdentities('First,Last\nSam,"O""Neil, Jr."')).toEqual(['Sam|O"Neil, Jr.|']);
  });

  it.each(['', '-', 'TBD', 'n/a', '#REF!'])('reads the bib cell %j as no bib', cell => {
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
