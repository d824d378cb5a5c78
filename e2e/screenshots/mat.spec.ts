import type { Page } from '@playwright/test';

import { captureOnText, captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { pressButton, pressControl } from '../support/interactions';
import { openApp } from '../support/openApp';
import { sendEvents } from '../support/sessionSteps';

const SCAN_TIMEOUT_MS = 20_000;
const LONG_DELAY_MS = 600_000;

async function capturePhase(page: Page, title: string, name: string) {
  await expect(page.getByRole('heading', { name: title })).toBeVisible({
    timeout: SCAN_TIMEOUT_MS,
  });
  await captureScreen(page, `mat-pairing-${name}`);
}

test.beforeEach(({ page }) => openApp(page, { isMatPaired: false }));

test('pairing a mat', async ({ page }) => {
  await pressButton(page, /^Mat:/);
  await capturePhase(page, 'Looking for mats', 'scanning');
  await capturePhase(page, 'Choose your mat', 'found');

  await page.evaluate(() => window.airmarkPreview.services.mat.setConnectionFailure(true));
  await pressButton(page, /Gym mat/);
  await capturePhase(page, 'Couldn’t connect to Gym mat', 'failed');

  await page.evaluate(
    delayMs => window.airmarkPreview.services.mat.setConnectDelayMs(delayMs),
    LONG_DELAY_MS,
  );
  await pressButton(page, /Track mat/);
  await capturePhase(page, 'Connecting to Track mat', 'connecting');

  await page.evaluate(() => {
    window.airmarkPreview.services.mat.setConnectionFailure(false);
    window.airmarkPreview.services.mat.setConnectDelayMs(0);
  });
  await pressButton(page, /Gym mat/);
  await capturePhase(page, 'Gym mat is ready', 'connected');
  await sendEvents(page, 'L0');
  await captureOnText(page, /^On the mat/, 'mat-pairing-contact');
  await sendEvents(page, 'T500');
  await captureOnText(page, 'Mat is clear', 'mat-pairing-clear');
});

test('pairing without Bluetooth', async ({ page }) => {
  await page.evaluate(
    delayMs => window.airmarkPreview.services.mat.setPermissionDelayMs(delayMs),
    LONG_DELAY_MS,
  );
  await pressButton(page, /^Mat:/);
  await capturePhase(page, 'Allow Bluetooth', 'asking');

  for (const [state, title, name] of [
    ['permissionDenied', 'Bluetooth isn’t allowed', 'denied'],
    ['poweredOff', 'Waiting for Bluetooth', 'bluetooth-off'],
    ['unsupported', 'This device can’t use a mat', 'unsupported'],
  ] as const) {
    await page.evaluate(
      value => window.airmarkPreview.services.mat.setBluetoothState(value),
      state,
    );
    await capturePhase(page, title, name);
  }
});

test('scans that fail', async ({ page }) => {
  for (const [failure, title, name] of [
    ['locationPermissionDenied', 'Allow location to find mats', 'location-denied'],
    ['locationOff', 'Turn on Location', 'location-off'],
    ['scanFailed', 'Couldn’t look for mats', 'scan-failed'],
  ] as const) {
    await page.evaluate(value => window.airmarkPreview.services.mat.setScanFailure(value), failure);
    await pressButton(page, /^Mat:/);
    await capturePhase(page, title, name);
    await pressButton(page, 'Back');
  }
});

test('a scan that finds no mat', async ({ page }) => {
  await page.evaluate(() => window.airmarkPreview.services.mat.setInRange(false));
  await pressButton(page, /^Mat:/);
  await capturePhase(page, 'Looking for mats', 'scanning-empty');
  await pressButton(page, 'Can’t find your mat?');
  await captureScreen(page, 'mat-pairing-help');

  await pressButton(page, 'Got it');
  await capturePhase(page, 'No mats found', 'none-found');
});

test('session bar', async ({ page }) => {
  await captureScreen(page, 'session-bar-disconnected');

  await pressButton(page, /^Mat:/);
  await pressButton(page, 'Back');
  await captureScreen(page, 'session-bar-scanning');

  await pressButton(page, /^Mat:/);
  await pressButton(page, /Gym mat/);
  await pressButton(page, 'Done');
  await captureScreen(page, 'session-bar-connected');

  await page.evaluate(() => window.airmarkPreview.services.mat.setInRange(false));
  await captureScreen(page, 'session-bar-reconnecting');

  await page.evaluate(() => window.airmarkPreview.services.mat.setBluetoothState('poweredOff'));
  await captureOnText(page, 'Bluetooth is off', 'session-bar-bluetooth-off');
});

test('a long mat name', async ({ page }) => {
  await page.evaluate(() =>
    window.airmarkPreview.services.mat.setNearbyMats([
      { id: 'long-name', name: 'Lincoln High School weight room, north wall', rssi: -70 },
      { id: 'unnamed', name: null, rssi: null },
    ]),
  );
  await pressButton(page, /^Mat:/);
  await pressButton(page, /^Lincoln/);
  await capturePhase(page, 'is ready', 'long-name');
  await pressButton(page, 'Done');
  await pressControl(page, 'tab', 'Settings');
  await captureScreen(page, 'settings-long-mat-name');
});

test('pairing on a full phone', async ({ page }) => {
  await pressButton(page, /^Mat:/);
  await page.evaluate(() => window.airmarkPreview.services.storage.failWrites());
  await pressButton(page, /Gym mat/);
  await captureOnText(page, /can’t remember this mat/, 'mat-pairing-not-remembered');
});
