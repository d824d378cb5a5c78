import { toChanges, type SeedRecords } from '@dev/builders/seedRecords';
import { pushChanges } from '@dev/server/apiRequests';
import type { Page } from '@playwright/test';

import type { SyncFields } from '@/domain/records/records';

import { setOnline } from './interactions';
import { getSetting } from './openApp';

export function markDeleted<T extends SyncFields>(record: T): T {
  const deletedAt = new Date().toISOString();
  return { ...record, deletedAt, updatedAt: deletedAt };
}

/** Stores `records` on the server, in the account that is signed in on `page`. */
export async function pushToServer(page: Page, records: SeedRecords): Promise<void> {
  const tokens = await page.evaluate(() =>
    window.airmarkPreview.services.tokenStorage.loadTokens(),
  );
  if (!tokens) throw new Error('pushToServer requires a signed-in page');
  await pushChanges(
    { baseUrl: getSetting('E2E_API_URL'), token: tokens.token, userId: tokens.accountId },
    toChanges(records),
  );
}

/** Stores `records` on the server, then reconnects `page` so that it pulls them. */
export async function pushFromAnotherPhone(page: Page, records: SeedRecords): Promise<void> {
  await setOnline(page, false);
  await pushToServer(page, records);
  await setOnline(page, true);
}
