import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import { ignoreRejection } from '@/platform/ignoreRejection';

import targetMetAsset from './files/target_met.wav';
import targetMissedAsset from './files/target_missed.wav';
import type { SoundName, SoundPlayer } from './SoundPlayer';

type AudioPlayers = Record<SoundName, AudioPlayer>;

// iOS would otherwise deactivate its audio session after each sound, which delays the next.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

async function loadPlayers(): Promise<AudioPlayers> {
  // A coach's phone is often muted, and often plays the gym's music.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  return {
    targetMet: createAudioPlayer(targetMetAsset, PLAYER_OPTIONS),
    targetMissed: createAudioPlayer(targetMissedAsset, PLAYER_OPTIONS),
  };
}

/** Loads on the first sound: on Android, setting the audio mode also changes the audio route. */
export function createNativeSoundPlayer(): SoundPlayer {
  let playersPromise: Promise<AudioPlayers> | undefined;

  async function playFromStart(name: SoundName): Promise<void> {
    playersPromise ??= loadPlayers().catch((error: unknown) => {
      playersPromise = undefined;
      throw error;
    });
    const player = (await playersPromise)[name];
    // A player that has finished stays at its end.
    await player.seekTo(0);
    player.play();
  }

  return { playSound: name => ignoreRejection(playFromStart(name)) };
}
