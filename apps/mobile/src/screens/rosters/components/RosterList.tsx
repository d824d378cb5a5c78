import { IconButton, PageTitle, ScreenList } from '@airmark/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RosterSummary } from '@/application/rosters/rosterQueries';
import { FirstSyncBanner } from '@/components/FirstSyncBanner';
import { joinCaption } from '@/components/results/joinText';
import type { Roster } from '@/domain/records/records';

import { RosterCard } from './RosterCard';
import { RosterMenu, type RosterMenuStep } from './RosterMenu';

type RosterListProps = {
  summaries: RosterSummary[];
  onOpen: (roster: Roster) => void;
  onCreate: () => void;
};

export function RosterList({ summaries, onOpen, onCreate }: RosterListProps): ReactElement {
  const { t } = useTranslation();
  const [menu, setMenu] = useState<{ rosterId: string; step: RosterMenuStep }>();
  const menuSummary = summaries.find(({ roster }) => roster.id === menu?.rosterId);
  const athleteCount = summaries.reduce((total, summary) => total + summary.athleteCount, 0);
  const subtitle = joinCaption([
    t('rosters.rosterCount', { count: summaries.length }),
    t('common.athleteCount', { count: athleteCount }),
  ]);

  return (
    <>
      <ScreenList
        data={summaries}
        keyExtractor={({ roster }) => roster.id}
        ListHeaderComponent={
          <View className="gap-3.5">
            <PageTitle
              title={t('rosters.title')}
              subtitle={subtitle}
              action={<IconButton icon={Plus} label={t('rosters.create')} onPress={onCreate} />}
            />
            <FirstSyncBanner />
          </View>
        }
        renderItem={({ item }) => (
          <View className="pt-3.5">
            <RosterCard
              {...item}
              onPress={() => onOpen(item.roster)}
              onOpenMenu={() => setMenu({ rosterId: item.roster.id, step: 'menu' })}
            />
          </View>
        )}
      />
      {menu && menuSummary && (
        <RosterMenu
          {...menuSummary}
          step={menu.step}
          onStepChange={step => setMenu({ ...menu, step })}
        />
      )}
    </>
  );
}
