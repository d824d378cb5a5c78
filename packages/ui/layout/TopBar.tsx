import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../controls/Button';
import { Text } from '../display/Text';
import { useUiLabels } from '../provider/UiLabels';

const DISMISS_ICONS = { back: ChevronLeft, close: X };

export type TopBarProps = {
  title?: string;
  dismissKind?: 'back' | 'close';
  actions?: ReactNode;
  onDismiss: () => void;
};

export function TopBar({
  title,
  dismissKind = 'back',
  actions,
  onDismiss,
}: TopBarProps): ReactElement {
  const labels = useUiLabels();
  return (
    <View className="flex-row items-center gap-1 px-5 py-2">
      <View className="min-w-17 flex-row">
        <IconButton
          icon={DISMISS_ICONS[dismissKind]}
          label={labels[dismissKind]}
          onPress={onDismiss}
        />
      </View>
      <View className="flex-1">
        {title ? (
          <Text
            role="heading"
            variant="subheading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-17 flex-row justify-end gap-2">{actions}</View>
    </View>
  );
}
