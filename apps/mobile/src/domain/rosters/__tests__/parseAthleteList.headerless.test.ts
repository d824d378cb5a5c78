import { parseAthleteList } from '../parseAthleteList';
import { listReasons, parseIdentities } from './identities';

describe('a table without a header', () => {
  it.each([
    'Maya\tOkafor\t14\nSam\tReed\t7',
    '14;Maya;Okafor\n7;Sam;Reed',
    'Maya Okafor,14\nSam Reed,7',
    '"Okafor, Maya",14\n"Reed, Sam",7',
    'Okafor, Maya, F, 14\nReed, Sam, M, 7',
    'Maya Okafor, 14, Setter\nSam Reed, 7, Libero',
    'Maya Okafor\tSetter\tF\t14\nSam Reed\tOutside hitter\tM\t7',
    '14\tQB\tMaya Okafor\n7\tWR/DB\tSam Reed',
    'TRUE\tMaya Okafor\t14\nFALSE\tSam Reed\t7',
    '14    Maya Okafor  Setter\n7     Sam Reed     Libero',
    '14\tMaya\tOkafor\t16\n7\tSam\tReed\t17',
    'Maya\tOkafor\t14\tHawks\nSam\tReed\t7\tEagles',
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

  it.each([' ', '\t'])(
    'leaves out a repeated team after names that are joined by %j',
    separator => {
      const text = 'Maya Okafor\tHawks\nSam Reed\tHawks\nHana Ito\tHawks'.replaceAll(
        ' ',
        separator,
      );

      expect(parseIdentities(text)).toEqual(['Maya|Okafor|', 'Sam|Reed|', 'Hana|Ito|']);
    },
  );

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

  it.each([
    ['the last name of siblings before two text columns', 'Reed\tMaya\tHawks\nReed\tSam\tEagles'],
    ['a team before a full name', 'Hawks\tMaya Okafor\nEagles\tSam Reed'],
    ['two-word first names', 'Mary Kate\tO’Neill\nAnna Lee\tSmith'],
    ['two-word last names', 'María\tGarcía López\nJuan\tPérez Soto'],
    ['initials before two text columns', 'TJ\tWatt\tHawks\nAJ\tReed\tEagles'],
    ['a middle name column', 'Maya\tAda\tOkafor\nSam\tJohn\tReed'],
    ['a second column of full names', 'Maya Okafor\t\tSam Reed\nHana Ito\t\tLeo Park'],
    ['a school before the bib and the name', 'Elm High\t14\tMaya\tOkafor\nOak High\t7\tSam\tReed'],
  ])('reports %s as ambiguous', (_, text) => {
    expect(listReasons(text)).toEqual(['ambiguousNameColumns', 'ambiguousNameColumns']);
  });

  it('does not take the two-word first names of siblings for full names', () => {
    expect(parseIdentities('Mary Kate\tReed\nAnna Lee\tReed\nSam\tReed')).toEqual([]);
  });

  it.each([
    ['ages', 'Maya Okafor\t15\nSam Reed\t18'],
    ['ages after a comma', 'Maya Okafor, 16\nSam Reed, 17'],
    ['ages after "Last, First"', 'Okafor, Maya, 16\nReed, Sam, 17'],
    ['a repeated number', 'Maya Okafor\t170\nSam Reed\t170'],
    ['two possible bib columns', 'Maya Okafor\t66\t14\nSam Reed\t80\t7'],
  ])('reports %s instead of reading bibs', (_, text) => {
    expect(listReasons(text)).toEqual(['ambiguousBibColumn', 'ambiguousBibColumn']);
  });

  it.each([
    '1\tMaya Okafor\n2\tSam Reed',
    '1    Maya Okafor\n2    Sam Reed',
    'Maya\tOkafor\t1\nSam\tReed\t2',
  ])('reads the consecutive bibs of %j', text => {
    expect(parseAthleteList(text).athletes.map(athlete => athlete.bib)).toEqual(['1', '2']);
  });

  it.each([
    ['#1\tMaya Okafor\n#2\tSam Reed', 'Maya|Okafor|1'],
    ['01\tMaya Okafor\n02\tSam Reed', 'Maya|Okafor|01'],
    ['101\tMaya Okafor\n102\tSam Reed', 'Maya|Okafor|101'],
  ])('reads the consecutive bibs of %j', (text, expected) => {
    expect(parseIdentities(text)[0]).toBe(expected);
  });

  it('reports a row that has a position but no name', () => {
    expect(listReasons('14\tMaya Okafor\tSetter\n7\t\tLibero')).toEqual(['missingName']);
  });

  it('keeps the bibs of a list that is pasted twice', () => {
    expect(parseIdentities('Maya Okafor\t14\nSam Reed\t7\n'.repeat(2))[0]).toBe('Maya|Okafor|14');
  });

  it('does not take another number for an empty bib', () => {
    expect(parseIdentities('Maya Okafor\t14\t16\nSam Reed\t\t17')).toEqual([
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
