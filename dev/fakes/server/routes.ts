import type { paths } from '@/data/remote/api.generated';
import type { Schemas } from '@/data/remote/Schemas';
import type { AccountRegistry, AuthSession } from './accountRegistry';
import { MAX_PAGE_SIZE, type ValidateChange } from './recordLog';
import { buildErrorReply, type Reply, type ServerRequest } from './replies';

const RESET_CODE = '481516';

/** The server trusts request bodies to match the generated types. */
export type Route = { method: string; handle: (request: ServerRequest<never>) => Reply };

function defineRoute<Body>(method: string, handle: (body: Body) => Reply): Route {
  return { method, handle: ({ body }) => handle(body) };
}

function createAuthRoutes(registry: AccountRegistry) {
  return {
    '/auth/signup': defineRoute('post', (credentials: Schemas['SignUpRequest']) => {
      if (registry.findAccount(credentials.email)) return buildErrorReply('email_taken');
      return { status: 201, body: registry.startAuthSession(registry.createAccount(credentials)) };
    }),
    '/auth/login': defineRoute('post', ({ email, password }: Schemas['LogInRequest']) => {
      const account = registry.findAccount(email);
      if (account?.password !== password) return buildErrorReply('invalid_credentials');
      return { status: 200, body: registry.startAuthSession(account) };
    }),
    '/auth/refresh': defineRoute('post', ({ refreshToken }: Schemas['RefreshTokenRequest']) => {
      const tokens = registry.rotateTokens(refreshToken);
      return tokens ? { status: 200, body: tokens } : buildErrorReply('unauthorized');
    }),
    '/auth/logout': defineRoute('post', ({ refreshToken }: Schemas['RefreshTokenRequest']) => {
      registry.endAuthSessions(({ refreshTokens }) => refreshTokens.includes(refreshToken));
      return { status: 204 };
    }),
    '/auth/password-reset': defineRoute('post', ({ email }: Schemas['PasswordResetRequest']) => {
      const account = registry.findAccount(email);
      if (account) account.resetCode = RESET_CODE;
      return { status: 202 };
    }),
    '/auth/password-reset/confirm': defineRoute(
      'post',
      ({ email, code, newPassword }: Schemas['ConfirmPasswordResetRequest']) => {
        const account = registry.findAccount(email);
        if (account?.resetCode !== code.replace(/\s/g, ''))
          return buildErrorReply('reset_code_invalid');
        account.resetCode = undefined;
        account.password = newPassword;
        registry.endAuthSessions(authSession => authSession.account === account);
        return { status: 200, body: registry.startAuthSession(account) };
      },
    ),
  };
}

/** The return type fails to compile when openapi.yaml gains a path that is missing here. */
export function createRoutes(
  registry: AccountRegistry,
  validateChange: ValidateChange,
): Record<keyof paths, Route> {
  function defineProtectedRoute<Body>(
    method: string,
    handle: (body: Body, authSession: AuthSession) => Reply,
  ): Route {
    return {
      method,
      handle({ body, accessToken }) {
        const authSession = registry.findAuthSession(accessToken);
        return authSession ? handle(body, authSession) : buildErrorReply('unauthorized');
      },
    };
  }

  return {
    ...createAuthRoutes(registry),
    '/health': defineRoute('get', () => ({ status: 200, body: { status: 'ok' } })),
    '/account': defineProtectedRoute(
      'delete',
      ({ password }: Schemas['DeleteAccountRequest'], { account }) => {
        if (account.password !== password) return buildErrorReply('wrong_password');
        registry.deleteAccount(account);
        return { status: 204 };
      },
    ),
    '/account/status': defineRoute('post', ({ accountId }: Schemas['AccountStatusRequest']) => ({
      status: 200,
      body: registry.getAccountStatus(accountId),
    })),
    '/account/password': defineProtectedRoute(
      'post',
      ({ currentPassword, newPassword }: Schemas['ChangePasswordRequest'], authSession) => {
        const { account } = authSession;
        if (account.password !== currentPassword) return buildErrorReply('wrong_password');
        account.password = newPassword;
        registry.endAuthSessions(other => other.account === account && other !== authSession);
        return { status: 204 };
      },
    ),
    '/sync': defineProtectedRoute('post', (request: Schemas['SyncRequest'], { account }) => {
      if (request.changes.length > MAX_PAGE_SIZE) return buildErrorReply('payload_too_large');
      if (!account.recordLog.isValidCursor(request.cursor))
        return buildErrorReply('cursor_invalid');
      return { status: 200, body: account.recordLog.syncRecords(request, validateChange) };
    }),
  };
}
