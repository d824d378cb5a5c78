import { ActionSheet } from '@airmark/ui';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Athlete } from '@/domain/records/records';
import { formatAthleteName } from '@/domain/rosters/athleteName';

import type { SetupDraft } from '../useSetupDraft';
import { listMoves } from './listMoves';

const MOVE_ICONS = { first: ArrowUpToLine, up: ArrowUp, down: ArrowDown, last: ArrowDownToLine };

type MoveAthleteSheetProps = { athlete: Athlete; draft: SetupDraft; onClose: () => void };

export function MoveAthleteSheet({ athlete, draft, onClose }: MoveAthleteSheetProps): ReactElement {
  const { t } = useTranslation();
  const index = draft.athletes.findIndex(({ id }) => id === athlete.id);
  return (
    <ActionSheet
      title={formatAthleteName(athlete)}
      actions={listMoves(index, draft.athletes.length).map(({ name, toIndex }) => ({
        label: t(`setup.move.${name}`),
        icon: MOVE_ICONS[name],
        onPress: () => draft.moveAthlete(athlete, toIndex),
      }))}
      onClose={onClose}
    />
  );
}
