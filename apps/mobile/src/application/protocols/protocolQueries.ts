import type { LocalDatabase } from '@/data/local/localDatabase';
import { DEFAULT_PROTOCOLS } from '@/domain/protocols/defaultProtocols';
import type { Protocol } from '@/domain/protocols/protocol';
import { compareText } from '@/domain/text/compareText';

/** Sorted by name. */
export function listCustomProtocols(database: LocalDatabase): Protocol[] {
  return database.protocols.listAll().sort((left, right) => compareText(left.name, right.name));
}

/** The defaults in their fixed order, then the custom protocols. */
export function listProtocols(database: LocalDatabase): Protocol[] {
  return [...DEFAULT_PROTOCOLS, ...listCustomProtocols(database)];
}

export function getProtocol(database: LocalDatabase, protocolId: string): Protocol | undefined {
  return (
    DEFAULT_PROTOCOLS.find(({ id }) => id === protocolId) ?? database.protocols.get(protocolId)
  );
}
