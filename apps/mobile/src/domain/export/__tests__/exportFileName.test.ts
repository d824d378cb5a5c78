import { buildExportFileName } from '../exportFileName';

const eveningMs = Date.parse('2026-03-02T22:00-05:00');
const oneDay = { startMs: eveningMs, endMs: eveningMs };

it.each([
  ['Varsity Volleyball', 'varsity-volleyball-2026-03-02.csv'],
  ['Zoë O’Neill', 'zoë-oneill-2026-03-02.csv'],
  ['../U16: A/B?', 'u16-a-b-2026-03-02.csv'],
  ['女子 排球', '女子-排球-2026-03-02.csv'],
  ['🏐', 'jumps-2026-03-02.csv'],
])('names the file of %s %s', (subjectName, expected) => {
  expect(buildExportFileName(subjectName, oneDay)).toBe(expected);
});

it('names the first and last day of a longer range', () => {
  const range = { startMs: Date.parse('2026-01-05T09:00-05:00'), endMs: eveningMs };

  expect(buildExportFileName('Sprint', range)).toBe('sprint-2026-01-05-to-2026-03-02.csv');
});

it('shortens a long name', () => {
  expect(buildExportFileName('𠮷'.repeat(121), oneDay)).toBe(`${'𠮷'.repeat(50)}-2026-03-02.csv`);
});
