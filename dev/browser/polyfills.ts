import { BackHandler, TextInput } from 'react-native';

// BottomSheetTextInput calls this function, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// A browser scrolls to a focused field, which displaces a sheet that is still sliding in.
function focusWithoutScrolling(this: HTMLElement): void {
  HTMLElement.prototype.focus.call(this, { preventScroll: true });
}

HTMLInputElement.prototype.focus = focusWithoutScrolling;
HTMLTextAreaElement.prototype.focus = focusWithoutScrolling;

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => undefined });
