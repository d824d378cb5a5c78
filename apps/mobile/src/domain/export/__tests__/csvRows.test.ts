import { buildRecordedSet } from '@dev/builders/resultBuilders';
import fc from 'fast-check';
import Papa from 'papaparse';

import { DEPTH_JUMP, REPEATED_JUMPS } from '@/domain/protocols/defaultProtocols';

import { createCsvRowFormatter, CSV_HEADER, type ExportedSet } from '../csvRows';

const athlete = { firstName: 'Maya', lastName: 'Okafor', bib: '02' };

function formatRows(overrides: Partial<ExportedSet>) {
  const set = buildRecordedSet([{ airMs: 500 }], { id: 'set-1' });
  const formatCsvRows = createCsvRowFormatter();
  return formatCsvRows({
    set,
    athlete,
    rosterName: 'Varsity',
    sessionDate: '2026-03-02',
    ...overrides,
  });
}

function parseRows(overrides: Partial<ExportedSet>) {
  const text = CSV_HEADER + formatRows(overrides).join('');
  return Papa.parse<Record<string, string>>(text, {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  }).data;
}

it('has the documented header', () => {
  expect(CSV_HEADER).toBe(
    'athlete_first,athlete_last,bib,roster,session_date,protocol,jump_type,set_id,jump_index,height_cm,air_ms,ground_ms,rsi,excluded\r\n',
  );
});

it('writes a rebound with all four metrics', () => {
  const set = buildRecordedSet([{ airMs: 500, groundMs: 200 }], {
    id: 'set-1',
    protocolSnapshot: DEPTH_JUMP,
  });

  expect(formatRows({ set })).toEqual([
    'Maya,Okafor,02,Varsity,2026-03-02,Depth jump 30 cm ×3,depth,set-1,1,30.7,500,200,1.53,false\r\n',
  ]);
});

it('leaves a missing bib, ground time and RSI empty', () => {
  expect(formatRows({ athlete: { ...athlete, bib: null } })).toEqual([
    'Maya,Okafor,,Varsity,2026-03-02,Countermovement ×3,standard,set-1,1,30.7,500,,,false\r\n',
  ]);
});

it('marks only the first jump as excluded', () => {
  const set = buildRecordedSet([30, 31], { protocolSnapshot: REPEATED_JUMPS });

  expect(parseRows({ set }).map(row => row.excluded)).toEqual(['true', 'false']);
});

it('omits a deleted jump without renumbering the others', () => {
  const set = buildRecordedSet([30, { deletedAt: '2026-03-02T16:00:00.000Z' }, 32]);

  expect(parseRows({ set }).map(row => row.jump_index)).toEqual(['1', '3']);
});

it('omits a discarded set', () => {
  expect(formatRows({ set: buildRecordedSet([30], { state: 'discarded' }) })).toEqual([]);
});

it('quotes a name with a quote and a comma', () => {
  const [row] = formatRows({ athlete: { ...athlete, lastName: 'O"Neil, Jr.' } });

  expect(row).toContain('Maya,"O""Neil, Jr.",02,');
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nx', '＝1+1'])(
  'escapes the formula %j',
  firstName => {
    const [row] = parseRows({ athlete: { ...athlete, firstName } });

    expect(row?.athlete_first).toBe(`'${firstName}`);
  },
);

it('keeps any roster name in its own column', () => {
  const character = fc.constantFrom('a', 'é', '语', ' ', ',', ';', '"', '\n', '\r');
  fc.assert(
    fc.property(fc.string({ unit: character }), text => {
      const rosterName = `A${text}`;

      expect(parseRows({ rosterName })).toMatchObject([{ roster: rosterName, excluded: 'false' }]);
    }),
    { seed: 1 },
  );
});
