import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { paths } from '@/data/remote/api.generated';
import type { Schemas } from '@/data/remote/Schemas';
import { buildErrorReply, type Reply } from './replies';
import type { Route } from './routes';

const RETRY_AFTER_SECONDS = 60;

/** `unreachable` drops the request, `lostResponse` handles it first, and an error code refuses it. */
export type Failure = 'unreachable' | 'lostResponse' | Schemas['ErrorCode'];

export type ServerConditions = {
  delayMs: number;
  failure: Failure | null;
  /** Undefined applies `failure` to every path. */
  failingPath: keyof paths | undefined;
};

export type ReceivedRequest = { path: string; body: unknown };

type AdapterOptions = {
  routes: Record<string, Route>;
  conditions: ServerConditions;
  onRequest: (request: ReceivedRequest) => void;
};

function routeRequest(
  route: Route | undefined,
  config: InternalAxiosRequestConfig,
  body: unknown,
): Reply {
  if (route === undefined) return buildErrorReply('not_found');
  if (route.method !== config.method) return buildErrorReply('method_not_allowed');
  const authorization = config.headers.get('Authorization');
  const accessToken =
    typeof authorization === 'string' ? authorization.replace('Bearer ', '') : undefined;
  return route.handle({ body: body as never, accessToken });
}

async function waitForResponse(config: InternalAxiosRequestConfig, delayMs: number): Promise<void> {
  const timeoutMs = config.timeout || Infinity;
  await new Promise(resolve => setTimeout(resolve, Math.min(delayMs, timeoutMs)));
  if (delayMs >= timeoutMs) {
    throw new AxiosError(`timeout of ${timeoutMs}ms exceeded`, AxiosError.ECONNABORTED, config, {});
  }
}

function settleReply(config: InternalAxiosRequestConfig, { status, body }: Reply): AxiosResponse {
  const headers = status === 429 ? { 'retry-after': String(RETRY_AFTER_SECONDS) } : {};
  const data = body === undefined ? '' : JSON.stringify(body);
  const response = { status, statusText: '', headers, data, config };
  if (config.validateStatus?.(status) ?? true) return response;
  const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
  throw new AxiosError(`Request failed with status code ${status}`, code, config, {}, response);
}

/** Without a delay it uses no timer, so it also answers while timers are fake. */
export function createAxiosAdapter({
  routes,
  conditions,
  onRequest,
}: AdapterOptions): AxiosAdapter {
  return async config => {
    const path = new URL(config.url ?? '', 'http://memory.invalid').pathname;
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : undefined;
    const failure = (conditions.failingPath ?? path) === path ? conditions.failure : null;
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
    onRequest({ path, body });

    if (failure === 'unreachable') throw networkError;
    const isHandled = failure === null || failure === 'lostResponse';
    const reply = isHandled ? routeRequest(routes[path], config, body) : buildErrorReply(failure);
    if (conditions.delayMs > 0) await waitForResponse(config, conditions.delayMs);
    if (failure === 'lostResponse') throw networkError;
    return settleReply(config, reply);
  };
}
