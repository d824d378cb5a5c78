import type { AuthTokens, TokenStorage } from '@/platform/tokens/TokenStorage';

import { ApiError, isUnauthorized } from './ApiError';
import type { AuthApi } from './authApi';

/** The tokens of one account on this phone. */
export type AuthSession = {
  /** Calls `sendRequest`, and once more with a refreshed token if it rejects with a 401. */
  sendAuthorized: <T>(sendRequest: (accessToken: string) => Promise<T>) => Promise<T>;
  /** After this call no request is sent and no token is stored. */
  close: () => void;
};

type AuthSessionOptions = {
  accountId: string;
  authApi: AuthApi;
  tokenStorage: TokenStorage;
  /** Called once, when only a new sign-in can get tokens. */
  onExpire: () => void;
};

export function createAuthSession({
  accountId,
  authApi,
  tokenStorage,
  onExpire,
}: AuthSessionOptions): AuthSession {
  let tokens: AuthTokens | undefined;
  let pendingRefresh: Promise<void> | undefined;
  let isClosed = false;

  function expireSession(): void {
    if (isClosed) return;
    isClosed = true;
    onExpire();
  }

  async function getTokens(): Promise<AuthTokens> {
    if (!tokens) {
      const storedTokens = await tokenStorage.loadTokens();
      if (storedTokens?.accountId === accountId) tokens ??= storedTokens;
      else expireSession();
    }
    if (tokens && !isClosed) return tokens;
    throw new ApiError(`The auth session of account ${accountId} is closed`, {
      kind: 'http',
      status: 401,
      code: 'unauthorized',
    });
  }

  async function storeTokens(nextTokens: AuthTokens, previousRefreshToken: string): Promise<void> {
    try {
      await tokenStorage.saveTokens(nextTokens);
      tokens = nextTokens;
    } catch {
      // Using the unsaved refresh token would invalidate the stored one.
      tokens = { ...nextTokens, refreshToken: previousRefreshToken };
    }
  }

  async function refreshTokens({ refreshToken }: AuthTokens): Promise<void> {
    try {
      const tokenPair = await authApi.refreshTokens({ refreshToken });
      if (!isClosed) await storeTokens({ accountId, ...tokenPair }, refreshToken);
    } catch (error) {
      if (isUnauthorized(error)) expireSession();
      throw error;
    } finally {
      pendingRefresh = undefined;
    }
  }

  async function replaceAccessToken(refusedToken: string): Promise<string> {
    const currentTokens = await getTokens();
    // Another request may have refreshed already, or be refreshing now.
    if (currentTokens.token === refusedToken) pendingRefresh ??= refreshTokens(currentTokens);
    await pendingRefresh;
    return (await getTokens()).token;
  }

  return {
    async sendAuthorized(sendRequest) {
      const { token } = await getTokens();
      try {
        return await sendRequest(token);
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
        return sendRequest(await replaceAccessToken(token));
      }
    },
    close() {
      isClosed = true;
    },
  };
}
