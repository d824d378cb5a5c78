import { BackHandler, TextInput } from 'react-native';

// BottomSheetTextInput calls this function, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// To reveal a focused field, a browser scrolls even a clipping view, which displaces a sheet.
function resetClippingViewScroll({ target }: Event): void {
  if (!(target instanceof HTMLElement) || !target.querySelector('[role=dialog]')) return;
  if (getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
}

document.addEventListener('scroll', resetClippingViewScroll, { capture: true });

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => undefined });
