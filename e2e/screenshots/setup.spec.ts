import { buildSquad } from '@dev/builders/buildSquad';
import { generateDemoSeason } from '@dev/demo/season';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pressButton } from '../support/interactions';
import { openApp } from '../support/openApp';
import { waitForSheetsToClose } from '../support/sessionSteps';

const LONG_PRESS_MS = 1000;

test('order and targets', async ({ page }) => {
  const valueField = page.getByRole('textbox', { name: 'Target value' });
  await openApp(page, { records: generateDemoSeason(new Date()) });
  await pressButton(page, 'Start session');
  await page.getByRole('checkbox').nth(2).click();
  await page.getByRole('button', { name: 'Personal target for' }).nth(1).click();
  await valueField.click();
  await valueField.fill('420');
  await pressButton(page, 'Save target');
  await captureScreen(page, 'setup-target-error');
  await valueField.fill('42');
  await pressButton(page, 'Save target');
  await waitForSheetsToClose(page);
  await pressButton(page, /^1 personal target/);
  await pressButton(page, 'Add target');
  await valueField.fill('38');
  await pressButton(page, 'For: Everyone');
  await captureScreen(page, 'setup-target-athlete');
  await pressButton(page, 'Everyone');
  await pressButton(page, 'Save target');
  await captureScreen(page, 'setup-targets');
  await pressButton(page, 'Done');
  await captureScreen(page, 'setup');
  await page.evaluate(() => window.airmarkPreview.services.mat.setInRange(false));
  await captureScreen(page, 'setup-no-mat');
  await page.getByRole('checkbox').nth(1).click({ delay: LONG_PRESS_MS });
  await captureScreen(page, 'setup-move-menu');
});

test('no roster', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Start session');
  await captureScreen(page, 'setup-no-roster');
});

test('no athletes', async ({ page }) => {
  await openApp(page, { records: buildSquad(0) });
  await pressButton(page, 'Start session');
  await captureScreen(page, 'setup-no-athletes');
});
