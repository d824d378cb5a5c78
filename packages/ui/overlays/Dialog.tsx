import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { useUiLabels } from '../provider/UiLabels';
import { SCREEN_MARGIN } from '../theme/layout';
import { ThemeScope, useThemeName } from '../theme/ThemeColors';
import { ToastOutlet } from '../toast/ToastOutlet';
import { IsInSheetContext } from './sheetContexts';

// Leaves room below the caret for the rest of the field and the confirm button.
const FOCUSED_FIELD_MARGIN = 96;

type DialogProps = {
  title: string;
  message?: string;
  /** Omitted when the dialog only informs. */
  confirmAction?: {
    label: string;
    onPress: () => void;
    variant?: 'primary' | 'danger';
    isDisabled?: boolean;
    isLoading?: boolean;
  };
  cancelLabel?: string;
  onCancel: () => void;
  /** Fields or further buttons, between the message and the actions. */
  children?: ReactNode;
};

/** A modal question. It is open while it is mounted. */
export function Dialog({
  title,
  message,
  confirmAction,
  cancelLabel,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const labels = useUiLabels();
  const themeName = useThemeName();
  const insets = useSafeAreaInsets();

  // The keyboard of the form behind the dialog would cover its buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}
    >
      <ThemeScope theme={themeName}>
        <View className="flex-1 bg-backdrop">
          <KeyboardAwareScrollView
            bottomOffset={FOCUSED_FIELD_MARGIN}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              flexGrow: 1,
              alignItems: 'center',
              justifyContent: 'center',
              paddingHorizontal: SCREEN_MARGIN,
              // Not `insets.bottom`: on a tab screen it includes the tab bar.
              paddingVertical: insets.top + SCREEN_MARGIN,
            }}
          >
            <View className="w-full max-w-100 gap-4 rounded-sheet border border-border bg-background p-5">
              <View className="gap-1.5 p-1">
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {message ? <Text color="muted">{message}</Text> : null}
              </View>
              <IsInSheetContext value={false}>{children}</IsInSheetContext>
              <View className="gap-2">
                {confirmAction && <Button size="medium" {...confirmAction} />}
                <Button
                  size="medium"
                  variant="secondary"
                  label={cancelLabel ?? labels.cancel}
                  onPress={onCancel}
                />
              </View>
            </View>
          </KeyboardAwareScrollView>
          <KeyboardStickyView>
            <ToastOutlet bottomOffset={insets.bottom} showsErrorsOnly />
          </KeyboardStickyView>
        </View>
      </ThemeScope>
    </Modal>
  );
}
