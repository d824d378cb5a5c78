import { COUNTERMOVEMENT, SQUAT_JUMP } from './defaultProtocols';
import type { Protocol } from './protocol';

/**
 * The movement that a protocol asks for, which selects its drawings and instruction. Each default
 * has its own kind. `standing` is a custom set of rested jumps, whose technique is unknown.
 */
export type ProtocolKind =
  | 'countermovement'
  | 'squat'
  | 'depth'
  | 'hurdle'
  | 'repeated'
  | 'continuous'
  | 'single'
  | 'standing';

export function getProtocolKind(protocol: Protocol): ProtocolKind {
  if (protocol.jumpType !== 'standard') return protocol.jumpType;
  if (protocol.id === COUNTERMOVEMENT.id) return 'countermovement';
  if (protocol.id === SQUAT_JUMP.id) return 'squat';
  if (protocol.jumpCount === 1) return 'single';
  if (protocol.restSec > 0) return 'standing';
  return protocol.mode === 'duration' ? 'continuous' : 'repeated';
}
