import { waitForResetCode } from '@dev/server/mailbox';
import type { Page } from '@playwright/test';

import { fillCredentials, fillField, signIn } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { pressButton, pressControl, setOnline } from './support/interactions';
import { createCredentials, getSetting, openApp } from './support/openApp';
import { endSession, sendJumps, startSession } from './support/sessionSteps';

async function createAthlete(page: Page) {
  await pressButton(page, 'New roster');
  await fillField(page, 'Roster name', 'Sprint Group');
  await pressButton(page, 'Create roster');
  await pressButton(page, 'Add athlete');
  await fillField(page, 'First name', 'Maya');
  await fillField(page, 'Last name', 'Okafor');
  await pressButton(page, 'Save athlete');
  await pressButton(page, 'Back');
}

test('1. Empty start', async ({ page }) => {
  await openApp(page, { isSignedIn: false });

  await pressButton(page, 'Create an account');
  await fillCredentials(page, createCredentials());
  await pressButton(page, 'Create account');

  await expect(page.getByRole('heading', { name: 'Create your first roster' })).toBeVisible();
  await pressControl(page, 'tab', 'Protocols');
  await expect(page.getByRole('button', { name: / (Height|RSI)/ })).toHaveText([
    /^Countermovement ×3/,
    /^Squat jump ×3/,
    /^Depth jump 30 cm ×3/,
    /^Hurdle hop ×5/,
    /^Repeated jumps ×10/,
    /^Continuous 15 s/,
    /^Single max jump/,
  ]);
});

test('12. Offline sync', async ({ page, secondPage }) => {
  const credentials = await openApp(page);
  await setOnline(page, false);
  await createAthlete(page);
  await startSession(page);
  await sendJumps(page, [500, 510, 520]);
  await endSession(page);
  await pressButton(page, 'Back');
  await pressControl(page, 'tab', 'Settings');
  // The roster, the athlete, the session, the set and three jumps.
  await expect(page.getByText('7 changes waiting')).toBeVisible();

  await setOnline(page, true);
  await expect(page.getByText('Up to date')).toBeVisible();
  await openApp(secondPage, { isSignedIn: false });
  await signIn(secondPage, credentials);

  await pressControl(secondPage, 'tab', 'History');
  await pressButton(secondPage, /Sprint Group.*3 jumps/);
  await expect(secondPage.getByRole('button', { name: /Maya Okafor/ })).toContainText('33.2');
});

test('a password reset by email signs in, and signs the other phone out', async ({
  page,
  secondPage,
}) => {
  const { email } = await openApp(secondPage);
  await openApp(page, { isSignedIn: false });

  await pressButton(page, 'Forgot password?');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send code');
  await fillField(page, 'Code', await waitForResetCode(getSetting('E2E_MAIL_DIRECTORY'), email));
  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Reset password');

  await expect(page.getByRole('heading', { name: 'Create your first roster' })).toBeVisible();
  await pressControl(secondPage, 'tab', 'Settings');
  await pressButton(secondPage, 'Sync now');
  await expect(secondPage.getByText('You were signed out')).toBeVisible();
});

test('a changed password signs in after a sign-out', async ({ page }) => {
  const { email, password } = await openApp(page);
  await pressControl(page, 'tab', 'Settings');
  await pressButton(page, 'Change password');
  await fillField(page, 'Current password', password);
  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Save password');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');

  await signIn(page, { email, password: 'a new password' });

  await expect(page.getByRole('heading', { name: 'Create your first roster' })).toBeVisible();
});

test('a deleted account cannot sign in', async ({ page }) => {
  const credentials = await openApp(page);
  await pressControl(page, 'tab', 'Settings');
  await pressButton(page, 'Delete account');
  await fillField(page, 'Password', credentials.password);
  await pressButton(page, 'Delete everything');

  await signIn(page, credentials);

  await expect(page.getByText('That email and password don’t match.')).toBeVisible();
});
