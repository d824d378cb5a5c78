import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../theme/layout';
import { ToastOutlet } from '../toast/ToastOutlet';
import { SheetModal } from './SheetModal';
import { SheetTitle, type SheetTitleProps } from './SheetTitle';

/** Keeps a toast above the sheet's last button. */
export const SHEET_TOAST_OFFSET = 60;

export type SheetProps = SheetTitleProps & {
  /** Called for a backdrop press, Android's back button and a downward swipe. */
  onClose: () => void;
  /** Disables the swipe, so that `onClose` can ask before it unmounts the sheet. */
  hasUnsavedChanges?: boolean;
  children?: ReactNode;
};

// Rendered inside the portal, where the safe area is the device's and not the screen's.
function SheetBody({ children, ...titleProps }: PropsWithChildren<SheetTitleProps>): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SCREEN_MARGIN);
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View
        role="dialog"
        aria-label={titleProps.title}
        className="gap-3.5 px-5"
        style={{ paddingBottom }}
      >
        <SheetTitle {...titleProps} />
        {children}
        <ToastOutlet bottomOffset={paddingBottom + SHEET_TOAST_OFFSET} showsErrorsOnly />
      </View>
    </BottomSheetScrollView>
  );
}

/** A bottom sheet as tall as its content. It is open while it is mounted. */
export function Sheet({
  onClose,
  hasUnsavedChanges = false,
  ...bodyProps
}: SheetProps): ReactElement {
  return (
    <SheetModal isFullHeight={false} isSwipeToCloseEnabled={!hasUnsavedChanges} onClose={onClose}>
      <SheetBody {...bodyProps} />
    </SheetModal>
  );
}
