import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View, type ViewProps } from 'react-native';

const SEPARATOR = <View className="mx-4 h-px bg-border" />;

/** A card of rows with a separator between them. */
export function ListGroup({ children, className = '', ...props }: ViewProps): ReactElement {
  return (
    <View
      className={`overflow-hidden rounded-card bg-surface shadow-surface ${className}`}
      {...props}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && SEPARATOR}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

type ListGroupItemProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

/** One row of a virtualized list, drawn so that consecutive rows look like a `ListGroup`. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactElement {
  return (
    <View
      className={`overflow-hidden bg-surface ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      {!isFirst && SEPARATOR}
      {children}
    </View>
  );
}
