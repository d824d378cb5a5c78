import { buildRoster } from '@dev/builders/recordBuilders';
import { generateDemoSeason } from '@dev/demo/season';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pressButton, pressControl } from '../support/interactions';
import { openApp } from '../support/openApp';

test('export', async ({ page }) => {
  const season = generateDemoSeason(new Date());
  const newRoster = buildRoster({ name: 'Tryouts' });
  await openApp(page, { records: { ...season, rosters: [...season.rosters, newRoster] } });
  await pressButton(page, /^Varsity Volleyball/);
  await pressButton(page, /^Export/);
  await page.getByText(/\.csv$/).waitFor();
  await captureScreen(page, 'export-roster');

  await pressControl(page, 'radio', 'Custom dates');
  await captureScreen(page, 'export-custom-range');

  await pressButton(page, /^Varsity Volleyball/);
  await pressControl(page, 'radio', /Tryouts/);
  await pressControl(page, 'radio', 'All dates');
  await captureScreen(page, 'export-empty');

  await pressControl(page, 'radio', 'Athlete');
  await captureScreen(page, 'export-unselected');
  await pressButton(page, 'Choose an athlete');
  await captureScreen(page, 'export-athlete-picker');
  await page.getByRole('dialog').getByRole('button').first().click();

  await pressControl(page, 'radio', 'Session');
  await pressButton(page, 'Choose a session');
  await captureScreen(page, 'export-session-picker');
  await page.getByRole('dialog').getByRole('button').first().click();

  await page.evaluate(() => window.airmarkPreview.services.csvSharing.setWriteFailure(true));
  await pressButton(page, 'Share CSV');
  await captureScreen(page, 'export-failed');
});
