import { Button, StatusView } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Athlete } from '@/domain/records/records';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import { useLiveSessionState } from '@/hooks/useLiveSessionState';

type NoJumpsProps = { athlete: Athlete };

export function NoJumps({ athlete }: NoJumpsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasOpenSession = useLiveSessionState(state => state.sessionId !== null);
  return (
    <StatusView
      icon={ChartLine}
      title={t('history.athlete.emptyTitle')}
      message={t('history.athlete.emptyMessage', { name: formatAthleteName(athlete) })}
    >
      {!hasOpenSession && (
        <Button
          icon={Play}
          label={t('history.athlete.newSession')}
          onPress={() => navigation.navigate('SessionSetup', { rosterId: athlete.rosterId })}
        />
      )}
    </StatusView>
  );
}
