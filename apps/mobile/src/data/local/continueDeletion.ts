import type { AccountFiles } from './accountFiles';
import type { TypedRecord } from './changes';
import type { LocalWriter } from './localWriter';
import { getParentId, listChildRelations } from './relations';
import { buildTombstone } from './versions';

type DeletionContext = Pick<AccountFiles, 'records' | 'outbox'> & {
  writer: LocalWriter;
  generateId: () => string;
};

/**
 * If `parent` is deleted, tombstones the children that `Table.delete` left over, and yields after
 * each. It acts as of the time of the deletion, so a child that was written later is not deleted.
 */
export function* continueDeletion(
  parent: TypedRecord,
  { records, outbox, writer, generateId }: DeletionContext,
): Generator<void, void> {
  const { id: parentId, deletedAt } = parent.record;
  if (deletedAt === null) return;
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
