import Papa from 'papaparse';

import { maya, roster, seedHistory } from '@/application/history/__tests__/seedHistory';
import type { LocalDatabase } from '@/data/local/localDatabase';

import { writeCsv } from '../writeCsv';
import { seedSeason } from './exportFixture';

type Options = Parameters<typeof writeCsv>[0];

async function exportColumn(
  database: LocalDatabase,
  column: string,
  overrides: Partial<Options> = {},
) {
  const chunks: string[] = [];
  await writeCsv({
    database,
    source: { scope: 'roster', id: roster.id },
    range: null,
    file: { appendText: text => chunks.push(text), openShareSheet: () => Promise.resolve() },
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...overrides,
  });
  const { data } = Papa.parse<Record<string, string>>(chunks.join(''), {
    header: true,
    skipEmptyLines: true,
  });
  return data.map(row => row[column]);
}

/** 4,100 jumps. */
function seedLargeHistory() {
  const jumps = Array.from({ length: 50 }, () => 30);
  return seedHistory(
    Array.from({ length: 82 }, () => ({
      startedAt: '2026-03-02T15:00',
      sets: [{ athlete: maya, jumps }],
    })),
  );
}

it('exports a roster in the order of the jumps', async () => {
  expect(await exportColumn(seedSeason().database, 'height_cm')).toEqual([
    '30.0',
    '31.0',
    '20.0',
    '40.0',
  ]);
});

it('exports only the jumps of an athlete', async () => {
  const source = { scope: 'athlete', id: maya.id } as const;

  expect(await exportColumn(seedSeason().database, 'height_cm', { source })).toEqual([
    '30.0',
    '31.0',
    '40.0',
  ]);
});

it('exports only the jumps of a session', async () => {
  const { database, sessions } = seedSeason();
  const source = { scope: 'session', id: sessions[1]!.id } as const;

  expect(await exportColumn(database, 'height_cm', { source })).toEqual(['40.0']);
});

it('dates every row by the local day on which its session started', async () => {
  expect(await exportColumn(seedSeason().database, 'session_date')).toEqual([
    '2026-03-02',
    '2026-03-02',
    '2026-03-02',
    '2026-03-09',
  ]);
});

it('exports the whole of a session that starts in the range and passes midnight', async () => {
  const range = {
    startMs: Date.parse('2026-03-02T00:00'),
    endMs: Date.parse('2026-03-02T23:59:59.999'),
  };

  expect(await exportColumn(seedSeason().database, 'height_cm', { range })).toEqual([
    '30.0',
    '31.0',
    '20.0',
  ]);
});

it('writes every row of an export that takes several chunks', async () => {
  expect(await exportColumn(seedLargeHistory().database, 'jump_index')).toHaveLength(4100);
});

it('reports progress after each full chunk', async () => {
  const onProgress = jest.fn();

  await exportColumn(seedLargeHistory().database, 'jump_index', { onProgress });

  expect(onProgress.mock.calls).toEqual([[2000], [4000]]);
});

it('stops when its signal aborts', async () => {
  const controller = new AbortController();
  const overrides = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(exportColumn(seedLargeHistory().database, 'jump_index', overrides)).rejects.toThrow(
    'aborted',
  );
});
