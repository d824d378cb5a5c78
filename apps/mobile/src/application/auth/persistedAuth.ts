import { z } from 'zod';

import { createDeviceValue, type DeviceValue } from '@/data/local/deviceValue';
import type { AuthApi, AuthResponse } from '@/data/remote/authApi';
import type { AppServices } from '@/platform/AppServices';
import type { KeyValueStorage } from '@/platform/storage/KeyValueStorage';
import type { TokenStorage } from '@/platform/tokens/TokenStorage';

const userSchema = z.object({ id: z.string(), email: z.string() });

export type User = z.infer<typeof userSchema>;

/** The user whose account opens at launch, without a network. */
export function openCachedUser(storage: KeyValueStorage): DeviceValue<User> {
  return createDeviceValue(storage.openStore('auth'), 'user', userSchema);
}

function openStoredUsers(storage: KeyValueStorage): DeviceValue<User[]> {
  return createDeviceValue(storage.openStore('auth'), 'storedUsers', userSchema.array());
}

/** The users whose files are on this phone, signed in or not, latest sign-in first. */
export function listStoredUsers(storage: KeyValueStorage): User[] {
  return openStoredUsers(storage).get() ?? [];
}

export function removeStoredUser(storage: KeyValueStorage, accountId: string): void {
  openStoredUsers(storage).set(listStoredUsers(storage).filter(({ id }) => id !== accountId));
}

/** Stores the tokens and the user, so that the next launch starts signed in. */
export async function persistAuthResponse(
  { storage, tokenStorage }: Pick<AppServices, 'storage' | 'tokenStorage'>,
  { user: { id, email }, token, refreshToken }: AuthResponse,
): Promise<void> {
  await tokenStorage.saveTokens({ accountId: id, token, refreshToken });
  const otherUsers = listStoredUsers(storage).filter(user => user.id !== id);
  openStoredUsers(storage).set([{ id, email }, ...otherUsers]);
  openCachedUser(storage).set({ id, email });
}

/** Removes the stored tokens and asks the server to end their auth session. It never rejects. */
export async function revokeTokens(tokenStorage: TokenStorage, authApi: AuthApi): Promise<void> {
  try {
    const tokens = await tokenStorage.loadTokens();
    // Signing out works offline, so it neither waits for this request nor needs it to succeed.
    if (tokens) authApi.logOut({ refreshToken: tokens.refreshToken }).catch(() => undefined);
    await tokenStorage.clearTokens();
  } catch {
    // Tokens are never read without a cached user, and the next sign-in replaces them.
  }
}
