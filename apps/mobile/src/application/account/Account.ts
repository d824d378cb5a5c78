import type { SyncController } from '@/application/sync/startSync';
import type { LocalDatabase } from '@/data/local/localDatabase';

export type Account = { database: LocalDatabase; sync: SyncController };
