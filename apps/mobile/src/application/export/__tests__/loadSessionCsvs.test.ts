import Papa from 'papaparse';

import { elena, maya, roster, seedHistory } from '@/application/history/__tests__/seedHistory';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { runInSlices } from '@/data/local/runInSlices';
import { CSV_HEADER } from '@/domain/export/csvRows';
import { sumExportTotals } from '@/domain/export/sessionCsv';

import type { ExportSource } from '../exportSource';
import { loadSessionCsvs } from '../loadSessionCsvs';

const rosterSource: ExportSource = { scope: 'roster', id: roster.id };

/** Stored newest first. The session of March 2 passes local midnight after its first set. */
function seedSeason() {
  return seedHistory([
    { startedAt: '2026-03-16T15:00', sets: [{ athlete: elena, jumps: [50], state: 'discarded' }] },
    { startedAt: '2026-03-09T15:00', sets: [{ athlete: maya, jumps: [40] }] },
    {
      startedAt: '2026-03-02T23:59',
      sets: [
        { athlete: maya, jumps: [30, 31] },
        { athlete: elena, jumps: [20] },
      ],
    },
  ]);
}

async function loadColumn(database: LocalDatabase, source: ExportSource, column: string) {
  const sessionCsvs = await runInSlices(loadSessionCsvs(database, source, jest.fn()));
  const text = CSV_HEADER + sessionCsvs.map(session => session.text).join('');
  const { data } = Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true });
  return data.map(row => row[column]);
}

it('lists the jumps of a roster in the order in which they were made', async () => {
  const heights = await loadColumn(seedSeason().database, rosterSource, 'height_cm');

  expect(heights).toEqual(['30.0', '31.0', '20.0', '40.0']);
});

it('lists only the jumps of an athlete', async () => {
  const heights = await loadColumn(
    seedSeason().database,
    { scope: 'athlete', id: maya.id },
    'height_cm',
  );

  expect(heights).toEqual(['30.0', '31.0', '40.0']);
});

it('lists only the jumps of a session', async () => {
  const { database, sessions } = seedSeason();

  const heights = await loadColumn(
    database,
    { scope: 'session', id: sessions[1]!.id },
    'height_cm',
  );

  expect(heights).toEqual(['40.0']);
});

it('dates every row by the local day on which its session started', async () => {
  const dates = await loadColumn(seedSeason().database, rosterSource, 'session_date');

  expect(dates).toEqual(['2026-03-02', '2026-03-02', '2026-03-02', '2026-03-09']);
});

it('counts each athlete once, and no session whose sets are all discarded', async () => {
  const steps = loadSessionCsvs(seedSeason().database, rosterSource, jest.fn());

  expect(sumExportTotals(await runInSlices(steps))).toMatchObject({
    jumpCount: 4,
    athleteCount: 2,
    sessionCount: 2,
  });
});

it('reports the fraction of sessions read after every 500 rows', async () => {
  const jumps = Array.from({ length: 25 }, () => 30);
  const { database } = seedHistory(
    Array.from({ length: 50 }, () => ({
      startedAt: '2026-03-02T15:00',
      sets: [{ athlete: maya, jumps }],
    })),
  );
  const onProgress = jest.fn();

  await runInSlices(loadSessionCsvs(database, rosterSource, onProgress));

  expect(onProgress.mock.calls).toEqual([[0.38], [0.78]]);
});
