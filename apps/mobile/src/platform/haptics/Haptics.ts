export type HapticKind = 'impact' | 'success' | 'warning' | 'error';

export type Haptics = { playHaptic: (kind: HapticKind) => void };
