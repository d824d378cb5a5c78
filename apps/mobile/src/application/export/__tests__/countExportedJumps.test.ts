import { roster } from '@/application/history/__tests__/seedHistory';
import { runInSlices } from '@/data/local/runInSlices';
import { sumExportTotals } from '@/domain/export/exportTotals';
import type { TimeRange } from '@/domain/periods/period';

import { countExportedJumps } from '../countExportedJumps';
import { seedSeason } from './exportFixture';

async function countRoster(range: TimeRange | null) {
  const steps = countExportedJumps(seedSeason().database, { scope: 'roster', id: roster.id });
  return sumExportTotals(await runInSlices(steps), range);
}

it('counts each athlete once, and omits a session whose sets are all discarded', async () => {
  expect(await countRoster(null)).toMatchObject({ jumpCount: 4, athleteCount: 2, sessionCount: 2 });
});

it('counts only the sessions in the range', async () => {
  const range = { startMs: Date.parse('2026-03-03T00:00'), endMs: Date.parse('2026-03-31T00:00') };

  expect(await countRoster(range)).toMatchObject({
    jumpCount: 1,
    athleteCount: 1,
    sessionCount: 1,
  });
});

it('has no totals for a range without jumps', async () => {
  expect(await countRoster({ startMs: 0, endMs: 1 })).toBeNull();
});
