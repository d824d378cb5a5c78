import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createNativeSoundPlayer } from '../nativeSoundPlayer';
import type { SoundName } from '../SoundPlayer';

let mockPlayerCalls: string[];

jest.mock('../files/target_met.wav', () => 'met');
jest.mock('../files/target_missed.wav', () => 'missed');
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn((asset: string) => ({
    seekTo: (positionSec: number) => mockPlayerCalls.push(`seek ${asset} to ${positionSec}`),
    play: () => mockPlayerCalls.push(`play ${asset}`),
  })),
}));
jest.useFakeTimers();

async function playSounds(names: SoundName[]) {
  const soundPlayer = createNativeSoundPlayer();
  for (const name of names) {
    soundPlayer.playSound(name);
    await jest.runAllTimersAsync();
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPlayerCalls = [];
});

it('plays each sound from its start', async () => {
  await playSounds(['targetMet', 'targetMissed']);

  expect(mockPlayerCalls).toEqual(['seek met to 0', 'play met', 'seek missed to 0', 'play missed']);
});

it('plays in silent mode and mixes with other audio', async () => {
  await playSounds(['targetMet']);

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

it('leaves the audio mode unchanged until the first sound', async () => {
  await playSounds([]);

  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

it('reuses one player per sound', async () => {
  await playSounds(['targetMet', 'targetMet', 'targetMissed']);

  expect(createAudioPlayer).toHaveBeenCalledTimes(2);
});

it('plays the next sound after a failed load', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Audio session is busy'));

  await playSounds(['targetMet', 'targetMissed']);

  expect(mockPlayerCalls).toEqual(['seek missed to 0', 'play missed']);
});
