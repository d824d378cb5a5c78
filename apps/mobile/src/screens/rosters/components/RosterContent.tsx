import { Button, PageTitle, ScreenScrollView, StatusView, useIsNarrowWindow } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Athlete, Roster } from '@/domain/records/records';

import { useRosterOverview } from '../useRosterOverview';
import { AthleteList } from './AthleteList';

type RosterContentProps = { roster: Roster; athletes: Athlete[]; onPasteNames: () => void };

export function RosterContent({
  roster,
  athletes,
  onPasteNames,
}: RosterContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const { trend, subtitle } = useRosterOverview(roster.id, athletes.length);

  const header = (
    <>
      <PageTitle title={roster.name} subtitle={subtitle} />
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          size="medium"
          icon={isNarrow ? undefined : Plus}
          label={t('athletes.add')}
          onPress={() => navigation.navigate('AthleteForm', { rosterId: roster.id })}
          className="grow"
        />
        <Button
          size="medium"
          variant="secondary"
          icon={isNarrow ? undefined : ClipboardPaste}
          label={t('rosters.paste.title')}
          onPress={onPasteNames}
          className="grow"
        />
      </View>
    </>
  );

  if (athletes.length > 0) return <AthleteList athletes={athletes} trend={trend} header={header} />;
  return (
    <ScreenScrollView>
      {header}
      <StatusView
        icon={UserPlus}
        title={t('rosters.detail.emptyTitle')}
        message={t('rosters.detail.emptyMessage')}
      />
    </ScreenScrollView>
  );
}
