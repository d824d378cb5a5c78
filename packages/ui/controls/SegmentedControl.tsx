import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../display/Text';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  className = '',
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-full bg-inset ${className}`}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-14 shrink grow p-0.75 active:opacity-70"
          >
            {/* Android drops the radius of a flattened view that later gets a background. */}
            <View
              collapsable={false}
              className={`grow justify-center rounded-full px-2 ${isSelected ? 'bg-surface shadow-field' : ''}`}
            >
              <Text
                variant="captionStrong"
                color={isSelected ? 'foreground' : 'muted'}
                maxFontSizeMultiplier={1.4}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
