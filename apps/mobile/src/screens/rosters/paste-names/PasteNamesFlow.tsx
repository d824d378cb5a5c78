import { showToast } from '@airmark/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { importAthletes } from '@/application/rosters/importAthletes';
import { DiscardChangesDialog } from '@/components/forms/DiscardChangesDialog';
import type { AthleteIdentity } from '@/domain/rosters/athleteName';
import { EMPTY_IMPORT_DRAFT, replaceDraftText } from '@/domain/rosters/importDraft';
import { useAccount } from '@/hooks/useAccount';
import { useSaveOnce } from '@/hooks/useSave';

import { NameEntrySheet } from './NameEntrySheet';
import { NamePreviewSheet } from './NamePreviewSheet';

type PasteNamesFlowProps = {
  rosterId: string;
  rosterAthletes: readonly AthleteIdentity[];
  onClose: () => void;
};

export function PasteNamesFlow({
  rosterId,
  rosterAthletes,
  onClose,
}: PasteNamesFlowProps): ReactElement {
  const { t } = useTranslation();
  const { database } = useAccount();
  const saveOnce = useSaveOnce();
  const [draft, setDraft] = useState(EMPTY_IMPORT_DRAFT);
  const [step, setStep] = useState<'entry' | 'preview'>('entry');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = draft.text.trim() === '' ? onClose : () => setIsConfirmingDiscard(true);

  function addAthletes(athletes: AthleteIdentity[]): void {
    if (!saveOnce(() => importAthletes(database, rosterId, athletes))) return;
    onClose();
    showToast({
      id: 'athletesAdded',
      tone: 'success',
      message: t('rosters.paste.added', { count: athletes.length }),
    });
  }

  return (
    <>
      {step === 'entry' ? (
        <NameEntrySheet
          text={draft.text}
          onChangeText={text => setDraft(replaceDraftText(draft, text))}
          onContinue={() => setStep('preview')}
          onClose={requestClose}
        />
      ) : (
        <NamePreviewSheet
          draft={draft}
          rosterAthletes={rosterAthletes}
          onChangeDraft={setDraft}
          onEditText={() => setStep('entry')}
          onAdd={addAthletes}
          onClose={requestClose}
        />
      )}
      {isConfirmingDiscard && (
        <DiscardChangesDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
