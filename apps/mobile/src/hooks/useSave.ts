import { showToast } from '@airmark/ui';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

/** Runs `write` and returns whether it succeeded. */
type Save = (write: () => void) => boolean;

/** Returns a function that runs a local write and shows a toast if the write throws. */
export function useSave(): Save {
  const { t } = useTranslation();
  return useCallback(
    write => {
      try {
        write();
        return true;
      } catch {
        showToast({ id: 'saveFailed', tone: 'danger', message: t('common.saveFailed') });
        return false;
      }
    },
    [t],
  );
}

/** Like `useSave`, but ignores every call after the first success, so a double tap saves once. */
export function useSaveOnce(): Save {
  const save = useSave();
  const hasSavedRef = useRef(false);
  return useCallback(
    write => {
      if (hasSavedRef.current) return false;
      hasSavedRef.current = save(write);
      return hasSavedRef.current;
    },
    [save],
  );
}
