import type { User } from '@/application/auth/persistedAuth';
import type { MatConnection } from '@/application/mat/matConnection';
import type { LiveSession } from '@/application/session/liveSession';
import type { SyncController } from '@/application/sync/startSync';
import type { LocalDatabase } from '@/data/local/localDatabase';
import type { AccountApi } from '@/data/remote/accountApi';

/** Everything that exists only while a user is signed in. */
export type Account = {
  user: User;
  api: AccountApi;
  database: LocalDatabase;
  sync: SyncController;
  mat: MatConnection;
  liveSession: LiveSession;
  /** Stops all activity. A response that arrives later changes nothing. */
  close: () => void;
};
