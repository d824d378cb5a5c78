export type SoundName = 'targetMet' | 'targetMissed';

export type SoundPlayer = { playSound: (name: SoundName) => void };
