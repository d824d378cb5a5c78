import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { IsScreenFocusedContext } from '@/hooks/useQueryResult';

export function ScreenFocusProvider({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return <IsScreenFocusedContext value={isFocused}>{children}</IsScreenFocusedContext>;
}
