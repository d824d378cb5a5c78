import { Asset } from 'expo-asset';

import { ignoreRejection } from '@/platform/ignoreRejection';
import targetMet from '@/platform/sound/files/target_met.wav';
import targetMissed from '@/platform/sound/files/target_missed.wav';
import type { SoundName } from '@/platform/sound/SoundPlayer';

// Loaded once, like the players on a phone.
const PLAYERS = {
  targetMet: new Audio(Asset.fromModule(targetMet).uri),
  targetMissed: new Audio(Asset.fromModule(targetMissed).uri),
};

export function playAudioAsset(name: SoundName): void {
  const player = PLAYERS[name];
  player.currentTime = 0;
  ignoreRejection(player.play());
}
