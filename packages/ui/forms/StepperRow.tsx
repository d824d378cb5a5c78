import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../controls/Button';
import { Text } from '../display/Text';
import { MAX_ROW_FONT_SCALE } from '../lists/ListRow';
import { useUiLabels } from '../provider/UiLabels';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';

type StepperRowProps = InputProps & {
  label: string;
  unit?: string;
  error?: string;
  onStep: (direction: 1 | -1) => void;
};

/** A row with a number that can be typed or stepped. The caller parses the text and applies limits. */
export function StepperRow({
  label,
  unit,
  error,
  onStep,
  ...inputProps
}: StepperRowProps): ReactElement {
  const labels = useUiLabels();
  return (
    <View className="gap-1 px-4 py-2">
      <View className="flex-row items-center gap-1">
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE} className="flex-1">
          {label}
        </Text>
        <IconButton
          variant="secondary"
          icon={Minus}
          label={`${labels.decrease}: ${label}`}
          onPress={() => onStep(-1)}
          className="rounded-tile"
        />
        <View className="w-18 flex-row items-center justify-center gap-1">
          <Input
            aria-label={label}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            className={`h-11 w-11.5 p-0 font-measurement text-headline ${unit ? 'text-right' : 'text-center'} ${error ? 'text-danger' : 'text-foreground'}`}
            {...inputProps}
          />
          {unit ? (
            <Text
              variant="captionStrong"
              color="muted"
              maxFontSizeMultiplier={1.1}
              className="w-5.5 pt-2.5"
            >
              {unit}
            </Text>
          ) : null}
        </View>
        <IconButton
          variant="secondary"
          icon={Plus}
          label={`${labels.increase}: ${label}`}
          onPress={() => onStep(1)}
          className="rounded-tile"
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
