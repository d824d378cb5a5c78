import { fillCredentials, fillField, signIn } from '../support/accountSteps';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pressButton, pressControl, setOnline } from '../support/interactions';
import { openApp } from '../support/openApp';

test('Sign in', async ({ page }) => {
  const credentials = await openApp(page, { isSignedIn: false });
  await captureScreen(page, 'sign-in');

  await signIn(page, { ...credentials, password: 'wrong password' });
  await page.getByText(/don’t match/).waitFor();
  await captureScreen(page, 'sign-in-wrong-password');

  await setOnline(page, false);
  await signIn(page, credentials);
  await page.getByText(/offline/).waitFor();
  await captureScreen(page, 'sign-in-offline');

  await setOnline(page, true);
  await page.route('**/auth/login', route =>
    route.fulfill({
      status: 429,
      json: { code: 'rate_limited' },
      headers: { 'Retry-After': '300', 'Access-Control-Expose-Headers': 'Retry-After' },
    }),
  );
  await pressButton(page, 'Sign in');
  await page.getByText(/in 5 minutes/).waitFor();
  await captureScreen(page, 'sign-in-rate-limited');

  await page.route('**/auth/login', () => undefined);
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-loading');
});

test('Sign up', async ({ page }) => {
  await openApp(page, { isSignedIn: false });
  await pressButton(page, 'Create an account');
  await captureScreen(page, 'sign-up');

  await fillCredentials(page, { email: 'coach@example', password: 'short' });
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-errors');
});

test('Forgot password', async ({ page }) => {
  const { email } = await openApp(page, { isSignedIn: false });
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'password-reset-email');

  await fillField(page, 'Email', `other.${email}`);
  await pressButton(page, 'Send code');
  await page.getByText('Check your email').waitFor();
  await captureScreen(page, 'password-reset-code');

  await fillField(page, 'Code', '123456');
  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Reset password');
  await page.getByText(/wrong or has expired/).waitFor();
  await pressButton(page, 'Send a new code');
  await page.getByText('New code requested').last().waitFor();
  await captureScreen(page, 'password-reset-wrong-code');
});

test('Change password', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'tab', 'Settings');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'password-change');

  await fillField(page, 'Current password', 'wrong password');
  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Save password');
  await page.getByText(/isn’t right/).waitFor();
  await captureScreen(page, 'password-change-error');
});
