import type { Schemas } from '@/data/remote/Schemas';

export type Reply = { status: number; body?: unknown };

export type ServerRequest<Body> = { body: Body; accessToken: string | undefined };

const STATUS_BY_ERROR_CODE: Record<Schemas['ErrorCode'], number> = {
  invalid_request: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  wrong_password: 403,
  reset_code_invalid: 403,
  not_found: 404,
  method_not_allowed: 405,
  email_taken: 409,
  cursor_invalid: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

export function buildErrorReply(code: Schemas['ErrorCode']): Reply {
  const body: Schemas['ErrorResponse'] = { code, message: `The in-memory server answered ${code}` };
  return { status: STATUS_BY_ERROR_CODE[code], body };
}
