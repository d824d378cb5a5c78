import { buildSquad } from '@dev/builders/buildSquad';
import { buildHistory } from '@dev/builders/historyBuilder';
import { buildRoster } from '@dev/builders/recordBuilders';
import { generateDemoSeason } from '@dev/demo/season';

import { captureOnText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pressButton, pressControl } from '../support/interactions';
import { openApp } from '../support/openApp';

test('export', async ({ page }) => {
  const season = generateDemoSeason(new Date());
  const newRoster = buildRoster({ name: 'Tryouts' });
  await openApp(page, { records: { ...season, rosters: [...season.rosters, newRoster] } });
  await pressButton(page, /^Varsity Volleyball/);
  await pressButton(page, /^Export/);
  await captureOnText(page, /\.csv$/, 'export-roster');

  await pressControl(page, 'radio', 'Custom dates');
  await captureScreen(page, 'export-custom-range');
  await pressButton(page, /^To: /);
  await page.getByRole('textbox', { name: 'To' }).fill('2020-01-01');
  await pressButton(page, 'Done');
  await captureOnText(page, /no jumps on these dates/, 'export-empty-period');

  await pressButton(page, /^Varsity Volleyball/);
  await captureOnText(page, 'Choose a roster', 'export-roster-picker');
  await pressControl(page, 'radio', /Tryouts/);
  await pressControl(page, 'radio', 'All dates');
  await captureScreen(page, 'export-empty');

  await pressControl(page, 'radio', 'Athlete');
  await captureScreen(page, 'export-unselected');
  await pressButton(page, 'Choose an athlete');
  await captureScreen(page, 'export-athlete-picker');
  await page.getByRole('searchbox').fill('xyz');
  await captureOnText(page, 'No matches', 'export-athlete-picker-no-matches');
  await pressButton(page, 'Clear search');
  await page.getByRole('dialog').getByRole('button').first().click();

  await pressControl(page, 'radio', 'Session');
  await pressButton(page, 'Choose a session');
  await captureScreen(page, 'export-session-picker');
  await page.getByRole('dialog').getByRole('button').first().click();

  await page.evaluate(() => window.airmarkPreview.services.csvSharing.setWriteFailure(true));
  await pressButton(page, 'Share CSV');
  await captureScreen(page, 'export-failed');
});

test('a share sheet that fails to open', async ({ page }) => {
  const squad = buildSquad(1);
  const history = buildHistory([
    { startedAt: '2025-11-26T11:58', sets: [{ athlete: squad.athletes[0]!, jumps: [30] }] },
  ]);
  await openApp(page, { records: { ...squad, ...history } });
  const shareSheet = await page.evaluateHandle(() => {
    const { csvSharing } = window.airmarkPreview.services;
    const { createFile } = csvSharing;
    const result = Promise.withResolvers<void>();
    csvSharing.createFile = name => ({ ...createFile(name), openShareSheet: () => result.promise });
    return result;
  });
  await pressButton(page, /^Varsity Volleyball/);
  await pressButton(page, 'Export');
  await pressButton(page, 'Share CSV');
  await page.getByRole('button').getByRole('progressbar').waitFor();
  await captureScreen(page, 'export-sharing');

  await shareSheet.evaluate(({ reject }) => reject(new Error('Simulated share failure')));
  await captureOnText(page, 'Couldn’t share the file', 'export-share-failed');
});

test('export without sessions', async ({ page }) => {
  await openApp(page, { records: buildSquad(1) });
  await pressButton(page, /^Varsity Volleyball/);
  await pressButton(page, 'Export');
  await pressControl(page, 'radio', 'Session');
  await pressButton(page, 'Choose a session');
  await captureOnText(page, 'No sessions yet', 'export-session-picker-empty');
});
