import type { Protocol } from './protocol';

/** Copies the fields that a set keeps. The sync fields of a custom protocol are omitted. */
export function createProtocolSnapshot(protocol: Protocol): Protocol {
  return {
    id: protocol.id,
    isDefault: protocol.isDefault,
    name: protocol.name,
    jumpType: protocol.jumpType,
    boxHeightCm: protocol.boxHeightCm,
    hurdleHeightCm: protocol.hurdleHeightCm,
    mode: protocol.mode,
    jumpCount: protocol.jumpCount,
    durationSec: protocol.durationSec,
    restSec: protocol.restSec,
    metrics: [...protocol.metrics],
    excludeFirst: protocol.excludeFirst,
    bestN: protocol.bestN,
    showDropOff: protocol.showDropOff,
  };
}
