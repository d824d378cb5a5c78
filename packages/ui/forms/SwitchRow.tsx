import { Switch } from 'heroui-native/switch';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ListRow } from '../lists/ListRow';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <View>
      <View aria-hidden>
        <ListRow
          title={title}
          subtitle={subtitle}
          trailing={
            <Switch
              isSelected={value}
              tabIndex={-1}
              className="h-7.5 w-12.5 justify-center rounded-full"
            >
              <Switch.Thumb className="absolute start-0.5 h-6.5 w-6.5 rounded-full shadow-field" />
            </Switch>
          }
        />
      </View>
      {/* The whole row is one control, for the thumb and for screen readers. */}
      <Pressable
        role="switch"
        aria-label={title}
        aria-checked={value}
        accessibilityHint={subtitle}
        onPress={() => onChange(!value)}
        className="absolute inset-0 active:bg-border"
      />
    </View>
  );
}
