import { ActionSheet } from '@airmark/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RosterSummary } from '@/application/rosters/rosterQueries';
import { RosterNameSheet } from '@/components/rosters/RosterNameSheet';

import { DeleteRosterDialog } from './DeleteRosterDialog';

export type RosterMenuStep = 'closed' | 'menu' | 'rename' | 'delete';

type RosterMenuProps = RosterSummary & {
  step: RosterMenuStep;
  onStepChange: (step: RosterMenuStep) => void;
  onDeleted?: () => void;
};

/** A roster's menu, and the sheet or dialog that each of its actions opens. */
export function RosterMenu({
  step,
  onStepChange,
  onDeleted,
  ...summary
}: RosterMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const closeMenu = (): void => onStepChange('closed');

  switch (step) {
    case 'closed':
      return null;
    case 'rename':
      return <RosterNameSheet roster={summary.roster} onClose={closeMenu} />;
    case 'delete':
      return <DeleteRosterDialog {...summary} onClose={closeMenu} onDeleted={onDeleted} />;
    case 'menu':
      return (
        <ActionSheet
          title={summary.roster.name}
          onClose={closeMenu}
          actions={[
            { label: t('rosters.rename'), icon: Pencil, onPress: () => onStepChange('rename') },
            {
              label: t('rosters.deletion.roster.action'),
              icon: Trash,
              isDestructive: true,
              onPress: () => onStepChange('delete'),
            },
          ]}
        />
      );
  }
}
