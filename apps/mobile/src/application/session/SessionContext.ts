import type { MatConnection } from '@/application/mat/matConnection';
import type { LocalDatabase } from '@/data/local/localDatabase';
import type { AppServices } from '@/platform/AppServices';
import type { LiveSessionStore } from '@/stores/liveSessionStore';

/** The first parameter of every session operation. An operation throws if its write fails. */
export type SessionContext = {
  services: Pick<AppServices, 'matClient' | 'clock' | 'generateId' | 'haptics' | 'soundPlayer'>;
  database: LocalDatabase;
  mat: Pick<MatConnection, 'store'>;
  store: LiveSessionStore;
};
