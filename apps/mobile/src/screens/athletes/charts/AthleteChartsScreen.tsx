import { IconButton, Screen, ScreenScrollView } from '@airmark/ui';
import Share from 'lucide-react-native/icons/share';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { loadAthleteResults } from '@/application/history/resultQueries';
import { LoadingCard } from '@/components/LoadingCard';
import { NavigationBar } from '@/components/NavigationBar';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { LONG_SLICE_MS } from '@/data/local/runInSlices';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import { useDeferredQuery } from '@/hooks/useDeferredQuery';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { ScreenProps } from '@/screens/ScreenProps';

import { MissingAthleteScreen } from '../MissingAthleteScreen';
import { AthleteCharts } from './components/AthleteCharts';

export function AthleteChartsScreen({
  navigation,
  route,
}: ScreenProps<'AthleteCharts'>): ReactElement {
  const { athleteId } = route.params;
  const { t } = useTranslation();
  const athlete = useLocalQuery(
    useCallback((database: LocalDatabase) => database.athletes.get(athleteId), [athleteId]),
  );
  const results = useDeferredQuery(
    useCallback((database: LocalDatabase) => loadAthleteResults(database, athleteId), [athleteId]),
    LONG_SLICE_MS,
  );

  if (athlete === undefined) return <MissingAthleteScreen />;
  return (
    <Screen
      header={
        <NavigationBar
          title={formatAthleteName(athlete)}
          actions={
            <IconButton
              icon={Share}
              label={t('csvExport.title')}
              onPress={() => navigation.navigate('Export', { scope: 'athlete', id: athleteId })}
            />
          }
        />
      }
    >
      {results === undefined ? (
        <ScreenScrollView>
          <LoadingCard message={t('history.athlete.loading')} />
        </ScreenScrollView>
      ) : (
        <AthleteCharts athleteId={athleteId} results={results} />
      )}
    </Screen>
  );
}
