import { Button, Screen, ScreenScrollView, StatusView } from '@airmark/ui';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSessionDetail } from '@/application/history/sessionDetail';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { NavigationBar } from '@/components/NavigationBar';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { listProtocolsByUsage } from '@/domain/history/trends';
import { useLeaveScreen } from '@/hooks/useLeaveScreen';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { ScreenProps } from '@/screens/ScreenProps';

import { SessionActions } from './components/session/SessionActions';
import { SessionResults } from './components/session/SessionResults';
import { SessionTitle } from './components/session/SessionTitle';

export function SessionDetailScreen({ route }: ScreenProps<'SessionDetail'>): ReactElement {
  const { t } = useTranslation();
  const leaveScreen = useLeaveScreen();
  const { sessionId, athleteId } = route.params;
  const detail = useLocalQuery(
    useCallback((database: LocalDatabase) => getSessionDetail(database, sessionId), [sessionId]),
  );
  const protocols = listProtocolsByUsage(detail?.results ?? []);
  const [protocolId, setProtocolId] = useState(route.params.protocolId ?? protocols[0]?.id);

  if (detail === undefined) {
    return (
      <MissingRecordScreen
        icon={CalendarX}
        title={t('history.session.missingTitle')}
        message={t('history.session.missingMessage')}
      />
    );
  }

  const protocol = protocols.find(({ id }) => id === protocolId) ?? protocols[0];
  return (
    <Screen header={<NavigationBar actions={<SessionActions detail={detail} />} />}>
      {protocol ? (
        <SessionResults
          detail={detail}
          protocol={protocol}
          initialAthleteId={athleteId}
          onSelectProtocol={setProtocolId}
        />
      ) : (
        <ScreenScrollView>
          <SessionTitle detail={detail} />
          <StatusView
            icon={CalendarX}
            tone="neutral"
            title={t('history.session.emptyTitle')}
            message={t('history.session.emptyMessage')}
          >
            <Button icon={ChevronLeft} label={t('common.goBack')} onPress={leaveScreen} />
          </StatusView>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
