import { useEffect, useState, type RefObject } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

type ScrollableList = { scrollToOffset: (options: { offset: number; animated: boolean }) => void };

type SearchMode = { isSearching: boolean; setIsSearchFocused: (isFocused: boolean) => void };

/** While `isSearching`, a list hides its header, so that the matches fit above the keyboard. */
export function useSearchMode(
  query: string,
  listRef: RefObject<ScrollableList | null>,
): SearchMode {
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  // Android's back button hides the keyboard, but the field keeps its focus.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const isSearching = query !== '' || (isSearchFocused && isKeyboardVisible);

  // A native list keeps its offset when the header is removed, which can hide the search field.
  useEffect(() => {
    if (isSearching) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isSearching, listRef]);

  return { isSearching, setIsSearchFocused };
}
