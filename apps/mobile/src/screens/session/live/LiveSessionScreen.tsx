import { ThemeScope } from '@airmark/ui';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { endSession, hasRecordedJumps } from '@/application/session/endSession';
import { useAccount } from '@/hooks/useAccount';
import { useLiveSessionState } from '@/hooks/useLiveSessionState';
import { useSaveOnce } from '@/hooks/useSave';
import type { ScreenProps } from '@/screens/ScreenProps';

import { ClosedSession } from './components/ClosedSession';
import { LiveSet } from './components/LiveSet';
import { SetStateProvider } from './SetStateProvider';

type SessionContentProps = Pick<ScreenProps<'LiveSession'>, 'navigation'>;

function SessionContent({ navigation }: SessionContentProps): ReactElement | null {
  const { database, liveSession } = useAccount();
  const saveOnce = useSaveOnce();
  const currentSet = useLiveSessionState(state => state.currentSet);
  const [isEndedHere, setIsEndedHere] = useState(false);
  const sessionId = currentSet?.sessionId;

  const endAndLeave = useCallback(() => {
    if (!sessionId || !saveOnce(() => endSession(liveSession))) return;
    setIsEndedHere(true);
    if (hasRecordedJumps(database, sessionId)) navigation.replace('SessionDetail', { sessionId });
    else navigation.popTo('Home');
  }, [database, liveSession, navigation, saveOnce, sessionId]);

  if (currentSet) {
    return (
      <SetStateProvider currentSet={currentSet}>
        <LiveSet onEndSession={endAndLeave} />
      </SetStateProvider>
    );
  }
  return isEndedHere ? null : <ClosedSession onDone={() => navigation.popTo('Home')} />;
}

export function LiveSessionScreen({ navigation }: ScreenProps<'LiveSession'>): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeScope theme="dark">
      {isFocused && <StatusBar style="light" />}
      <View className="flex-1 bg-background">
        <SessionContent navigation={navigation} />
      </View>
    </ThemeScope>
  );
}
