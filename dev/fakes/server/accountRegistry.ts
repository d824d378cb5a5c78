import type { Schemas } from '@/data/remote/Schemas';
import { createRecordLog, type RecordLog } from './recordLog';

export type Account = {
  user: Schemas['User'];
  password: string;
  resetCode: string | undefined;
  recordLog: RecordLog;
};

export type AuthSession = { account: Account; accessTokens: string[]; refreshTokens: string[] };

export type AccountRegistry = {
  findAccount: (email: string) => Account | undefined;
  createAccount: (request: Schemas['SignUpRequest']) => Account;
  deleteAccount: (account: Account) => void;
  /** Removes the account without recording a deletion. */
  dropAccount: (account: Account) => void;
  getAccountStatus: (accountId: string) => Schemas['AccountStatus'];
  startAuthSession: (account: Account) => Schemas['AuthResponse'];
  findAuthSession: (accessToken: string | undefined) => AuthSession | undefined;
  rotateTokens: (refreshToken: string) => Schemas['TokenPair'] | undefined;
  endAuthSessions: (shouldEnd: (authSession: AuthSession) => boolean) => void;
  expireAccessTokens: () => void;
};

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function issueTokens(authSession: AuthSession): Schemas['TokenPair'] {
  const tokens = {
    token: globalThis.crypto.randomUUID(),
    refreshToken: globalThis.crypto.randomUUID(),
  };
  authSession.accessTokens.push(tokens.token);
  authSession.refreshTokens.push(tokens.refreshToken);
  return tokens;
}

export function createAccountRegistry(): AccountRegistry {
  const accountsByEmail = new Map<string, Account>();
  const deletionTimesById = new Map<string, string>();
  let authSessions: AuthSession[] = [];

  function endAuthSessions(shouldEnd: (authSession: AuthSession) => boolean): void {
    authSessions = authSessions.filter(authSession => !shouldEnd(authSession));
  }

  function isUnusedId(id: string): boolean {
    const accounts = [...accountsByEmail.values()];
    return !deletionTimesById.has(id) && !accounts.some(({ user }) => user.id === id);
  }

  function dropAccount(account: Account): void {
    accountsByEmail.delete(account.user.email);
    endAuthSessions(authSession => authSession.account === account);
  }

  return {
    findAccount: email => accountsByEmail.get(normalizeEmail(email)),
    createAccount({ email, password, previousAccountId }) {
      const id =
        previousAccountId && isUnusedId(previousAccountId)
          ? previousAccountId
          : globalThis.crypto.randomUUID();
      const user = { id, email: normalizeEmail(email), createdAt: new Date().toISOString() };
      const account = { user, password, resetCode: undefined, recordLog: createRecordLog() };
      accountsByEmail.set(user.email, account);
      return account;
    },
    deleteAccount(account) {
      dropAccount(account);
      deletionTimesById.set(account.user.id, new Date().toISOString());
    },
    dropAccount,
    getAccountStatus: accountId => ({ deletedAt: deletionTimesById.get(accountId) ?? null }),
    startAuthSession(account) {
      const authSession = { account, accessTokens: [], refreshTokens: [] };
      authSessions.push(authSession);
      return { ...issueTokens(authSession), user: account.user };
    },
    findAuthSession: accessToken =>
      authSessions.find(({ accessTokens }) => accessTokens.some(token => token === accessToken)),
    rotateTokens(refreshToken) {
      const authSession = authSessions.find(({ refreshTokens }) =>
        refreshTokens.includes(refreshToken),
      );
      if (authSession === undefined) return undefined;
      // A refresh token stays valid until its successor is used.
      authSession.refreshTokens = [refreshToken];
      return issueTokens(authSession);
    },
    endAuthSessions,
    expireAccessTokens() {
      for (const authSession of authSessions) authSession.accessTokens = [];
    },
  };
}
