import { buildImportPreview, listIncludedAthletes, type LineCorrection } from '../importPreview';
import { parseAthleteList } from '../parseAthleteList';
import { buildIdentity } from './identities';

const SOFIA = buildIdentity('Sofía', 'Álvarez', '4');

function buildRows(text: string, corrections: [number, LineCorrection][] = []) {
  return buildImportPreview(parseAthleteList(text), [SOFIA], new Map(corrections));
}

describe('buildImportPreview', () => {
  it('skips a name on the roster, whatever its case, accents or bib', () => {
    expect(buildRows('9 SOFIA ALVAREZ')).toMatchObject([{ kind: 'skipped', reason: 'onRoster' }]);
  });

  it('skips the repetition of a name in the list', () => {
    expect(buildRows('Sam Reed\nReed, Sam')).toMatchObject([
      { kind: 'included' },
      { kind: 'skipped', reason: 'repeated' },
    ]);
  });

  it('includes equal names that have different bibs', () => {
    expect(listIncludedAthletes(buildRows('7 Sam Reed\n8 Sam Reed'))).toHaveLength(2);
  });

  it('puts unreadable lines first', () => {
    expect(buildRows('Sam Reed\nHana Ito\n42').map(row => row.lineNumber)).toEqual([3, 1, 2]);
  });

  it('includes a corrected line in its pasted position', () => {
    const rows = buildRows('Sam Reed\n42', [[2, buildIdentity('Hana', 'Ito', '42')]]);

    expect(listIncludedAthletes(rows)).toEqual([
      buildIdentity('Sam', 'Reed'),
      buildIdentity('Hana', 'Ito', '42'),
    ]);
  });

  it('includes a duplicate that has a correction', () => {
    expect(listIncludedAthletes(buildRows('Sofía Álvarez', [[1, SOFIA]]))).toEqual([SOFIA]);
  });

  it('skips an athlete whose correction is null', () => {
    expect(buildRows('Sam Reed', [[1, null]])).toMatchObject([
      { kind: 'skipped', reason: 'excluded' },
    ]);
  });

  it('ignores an unreadable line whose correction is null', () => {
    expect(buildRows('42', [[1, null]])).toEqual([{ lineNumber: 1, kind: 'ignored', text: '42' }]);
  });
});
