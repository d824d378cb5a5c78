import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from '../controls/Button';
import { Icon } from '../display/Icon';
import { useUiLabels } from '../provider/UiLabels';
import { FramedInput } from './FramedInput';

type SearchFieldProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
};

export function SearchField({
  label,
  value,
  onChangeText,
  onFocusChange,
}: SearchFieldProps): ReactElement {
  const labels = useUiLabels();
  return (
    <FramedInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      onFocus={() => onFocusChange?.(true)}
      onBlur={() => onFocusChange?.(false)}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} size={18} color="muted" />}
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label={labels.clearSearch}
            onPress={() => onChangeText('')}
            className="-mr-3"
          />
        )
      }
    />
  );
}
