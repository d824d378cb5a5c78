import { Asset } from 'expo-asset';

import { ignoreRejection } from '@/platform/ignoreRejection';
import targetMet from '@/platform/sound/files/target_met.wav';
import targetMissed from '@/platform/sound/files/target_missed.wav';
import type { SoundName } from '@/platform/sound/SoundPlayer';

const SOUND_ASSETS = { targetMet, targetMissed };

export function playAudioAsset(name: SoundName): void {
  ignoreRejection(new Audio(Asset.fromModule(SOUND_ASSETS[name]).uri).play());
}
