import type { LocalDatabase } from '@/data/local/localDatabase';
import type { Protocol } from '@/domain/protocols/protocol';
import type { ProtocolFields } from '@/domain/protocols/protocolFormSchema';

/**
 * Updates the custom protocol `protocolId`, or creates one if the id is null. If another phone
 * deleted that protocol during the edit, the edit is saved as a new protocol.
 */
export function saveProtocol(
  database: LocalDatabase,
  protocolId: string | null,
  fields: ProtocolFields,
): Protocol {
  return protocolId !== null && database.protocols.get(protocolId) !== undefined
    ? database.protocols.update(protocolId, fields)
    : database.protocols.create(fields);
}
