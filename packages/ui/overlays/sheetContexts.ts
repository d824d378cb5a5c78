import { createContext } from 'react';

export const IsInSheetContext = createContext(false);

/** Registers an open sheet with the `SheetHost`, and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);
