import type { Protocol } from '@/domain/protocols/protocol';
import type { Session } from '@/domain/records/records';

import { groupByKey } from './groupByKey';

/** A session with the protocols under which it has jumps. */
export type SessionEntry = { session: Session; rosterName: string; protocols: Protocol[] };

/** A null id matches every session. */
type SessionFilter = { rosterId: string | null; protocolId: string | null };

export type ProtocolUsage = { protocol: Protocol; sessionCount: number };

export function filterSessionEntries(
  entries: readonly SessionEntry[],
  { rosterId, protocolId }: SessionFilter,
): SessionEntry[] {
  return entries.filter(
    ({ session, protocols }) =>
      (rosterId === null || session.rosterId === rosterId) &&
      (protocolId === null || protocols.some(protocol => protocol.id === protocolId)),
  );
}

/** The latest snapshot of each protocol in `entries` (newest first), the most used first. */
export function listProtocolUsages(entries: readonly SessionEntry[]): ProtocolUsage[] {
  const protocols = entries.flatMap(entry => entry.protocols);
  return groupByKey(protocols, protocol => protocol.id)
    .map(snapshots => ({ protocol: snapshots[0], sessionCount: snapshots.length }))
    .sort((left, right) => right.sessionCount - left.sessionCount);
}
