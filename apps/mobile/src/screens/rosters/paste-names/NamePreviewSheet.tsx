import {
  Banner,
  Button,
  IconButton,
  ListGroupItem,
  ListSheet,
  SegmentedControl,
} from '@airmark/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AthleteIdentity } from '@/domain/rosters/athleteName';
import { correctDraftLine, type ImportDraft } from '@/domain/rosters/importDraft';
import {
  buildImportPreview,
  listIncludedAthletes,
  type PreviewRow,
} from '@/domain/rosters/importPreview';
import { parseAthleteList } from '@/domain/rosters/parseAthleteList';
import type { NameOrder } from '@/domain/rosters/splitName';

import { CorrectLineDialog } from './CorrectLineDialog';
import { PreviewListRow } from './PreviewListRow';
import { PreviewNotices } from './PreviewNotices';

const NAME_ORDERS: NameOrder[] = ['firstLast', 'lastFirst'];

type NamePreviewSheetProps = {
  draft: ImportDraft;
  rosterAthletes: readonly AthleteIdentity[];
  onChangeDraft: (draft: ImportDraft) => void;
  onEditText: () => void;
  onAdd: (athletes: AthleteIdentity[]) => void;
  onClose: () => void;
};

export function NamePreviewSheet({
  draft,
  rosterAthletes,
  onChangeDraft,
  onEditText,
  onAdd,
  onClose,
}: NamePreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const [selectedRow, setSelectedRow] = useState<PreviewRow | null>(null);
  const list = useMemo(
    () => parseAthleteList(draft.text, draft.nameOrder),
    [draft.text, draft.nameOrder],
  );
  const rows = useMemo(
    () => buildImportPreview(list, rosterAthletes, draft.corrections),
    [list, rosterAthletes, draft.corrections],
  );
  const athletes = listIncludedAthletes(rows);
  const unreadableCount = rows.filter(row => row.kind === 'unreadable').length;

  return (
    <ListSheet<PreviewRow>
      title={t('rosters.preview.title')}
      subtitle={t('rosters.preview.subtitle', { count: rows.length })}
      action={
        <IconButton icon={Pencil} label={t('rosters.preview.editText')} onPress={onEditText} />
      }
      hasUnsavedChanges
      onClose={onClose}
      list={{
        data: rows,
        keyExtractor: row => String(row.lineNumber),
        ListHeaderComponent: (
          <PreviewNotices unreadableCount={unreadableCount} ignoredColumns={list.ignoredColumns} />
        ),
        ListEmptyComponent: <Banner message={t('rosters.paste.errors.noNames')} />,
        renderItem: ({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
            <PreviewListRow row={item} onPress={() => setSelectedRow(item)} />
          </ListGroupItem>
        ),
      }}
      footer={
        <Button
          label={t('rosters.preview.add', { count: athletes.length })}
          isDisabled={athletes.length === 0}
          onPress={() => onAdd(athletes)}
        />
      }
    >
      <SegmentedControl
        label={t('rosters.preview.nameOrder.label')}
        options={NAME_ORDERS.map(value => ({
          value,
          label: t(`rosters.preview.nameOrder.${value}`),
        }))}
        value={draft.nameOrder}
        onChange={nameOrder => onChangeDraft({ ...draft, nameOrder })}
      />
      {selectedRow && (
        <CorrectLineDialog
          row={selectedRow}
          onCorrect={correction => {
            onChangeDraft(correctDraftLine(draft, selectedRow.lineNumber, correction));
            setSelectedRow(null);
          }}
          onCancel={() => setSelectedRow(null)}
        />
      )}
    </ListSheet>
  );
}
