import { createBottomTabNavigator, useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { ProtocolsScreen } from '@/screens/protocols/ProtocolsScreen';
import { RostersScreen } from '@/screens/rosters/RostersScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { HomeTabBar } from './HomeTabBar';
import type { HomeTabParamList } from './routes';
import { ScreenFocusProvider } from './ScreenFocusProvider';

const Tabs = createBottomTabNavigator<HomeTabParamList>();

/** Extends the bottom safe area over the floating tab bar, so that content scrolls clear of it. */
function TabSafeArea({ children }: PropsWithChildren): ReactElement {
  const deviceInsets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const insets = useMemo(
    () => ({ ...deviceInsets, bottom: tabBarHeight }),
    [deviceInsets, tabBarHeight],
  );
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}

export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <ScreenFocusProvider>
          <TabSafeArea>{children}</TabSafeArea>
        </ScreenFocusProvider>
      )}
      tabBar={props => <HomeTabBar {...props} />}
    >
      <Tabs.Screen name="Rosters" component={RostersScreen} />
      <Tabs.Screen name="Protocols" component={ProtocolsScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
