import { useMemo, useState } from 'react';

import { listRosters } from '@/application/rosters/rosterQueries';
import {
  filterSessionEntries,
  listProtocolUsages,
  type ProtocolUsage,
  type SessionEntry,
} from '@/domain/history/sessionEntry';
import type { Protocol } from '@/domain/protocols/protocol';
import type { Roster } from '@/domain/records/records';
import { useLocalQuery } from '@/hooks/useLocalQuery';

export type HistoryFilter = {
  roster: Roster | undefined;
  protocol: Protocol | undefined;
  protocolUsages: ProtocolUsage[];
  matches: SessionEntry[];
  setRosterId: (rosterId: string | null) => void;
  setProtocolId: (protocolId: string | null) => void;
  clearFilter: () => void;
};

/** A selected roster that is deleted, or a protocol that leaves the history, stops filtering. */
export function useHistoryFilter(entries: readonly SessionEntry[]): HistoryFilter {
  const [rosterId, setRosterId] = useState<string | null>(null);
  const [protocolId, setProtocolId] = useState<string | null>(null);
  const protocolUsages = useMemo(() => listProtocolUsages(entries), [entries]);
  const roster = useLocalQuery(listRosters).find(({ id }) => id === rosterId);
  const protocol = protocolUsages.find(usage => usage.protocol.id === protocolId)?.protocol;
  const matches = filterSessionEntries(entries, {
    rosterId: roster?.id ?? null,
    protocolId: protocol?.id ?? null,
  });

  function clearFilter(): void {
    setRosterId(null);
    setProtocolId(null);
  }

  return { roster, protocol, protocolUsages, matches, setRosterId, setProtocolId, clearFilter };
}
