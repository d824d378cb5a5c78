import { buildHistory } from '@dev/builders/historyBuilder';
import { buildAthlete, buildRoster } from '@dev/builders/recordBuilders';

import { HURDLE_HOP } from '@/domain/protocols/defaultProtocols';

import { expect, test } from './support/fixtures';
import { pressButton, pressControl } from './support/interactions';
import { openApp } from './support/openApp';
import { shareCsv } from './support/shareCsv';

test('11. CSV export', async ({ page }) => {
  const roster = buildRoster({ name: 'Varsity' });
  const athlete = buildAthlete({ rosterId: roster.id, bib: '14' });
  const jumps = [
    { airMs: 450 },
    { airMs: 500, groundMs: 200 },
    { airMs: 510, groundMs: 190, deletedAt: '2026-03-02T13:00:00.000Z' },
    { airMs: 480, groundMs: 200 },
    { airMs: 460, groundMs: 210 },
  ];
  const history = buildHistory([
    { startedAt: '2026-03-02T12:00Z', sets: [{ athlete, jumps, protocol: HURDLE_HOP }] },
  ]);
  await openApp(page, { records: { rosters: [roster], athletes: [athlete], ...history } });
  await pressControl(page, 'tab', 'History');
  await pressButton(page, /4 jumps/);
  await pressButton(page, 'Export session');

  const csvText = await shareCsv(page);

  const setColumns = `Maya,Okafor,14,Varsity,2026-03-02,Hurdle hop ×5,hurdle,${history.sets[0]!.id}`;
  expect(csvText.trimEnd().split('\r\n')).toEqual([
    'athlete_first,athlete_last,bib,roster,session_date,protocol,jump_type,set_id,jump_index,height_cm,air_ms,ground_ms,rsi,excluded',
    `${setColumns},1,24.8,450,,,false`,
    `${setColumns},2,30.7,500,200,1.53,false`,
    `${setColumns},4,28.3,480,200,1.41,false`,
    `${setColumns},5,25.9,460,210,1.24,false`,
  ]);
});
