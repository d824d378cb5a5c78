import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

type HideableViewProps = PropsWithChildren<{ isVisible: boolean; className?: string }>;

/** Keeps hidden children mounted, so that a memoized child returns without a render. */
export function HideableView({ isVisible, className, children }: HideableViewProps): ReactElement {
  return (
    <View className={className} style={{ display: isVisible ? 'flex' : 'none' }}>
      {children}
    </View>
  );
}
