import { buildSquad } from '@dev/builders/buildSquad';
import { buildAthlete, buildRoster } from '@dev/builders/recordBuilders';
import type { SeedRecords } from '@dev/builders/seedRecords';
import type { Page } from '@playwright/test';

import { FORMAT_VERSION_KEY, KEY_COUNT_KEY } from '@/data/local/keys';

import { fillCredentials, fillField, signIn } from '../support/accountSteps';
import { captureOnText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pressButton, pressControl, setOnline } from '../support/interactions';
import { createCredentials, getSetting, openApp, relaunchApp } from '../support/openApp';
import { pressSessionButton, startSession } from '../support/sessionSteps';

async function relaunchWithStoredValue(
  page: Page,
  entry: { fileName: string; key: string; value: string },
) {
  await page.evaluate(({ fileName, key, value }) => {
    const { storage } = window.airmarkPreview.services;
    const storeId = storage.listStoreIds().find(id => id.endsWith(fileName))!;
    storage.openStore(storeId).set(key, value);
  }, entry);
  await relaunchApp(page);
}

/** A corrupt outbox makes the next launch push every record. */
async function openWithPendingRecords(page: Page, records: SeedRecords) {
  await openApp(page, { records, isPersistent: true });
  await relaunchWithStoredValue(page, { fileName: 'outbox', key: KEY_COUNT_KEY, value: 'corrupt' });
  await pressControl(page, 'tab', 'Settings');
}

test('Settings and its dialogs', async ({ page }) => {
  const { password } = await openApp(page);
  await pressControl(page, 'tab', 'Settings');
  await captureOnText(page, 'Up to date', 'settings');

  await pressButton(page, 'Forget this mat');
  await captureScreen(page, 'settings-forget-mat');
  await pressButton(page, 'Forget mat');
  await captureScreen(page, 'settings-no-mat');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'settings-delete-account');
  await fillField(page, 'Password', 'wrong password');
  await pressButton(page, 'Delete everything');
  await captureOnText(page, /isn’t right/, 'settings-delete-account-wrong-password');
  await fillField(page, 'Password', password);
  await setOnline(page, false);
  await pressButton(page, 'Delete everything');
  await captureOnText(page, /You’re offline/, 'settings-delete-account-offline');
  await setOnline(page, true);
  await pressButton(page, 'Delete everything');
  await captureOnText(page, 'Your account was deleted', 'sign-in-account-deleted');
});

test('an account deleted on another phone', async ({ page, secondPage }) => {
  const credentials = await openApp(page);
  await pressControl(page, 'tab', 'Settings');
  await setOnline(page, false);

  await openApp(secondPage, { isSignedIn: false });
  await signIn(secondPage, credentials);
  await pressControl(secondPage, 'tab', 'Settings');
  await pressButton(secondPage, 'Delete account');
  await fillField(secondPage, 'Password', credentials.password);
  await pressButton(secondPage, 'Delete everything');
  await secondPage.getByRole('button', { name: 'Sign in' }).waitFor();

  await setOnline(page, true);
  await captureOnText(page, /removed from this phone/, 'sign-in-account-deleted-remotely');
});

test('sync failures', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'tab', 'Settings');
  await setOnline(page, false);
  await captureOnText(page, 'Nothing is waiting to sync', 'settings-offline');
  await pressControl(page, 'radio', 'in');
  await captureOnText(page, '1 change waiting', 'settings-sync-offline');

  await page.route('**/sync', route => route.abort());
  await setOnline(page, true);
  await pressButton(page, 'Sync now');
  await captureOnText(page, /Can’t reach/, 'settings-sync-unreachable');

  await page.route('**/sync', route => route.fulfill({ status: 503 }));
  await pressButton(page, 'Sync now');
  await captureOnText(page, /having trouble/, 'settings-sync-server-error');

  await page.evaluate(() => window.airmarkPreview.services.storage.failWrites());
  await page.unroute('**/sync');
  await pressButton(page, 'Sync now');
  await captureOnText(page, /phone is full/, 'settings-sync-storage-full');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out-unsynced');
});

test('requests without a response', async ({ page }) => {
  await page.route(`${getSetting('E2E_API_URL')}/**`, () => undefined);
  const { password } = await openApp(page);
  await pressControl(page, 'tab', 'Settings');
  await captureOnText(page, 'Getting your data', 'settings-first-sync');

  await pressButton(page, 'Delete account');
  await fillField(page, 'Password', password);
  await pressButton(page, 'Delete everything');
  await page.getByRole('button').getByRole('progressbar').waitFor();
  await captureScreen(page, 'settings-delete-account-loading');
});

test('sync progress', async ({ page }) => {
  // Only the last, partial page of the push gets no response.
  await page.route('**/sync', async route => {
    const { changes } = route.request().postDataJSON() as { changes: unknown[] };
    if (changes.length % 1000 === 0) await route.continue();
  });
  await openWithPendingRecords(page, buildSquad(1500));
  await captureOnText(page, 'Sending 501 changes', 'settings-sync-progress');
});

test('rejected records', async ({ page }) => {
  const roster = buildRoster();
  const athletes = [
    buildAthlete({ rosterId: roster.id, massKg: 400 }),
    buildAthlete({
      rosterId: roster.id,
      firstName: 'Anouk',
      lastName: 'van der Berg-Castellanos',
      bib: '12345678901',
    }),
  ];
  await openWithPendingRecords(page, { rosters: [roster], athletes });
  await captureOnText(page, 'Partly synced', 'settings-sync-failed');

  await pressButton(page, '2 changes couldn’t sync');
  await captureOnText(page, 'The bib is too long.', 'settings-sync-failed-records');
});

test('a refused refresh during a session', async ({ page }) => {
  await openApp(page, { records: buildSquad(1) });
  await startSession(page);
  await pressButton(page, 'End or leave session');
  await pressButton(page, 'Leave it open');
  await page.route(/\/(sync|auth\/refresh)$/, route => route.fulfill({ status: 401 }));
  await pressControl(page, 'tab', 'Settings');
  await pressButton(page, 'Sync now');
  await captureOnText(page, /after this session/, 'settings-sync-expired');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out-open-session');

  await pressSessionButton(page, 'Go to session');
  await pressButton(page, 'End or leave session');
  await pressButton(page, 'End session');
  await captureOnText(page, 'You were signed out', 'sign-in-expired');
});

test('recovery', async ({ page, consoleProblems }) => {
  await openApp(page, { isPersistent: true });
  await page.evaluate(() => {
    window.airmarkPreview.services.connectivity.subscribe = () => {
      throw new Error('Simulated failure');
    };
  });
  await pressControl(page, 'tab', 'Settings');
  await pressButton(page, 'Change password');
  await captureOnText(page, 'Something went wrong', 'recovery-render-error');
  // React logs the error that the boundary caught.
  consoleProblems.length = 0;

  await relaunchApp(page);
  await relaunchWithStoredValue(page, {
    fileName: 'records',
    key: FORMAT_VERSION_KEY,
    value: '999',
  });
  await captureOnText(page, 'Update Airmark', 'recovery-newer-format');

  await pressButton(page, 'Use another account');
  await pressButton(page, 'Create an account');
  await fillCredentials(page, createCredentials());
  // The tokens, the user list and the user are stored, but the account's files cannot be created.
  await page.evaluate(() => window.airmarkPreview.services.storage.failWrites({ afterCount: 3 }));
  await pressButton(page, 'Create account');
  await captureOnText(page, 'Couldn’t open your data', 'recovery-storage');
});
