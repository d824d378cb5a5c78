import { buildHistory } from '@dev/builders/historyBuilder';
import { buildAthlete, buildRoster } from '@dev/builders/recordBuilders';
import { subDays } from 'date-fns';

import { expect, test } from './support/fixtures';
import { pressButton, pressControl } from './support/interactions';
import { openApp } from './support/openApp';

const FIRST_POINT_POSITION = { x: 60, y: 100 };
const LAST_POINT_POSITION = { x: 280, y: 100 };

test.beforeEach(async ({ page }) => {
  const roster = buildRoster();
  const athlete = buildAthlete({ rosterId: roster.id });
  const history = buildHistory([
    { startedAt: subDays(Date.now(), 60).toISOString(), sets: [{ athlete, jumps: [30] }] },
    { startedAt: subDays(Date.now(), 10).toISOString(), sets: [{ athlete, jumps: [35, 34] }] },
  ]);
  await openApp(page, { records: { rosters: [roster], athletes: [athlete], ...history } });
  await pressButton(page, /^Varsity Volleyball/);
  await pressButton(page, /^Maya/);
  await pressButton(page, 'Charts');
  await expect(page.getByRole('img', { name: 'chart, 2 sessions' })).toBeVisible();
});

test('10. Chart filter', async ({ page }) => {
  await pressControl(page, 'radio', '30 days');

  await expect(page.getByRole('img', { name: 'chart' })).toHaveAccessibleName(
    /chart, 1 session: 35\.0 cm/,
  );
});

test('a tap on the chart shows the tooltip of the nearest point', async ({ page }) => {
  const chart = page.getByTestId('trend-chart');

  await chart.click({ position: FIRST_POINT_POSITION });

  await expect(chart).toHaveText(/30\.0 cm.*1 jump/);
});

test('a drag across the chart moves the tooltip', async ({ page }) => {
  const chart = page.getByTestId('trend-chart');

  await chart.dragTo(chart, {
    sourcePosition: FIRST_POINT_POSITION,
    targetPosition: LAST_POINT_POSITION,
    steps: 8,
  });

  await expect(chart).toHaveText(/35\.0 cm.*2 jumps/);
});
