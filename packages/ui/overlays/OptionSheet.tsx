import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';

import { Icon } from '../display/Icon';
import { ListGroup, ListGroupItem } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { ListSheet } from './ListSheet';
import { Sheet, type SheetProps } from './Sheet';

const MAX_UNVIRTUALIZED_OPTION_COUNT = 10;

export type SheetOption<Value> = {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
};

type OptionSheetProps<Value> = Omit<SheetProps, 'children'> & {
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
};

/** A single-choice picker. A selection calls `onClose`, then `onSelect`. */
export function OptionSheet<Value extends string | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function renderOption(option: SheetOption<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <ListRow
        key={String(option.value)}
        role="radio"
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.description}
        leading={option.leading}
        trailing={isSelected && <Icon icon={Check} color="accent-text" />}
        onPress={() => {
          sheetProps.onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  if (options.length <= MAX_UNVIRTUALIZED_OPTION_COUNT) {
    return (
      <Sheet {...sheetProps}>
        <ListGroup role="radiogroup" aria-label={sheetProps.title}>
          {options.map(renderOption)}
        </ListGroup>
      </Sheet>
    );
  }
  return (
    <ListSheet<SheetOption<Value>>
      {...sheetProps}
      list={{
        data: options,
        keyExtractor: option => String(option.value),
        renderItem: ({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === options.length - 1}>
            {renderOption(item)}
          </ListGroupItem>
        ),
      }}
    />
  );
}
