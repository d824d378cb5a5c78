import { buildHistory } from '@dev/builders/historyBuilder';
import { buildAthlete, buildRoster } from '@dev/builders/recordBuilders';
import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';

import type { LengthUnit } from '@/domain/metrics/units';

import { captureOnText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pressButton, pressControl } from '../support/interactions';
import { openApp } from '../support/openApp';

type Season = { heightsCm: number[]; intervalDays?: number; units?: LengthUnit };

/** Stores one session for each height, the last of them today. */
async function openCharts(page: Page, { heightsCm, intervalDays = 8, units = 'cm' }: Season) {
  const roster = buildRoster();
  const athlete = buildAthlete({ rosterId: roster.id });
  const history = buildHistory(
    heightsCm.map((heightCm, index) => ({
      startedAt: subDays(Date.now(), (heightsCm.length - 1 - index) * intervalDays).toISOString(),
      sets: [{ athlete, jumps: [heightCm - 1.6, heightCm, heightCm - 0.7] }],
    })),
  );
  await openApp(page, {
    records: { rosters: [roster], athletes: [athlete], ...history },
    settings: { units },
  });
  await pressButton(page, /^Varsity Volleyball/);
  await pressButton(page, /^Maya/);
  await pressButton(page, 'Charts');
  await page.getByRole('img', { name: /chart/ }).waitFor();
}

test('charts of a season', async ({ page }) => {
  await openCharts(page, {
    heightsCm: [37.2, 38.1, 37.6, 38.9, 38.4, 39.6, 38.2, 39.9, 40.4, 40.1, 41.8],
  });
  await captureScreen(page, 'charts');

  await page.getByTestId('trend-chart').click();
  await captureScreen(page, 'charts-tooltip');

  await pressButton(page, /^Protocol: /);
  await captureScreen(page, 'charts-protocol-picker');
  await pressControl(page, 'radio', /All protocols/);

  await pressButton(page, 'Session best');
  await captureScreen(page, 'charts-aggregate-picker');
  await pressControl(page, 'radio', /Session mean/);

  await pressControl(page, 'radio', 'Custom dates');
  await captureScreen(page, 'charts-custom-range');

  await pressButton(page, 'Show as a list');
  await captureScreen(page, 'charts-values');
});

test('charts of one session', async ({ page }) => {
  await openCharts(page, { heightsCm: [37.2] });
  await captureScreen(page, 'charts-one-point');

  await pressControl(page, 'radio', 'RSI');
  await captureScreen(page, 'charts-metric-not-measured');
});

test('charts of two sessions in inches', async ({ page }) => {
  await openCharts(page, { heightsCm: [39.6, 37.2], units: 'in' });
  await captureScreen(page, 'charts-two-points-inches');

  await pressControl(page, 'radio', 'Custom dates');
  await pressButton(page, /^To: /);
  await page.getByRole('textbox', { name: 'To' }).fill('2020-01-01');
  await pressButton(page, 'Done');
  await captureScreen(page, 'charts-empty');
});

test('charts of two equal sessions', async ({ page }) => {
  await openCharts(page, { heightsCm: [37.2, 37.2] });
  await captureOnText(page, 'No change', 'charts-no-change');
});

test('500 sessions', async ({ page }) => {
  const heightsCm = Array.from(
    { length: 500 },
    (_, index) => 30 + index / 50 + 1.5 * Math.sin(index / 25) + 0.6 * Math.sin(index ** 2),
  );
  await openCharts(page, { heightsCm, intervalDays: 3 });
  await pressControl(page, 'radio', 'All dates');
  await captureScreen(page, 'charts-500-points');

  await pressButton(page, 'Back');
  await captureScreen(page, 'athlete-detail-500');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressControl(page, 'tab', 'History');
  await captureOnText(page, /^500 sessions since/, 'history-500');
});
