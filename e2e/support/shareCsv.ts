import type { Page } from '@playwright/test';

import { pressButton } from './interactions';

/** Presses Share CSV on the Export screen, and returns the text of the shared file. */
export async function shareCsv(page: Page): Promise<string> {
  await pressButton(page, 'Share CSV');
  const textHandle = await page.waitForFunction(
    () => window.airmarkPreview.services.csvSharing.sharedFiles.pop()?.text,
  );
  return (await textHandle.jsonValue()) ?? '';
}
