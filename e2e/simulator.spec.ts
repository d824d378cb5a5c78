import { buildSquad } from '@dev/builders/buildSquad';
import type { FrameLocator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { pressButton } from './support/interactions';
import { getSetting, openApp } from './support/openApp';

const LAUNCH_TIMEOUT_MS = 60_000;

/** Opens the preview as a developer does, with the simulator. */
async function openPreview(page: Page) {
  await openApp(page, { records: buildSquad(2), isPersistent: true });
  // This form of the preview would sync with the development server, not with the test server.
  await page.route(
    url => url.pathname === '/sync',
    route => route.abort(),
  );
  await page.goto(getSetting('E2E_PREVIEW_URL'));
}

async function startDefaultSession(app: Page | FrameLocator) {
  await app
    .getByRole('button', { name: /^Mat: Connected/ })
    .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  await app.getByRole('button', { name: 'Start session' }).click();
  await app.getByRole('button', { name: /^Start with/ }).click();
}

test('the simulator beside the phone plays a whole set in one tap', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await openPreview(page);
  const app = page.frameLocator('iframe');
  await startDefaultSession(app);

  await pressButton(page, 'Play whole set');

  await expect(app.getByRole('button', { name: 'Redo' })).toBeVisible();
});

test('the folded simulator plays a whole set', async ({ page }) => {
  await openPreview(page);
  await startDefaultSession(page);

  await pressButton(page, 'Open the mat simulator');
  await pressButton(page, 'Play whole set');

  await expect(page.getByRole('button', { name: 'Redo' })).toBeVisible();
});
