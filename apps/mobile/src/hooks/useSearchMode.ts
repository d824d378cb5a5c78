import { useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

type SearchMode = { isSearching: boolean; setIsSearchFocused: (isFocused: boolean) => void };

/** While `isSearching`, a list hides its header, so that the matches fit above the keyboard. */
export function useSearchMode(query: string): SearchMode {
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  // Android's back button hides the keyboard, but the field keeps its focus.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return {
    isSearching: query !== '' || (isSearchFocused && isKeyboardVisible),
    setIsSearchFocused,
  };
}
