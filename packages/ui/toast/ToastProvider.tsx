import { Toast } from '@tamagui/toast';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { useAnnouncement } from '../feedback/useAnnouncement';
import { dismissToast, useVisibleToasts, type ToastOptions } from './toasts';

const DEFAULT_DURATION_MS = 5000;

type ToastLifecycleProps = { options: ToastOptions };

function ToastLifecycle({ options }: ToastLifecycleProps): null {
  useAnnouncement([options.message, options.description].filter(Boolean).join('. '));
  useEffect(() => {
    const timer = setTimeout(
      () => dismissToast(options.id),
      options.durationMs ?? DEFAULT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [options]);
  return null;
}

function ToastLifecycles(): ReactElement[] {
  return useVisibleToasts().map(options => <ToastLifecycle key={options.id} options={options} />);
}

/** Announces and dismisses each toast once, however many outlets are mounted. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <Toast>
      {children}
      <ToastLifecycles />
    </Toast>
  );
}
