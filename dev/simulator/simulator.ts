import { createSeededRandom } from '@dev/demo/seededRandom';
import type { FakeConnectivity } from '@dev/fakes/deviceFakes';
import type { FakeMat } from '@dev/fakes/mat/fakeMat';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { formatAthleteName } from '@/domain/rosters/athleteName';

import { readRunningSet, type RunningSet, type StorageServices } from './readRunningSet';
import { createScriptPlayer, type ScriptPlayer } from './scriptPlayer';
import { buildJumpScript, buildSetScript, type ScriptStep } from './scripts';

type SimulatorServices = StorageServices & { mat: FakeMat; connectivity: FakeConnectivity };

export type Simulator = Pick<SimulatorServices, 'mat' | 'connectivity'> & {
  player: ScriptPlayer;
  /** What the latest `playSet` or `playJump` played, or why it played nothing. */
  messageStore: StoreApi<string>;
  /** Plays the remaining jumps of the set on screen. */
  playSet: () => void;
  playJump: () => void;
};

export function createSimulator(services: SimulatorServices): Simulator {
  const { mat, connectivity, clock } = services;
  const player = createScriptPlayer(mat);
  const messageStore = createStore(
    () => 'Plays jumps for the athlete and protocol that Live Session shows.',
  );
  const random = createSeededRandom(clock.now());
  let lastPlayedSetId: string | undefined;

  function playForRunningSet(buildScript: (set: RunningSet) => ScriptStep[]): void {
    const set = readRunningSet(services);
    if (!set) return messageStore.setState('No session is open. Start one in the app first.');
    if (mat.store.getState().connectedMatId === null)
      return messageStore.setState('No mat is connected.');
    if (set.isComplete) return messageStore.setState('This set is complete. Tap Next in the app.');
    if (set.isPaused) return messageStore.setState('The session is paused. Tap Resume in the app.');

    messageStore.setState(`${formatAthleteName(set.athlete)} · ${set.protocol.name}`);
    player.play(buildScript(set));
    lastPlayedSetId = set.id;
  }

  function buildRemainingSetScript({
    protocol,
    ability,
    storedJumpCount,
  }: RunningSet): ScriptStep[] {
    const jumpCount = protocol.jumpCount && Math.max(1, protocol.jumpCount - storedJumpCount);
    return buildSetScript({ protocol: { ...protocol, jumpCount }, ability, random });
  }

  function buildNextJumpScript({ id, protocol, ability }: RunningSet): ScriptStep[] {
    const isOnMat = id === lastPlayedSetId && player.store.getState().isOnMat;
    return buildJumpScript({ protocol, ability, random }, isOnMat);
  }

  return {
    mat,
    connectivity,
    player,
    messageStore,
    playSet: () => playForRunningSet(buildRemainingSetScript),
    playJump: () => playForRunningSet(buildNextJumpScript),
  };
}
