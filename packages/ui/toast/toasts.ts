import { toast, useToasts } from '@tamagui/toast';

export type ToastOptions = {
  /** A toast replaces the visible one with the same id, and restarts its timer. */
  id: string;
  message: string;
  description?: string;
  tone?: 'success' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
  durationMs?: number;
};

export function showToast(options: ToastOptions): void {
  toast(options.message, { id: options.id, data: { ...options } });
}

export function dismissToast(id: string): void {
  toast.dismiss(id);
}

export function dismissAllToasts(): void {
  toast.dismiss();
}

export function useVisibleToasts(): ToastOptions[] {
  const { toasts } = useToasts();
  return toasts.filter(entry => !entry.delete).map(entry => entry.data as ToastOptions);
}
