import { buildSquad } from '@dev/builders/buildSquad';
import { buildAthlete, buildCustomProtocol, buildRoster } from '@dev/builders/recordBuilders';
import { generateDemoSeason } from '@dev/demo/season';

import { fillField } from '../support/accountSteps';
import { captureOnText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pressButton, pressControl } from '../support/interactions';
import { openApp } from '../support/openApp';
import { completeSetup, sendJumps, waitForSheetsToClose } from '../support/sessionSteps';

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

test('editing a target', async ({ page }) => {
  await openApp(page, { records: buildSquad() });
  await pressButton(page, 'Start session');
  await pressButton(page, /^No targets/);
  await captureOnText(page, 'Add target', 'setup-target-new');
  await fillField(page, 'Target value', '38');
  await pressButton(page, 'Save target');
  await pressButton(page, /Target for everyone$/);
  await pressButton(page, 'Add target');
  await fillField(page, 'Target value', '40');
  await captureOnText(page, /^This replaces/, 'setup-target-replaces');
  await pressButton(page, 'Save target');
  await pressButton(page, /or more Everyone$/);
  await captureOnText(page, 'Edit target', 'setup-target-edit');
  await pressButton(page, 'Remove target');
  await captureOnText(page, /^Add one to see/, 'setup-targets-empty');
});

test('no selection', async ({ page }) => {
  await openApp(page, { records: buildSquad() });
  await pressButton(page, 'Start session');
  await pressButton(page, 'Select none');
  await captureOnText(page, 'Select an athlete', 'setup-no-selection');
});

test('a session with long names', async ({ page }) => {
  const roster = buildRoster({
    name: 'Northern Regional Under-18 Girls Development Squad 2026–27',
  });
  const athletes = ['María de los Ángeles', 'Wilhelmina Alexandra'].map((firstName, index) =>
    buildAthlete({
      rosterId: roster.id,
      firstName,
      lastName: 'Featherstonehaugh-Cholmondeley',
      bib: `NR-2026-1${index}`,
    }),
  );
  const protocols = [
    buildCustomProtocol({ name: 'Single-leg countermovement, left side, for return to play' }),
  ];
  await openApp(page, { records: { rosters: [roster], athletes, protocols } });
  await pressButton(page, 'Start session');
  await pressButton(page, / Roster$/);
  await captureOnText(page, 'Choose a roster', 'setup-roster-picker');
  await pressControl(page, 'radio', /^Northern/);
  await pressButton(page, / Protocol$/);
  await captureOnText(page, 'Choose a protocol', 'setup-protocol-picker');
  await pressControl(page, 'radio', /^Single-leg/);
  await waitForSheetsToClose(page);
  await captureScreen(page, 'setup-long-names');

  await completeSetup(page, { targetValue: '38' });
  await sendJumps(page, [552]);
  await captureScreen(page, 'live-long-names');
  await sendJumps(page, [560, 548]);
  await captureOnText(page, /Set complete/, 'live-summary-long-names');
  await pressButton(page, 'Queue');
  await captureOnText(page, '1 of 2 tested', 'queue-long-names');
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
