import { buildHistory, type SessionInput } from '@dev/builders/historyBuilder';
import { buildAthlete, buildRoster } from '@dev/builders/recordBuilders';
import { subDays } from 'date-fns';
import Papa from 'papaparse';

import { REPEATED_JUMPS } from '@/domain/protocols/defaultProtocols';

import { expectStatistics } from './support/expectStatistics';
import { expect, test } from './support/fixtures';
import { pressButton, pressControl } from './support/interactions';
import { openApp } from './support/openApp';
import {
  endSession,
  pressSessionButton,
  sendJumps,
  startSession,
  swipeJump,
} from './support/sessionSteps';
import { shareCsv } from './support/shareCsv';

const roster = buildRoster();
const maya = buildAthlete({ rosterId: roster.id });
const elena = buildAthlete({ rosterId: roster.id, firstName: 'Elena', lastName: 'Petrov' });
const hana = buildAthlete({ rosterId: roster.id, firstName: 'Hana', lastName: 'Ito' });

test('a set’s numbers agree on every screen and in the CSV', async ({ page }) => {
  const setStatistics = ['Mean: 1.42', 'Best 5: 1.49', 'Fatigue index: 33.5 %'];
  await openApp(page, { records: { rosters: [roster], athletes: [maya] } });
  await startSession(page, { protocol: REPEATED_JUMPS });
  // The two highest jumps do not count: jump 1 is excluded and jump 3 is deleted.
  await sendJumps(page, [600, 500, 580, 540, 520, 460, 440, 420], { contactMs: 200 });
  await pressSessionButton(page, 'End set');
  await swipeJump(page, 3);

  await test.step('Set Summary', async () => {
    await expect(page.getByTestId('live-value')).toHaveText('1.79');
    await expectStatistics(page, setStatistics);
  });
  await test.step('Session Detail', async () => {
    await pressSessionButton(page, /^Next/);
    await endSession(page);
    await expectStatistics(page, ['Team mean: 1.42']);
    await pressButton(page, 'Rank 1, Maya Okafor, 1.79');
    await expectStatistics(page.getByRole('dialog'), ['Best: 1.79', ...setStatistics]);
  });
  await test.step('Athlete Detail', async () => {
    await pressButton(page, 'Profile');
    await expectStatistics(page, [
      'Best RSI · Repeated jumps: 1.79',
      'Best height: 35.8 cm, Repeated jumps, Recent 35.8',
    ]);
  });
  await test.step('Athlete Charts', async () => {
    await pressButton(page, 'Charts');
    await expect(page.getByRole('img', { name: 'chart, 1 session: 1.79' })).toBeVisible();
    await expectStatistics(page, ['Best: 1.79', 'Mean: 1.42']);
  });
  await test.step('CSV', async () => {
    await pressButton(page, 'Export');
    const { data: rows } = Papa.parse<{ rsi: string }>(await shareCsv(page), {
      header: true,
      skipEmptyLines: true,
    });
    expect(rows.map(row => row.rsi)).toEqual(['', '1.53', '1.79', '1.66', '1.30', '1.19', '1.08']);
  });
});

test('Compared with usual lists the largest fall first', async ({ page }) => {
  const earlierSessions = [5, 4, 3, 2, 1].map((ageDays): SessionInput => ({
    startedAt: subDays(Date.now(), ageDays).toISOString(),
    sets: [
      { athlete: maya, jumps: [40] },
      { athlete: elena, jumps: [40] },
    ],
  }));
  const history = buildHistory([
    ...earlierSessions,
    {
      startedAt: new Date().toISOString(),
      sets: [
        { athlete: hana, jumps: [45] },
        { athlete: maya, jumps: [39] },
        { athlete: elena, jumps: [34] },
      ],
    },
  ]);
  await openApp(page, {
    records: { rosters: [roster], athletes: [maya, elena, hana], ...history },
  });
  await pressControl(page, 'tab', 'History');
  await pressButton(page, /3 athletes/);

  await pressControl(page, 'radio', 'Compared with usual');

  // FlashList recycles rows, so their order in the DOM is not their order on the screen.
  const listRowLabels = () =>
    page
      .getByRole('button', { name: /usual|needed/ })
      .evaluateAll(rows =>
        rows
          .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
          .map(row => row.ariaLabel),
      );
  await expect
    .poll(listRowLabels)
    .toEqual([
      'Elena Petrov, Below usual, −15.0%, Mean 34.0 · usual 40.0 cm',
      'Maya Okafor, As usual, −2.5%, Mean 39.0 · usual 40.0 cm',
      'Hana Ito, 5 more sessions needed',
    ]);
});
