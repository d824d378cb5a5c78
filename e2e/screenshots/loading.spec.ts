import { generateDemoSeason } from '@dev/demo/season';
import type { Locator, Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { pressButton, pressControl } from '../support/interactions';
import { launchApp, openApp, preparePhone } from '../support/openApp';
import { startSession } from '../support/sessionSteps';
import { simulateSlowStorage, suspendQueries } from '../support/suspendQueries';

function getSpinner(parent: Page | Locator) {
  return parent.getByRole('progressbar', { name: 'Loading' });
}

async function captureLoading(indicator: Locator, name: string) {
  await indicator.waitFor();
  await captureScreen(indicator.page(), name);
  await expect(indicator, `${name} is still loading`).toBeVisible();
}

async function openWithSuspendedQueries(page: Page) {
  await preparePhone(page, { records: generateDemoSeason(new Date()) });
  await suspendQueries(page);
  await launchApp(page);
}

async function openLoadedRoster(page: Page) {
  await openApp(page, { records: generateDemoSeason(new Date()) });
  await pressButton(page, /^Varsity Volleyball/);
  await page.getByRole('heading', { name: /^Latest/ }).waitFor();
}

test('loading rosters', async ({ page }) => {
  await page.route('**/sync', () => undefined);
  await openWithSuspendedQueries(page);
  await captureLoading(page.getByText(/^Still downloading/), 'rosters-loading');
  await pressButton(page, 'More actions for Varsity Volleyball');
  await pressButton(page, 'Delete roster');
  await captureLoading(page.getByText(/^Counting the jumps/), 'roster-delete-loading');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Varsity Volleyball/);
  await captureLoading(page.getByRole('heading', { name: 'Athletes' }), 'roster-detail-loading');
  await page
    .getByRole('button', { name: /bib \d/ })
    .first()
    .click();
  await captureLoading(getSpinner(page), 'athlete-detail-loading');
});

test('loading history', async ({ page }) => {
  await openWithSuspendedQueries(page);
  await pressControl(page, 'tab', 'History');
  await captureLoading(page.getByText('Every session you run'), 'history-loading');
  await page.getByRole('button', { name: 'Varsity Volleyball,' }).first().click();
  await captureScreen(page, 'session-ranking-loading');
  await pressControl(page, 'radio', 'Compared with usual');
  await captureLoading(getSpinner(page), 'session-baseline-loading');
  await pressButton(page, 'Export session');
  await captureLoading(getSpinner(page), 'export-loading');
  await pressButton(page, /Varsity Volleyball$/);
  await captureLoading(getSpinner(page.getByRole('dialog')), 'export-session-picker-loading');
});

test('loading the queue', async ({ page }) => {
  await openWithSuspendedQueries(page);
  await startSession(page, { rosterName: 'Varsity Volleyball' });
  await pressButton(page, 'Queue');
  await captureLoading(page.getByRole('dialog').getByText('24 athletes'), 'queue-loading');
});

test('loading charts', async ({ page }) => {
  await openLoadedRoster(page);
  await page
    .getByRole('button', { name: /bib \d/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Charts' }).waitFor();
  await suspendQueries(page);
  await pressButton(page, 'Charts');
  await captureLoading(getSpinner(page), 'charts-loading');
});

test('export progress', async ({ page }) => {
  await openLoadedRoster(page);
  await simulateSlowStorage(page);
  await suspendQueries(page, { sliceCount: 3 });
  await pressButton(page, 'Export');
  await captureLoading(page.getByRole('progressbar', { name: /^Preparing/ }), 'export-progress');
});
