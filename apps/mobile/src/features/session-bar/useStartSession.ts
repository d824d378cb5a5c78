import { useNavigation } from '@react-navigation/native';

import { useAccount } from '@/hooks/useAccount';
import { useLiveSessionState } from '@/hooks/useLiveSessionState';

type StartSession = {
  hasOpenSession: boolean;
  /** Resumes the open session, or opens Session Setup, by way of Mat Pairing if no mat is connected. */
  startSession: (protocolId?: string) => void;
};

export function useStartSession(): StartSession {
  const navigation = useNavigation();
  const { mat } = useAccount();
  const hasOpenSession = useLiveSessionState(state => state.sessionId !== null);

  function startSession(protocolId?: string): void {
    if (hasOpenSession) return navigation.navigate('LiveSession');
    if (mat.store.getState().status === 'connected')
      navigation.navigate('SessionSetup', { protocolId });
    else navigation.navigate('MatPairing', { continuesToSetup: true, protocolId });
  }

  return { hasOpenSession, startSession };
}
