import { Button, PageTitle, Screen, ScreenScrollView, Text } from '@airmark/ui';
import Play from 'lucide-react-native/icons/play';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getProtocol } from '@/application/protocols/protocolQueries';
import { NavigationBar } from '@/components/NavigationBar';
import { useProtocolText } from '@/components/protocols/useProtocolText';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { useStartSession } from '@/features/session-bar/useStartSession';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { ScreenProps } from '@/screens/ScreenProps';

import { InstructionCard } from './components/InstructionCard';
import { MissingProtocolScreen } from './components/MissingProtocolScreen';
import { ProtocolActions } from './components/ProtocolActions';
import { ProtocolGuide } from './components/ProtocolGuide';
import { ProtocolSettings } from './components/ProtocolSettings';

export function ProtocolDetailScreen({ route }: ScreenProps<'ProtocolDetail'>): ReactElement {
  const { protocolId } = route.params;
  const { t } = useTranslation();
  const { getDescription } = useProtocolText();
  const { hasOpenSession, startSession } = useStartSession();
  const protocol = useLocalQuery(
    useCallback((database: LocalDatabase) => getProtocol(database, protocolId), [protocolId]),
  );
  if (protocol === undefined) return <MissingProtocolScreen />;

  const origin = t(protocol.isDefault ? 'protocols.detail.default' : 'protocols.detail.custom');
  return (
    <Screen
      key={protocolId}
      header={<NavigationBar actions={<ProtocolActions protocol={protocol} />} />}
      footer={
        <Button
          icon={Play}
          label={t(hasOpenSession ? 'protocols.detail.resume' : 'protocols.detail.start')}
          onPress={() => startSession(protocolId)}
        />
      }
    >
      <ScreenScrollView>
        <PageTitle title={protocol.name} subtitle={`${origin} · ${getDescription(protocol)}`} />
        <InstructionCard protocol={protocol} />
        <ProtocolGuide protocol={protocol} />
        <ProtocolSettings protocol={protocol} />
        {protocol.isDefault && (
          <Text variant="caption" color="muted" className="px-1">
            {t('protocols.detail.readOnly')}
          </Text>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
