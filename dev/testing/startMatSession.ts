import { buildAthlete, buildRoster } from '@dev/builders/recordBuilders';
import { seedDatabase } from '@dev/builders/seedRecords';
import { createFakeAppState } from '@dev/fakes/fakeAppState';

import { openCachedUser } from '@/application/auth/persistedAuth';
import { createMatConnection } from '@/application/mat/matConnection';
import { createLiveSession, type LiveSession } from '@/application/session/liveSession';
import { startSession } from '@/application/session/startSession';
import { openLocalDatabase } from '@/data/local/localDatabase';
import type { Protocol } from '@/domain/protocols/protocol';
import type { Jump } from '@/domain/records/records';
import type { AppServices } from '@/platform/AppServices';

const USER = { id: 'coach', email: 'coach@example.com' };
const ROSTER = buildRoster();

// The simulator derives an athlete's ability from the id, so the ids are fixed.
export const MAYA = buildAthlete({
  id: '11111111-0000-4000-8000-000000000001',
  rosterId: ROSTER.id,
});
export const ELENA = buildAthlete({
  id: '22222222-0000-4000-8000-000000000002',
  rosterId: ROSTER.id,
  firstName: 'Elena',
  lastName: 'Petrov',
});

type MatSession = {
  liveSession: LiveSession;
  /** The kinds of all notices so far. */
  noticeKinds: string[];
  /** The stored jumps of the set on screen. */
  listJumps: () => Jump[];
};

/** Connects `matId` and starts a session of two athletes, without rendering the app. */
export async function startMatSession(
  services: AppServices,
  matId: string,
  protocol: Protocol,
): Promise<MatSession> {
  openCachedUser(services.storage).set(USER);
  const database = openLocalDatabase({ ...services, accountId: USER.id });
  seedDatabase(database, { rosters: [ROSTER], athletes: [MAYA, ELENA] });
  if (!protocol.isDefault) database.protocols.create(protocol, protocol.id);

  const appState = createFakeAppState();
  const mat = createMatConnection({ ...services, appState });
  await mat.requestPermission();
  await mat.connect({ id: matId, name: null });

  const liveSession = createLiveSession({ services, database, mat, appState });
  const noticeKinds: string[] = [];
  liveSession.store.subscribe(({ notice }, previousState) => {
    if (notice && notice !== previousState.notice) noticeKinds.push(notice.kind);
  });
  startSession(liveSession, {
    rosterId: ROSTER.id,
    athleteIds: [MAYA.id, ELENA.id],
    protocol,
    targets: [],
  });

  return {
    liveSession,
    noticeKinds,
    listJumps() {
      const { currentSet } = liveSession.store.getState();
      return currentSet ? database.jumps.listBy('setId', currentSet.id) : [];
    },
  };
}
