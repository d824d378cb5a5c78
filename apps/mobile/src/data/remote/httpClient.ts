import axios, { type AxiosError, type AxiosInstance } from 'axios';

import { ApiError } from './ApiError';
import type { Schemas } from './Schemas';

const REQUEST_TIMEOUT_MS = 10_000;

/** A proxy's error page has none of the fields. */
type ErrorBody = Partial<Schemas['ErrorResponse']> | null;

// The AxiosError is not kept as `cause`, because its config holds the password or token.
function toApiError({ message, response }: AxiosError<ErrorBody>): ApiError {
  if (!response) return new ApiError(message, { kind: 'network' });
  return new ApiError(response.data?.message ?? message, {
    kind: 'http',
    status: response.status,
    code: response.data?.code,
    field: response.data?.field,
    retryAfterSec: Number(response.headers['retry-after']) || undefined,
  });
}

/** Creates a client whose requests reject with an `ApiError`. */
export function createHttpClient(baseUrl: string): AxiosInstance {
  const client = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.response.use(undefined, (error: AxiosError<ErrorBody>) => {
    throw toApiError(error);
  });
  return client;
}
