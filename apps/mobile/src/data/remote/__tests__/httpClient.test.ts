import { inspect } from 'node:util';

import { createMemoryServer } from '@dev/fakes/server/memoryServer';
import { AxiosError, type AxiosAdapter } from 'axios';

import { createAuthApi } from '../authApi';
import { createHttpClient } from '../httpClient';

const CREDENTIALS = { email: 'coach@example.com', password: 'correct horse' };

function getLogInError(adapter: AxiosAdapter) {
  const httpClient = createHttpClient('https://api.airmark.test');
  httpClient.defaults.adapter = adapter;
  return createAuthApi(httpClient)
    .logIn(CREDENTIALS)
    .catch((error: unknown) => error);
}

function createHtmlAdapter(status: number): AxiosAdapter {
  return config => {
    const response = { status, statusText: '', headers: {}, data: '<html></html>', config };
    if (status === 200) return Promise.resolve(response);
    return Promise.reject(new AxiosError('Request failed', undefined, config, {}, response));
  };
}

beforeEach(() => jest.useFakeTimers());

it('rejects a refused request with its status and code', async () => {
  const error = await getLogInError(createMemoryServer().adapter);

  expect(error).toMatchObject({
    name: 'ApiError',
    kind: 'http',
    status: 401,
    code: 'invalid_credentials',
  });
});

it('rejects with a network error when the server is unreachable', async () => {
  const server = createMemoryServer();
  server.setFailure('unreachable');

  expect(await getLogInError(server.adapter)).toMatchObject({ kind: 'network' });
});

it.each([
  [9999, 'http'],
  [10_000, 'network'],
])('treats a refusal after %i ms as an error of kind %s', async (delayMs, expectedKind) => {
  const server = createMemoryServer();
  server.setDelayMs(delayMs);

  const errorPromise = getLogInError(server.adapter);
  await jest.advanceTimersByTimeAsync(delayMs);

  expect(await errorPromise).toMatchObject({ kind: expectedKind });
});

it('reads the wait of a rate limit from Retry-After', async () => {
  const server = createMemoryServer();
  server.setFailure('rate_limited');

  expect(await getLogInError(server.adapter)).toMatchObject({ retryAfterSec: 60 });
});

it.each([200, 502])('rejects an HTML page with status %i', async status => {
  expect(await getLogInError(createHtmlAdapter(status))).toMatchObject({
    kind: 'http',
    status,
    code: undefined,
  });
});

it('keeps the password out of the error', async () => {
  const error = await getLogInError(createMemoryServer().adapter);

  expect(inspect(error, { depth: null })).not.toContain('correct horse');
});
