export type AuthTokens = { token: string; refreshToken: string };

export type TokenStorage = {
  loadTokens: () => Promise<AuthTokens | null>;
  saveTokens: (tokens: AuthTokens) => Promise<void>;
  clearTokens: () => Promise<void>;
};
