import { TopBar, type TopBarProps } from '@airmark/ui';
import type { ReactElement } from 'react';

import { useLeaveScreen } from '@/hooks/useLeaveScreen';

/** A top bar whose back or close button leaves the current screen. */
export function NavigationBar(props: Omit<TopBarProps, 'onDismiss'>): ReactElement {
  const leaveScreen = useLeaveScreen();
  return <TopBar {...props} onDismiss={leaveScreen} />;
}
