import { expect, test } from './support/fixtures';
import { pressButton } from './support/interactions';
import { openApp, relaunchApp } from './support/openApp';

test('a paired mat connects by itself at the next launch', async ({ page }) => {
  await openApp(page, { isMatPaired: false, isPersistent: true });
  await pressButton(page, 'Start session');
  await pressButton(page, /Track mat/);
  await page.getByRole('heading', { name: 'New session' }).waitFor();

  await relaunchApp(page);

  await expect(page.getByRole('button', { name: 'Mat: Connected. Track mat · 82%' })).toBeVisible();
});
