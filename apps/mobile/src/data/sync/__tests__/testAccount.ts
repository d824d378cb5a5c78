import { createRecordLog, type ValidateChange } from '@dev/fakes/server/recordLog';
import {
  createSetWithParents,
  createTestPhone,
  type TestPhone,
} from '@/data/local/__tests__/testPhone';
import { ApiError } from '@/data/remote/ApiError';
import { runSync, type PostSync } from '../runSync';

export const NETWORK_ERROR = new ApiError('Network Error', { kind: 'network' });
export const SERVER_ERROR = new ApiError('unavailable', {
  kind: 'http',
  status: 503,
  code: 'unavailable',
});
export const UNAUTHORIZED_ERROR = new ApiError('unauthorized', {
  kind: 'http',
  status: 401,
  code: 'unauthorized',
});
const CURSOR_ERROR = new ApiError('cursor_invalid', {
  kind: 'http',
  status: 409,
  code: 'cursor_invalid',
});

/** One account's records on the in-memory server, behind a `postSync` that a test can override. */
export function createTestAccount() {
  const recordLog = createRecordLog();
  const validateChange: jest.MockedFunction<ValidateChange> = jest.fn();
  const handleSync: PostSync = request =>
    recordLog.isValidCursor(request.cursor)
      ? Promise.resolve(recordLog.syncRecords(request, validateChange))
      : Promise.reject(CURSOR_ERROR);
  const postSync = jest.fn(handleSync);

  async function syncPhones(...phones: TestPhone[]) {
    for (const { database } of phones) await runSync({ syncStore: database.syncStore, postSync });
  }

  const listPushSizes = () => postSync.mock.calls.map(([request]) => request.changes.length);
  return { recordLog, validateChange, handleSync, postSync, syncPhones, listPushSizes };
}

/** Two phones of one account that both hold a synced set without jumps. */
export async function createSyncedPhones() {
  const account = createTestAccount();
  const phone = createTestPhone();
  const otherPhone = createTestPhone();
  const records = createSetWithParents(phone.database);
  await account.syncPhones(phone, otherPhone);
  account.postSync.mockClear();
  return { ...account, ...records, phone, otherPhone };
}
