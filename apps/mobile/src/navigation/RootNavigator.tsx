import { SheetHost, useThemeColors, useThemeName } from '@airmark/ui';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { AthleteChartsScreen } from '@/screens/athletes/charts/AthleteChartsScreen';
import { AthleteDetailScreen } from '@/screens/athletes/detail/AthleteDetailScreen';
import { AthleteFormScreen } from '@/screens/athletes/form/AthleteFormScreen';
import { ChangePasswordScreen } from '@/screens/auth/ChangePasswordScreen';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { ExportScreen } from '@/screens/export/ExportScreen';
import { SessionDetailScreen } from '@/screens/history/SessionDetailScreen';
import { MatPairingScreen } from '@/screens/mat/MatPairingScreen';
import { ProtocolDetailScreen } from '@/screens/protocols/ProtocolDetailScreen';
import { ProtocolEditorScreen } from '@/screens/protocols/ProtocolEditorScreen';
import { RosterDetailScreen } from '@/screens/rosters/RosterDetailScreen';
import { LiveSessionScreen } from '@/screens/session/live/LiveSessionScreen';
import { SessionSetupScreen } from '@/screens/session/setup/SessionSetupScreen';

import { HomeTabs } from './HomeTabs';
import type { RootStackParamList } from './routes';
import { ScreenFocusProvider } from './ScreenFocusProvider';

const Stack = createNativeStackNavigator<RootStackParamList>();

function useNavigationTheme(): Theme {
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const { background } = useThemeColors();
  return useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );
}

type RootNavigatorProps = { isSignedIn: boolean };

export function RootNavigator({ isSignedIn }: RootNavigatorProps): ReactElement {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme}>
      <SheetHost>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
        >
          {isSignedIn ? (
            <>
              <Stack.Screen name="Home" component={HomeTabs} />
              <Stack.Screen name="MatPairing" component={MatPairingScreen} />
              <Stack.Screen name="RosterDetail" component={RosterDetailScreen} />
              <Stack.Screen name="AthleteDetail" component={AthleteDetailScreen} />
              <Stack.Screen name="AthleteCharts" component={AthleteChartsScreen} />
              <Stack.Screen name="ProtocolDetail" component={ProtocolDetailScreen} />
              <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
              <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
              {/* Not `presentation: 'modal'`: on iOS a native modal would cover the sheets. */}
              <Stack.Group
                screenOptions={{
                  animation: 'slide_from_bottom',
                  animationDuration: 300,
                  gestureEnabled: false,
                }}
              >
                <Stack.Screen name="AthleteForm" component={AthleteFormScreen} />
                <Stack.Screen name="ProtocolEditor" component={ProtocolEditorScreen} />
                <Stack.Screen name="Export" component={ExportScreen} />
                <Stack.Screen name="SessionSetup" component={SessionSetupScreen} />
                <Stack.Screen name="LiveSession" component={LiveSessionScreen} />
              </Stack.Group>
            </>
          ) : (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="SignUp" component={SignUpScreen} />
              <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
            </>
          )}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
