import { ToastOutlet } from '@airmark/ui';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLiveLayout } from '@/features/live-session/useLiveLayout';

import { ScrollPane } from './ScrollPane';

const VERTICAL_PADDING = { compact: 8, regular: 8, large: 20 };

type LiveFrameProps = {
  topBar: ReactNode;
  /** The athlete and the live number. It never scrolls, and no toast covers it. */
  header: ReactNode;
  panel: ReactNode;
  lists: ReactNode;
  controls: ReactNode;
};

/** Arranges Live Session in one column, or in two panes in landscape. */
export function LiveFrame({
  topBar,
  header,
  panel,
  lists,
  controls,
}: LiveFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isSplit, scale, margin, sidePaneWidth } = useLiveLayout();
  const spacing = {
    gap: margin,
    paddingTop: insets.top + VERTICAL_PADDING[scale],
    paddingBottom: Math.max(insets.bottom, VERTICAL_PADDING[scale]),
    paddingLeft: Math.max(insets.left, margin),
    paddingRight: Math.max(insets.right, margin),
  };
  return (
    <View className="flex-1 flex-row" style={spacing}>
      {isSplit && (
        <View className={`flex-1 ${scale === 'large' ? 'gap-4' : 'gap-1'}`}>
          {header}
          <ScrollPane>{panel}</ScrollPane>
        </View>
      )}
      <View className="gap-2" style={isSplit ? { width: sidePaneWidth } : { flex: 1 }}>
        {topBar}
        {!isSplit && header}
        <View className="flex-1 overflow-hidden">
          <ScrollPane>
            {!isSplit && panel}
            {lists}
          </ScrollPane>
          {/* The offsets cancel the outlet's own margins. */}
          <View className="top-1 -mx-5">
            <ToastOutlet />
          </View>
        </View>
        {controls}
      </View>
    </View>
  );
}
