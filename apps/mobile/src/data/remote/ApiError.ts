import type { Schemas } from './Schemas';

export type ErrorCode = Schemas['ErrorCode'];

type ApiErrorDetails = {
  /** `network` means that no response arrived: the server is unreachable or timed out. */
  kind: 'network' | 'http';
  status?: number;
  code?: ErrorCode;
  /** The request field at fault. */
  field?: string;
  retryAfterSec?: number;
};

/** The rejection of every failed server call. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly kind: ApiErrorDetails['kind'];
  readonly status: number | undefined;
  readonly code: ErrorCode | undefined;
  readonly field: string | undefined;
  readonly retryAfterSec: number | undefined;

  constructor(message: string, details: ApiErrorDetails) {
    super(message);
    this.kind = details.kind;
    this.status = details.status;
    this.code = details.code;
    this.field = details.field;
    this.retryAfterSec = details.retryAfterSec;
  }
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}
