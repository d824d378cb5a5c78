import type { AccountFiles } from './accountFiles';
import type { TypedRecord } from './changes';
import type { LocalWriter } from './localWriter';
import { getParentId, listChildRelations } from './relations';
import { buildTombstone, isNewerVersion } from './versions';

type DeletionContext = Pick<AccountFiles, 'records' | 'outbox'> & {
  writer: LocalWriter;
  generateId: () => string;
};

/**
 * If `parent` is deleted, tombstones its children and yields after each. The tombstones carry the
 * time of the parent's deletion, so they lose to any later write on another phone.
 */
export function* tombstoneChildren(
  parent: TypedRecord,
  { records, outbox, writer, generateId }: DeletionContext,
): Generator<void, void> {
  const { id: parentId, deletedAt } = parent.record;
  if (deletedAt === null) return;
  // A pull may have brought a later edit of the parent, which cancels its deletion.
  const storedParent = records.get(parent.type, parentId);
  if (storedParent && isNewerVersion(storedParent, parent.record)) return;

  for (const relation of listChildRelations(parent.type)) {
    const type = relation.childType;
    for (const { id } of records.listChildren(relation, parentId)) {
      writer.finishRollback();
      // A local write can change the child while this generator is suspended.
      const record = records.get(type, id);
      if (record?.deletedAt !== null || getParentId(record, relation) !== parentId) continue;
      if (Date.parse(record.updatedAt) > Date.parse(deletedAt)) continue;
      const tombstones = [buildTombstone({ type, record }, deletedAt, generateId())];
      outbox.put(tombstones);
      records.merge(tombstones);
      yield;
    }
  }
}
