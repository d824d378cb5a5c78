import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProtocolPickerSheet } from '@/components/protocols/ProtocolPickerSheet';
import { getPrimaryMetric, type Protocol } from '@/domain/protocols/protocol';
import type { Athlete } from '@/domain/records/records';
import {
  TargetFormSheet,
  type TargetEditorProps,
} from '@/features/live-session/targets/TargetFormSheet';
import { TargetsSheet } from '@/features/live-session/targets/TargetsSheet';

import type { SetupDraft } from '../useSetupDraft';
import { MoveAthleteSheet } from './MoveAthleteSheet';

export type SetupSheet =
  | { name: 'protocol' }
  | { name: 'targets' }
  | { name: 'move'; athlete: Athlete }
  | { name: 'personalTarget'; athlete: Athlete };

type SetupSheetsProps = {
  sheet: SetupSheet;
  draft: SetupDraft;
  protocol: Protocol;
  onSelectProtocol: (protocol: Protocol) => void;
  onClose: () => void;
};

export function SetupSheets({
  sheet,
  draft,
  protocol,
  onSelectProtocol,
  onClose,
}: SetupSheetsProps): ReactElement {
  const { t } = useTranslation();
  const metric = getPrimaryMetric(protocol);
  const editorProps: TargetEditorProps = {
    targets: draft.choices.targets,
    athletes: draft.athletes,
    onChange: targets => draft.updateChoices({ targets }),
    onClose,
  };

  switch (sheet.name) {
    case 'protocol':
      return (
        <ProtocolPickerSheet
          title={t('setup.chooseProtocol')}
          selectedId={protocol.id}
          onSelect={onSelectProtocol}
          onClose={onClose}
        />
      );
    case 'targets':
      return <TargetsSheet {...editorProps} defaultMetric={metric} />;
    case 'move':
      return <MoveAthleteSheet athlete={sheet.athlete} draft={draft} onClose={onClose} />;
    case 'personalTarget': {
      const athleteId = sheet.athlete.id;
      const personalTarget = draft.choices.targets.find(target => target.athleteId === athleteId);
      return <TargetFormSheet {...editorProps} subject={personalTarget ?? { athleteId, metric }} />;
    }
  }
}
