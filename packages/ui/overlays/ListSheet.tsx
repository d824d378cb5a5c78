import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../theme/layout';
import { ToastOutlet } from '../toast/ToastOutlet';
import { SHEET_TOAST_OFFSET, type SheetProps } from './Sheet';
import { SheetModal } from './SheetModal';
import { SheetTitle, type SheetTitleProps } from './SheetTitle';

type ListSheetBodyProps<Item> = PropsWithChildren<SheetTitleProps> & {
  list: Pick<
    FlatListProps<Item>,
    | 'data'
    | 'renderItem'
    | 'keyExtractor'
    | 'extraData'
    | 'ListHeaderComponent'
    | 'ListFooterComponent'
    | 'ListEmptyComponent'
  >;
  footer?: ReactNode;
};

function ListSheetBody<Item>({
  list,
  footer,
  children,
  ...titleProps
}: ListSheetBodyProps<Item>): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SCREEN_MARGIN);
  return (
    <View role="dialog" aria-label={titleProps.title} className="flex-1">
      <View className="gap-3 px-5 pb-3">
        <SheetTitle {...titleProps} />
        {children}
      </View>
      <BottomSheetFlatList
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        initialNumToRender={12}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
        {...list}
      />
      {footer ? (
        <View className="gap-2 px-5 pt-2" style={{ paddingBottom }}>
          {footer}
        </View>
      ) : null}
      <ToastOutlet bottomOffset={paddingBottom + SHEET_TOAST_OFFSET} showsErrorsOnly />
    </View>
  );
}

type ListSheetProps<Item> = SheetProps & ListSheetBodyProps<Item>;

/** A full-height sheet: `children` stay fixed above a virtualized list. It is open while it is mounted. */
export function ListSheet<Item>({
  onClose,
  hasUnsavedChanges = false,
  ...bodyProps
}: ListSheetProps<Item>): ReactElement {
  return (
    <SheetModal isFullHeight isSwipeToCloseEnabled={!hasUnsavedChanges} onClose={onClose}>
      <ListSheetBody {...bodyProps} />
    </SheetModal>
  );
}
