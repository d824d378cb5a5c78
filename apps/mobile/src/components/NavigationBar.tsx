import { TopBar, type TopBarProps } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

/** A top bar whose back or close button leaves the current screen. */
export function NavigationBar(props: Omit<TopBarProps, 'onDismiss'>): ReactElement {
  const navigation = useNavigation();

  function leaveScreen(): void {
    // A double tap would otherwise also leave the previous screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  return <TopBar {...props} onDismiss={leaveScreen} />;
}
