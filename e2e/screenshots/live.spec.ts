import { generateDemoSeason } from '@dev/demo/season';
import type { Page } from '@playwright/test';

import {
  CONTINUOUS_JUMPS,
  DEPTH_JUMP,
  REPEATED_JUMPS,
  SINGLE_MAX_JUMP,
} from '@/domain/protocols/defaultProtocols';

import { fillField } from '../support/accountSteps';
import { captureOnText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pressButton, pressControl } from '../support/interactions';
import { openApp } from '../support/openApp';
import {
  pressSessionButton,
  sendJumps,
  startSession,
  swipeJump,
  switchProtocol,
} from '../support/sessionSteps';

const SEASON = generateDemoSeason(new Date());
const ROSTER_NAME = 'Varsity Volleyball';
const REBOUND_AIR_TIMES_MS = [556, 536, 545, 552, 548, 541, 535, 528, 512, 505];

async function testAthletes(page: Page, bestAirTimesMs: number[]) {
  for (const airMs of bestAirTimesMs) {
    await sendJumps(page, [airMs - 12, airMs, airMs - 6]);
    await pressSessionButton(page, /^Next/);
  }
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { records: SEASON });
});

test('counted set', async ({ page }) => {
  await startSession(page, { rosterName: ROSTER_NAME, targetValue: '38' });
  await testAthletes(page, [535, 625, 548, 512]);
  await captureScreen(page, 'live-ready');
  await sendJumps(page, [552]);
  await captureScreen(page, 'live-target-missed');
  await sendJumps(page, [612]);
  await captureScreen(page, 'live-target-met');
  await sendJumps(page, [575]);
  await captureScreen(page, 'live-summary');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'live-summary-menu');
});

test('rebounds', async ({ page }) => {
  await startSession(page, { rosterName: ROSTER_NAME, protocol: DEPTH_JUMP, targetValue: '1.70' });
  await captureScreen(page, 'live-ready-depth');
  await switchProtocol(page, REPEATED_JUMPS);
  await sendJumps(page, REBOUND_AIR_TIMES_MS, { contactMs: 200 });
  await captureScreen(page, 'live-summary-repeated');
  await switchProtocol(page, CONTINUOUS_JUMPS);
  await captureOnText(page, 'Ready for the clock', 'live-ready-countdown');
  await sendJumps(page, REBOUND_AIR_TIMES_MS, { contactMs: 200 });
  await swipeJump(page, 10);
  await captureScreen(page, 'live-countdown-undo');
  await pressButton(page, /^Protocol: /);
  await captureScreen(page, 'live-protocol-switcher');
});

test('a set without targets', async ({ page }) => {
  await page.clock.install();
  await startSession(page, { rosterName: ROSTER_NAME });
  await captureOnText(page, 'Set a target', 'live-ready-no-target');
  await sendJumps(page, [520]);
  await page.clock.fastForward(10_000);
  await captureOnText(page, 'Rested', 'live-rested');
  await pressButton(page, 'End set');
  await captureOnText(page, /Set complete/, 'live-summary-ended-early');
  await pressButton(page, 'Redo');
  await captureOnText(page, 'Set discarded', 'live-set-discarded');
});

test('an excluded jump with two targets', async ({ page }) => {
  await startSession(page, {
    rosterName: ROSTER_NAME,
    protocol: REPEATED_JUMPS,
    targetValue: '1.70',
  });
  await pressButton(page, 'Change targets');
  await pressButton(page, 'Add target');
  await pressControl(page, 'radio', 'Height');
  await fillField(page, 'Target value', '30');
  await pressButton(page, 'Save target');
  await pressButton(page, 'Done');
  await sendJumps(page, [520]);
  await captureOnText(page, 'Not measured on this jump', 'live-two-targets');
  await pressButton(page, 'End set');
  await captureOnText(page, 'No result in this set', 'live-summary-empty');
});

