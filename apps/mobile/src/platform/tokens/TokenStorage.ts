/** `accountId` names the owner, so that tokens are never sent with another account's records. */
export type AuthTokens = { accountId: string; token: string; refreshToken: string };

export type TokenStorage = {
  loadTokens: () => Promise<AuthTokens | null>;
  saveTokens: (tokens: AuthTokens) => Promise<void>;
  clearTokens: () => Promise<void>;
};
