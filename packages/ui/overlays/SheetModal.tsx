import {
  BottomSheetModal,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { BackHandler, Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useResolveClassNames } from 'uniwind';

import { MAX_CONTENT_WIDTH } from '../theme/layout';
import { ThemeScope, useThemeName } from '../theme/ThemeColors';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetLayers';
import { IsInSheetContext, RegisterSheetContext } from './sheetContexts';

const ANIMATION_DURATION_MS = 240;
const TOP_MARGIN = 12;
const FULL_HEIGHT_SNAP_POINTS = ['92%'];

type SheetModalProps = PropsWithChildren<{
  isFullHeight: boolean;
  isSwipeToCloseEnabled: boolean;
  onClose: () => void;
}>;

/** Presents a bottom sheet while it is mounted. The library animates it out after an unmount. */
export function SheetModal({
  isFullHeight,
  isSwipeToCloseEnabled,
  onClose,
  children,
}: SheetModalProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const registerSheet = use(RegisterSheetContext);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const themeName = useThemeName();
  const backgroundStyle = useResolveClassNames(
    'rounded-t-sheet rounded-b-none border border-border bg-background',
  );
  const handleStyle = useResolveClassNames('h-1.25 w-10 bg-muted opacity-40');
  const animationConfigs = useBottomSheetTimingConfigs({ duration: ANIMATION_DURATION_MS });
  const marginHorizontal = Math.max(insets.left, insets.right, (width - MAX_CONTENT_WIDTH) / 2);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => registerSheet?.(), [registerSheet]);

  useEffect(() => {
    const modal = modalRef.current;
    // The content mounts one frame later, so this does not blur an `autoFocus` field.
    Keyboard.dismiss();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      // Without this call, a sheet that unmounts before its first layout stays in the portal.
      modal?.dismiss();
    };
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  // A new component identity would remount the backdrop, so it reads `onClose` through a ref.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });
  const requestClose = useCallback(() => {
    // The ref is null during the exit animation, when the owner has already closed this sheet.
    if (modalRef.current) onCloseRef.current();
  }, []);
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={requestClose} />,
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      enablePanDownToClose={isSwipeToCloseEnabled}
      topInset={insets.top + TOP_MARGIN}
      keyboardBlurBehavior="restore"
      animationConfigs={animationConfigs}
      style={{ marginHorizontal }}
      backgroundStyle={backgroundStyle}
      handleIndicatorStyle={handleStyle}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      backdropComponent={renderBackdrop}
      onDismiss={requestClose}
    >
      <ThemeScope theme={themeName}>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </ThemeScope>
    </BottomSheetModal>
  );
}
