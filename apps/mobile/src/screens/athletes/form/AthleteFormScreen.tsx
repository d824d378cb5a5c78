import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { MissingRosterScreen } from '@/components/rosters/MissingRosterScreen';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { ScreenProps } from '@/screens/ScreenProps';

import { MissingAthleteScreen } from '../MissingAthleteScreen';
import { AthleteForm } from './components/AthleteForm';

export function AthleteFormScreen({ navigation, route }: ScreenProps<'AthleteForm'>): ReactElement {
  const { rosterId, athleteId } = route.params;
  const [isDeleted, setIsDeleted] = useState(false);
  const { roster, athlete } = useLocalQuery(
    useCallback(
      (database: LocalDatabase) => ({
        roster: database.rosters.get(rosterId),
        athlete: athleteId === undefined ? undefined : database.athletes.get(athleteId),
      }),
      [rosterId, athleteId],
    ),
  );

  // An effect runs after the form has unmounted, so its exit guard does not ask about edits.
  useEffect(() => {
    if (!isDeleted) return;
    const previousRoute = navigation.getState().routes.at(-2);
    navigation.pop(previousRoute?.name === 'AthleteDetail' ? 2 : 1);
  }, [isDeleted, navigation]);

  if (roster === undefined) return <MissingRosterScreen />;
  if (athleteId !== undefined && athlete === undefined) return <MissingAthleteScreen />;
  return <AthleteForm rosterId={rosterId} athlete={athlete} onDeleted={() => setIsDeleted(true)} />;
}
