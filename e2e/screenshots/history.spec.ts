import { buildHistory } from '@dev/builders/historyBuilder';
import { buildAthlete, buildCustomProtocol, buildRoster } from '@dev/builders/recordBuilders';
import { generateDemoSeason } from '@dev/demo/season';
import type { Page } from '@playwright/test';

import { REPEATED_JUMPS } from '@/domain/protocols/defaultProtocols';

import { captureOnText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pressButton, pressControl, setOnline } from '../support/interactions';
import { openApp } from '../support/openApp';
import { sendJumps, startSession } from '../support/sessionSteps';

const roster = buildRoster({ name: 'Lincoln High School Junior Varsity Volleyball' });
const athlete = buildAthlete({
  rosterId: roster.id,
  firstName: 'María Guadalupe',
  lastName: 'Fernández de la Cruz-Williams',
  bib: '1042',
  birthDate: '2009-05-17',
  massKg: 66.5,
  notes: 'Setter. Left ankle taped since November, so no depth jumps above 30 cm.',
});
const SMALL_ROSTER = { rosters: [roster], athletes: [athlete] };

async function openHistory(page: Page, options?: Parameters<typeof openApp>[1]) {
  await openApp(page, options);
  await pressControl(page, 'tab', 'History');
}

async function openLatestSession(page: Page) {
  await page
    .getByRole('button', { name: /\d jumps?/ })
    .first()
    .click();
}

test('history without sessions', async ({ page }) => {
  await page.route('**/sync', () => undefined);
  await openHistory(page);
  await captureScreen(page, 'history-first-sync');
  await setOnline(page, false);
  await page.getByRole('alert').filter({ hasText: 'hasn’t synced yet' }).waitFor();
  await captureScreen(page, 'history-not-synced');
  await page.unroute('**/sync');
  await setOnline(page, true);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureOnText(page, 'No sessions yet', 'history-empty');
});

test('history filters', async ({ page }) => {
  await openHistory(page, { records: generateDemoSeason(new Date()) });
  await captureScreen(page, 'history');
  await pressButton(page, /^Protocol:/);
  await captureScreen(page, 'history-protocol-filter');
  await pressControl(page, 'radio', /^Hurdle hop/);
  await pressButton(page, /^Roster:/);
  await captureOnText(page, 'Choose a roster', 'history-roster-filter');
  await pressControl(page, 'radio', /^Varsity Volleyball/);
  await captureScreen(page, 'history-no-matches');
});

test('session detail', async ({ page }) => {
  await openHistory(page, { records: generateDemoSeason(new Date()) });
  await openLatestSession(page);
  await captureScreen(page, 'session-ranking');
  await pressControl(page, 'radio', 'Compared with usual');
  await captureScreen(page, 'session-baseline');
  await pressButton(page, /^Protocol:/);
  await captureScreen(page, 'session-protocols');
  await pressControl(page, 'radio', /^Depth jump/);
  await pressButton(page, 'More actions');
  await captureScreen(page, 'session-menu');
  await pressButton(page, 'Delete session');
  await captureScreen(page, 'session-delete');
});

test('an athlete’s sets', async ({ page }) => {
  await openHistory(page, { records: generateDemoSeason(new Date()) });
  await openLatestSession(page);
  await page.getByRole('button', { name: 'Personal best' }).first().click();
  await captureScreen(page, 'session-sets');
  await page.getByRole('button', { name: 'Delete jump 2' }).first().click();
  await captureScreen(page, 'session-delete-jump');
  await pressButton(page, 'Cancel');
  await page.getByRole('button', { name: 'Move set' }).first().click();
  await captureScreen(page, 'move-set');
  await page.getByRole('searchbox').fill('xyz');
  await captureOnText(page, 'No matches', 'move-set-no-matches');
  await pressButton(page, 'Clear search');
  await page.getByRole('button', { name: 'Tested' }).first().click();
  await captureScreen(page, 'move-set-undo');
  await page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: 'Personal best' }).first().click();
  await pressButton(page, 'Profile');
  await captureScreen(page, 'athlete-detail');
  await page.getByRole('button', { name: 'Charts' }).hover();
  await page.mouse.wheel(0, 400);
  await captureScreen(page, 'athlete-detail-scrolled');
});

test('the open session', async ({ page }) => {
  await openHistory(page, { records: SMALL_ROSTER });
  await startSession(page);
  await sendJumps(page, [500]);
  await pressButton(page, 'End or leave session');
  await pressButton(page, /^Leave/);
  await captureScreen(page, 'history-open-session');
  await openLatestSession(page);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete session');
  await captureScreen(page, 'session-delete-refused');
  await pressButton(page, 'Close');
  await pressButton(page, /^Rank 1/);
  await captureOnText(page, 'In progress', 'session-sets-in-progress');
});

test('a session without jumps', async ({ page }) => {
  const history = buildHistory([
    { startedAt: '2025-11-26T11:58', sets: [{ athlete, jumps: [30] }] },
  ]);
  await openHistory(page, { records: { ...SMALL_ROSTER, ...history } });
  await openLatestSession(page);
  await pressButton(page, /^Rank 1/);
  await pressButton(page, 'Delete jump 1');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'session-empty');
});

test('an only athlete without a result', async ({ page }) => {
  const history = buildHistory([
    { startedAt: '2025-11-26T11:58', sets: [{ athlete, jumps: [30], protocol: REPEATED_JUMPS }] },
  ]);
  await openHistory(page, { records: { ...SMALL_ROSTER, ...history } });
  await openLatestSession(page);
  await captureScreen(page, 'session-no-result');
  await pressButton(page, /No result$/);
  await pressButton(page, /^Move set/);
  await captureOnText(page, 'No one else is on this roster', 'move-set-empty');
});

test('athlete detail without jumps', async ({ page }) => {
  await openApp(page, { records: SMALL_ROSTER });
  await pressButton(page, /^Lincoln/);
  await pressButton(page, /^María/);
  await captureScreen(page, 'athlete-detail-empty');
});

test('long names, in inches', async ({ page }) => {
  const protocol = buildCustomProtocol({
    metrics: ['rsi', 'height'],
    excludeFirst: true,
    bestN: 3,
    name: 'Single-leg pogo hops with arm swing ×10',
  });
  const jumps = [{ airMs: 540 }, ...[181, 204, 1012].map(groundMs => ({ groundMs }))];
  const history = buildHistory([
    { startedAt: '2025-11-26T11:59', sets: [{ athlete, jumps, protocol }] },
  ]);
  await openHistory(page, { records: { ...SMALL_ROSTER, ...history }, settings: { units: 'in' } });
  await captureScreen(page, 'history-long-names');
  await openLatestSession(page);
  await captureScreen(page, 'session-long-names');
  await pressControl(page, 'radio', 'Compared with usual');
  await captureScreen(page, 'session-baseline-missing');
  await pressButton(page, /^María/);
  await captureScreen(page, 'session-sets-long-names');
  await pressButton(page, 'Profile');
  await captureScreen(page, 'athlete-detail-long-names');
  await pressButton(page, 'Charts');
  await pressButton(page, 'Show all dates');
  await page.getByRole('img', { name: /chart/ }).waitFor();
  await captureScreen(page, 'charts-long-names');
  await pressButton(page, 'Export');
  await captureOnText(page, /\.csv$/, 'export-long-names');
});
