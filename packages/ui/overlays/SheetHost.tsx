import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { RegisterSheetContext } from './sheetContexts';

/**
 * Draws sheets above `children`, and hides `children` from screen readers while one is open.
 * A sheet's content receives only the React contexts that are provided above this host.
 */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={openSheetCount > 0} className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}
