import type { AxiosAdapter } from 'axios';
import type { paths } from '@/data/remote/api.generated';
import type { Schemas } from '@/data/remote/Schemas';
import { createAccountRegistry, type Account } from './accountRegistry';
import {
  createAxiosAdapter,
  type Failure,
  type ReceivedRequest,
  type ServerConditions,
} from './axiosAdapter';
import type { ValidateChange } from './recordLog';
import { createRoutes } from './routes';

/** A stand-in for the Go server with the same routes. It does not check field limits. */
export type MemoryServer = {
  /** Pass it as axios's `adapter` option. */
  adapter: AxiosAdapter;
  /** Creates an account with one auth session. */
  addAccount: (account: Schemas['SignUpRequest'] & { id?: string }) => Schemas['AuthResponse'];
  /** Deletes the account, as another phone would. */
  deleteAccount: (email: string) => void;
  /** Removes every trace of the account, as restoring a backup from before its sign-up would. */
  dropAccount: (email: string) => void;
  hasAccount: (email: string) => boolean;
  /** Stores changes as if another phone had pushed them. */
  pushChanges: (email: string, changes: Schemas['Change'][]) => void;
  /** The account's stored records, including tombstones. */
  listChanges: (email: string) => Schemas['Change'][];
  /** The code that the last reset email holds. */
  getResetCode: (email: string) => string | undefined;
  /** Every request sent so far, including those that failed. */
  listRequests: () => ReceivedRequest[];
  /** Delays each response. A delay beyond the request's timeout fails it after it is handled. */
  setDelayMs: (delayMs: number) => void;
  /** Fails the requests to `path` (default: all) until it is called with null. */
  setFailure: (failure: Failure | null, path?: keyof paths) => void;
  /** Rejects each pushed record for which `validateChange` returns an error. */
  rejectRecords: (validateChange: ValidateChange) => void;
  /** Makes the next authenticated request need a refresh. */
  expireAccessTokens: () => void;
  /** Makes every issued access and refresh token get a 401. */
  endAuthSessions: () => void;
};

export function createMemoryServer(): MemoryServer {
  const registry = createAccountRegistry();
  const requests: ReceivedRequest[] = [];
  const conditions: ServerConditions = { delayMs: 0, failure: null, failingPath: undefined };
  let validateChange: ValidateChange | undefined;
  const routes = createRoutes(registry, change => validateChange?.(change));

  function getAccount(email: string): Account {
    const account = registry.findAccount(email);
    if (account === undefined) throw new Error(`No account has email ${email}`);
    return account;
  }

  return {
    adapter: createAxiosAdapter({
      routes,
      conditions,
      onRequest: request => requests.push(request),
    }),
    addAccount: ({ id, ...credentials }) =>
      registry.startAuthSession(registry.createAccount({ ...credentials, previousAccountId: id })),
    deleteAccount: email => registry.deleteAccount(getAccount(email)),
    dropAccount: email => registry.dropAccount(getAccount(email)),
    hasAccount: email => registry.findAccount(email) !== undefined,
    pushChanges(email, changes) {
      getAccount(email).recordLog.syncRecords({ cursor: null, changes });
    },
    listChanges: email => getAccount(email).recordLog.listChanges(),
    getResetCode: email => getAccount(email).resetCode,
    listRequests: () => [...requests],
    setDelayMs(delayMs) {
      conditions.delayMs = delayMs;
    },
    setFailure(failure, path) {
      conditions.failure = failure;
      conditions.failingPath = path;
    },
    rejectRecords(nextValidateChange) {
      validateChange = nextValidateChange;
    },
    expireAccessTokens: registry.expireAccessTokens,
    endAuthSessions: () => registry.endAuthSessions(() => true),
  };
}
