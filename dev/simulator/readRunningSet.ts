import type { Ability } from '@dev/demo/jumpModel';

import { openCachedUser } from '@/application/auth/persistedAuth';
import { readVisibleSets } from '@/application/history/recordedSets';
import { getProtocol } from '@/application/protocols/protocolQueries';
import { openSavedPosition } from '@/application/session/savedPosition';
import { openLocalDatabase } from '@/data/local/localDatabase';
import type { Protocol } from '@/domain/protocols/protocol';
import type { Athlete } from '@/domain/records/records';
import type { AppServices } from '@/platform/AppServices';

import { estimateAbility } from './estimateAbility';

export type RunningSet = {
  id: string;
  athlete: Athlete;
  ability: Ability;
  protocol: Protocol;
  storedJumpCount: number;
  isComplete: boolean;
  isPaused: boolean;
};

export type StorageServices = Pick<AppServices, 'storage' | 'clock' | 'generateId'>;

/** Reads the set on screen from storage, because the simulator runs outside `App`. */
export function readRunningSet(services: StorageServices): RunningSet | undefined {
  const user = openCachedUser(services.storage).get();
  if (!user) return undefined;
  const database = openLocalDatabase({ ...services, accountId: user.id });
  const position = openSavedPosition(database).get();
  if (!position) return undefined;

  const session = database.sessions.get(position.sessionId);
  const athlete = database.athletes.get(position.athleteId);
  const set = database.sets.get(position.setId);
  const protocol = set?.protocolSnapshot ?? getProtocol(database, position.protocolId);
  if (!session || session.state === 'ended' || !athlete || !protocol) return undefined;

  const latestSet = readVisibleSets(database, database.sets.listBy('athleteId', athlete.id)).at(-1);
  return {
    id: position.setId,
    athlete,
    ability: estimateAbility(athlete.id, latestSet),
    protocol,
    storedJumpCount: database.jumps.listBy('setId', position.setId).length,
    isComplete: set?.state === 'complete',
    isPaused: session.state === 'paused',
  };
}
