import { PageTitle, Screen, ScreenScrollView } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listRosterSummaries } from '@/application/rosters/rosterQueries';
import { RosterNameSheet } from '@/components/rosters/RosterNameSheet';
import type { Roster } from '@/domain/records/records';
import { useLocalQuery } from '@/hooks/useLocalQuery';

import { NoRosters } from './components/NoRosters';
import { RosterList } from './components/RosterList';

export function RostersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summaries = useLocalQuery(listRosterSummaries);
  const [isCreating, setIsCreating] = useState(false);

  function openRoster(roster: Roster): void {
    navigation.navigate('RosterDetail', { rosterId: roster.id });
  }

  return (
    <Screen>
      {summaries.length > 0 ? (
        <RosterList
          summaries={summaries}
          onOpen={openRoster}
          onCreate={() => setIsCreating(true)}
        />
      ) : (
        <ScreenScrollView>
          <PageTitle title={t('rosters.title')} subtitle={t('rosters.subtitle')} />
          <NoRosters onCreate={() => setIsCreating(true)} />
        </ScreenScrollView>
      )}
      {isCreating && <RosterNameSheet onSaved={openRoster} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
