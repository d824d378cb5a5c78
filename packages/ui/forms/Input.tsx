import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { withUniwind } from 'uniwind';

import { IsInSheetContext } from '../overlays/sheetContexts';
import { useThemeColors, useThemeName } from '../theme/ThemeColors';

// BottomSheetTextInput forwards its ref to a TextInput, but declares it as possibly undefined.
const SheetTextInput = withUniwind(BottomSheetTextInput) as unknown as typeof TextInput;

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** An unframed, themed text input. Inside a sheet it lifts the sheet above the keyboard. */
export function Input(props: InputProps): ReactElement {
  const colors = useThemeColors();
  const themeName = useThemeName();
  const Component = use(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <Component
      maxFontSizeMultiplier={2}
      keyboardAppearance={themeName}
      placeholderTextColor={colors.muted}
      cursorColor={colors['accent-text']}
      {...props}
    />
  );
}
