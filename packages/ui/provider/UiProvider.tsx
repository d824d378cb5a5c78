import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeColorsProvider } from '../theme/ThemeColors';
import { ToastProvider } from '../toast/ToastProvider';
import { UiLabelsContext, type UiLabels } from './UiLabels';

const HERO_UI_CONFIG = { devInfo: { stylingPrinciples: false } };

type UiProviderProps = PropsWithChildren<{ labels: UiLabels }>;

export function UiProvider({ labels, children }: UiProviderProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <HeroUINativeProviderRaw config={HERO_UI_CONFIG}>
          <UiLabelsContext value={labels}>
            <ThemeColorsProvider>
              <ToastProvider>{children}</ToastProvider>
            </ThemeColorsProvider>
          </UiLabelsContext>
        </HeroUINativeProviderRaw>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
