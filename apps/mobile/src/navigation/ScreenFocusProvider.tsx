import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { createStore } from 'zustand';

import { ScreenFocusContext } from '@/hooks/useQueryResult';

export function ScreenFocusProvider({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  const [focusStore] = useState(() => createStore(() => isFocused));
  useLayoutEffect(() => focusStore.setState(isFocused), [focusStore, isFocused]);
  return <ScreenFocusContext value={focusStore}>{children}</ScreenFocusContext>;
}
