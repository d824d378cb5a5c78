import { createFakeTokenStorage } from '@dev/fakes/deviceFakes';
import { createMemoryServer } from '@dev/fakes/server/memoryServer';
import { createMemoryStorage } from '@dev/fakes/storage/memoryStorage';

import { createAccountApi } from '../accountApi';
import { createAuthApi } from '../authApi';
import { createAuthSession } from '../authSession';
import { createHttpClient } from '../httpClient';

async function createTestSession() {
  const server = createMemoryServer();
  const { user, ...tokenPair } = server.addAccount({
    email: 'coach@example.com',
    password: 'correct horse',
  });
  const tokens = { accountId: user.id, ...tokenPair };
  const storage = createMemoryStorage();
  const tokenStorage = createFakeTokenStorage(storage);
  await tokenStorage.saveTokens(tokens);
  const httpClient = createHttpClient('https://api.airmark.test');
  httpClient.defaults.adapter = server.adapter;
  const onExpire = jest.fn();
  const authApi = createAuthApi(httpClient);
  const authSession = createAuthSession({ accountId: user.id, authApi, tokenStorage, onExpire });
  const api = createAccountApi(httpClient, authSession);
  const sendRequest = () => api.postSync({ cursor: null, changes: [] });
  const listPaths = () => server.listRequests().map(request => request.path);
  return {
    server,
    storage,
    tokenStorage,
    tokens,
    authApi,
    authSession,
    api,
    onExpire,
    sendRequest,
    listPaths,
  };
}

beforeEach(() => jest.useFakeTimers());

describe('a valid access token', () => {
  it('is sent without a refresh', async () => {
    const { sendRequest, listPaths } = await createTestSession();

    await sendRequest();

    expect(listPaths()).toEqual(['/sync']);
  });

  it('is not refreshed after a wrong password', async () => {
    const { api, listPaths } = await createTestSession();

    await expect(api.deleteAccount({ password: 'wrong' })).rejects.toMatchObject({ status: 403 });

    expect(listPaths()).toEqual(['/account']);
  });
});

describe('an expired access token', () => {
  async function createExpiredSession() {
    const testSession = await createTestSession();
    testSession.server.expireAccessTokens();
    return testSession;
  }

  it('is refreshed before the request is repeated', async () => {
    const { sendRequest, listPaths } = await createExpiredSession();

    await sendRequest();

    expect(listPaths()).toEqual(['/sync', '/auth/refresh', '/sync']);
  });

  it('is refreshed once for concurrent requests', async () => {
    const { sendRequest, listPaths } = await createExpiredSession();

    await Promise.all([sendRequest(), sendRequest(), sendRequest()]);

    expect(listPaths().filter(path => path === '/auth/refresh')).toHaveLength(1);
  });

  it('is refreshed only once when the new token is refused too', async () => {
    const { server, sendRequest, listPaths } = await createExpiredSession();
    server.setFailure('unauthorized', '/sync');

    await expect(sendRequest()).rejects.toMatchObject({ status: 401 });

    expect(listPaths()).toEqual(['/sync', '/auth/refresh', '/sync']);
  });

  it('has its rotated refresh token stored', async () => {
    const { sendRequest, tokenStorage, tokens } = await createExpiredSession();

    await sendRequest();

    expect(await tokenStorage.loadTokens()).toMatchObject({
      accountId: tokens.accountId,
      refreshToken: expect.not.stringMatching(tokens.refreshToken),
    });
  });

  it.each(['unreachable', 'lostResponse', 'rate_limited', 'internal_error'] as const)(
    'can be refreshed after a refresh failed with %s',
    async failure => {
      const { server, sendRequest } = await createExpiredSession();
      server.setFailure(failure, '/auth/refresh');
      await expect(sendRequest()).rejects.toThrow();

      server.setFailure(null);

      await expect(sendRequest()).resolves.toMatchObject({ hasMore: false });
    },
  );

  it('leaves the stored refresh token valid while new ones cannot be stored', async () => {
    const { server, storage, sendRequest, authApi, tokens } = await createExpiredSession();
    storage.failWrites();

    await sendRequest();
    server.expireAccessTokens();
    await sendRequest();

    await expect(authApi.refreshTokens(tokens)).resolves.toHaveProperty('token');
  });

  it('has no successor stored when the session closes during the refresh', async () => {
    const { server, authSession, sendRequest, tokenStorage, tokens } = await createExpiredSession();
    server.setDelayMs(100);
    void sendRequest().catch(() => undefined);
    await jest.advanceTimersByTimeAsync(150);

    authSession.close();
    await jest.advanceTimersByTimeAsync(1000);

    expect(await tokenStorage.loadTokens()).toEqual(tokens);
  });
});

describe('expiry of the session', () => {
  it('is reported once when the refresh is refused', async () => {
    const { server, sendRequest, onExpire } = await createTestSession();
    server.endAuthSessions();

    await Promise.allSettled([sendRequest(), sendRequest()]);

    expect(onExpire).toHaveBeenCalledTimes(1);
  });

  it('is reported when no tokens are stored', async () => {
    const { tokenStorage, sendRequest, onExpire } = await createTestSession();
    await tokenStorage.clearTokens();

    await expect(sendRequest()).rejects.toMatchObject({ status: 401 });

    expect(onExpire).toHaveBeenCalledTimes(1);
  });

  it('is not reported when the tokens cannot be read', async () => {
    const { tokenStorage, sendRequest, onExpire } = await createTestSession();
    jest.spyOn(tokenStorage, 'loadTokens').mockRejectedValueOnce(new Error('Keychain is locked'));

    await expect(sendRequest()).rejects.toThrow('Keychain is locked');

    expect(onExpire).not.toHaveBeenCalled();
  });
});

it('never sends the tokens of another account', async () => {
  const { tokenStorage, tokens, sendRequest, listPaths } = await createTestSession();
  await tokenStorage.saveTokens({ ...tokens, accountId: 'other-account' });

  await expect(sendRequest()).rejects.toMatchObject({ status: 401 });

  expect(listPaths()).toEqual([]);
});
