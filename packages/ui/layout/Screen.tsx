import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../theme/layout';
import { ToastOutlet } from '../toast/ToastOutlet';

const MIN_FOOTER_PADDING = 12;

/** The height of the enclosing screen's footer, or 0 when it has none. */
export const FooterHeightContext = createContext(0);

type ScreenProps = {
  header?: ReactNode;
  /** The main actions. They stay above the home indicator and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerPadding = Math.max(insets.bottom, MIN_FOOTER_PADDING);

  return (
    <View
      className="flex-1 items-center bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className="w-full flex-1" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
        {header}
        <View className="flex-1">
          <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
        </View>
        <KeyboardStickyView offset={{ opened: footerPadding - MIN_FOOTER_PADDING }}>
          {footer ? (
            <View
              className="gap-2 bg-background px-5 pt-2"
              style={{ paddingBottom: footerPadding }}
              onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          ) : null}
          <ToastOutlet bottomOffset={footer ? footerHeight : footerPadding} />
        </KeyboardStickyView>
      </View>
    </View>
  );
}
