import { buildSquad } from '@dev/builders/buildSquad';

import { fillField } from '../support/accountSteps';
import { captureOnText } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pressButton, pressControl } from '../support/interactions';
import { openApp } from '../support/openApp';
import { completeSetup, sendJumps, startSession } from '../support/sessionSteps';

test('a queue without results', async ({ page }) => {
  await openApp(page, { records: buildSquad() });
  await startSession(page);
  await pressButton(page, 'Queue');
  await pressControl(page, 'radio', 'Ranking');
  await captureOnText(page, 'No results yet', 'queue-ranking-empty');
});

test('a queue with everyone tested', async ({ page }) => {
  await openApp(page, { records: buildSquad(1) });
  await startSession(page);
  await sendJumps(page, [520, 535, 528]);
  await captureOnText(page, 'Next set', 'live-summary-only-athlete');
  await pressButton(page, 'Queue');
  await pressControl(page, 'radio', 'Not tested');
  await captureOnText(page, 'Everyone is tested', 'queue-all-tested');
});

test('a walk-in who is on the roster', async ({ page }) => {
  await openApp(page, { records: buildSquad() });
  await pressButton(page, 'Start session');
  await pressControl(page, 'checkbox', /^Tess/);
  await completeSetup(page);
  await pressButton(page, 'Queue');
  await pressButton(page, 'Add athlete');
  await captureOnText(page, /^On the roster/, 'queue-walk-in-suggestions');
  await fillField(page, 'Name', 'Maya Okafor');
  await pressButton(page, 'Test now');
  await captureOnText(page, /^Already in the queue/, 'queue-walk-in-error');
});
