import type { Protocol } from './protocol';

type ProtocolTemplate = Omit<Protocol, 'id' | 'name'>;

const STANDING_JUMPS: ProtocolTemplate = {
  isDefault: true,
  jumpType: 'standard',
  boxHeightCm: null,
  hurdleHeightCm: null,
  mode: 'count',
  jumpCount: 3,
  durationSec: null,
  restSec: 10,
  metrics: ['height', 'air'],
  excludeFirst: false,
  bestN: null,
  showDropOff: true,
};

const REBOUND_JUMPS: ProtocolTemplate = {
  ...STANDING_JUMPS,
  restSec: 0,
  metrics: ['rsi', 'height', 'ground', 'air'],
};

// Stored sets refer to these ids, so they must never change.
export const COUNTERMOVEMENT: Protocol = {
  ...STANDING_JUMPS,
  id: 'a1000000-0000-4000-8000-000000000001',
  name: 'Countermovement ×3',
};

export const SQUAT_JUMP: Protocol = {
  ...STANDING_JUMPS,
  id: 'a1000000-0000-4000-8000-000000000002',
  name: 'Squat jump ×3',
};

export const DEPTH_JUMP: Protocol = {
  ...REBOUND_JUMPS,
  id: 'a1000000-0000-4000-8000-000000000003',
  name: 'Depth jump 30 cm ×3',
  jumpType: 'depth',
  boxHeightCm: 30,
  restSec: 15,
};

export const HURDLE_HOP: Protocol = {
  ...REBOUND_JUMPS,
  id: 'a1000000-0000-4000-8000-000000000004',
  name: 'Hurdle hop ×5',
  jumpType: 'hurdle',
  hurdleHeightCm: 30,
  jumpCount: 5,
  metrics: ['rsi', 'ground', 'height', 'air'],
};

export const REPEATED_JUMPS: Protocol = {
  ...REBOUND_JUMPS,
  id: 'a1000000-0000-4000-8000-000000000005',
  name: 'Repeated jumps ×10',
  jumpCount: 10,
  excludeFirst: true,
  bestN: 5,
};

export const CONTINUOUS_JUMPS: Protocol = {
  ...REBOUND_JUMPS,
  id: 'a1000000-0000-4000-8000-000000000006',
  name: 'Continuous 15 s',
  mode: 'duration',
  jumpCount: null,
  durationSec: 15,
  excludeFirst: true,
};

export const SINGLE_MAX_JUMP: Protocol = {
  ...STANDING_JUMPS,
  id: 'a1000000-0000-4000-8000-000000000007',
  name: 'Single max jump',
  jumpCount: 1,
  showDropOff: false,
};

export const DEFAULT_PROTOCOLS: readonly Protocol[] = [
  COUNTERMOVEMENT,
  SQUAT_JUMP,
  DEPTH_JUMP,
  HURDLE_HOP,
  REPEATED_JUMPS,
  CONTINUOUS_JUMPS,
  SINGLE_MAX_JUMP,
];
