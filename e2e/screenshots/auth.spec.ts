import { fillCredentials, fillField, signIn } from '../support/accountSteps';
import { captureOnText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pressButton, pressControl, setOnline } from '../support/interactions';
import { openApp } from '../support/openApp';

test('Sign in', async ({ page }) => {
  const credentials = await openApp(page, { isSignedIn: false });
  await captureScreen(page, 'sign-in');

  await pressButton(page, 'Sign in');
  await captureOnText(page, 'Enter your email.', 'sign-in-errors');

  await signIn(page, { ...credentials, password: 'wrong password' });
  await captureOnText(page, /don’t match/, 'sign-in-wrong-password');

  await setOnline(page, false);
  await signIn(page, credentials);
  await captureOnText(page, /offline/, 'sign-in-offline');

  await setOnline(page, true);
  await page.route('**/auth/login', route =>
    route.fulfill({
      status: 429,
      json: { code: 'rate_limited' },
      headers: { 'Retry-After': '300', 'Access-Control-Expose-Headers': 'Retry-After' },
    }),
  );
  await pressButton(page, 'Sign in');
  await captureOnText(page, /in 5 minutes/, 'sign-in-rate-limited');

  await page.route('**/auth/login', () => undefined);
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-loading');
});

test('Sign up', async ({ page }) => {
  const credentials = await openApp(page, { isSignedIn: false });
  await pressButton(page, 'Create an account');
  await captureScreen(page, 'sign-up');

  await fillCredentials(page, { email: 'coach@example', password: 'short' });
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-errors');

  await fillCredentials(page, credentials);
  await pressButton(page, 'Create account');
  await captureOnText(page, /already has an account/, 'sign-up-email-taken');

  await setOnline(page, false);
  await pressButton(page, 'Create account');
  await captureOnText(page, /You’re offline/, 'sign-up-offline');
});

test('Forgot password', async ({ page }) => {
  const { email } = await openApp(page, { isSignedIn: false });
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'password-reset-email');

  await fillField(page, 'Email', `other.${email}`);
  await pressButton(page, 'Send code');
  await captureOnText(page, 'Check your email', 'password-reset-code');

  await fillField(page, 'Code', '123456');
  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Reset password');
  await page.getByText(/wrong or has expired/).waitFor();
  await pressButton(page, 'Send a new code');
  await captureOnText(page, 'New code requested', 'password-reset-wrong-code');

  await setOnline(page, false);
  await pressButton(page, 'Send a new code');
  await captureOnText(page, /You’re offline/, 'password-reset-offline');
});

test('Change password', async ({ page }) => {
  const { password } = await openApp(page);
  await pressControl(page, 'tab', 'Settings');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'password-change');

  await fillField(page, 'Current password', 'wrong password');
  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Save password');
  await captureOnText(page, /isn’t right/, 'password-change-error');

  await fillField(page, 'Current password', password);
  await setOnline(page, false);
  await pressButton(page, 'Save password');
  await captureOnText(page, /You’re offline/, 'password-change-offline');

  await setOnline(page, true);
  await pressButton(page, 'Save password');
  await captureOnText(page, 'Password changed', 'password-changed');
});
