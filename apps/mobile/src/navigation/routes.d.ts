import type { NavigatorScreenParams } from '@react-navigation/native';

export type HomeTabParamList = {
  Rosters: undefined;
  Protocols: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  /** With `continuesToSetup`, the screen leads on to Session Setup once its step is done. */
  MatPairing: { continuesToSetup?: boolean; protocolId?: string } | undefined;
  RosterDetail: { rosterId: string; continuesToSetup?: boolean };
  AthleteForm: { rosterId: string; athleteId?: string };
  AthleteDetail: { athleteId: string };
  AthleteCharts: { athleteId: string };
  ProtocolDetail: { protocolId: string };
  ProtocolEditor: { mode: 'create' } | { mode: 'edit' | 'duplicate'; protocolId: string };
  SessionSetup: { rosterId?: string; protocolId?: string } | undefined;
  LiveSession: undefined;
  SessionDetail: { sessionId: string; athleteId?: string; protocolId?: string };
  Export: { scope: 'athlete' | 'roster' | 'session'; id: string };
  ChangePassword: undefined;
};

// Screens read their params from this global type, so they import nothing from navigation/.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
