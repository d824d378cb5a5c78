import { buildSquad } from '@dev/builders/buildSquad';
import { parseMatEvents } from '@dev/builders/parseMatEvents';
import { seedDatabase } from '@dev/builders/seedRecords';
import { createFakeAppState } from '@dev/fakes/fakeAppState';
import { createFakeServices, type FakeServices } from '@dev/fakes/fakeServices';
import { pairGymMat } from '@dev/fakes/mat/pairGymMat';

import { readRecordedSet } from '@/application/history/recordedSets';
import { createMatConnection } from '@/application/mat/matConnection';
import { openLocalDatabase } from '@/data/local/localDatabase';
import { COUNTERMOVEMENT } from '@/domain/protocols/defaultProtocols';
import type { Athlete } from '@/domain/records/records';
import type { TargetRule } from '@/domain/targets/targets';

import { createLiveSession } from '../liveSession';
import { startSession } from '../startSession';

const SQUAD = buildSquad();

export const [ROSTER] = SQUAD.rosters;
export const [MAYA, ELENA, TESS] = SQUAD.athletes as [Athlete, Athlete, Athlete];
export const THREE_JUMPS = 'T0 L500 T8000 L8510 T16000 L16520';

export async function launchApp(services: FakeServices) {
  const appState = createFakeAppState();
  const database = openLocalDatabase({ ...services, accountId: 'coach' });
  const mat = createMatConnection({ ...services, appState });
  await jest.advanceTimersByTimeAsync(0);
  const liveSession = createLiveSession({ services, database, mat, appState });
  const listSets = () =>
    database.sessions
      .listAll()
      .flatMap(session => database.sets.listBy('sessionId', session.id))
      .map(set => readRecordedSet(database, set));

  return {
    ...liveSession,
    services,
    appState,
    listSets,
    listJumps: () => listSets().flatMap(set => set.jumps),
    getState: liveSession.store.getState,
    sendEvents: (text: string) => services.mat.emitEvents(parseMatEvents(text)),
    killApp() {
      liveSession.stop();
      mat.stop();
    },
  };
}

export async function startTestSession(protocol = COUNTERMOVEMENT, targets: TargetRule[] = []) {
  jest.useFakeTimers();
  const services = createFakeServices();
  pairGymMat(services.storage);
  const session = await launchApp(services);
  seedDatabase(session.database, SQUAD);
  startSession(session, {
    rosterId: ROSTER.id,
    athleteIds: [MAYA.id, ELENA.id, TESS.id],
    protocol,
    targets,
  });
  return session;
}
