import { Button, OptionSheet, Tile, type SheetOption } from '@airmark/ui';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listRosterSummaries } from '@/application/rosters/rosterQueries';
import { useLocalQuery } from '@/hooks/useLocalQuery';

type RosterPickerSheetProps = {
  /** Null selects "All rosters". */
  rosterId: string | null | undefined;
  onSelect: (rosterId: string) => void;
  /** Adds the option "All rosters". */
  onSelectAll?: () => void;
  /** Adds the button "New roster". */
  onCreate?: () => void;
  onClose: () => void;
};

export function RosterPickerSheet({
  rosterId,
  onSelect,
  onSelectAll,
  onCreate,
  onClose,
}: RosterPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const rosterOptions = useLocalQuery(listRosterSummaries).map(({ roster, athleteCount }) => ({
    value: roster.id,
    label: roster.name,
    description: t('common.athleteCount', { count: athleteCount }),
    leading: <Tile icon={Users} />,
  }));
  const allRostersOption: SheetOption<null> = {
    value: null,
    label: t('rosters.picker.all'),
    leading: <Tile icon={Layers} tone="neutral" />,
  };

  return (
    <OptionSheet<string | null>
      title={t('rosters.picker.title')}
      action={
        onCreate && (
          <Button
            variant="surface"
            size="small"
            icon={Plus}
            label={t('rosters.create')}
            onPress={onCreate}
          />
        )
      }
      options={onSelectAll ? [allRostersOption, ...rosterOptions] : rosterOptions}
      value={rosterId}
      onSelect={value => (value === null ? onSelectAll?.() : onSelect(value))}
      onClose={onClose}
    />
  );
}
