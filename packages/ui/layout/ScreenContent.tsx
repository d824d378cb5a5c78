import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { use, useState, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import type { ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SECTION_GAP } from '../theme/layout';
import { FooterHeightContext } from './Screen';

// Leaves room below the caret for the rest of the field and its error.
const FOCUSED_FIELD_MARGIN = 48;

const DRAW_DISTANCE = 250;

function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const hasFooter = use(FooterHeightContext) > 0;
  return {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 6,
    paddingBottom: SECTION_GAP + (hasFooter ? 0 : insets.bottom),
  };
}

/** The scrolling body of a `Screen`. It keeps the focused field above the keyboard and footer. */
export function ScreenScrollView({ children }: PropsWithChildren): ReactElement {
  const footerHeight = use(FooterHeightContext);
  const padding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...padding, flexGrow: 1, gap: SECTION_GAP }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

export type ScreenListRef<Item> = FlashListRef<Item>;

type ScreenListProps<Item> = FlashListProps<Item> & { ref?: Ref<ScreenListRef<Item>> };

/** The virtualized body of a `Screen`. Its first frame renders only the visible rows. */
export function ScreenList<Item>(props: ScreenListProps<Item>): ReactElement {
  const padding = useContentPadding();
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <FlashList
      drawDistance={isLoaded ? DRAW_DISTANCE : 0}
      onLoad={() => setIsLoaded(true)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      {...props}
    />
  );
}
