import { toChanges, type SeedRecords } from '@dev/builders/seedRecords';

import { runAction } from './interactions';
import { TEST_ACCOUNT, type RenderedApp } from './renderApp';

/** The fields that turn a built record into a newer, deleted version. */
export const TOMBSTONE = {
  deletedAt: '2026-03-16T19:00:00.000Z',
  updatedAt: '2026-03-16T19:00:00.000Z',
};

/** Stores `records` on the server, as another phone would, and makes the app sync. */
export async function pullRemoteRecords(
  { server, services }: RenderedApp,
  records: SeedRecords,
): Promise<void> {
  server.pushChanges(TEST_ACCOUNT.email, toChanges(records));
  await runAction(() => services.connectivity.setOnline(false));
  await runAction(() => services.connectivity.setOnline(true));
}