test('doubtful contacts', async ({ page }) => {
  await startSession(page, {
    rosterName: ROSTER_NAME,
    protocol: SINGLE_MAX_JUMP,
    targetValue: '30',
  });
  await sendJumps(page, [1050]);
  await captureScreen(page, 'live-unconfirmed');
  await sendJumps(page, [500]);
  await captureScreen(page, 'live-summary-single');
  await pressSessionButton(page, /^Next/);
  await sendJumps(page, [50]);
  await captureScreen(page, 'live-invalid-contact');
});

test('interruptions', async ({ page }) => {
  await page.clock.install();
  await startSession(page, { rosterName: ROSTER_NAME });
  await sendJumps(page, [552, 584]);
  await pressButton(page, 'Pause');
  await captureScreen(page, 'live-paused');
  await page.evaluate(() => window.airmarkPreview.services.mat.setInRange(false));
  await captureScreen(page, 'live-reconnecting');
  await page.clock.fastForward(30_000);
  await captureScreen(page, 'live-reconnect-failed');
  await page.evaluate(() => window.airmarkPreview.services.mat.setBluetoothState('poweredOff'));
  await captureOnText(page, /Turn on Bluetooth/, 'live-bluetooth-off');
  await pressButton(page, 'End or leave session');
  await captureScreen(page, 'live-end-session');
});

test('a session that is left open', async ({ page }) => {
  await startSession(page, { rosterName: ROSTER_NAME });
  await pressButton(page, 'End or leave session');
  await pressButton(page, 'Leave it open');
  await pressControl(page, 'tab', 'Settings');
  await pressButton(page, 'Forget this mat');
  await pressButton(page, 'Forget mat');
  await pressControl(page, 'tab', 'Protocols');
  await pressButton(page, /^Squat jump/);
  await captureOnText(page, 'Resume the open session', 'protocol-open-session');
  await pressButton(page, 'Resume the open session');
  await captureOnText(page, 'No mat connected', 'live-no-mat');
});

test('full storage', async ({ page }) => {
  await startSession(page, { rosterName: ROSTER_NAME });
  await sendJumps(page, [552]);
  await page.evaluate(() => window.airmarkPreview.services.storage.failWrites());
  await sendJumps(page, [584]);
  await captureScreen(page, 'live-save-failed');
});

test('queue', async ({ page }) => {
  await startSession(page, { rosterName: ROSTER_NAME });
  await testAthletes(page, [535, 560, 548, 625]);
  await pressButton(page, 'Queue');
  await captureScreen(page, 'queue');
  await pressControl(page, 'radio', 'Ranking');
  await captureScreen(page, 'queue-ranking');
  await page.getByRole('searchbox').fill('Jordan Quill');
  await captureScreen(page, 'queue-no-matches');
  await pressButton(page, 'Add “Jordan Quill”');
  await captureScreen(page, 'queue-walk-in');
});

test('rotated', async ({ page, viewport }) => {
  await startSession(page, { rosterName: ROSTER_NAME, targetValue: '38' });
  await page.setViewportSize({ width: viewport!.height, height: viewport!.width });
  await testAthletes(page, [535, 625]);
  await captureScreen(page, 'live-rotated-ready');
  await sendJumps(page, [552, 612]);
  await captureScreen(page, 'live-rotated-result');
  await sendJumps(page, [575]);
  await captureScreen(page, 'live-rotated-summary');
  await pressSessionButton(page, /^Next/);
  await pressButton(page, 'Pause');
  await captureOnText(page, 'Paused', 'live-rotated-paused');
  await page.evaluate(() => window.airmarkPreview.services.mat.setInRange(false));
  await captureOnText(page, /^Reconnecting to/, 'live-rotated-reconnecting');
  await pressButton(page, 'End or leave session');
  await captureOnText(page, 'End this session?', 'live-rotated-end-session');
  await pressButton(page, 'Keep testing');
  await pressButton(page, 'Queue');
  await captureOnText(page, '3 of 24 tested', 'live-rotated-queue');
});
