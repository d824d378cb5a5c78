import { openDeviceFile } from '@/data/local/accountFiles';
import { openLastSyncTime } from '@/data/local/lastSyncTime';
import { deleteLocalDatabase } from '@/data/local/localDatabase';
import type { AuthApi } from '@/data/remote/authApi';
import type { KeyValueStorage } from '@/platform/storage/KeyValueStorage';

import { listStoredUsers, openCachedUser, removeStoredUser, type User } from './persistedAuth';

/** The id of the latest account with `email` whose files are on this phone. */
export function findStoredAccountId(storage: KeyValueStorage, email: string): string | undefined {
  const normalizedEmail = email.trim().toLowerCase();
  return listStoredUsers(storage).find(user => user.email === normalizedEmail)?.id;
}

/** Removes the account's files, including its pending writes. */
export function removeStoredAccount(storage: KeyValueStorage, accountId: string): void {
  deleteLocalDatabase({ storage, accountId });
  try {
    removeStoredUser(storage, accountId);
  } catch {
    // A listed user without files costs only a status request at launch.
  }
}

/** A sync after the deletion means that a restore undid it, and that an outdated database answered. */
function hasSyncedSince(storage: KeyValueStorage, accountId: string, deletedAt: string): boolean {
  const lastSyncedAtMs = openLastSyncTime(openDeviceFile(storage, accountId)).get();
  return lastSyncedAtMs !== undefined && lastSyncedAtMs > Date.parse(deletedAt);
}

/**
 * Removes each signed-out account whose deletion the server has on record. A refused token or an
 * unknown account is no such proof, because a restored database gives both. It never rejects.
 */
export async function removeDeletedAccounts(
  storage: KeyValueStorage,
  authApi: AuthApi,
  onRemove: (user: User) => void,
): Promise<void> {
  const isSignedIn = ({ id }: User): boolean => openCachedUser(storage).get()?.id === id;
  try {
    for (const user of listStoredUsers(storage)) {
      if (isSignedIn(user)) continue;
      const { deletedAt } = await authApi.getAccountStatus({ accountId: user.id });
      if (!deletedAt || isSignedIn(user) || hasSyncedSince(storage, user.id, deletedAt)) continue;
      removeStoredAccount(storage, user.id);
      onRemove(user);
    }
  } catch {
    // The next launch or sign-in asks again.
  }
}
