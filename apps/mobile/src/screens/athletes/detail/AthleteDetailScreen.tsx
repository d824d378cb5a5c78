import { IconButton, ListGroupItem, Screen, ScreenList } from '@airmark/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { loadAthleteOverview } from '@/application/history/athleteOverview';
import { LoadingCard } from '@/components/LoadingCard';
import { NavigationBar } from '@/components/NavigationBar';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { LONG_SLICE_MS } from '@/data/local/runInSlices';
import { useDeferredQuery } from '@/hooks/useDeferredQuery';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { ScreenProps } from '@/screens/ScreenProps';

import { MissingAthleteScreen } from '../MissingAthleteScreen';
import { AthleteResultRow } from './components/AthleteResultRow';
import { AthleteSummary } from './components/AthleteSummary';
import { AthleteTitle } from './components/AthleteTitle';

export function AthleteDetailScreen({
  route,
  navigation,
}: ScreenProps<'AthleteDetail'>): ReactElement {
  const { t } = useTranslation();
  const { athleteId } = route.params;
  const athlete = useLocalQuery(
    useCallback((database: LocalDatabase) => database.athletes.get(athleteId), [athleteId]),
  );
  const overview = useDeferredQuery(
    useCallback((database: LocalDatabase) => loadAthleteOverview(database, athleteId), [athleteId]),
    LONG_SLICE_MS,
  );
  if (athlete === undefined) return <MissingAthleteScreen />;

  const results = overview?.results ?? [];
  const editAthlete = () =>
    navigation.navigate('AthleteForm', { rosterId: athlete.rosterId, athleteId });
  const editButton = (
    <IconButton icon={Pencil} label={t('history.athlete.edit')} onPress={editAthlete} />
  );
  return (
    <Screen header={<NavigationBar actions={editButton} />}>
      <ScreenList
        data={[...results].reverse()}
        keyExtractor={result => `${result.sessionId}/${result.protocol.id}`}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === results.length - 1}>
            <AthleteResultRow result={item} allResults={results} />
          </ListGroupItem>
        )}
        ListHeaderComponent={
          <View className="gap-3.5">
            <AthleteTitle athlete={athlete} />
            {overview ? (
              <AthleteSummary athlete={athlete} overview={overview} />
            ) : (
              <LoadingCard message={t('history.athlete.loading')} />
            )}
          </View>
        }
      />
    </Screen>
  );
}
