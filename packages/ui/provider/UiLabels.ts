import { createContext, use } from 'react';

/** Translated names of the controls that the primitives render by themselves. */
export type UiLabels = Record<
  | 'back'
  | 'cancel'
  | 'clearSearch'
  | 'close'
  | 'decrease'
  | 'delete'
  | 'hidePassword'
  | 'increase'
  | 'loading'
  | 'showPassword',
  string
>;

export const UiLabelsContext = createContext<UiLabels | null>(null);

export function useUiLabels(): UiLabels {
  const labels = use(UiLabelsContext);
  if (!labels) throw new Error('useUiLabels requires a UiProvider ancestor');
  return labels;
}
