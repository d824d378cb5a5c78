import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Tile } from '../display/Tile';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { Sheet, type SheetProps } from './Sheet';

export type SheetAction = {
  label: string;
  icon: LucideIcon;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
};

type ActionSheetProps = Omit<SheetProps, 'children'> & { actions: readonly SheetAction[] };

/** A menu. A press calls `onClose`, then the action, which may open another overlay. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            titleColor={action.isDestructive ? 'danger' : 'foreground'}
            leading={<Tile icon={action.icon} tone={action.isDestructive ? 'danger' : 'accent'} />}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
