import { buildSquad } from '@dev/builders/buildSquad';
import { buildHistory } from '@dev/builders/historyBuilder';
import { buildCustomProtocol, buildRoster } from '@dev/builders/recordBuilders';

import { fillField } from '../support/accountSteps';
import { captureOnText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pressButton, pressControl } from '../support/interactions';
import { openApp } from '../support/openApp';
import { completeSetup } from '../support/sessionSteps';

const ROW_NUMBERS = Array.from({ length: 500 }, (_, index) => index + 1);
const SQUAD = buildSquad(500);

test('500 rosters and protocols', async ({ page }) => {
  const rosters = ROW_NUMBERS.map(number => buildRoster({ name: `Camp group ${number}` }));
  const protocols = ROW_NUMBERS.map(number => buildCustomProtocol({ name: `Station ${number}` }));
  await openApp(page, { records: { rosters, protocols } });
  await captureOnText(page, /^500 rosters/, 'rosters-500');
  await pressControl(page, 'tab', 'Protocols');
  await captureOnText(page, /500 of your own/, 'protocols-500');
});

test('a roster of 500 athletes', async ({ page }) => {
  await openApp(page, { records: SQUAD });
  await pressButton(page, /^Varsity Volleyball/);
  await captureScreen(page, 'roster-detail-500');
  await pressButton(page, 'Paste names');
  await fillField(page, 'Names', ROW_NUMBERS.map(number => `#${500 + number} Sam Reed`).join('\n'));
  await pressButton(page, 'Check names');
  await captureOnText(page, /^500 lines read/, 'paste-names-500');
  await pressButton(page, 'Add 500 athletes');
  await captureOnText(page, '500 athletes added', 'paste-names-added');
});

test('testing 500 athletes', async ({ page }) => {
  await openApp(page, { records: SQUAD });
  await pressButton(page, 'Start session');
  await captureOnText(page, 'Start with 500 athletes', 'setup-500');
  await page.getByRole('searchbox').fill('xyz');
  await captureOnText(page, 'No matches', 'setup-no-matches');
  await completeSetup(page);
  await pressButton(page, 'Queue');
  await captureOnText(page, '0 of 500 tested', 'queue-500');
});

test('a ranking of 500 athletes', async ({ page }) => {
  const [firstSet, ...otherSets] = SQUAD.athletes.map((athlete, index) => ({
    athlete,
    jumps: [70 - index / 10],
  }));
  const history = buildHistory([
    { startedAt: '2025-11-26T08:00', sets: [firstSet!, ...otherSets] },
  ]);
  await openApp(page, { records: { ...SQUAD, ...history } });
  await pressControl(page, 'tab', 'History');
  await pressButton(page, /500 jumps/);
  await captureScreen(page, 'session-ranking-500');
  await page.getByRole('button', { name: 'Rank 1,' }).hover();
  await page.mouse.wheel(0, 20_000);
  await page
    .getByRole('button', { name: /^Rank \d{3}/ })
    .first()
    .waitFor();
  await captureScreen(page, 'session-ranking-500-scrolled');
});
