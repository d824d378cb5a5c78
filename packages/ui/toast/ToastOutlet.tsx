import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../controls/Button';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { ThemeScope, useThemeName } from '../theme/ThemeColors';
import { dismissToast, useVisibleToasts, type ToastOptions } from './toasts';

const TONE_ICONS = { success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

function ToastCard({ id, message, description, tone, action }: ToastOptions): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 rounded-field bg-surface px-4 shadow-overlay">
      {tone && <Icon icon={TONE_ICONS[tone]} color={tone} />}
      <View accessible role="alert" className="flex-1 py-2">
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.4}>
          {message}
        </Text>
        {description ? (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
            {description}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button
          variant="link"
          size="small"
          label={action.label}
          onPress={() => {
            dismissToast(id);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

type ToastOutletProps = {
  /** The distance from the parent's bottom edge, in points. */
  bottomOffset?: number;
  /** For an overlay, whose controls a toast from the screen below must not cover. */
  showsErrorsOnly?: boolean;
};

/** Draws the visible toasts over the bottom of its parent, in the opposite theme. */
export function ToastOutlet({
  bottomOffset = 0,
  showsErrorsOnly = false,
}: ToastOutletProps): ReactElement | null {
  const toasts = useVisibleToasts().filter(({ tone }) => !showsErrorsOnly || tone === 'danger');
  const oppositeTheme = useThemeName() === 'dark' ? 'light' : 'dark';
  if (toasts.length === 0) return null;
  return (
    <View className="absolute inset-x-5 mb-1 gap-2" style={{ bottom: bottomOffset }}>
      <ThemeScope theme={oppositeTheme}>
        {toasts.map(options => (
          <ToastCard key={options.id} {...options} />
        ))}
      </ThemeScope>
    </View>
  );
}
