import { Icon, MAX_CONTENT_WIDTH, Text } from '@airmark/ui';
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { SessionBar } from '@/features/session-bar/SessionBar';

const TABS = [
  { name: 'Rosters', icon: Users },
  { name: 'Protocols', icon: SlidersHorizontal },
  { name: 'History', icon: CalendarDays },
  { name: 'Settings', icon: Settings },
] as const;

/** The session bar and the tabs. They float over the tab's content. */
export function HomeTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const selectedName = state.routeNames[state.index];
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View
      className="absolute inset-x-0 bottom-0"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <View className="items-center" style={sideInsets}>
        {/* Hides the content that would show between the session bar and the tabs. */}
        <View className="absolute inset-x-0 bottom-0 h-10 bg-background" />
        <View className="w-full px-3 pb-2.5" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
          <SessionBar />
        </View>
      </View>
      <View
        className="items-center border-t border-border bg-surface"
        style={{ ...sideInsets, paddingBottom: insets.bottom }}
      >
        <View
          role="tablist"
          className="w-full flex-row px-3"
          style={{ maxWidth: MAX_CONTENT_WIDTH }}
        >
          {TABS.map(({ name, icon }) => {
            const color = name === selectedName ? 'accent-text' : 'muted';
            return (
              <Pressable
                key={name}
                role="tab"
                aria-selected={name === selectedName}
                onPress={() => navigation.navigate(name)}
                className="min-h-13 flex-1 items-center justify-center gap-0.5 pt-2 pb-1 active:opacity-60"
              >
                <Icon icon={icon} size={24} color={color} />
                <Text variant="footnote" color={color} maxFontSizeMultiplier={1.3}>
                  {t(`common.tabs.${name}`)}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}
