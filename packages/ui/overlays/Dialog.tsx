import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { useUiLabels } from '../provider/UiLabels';
import { ThemeScope, useThemeName } from '../theme/ThemeColors';
import { ToastOutlet } from '../toast/ToastOutlet';
import { IsInSheetContext } from './sheetContexts';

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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <ThemeScope theme={themeName}>
        <KeyboardAvoidingView
          behavior="padding"
          className="flex-1 bg-backdrop"
          style={{ paddingTop: insets.top }}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow items-center justify-center p-5"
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
          </ScrollView>
          <ToastOutlet bottomOffset={insets.bottom} showsErrorsOnly />
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
