import { dismissToast, showToast } from '@airmark/ui';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import type { CaptureNotice } from '@/stores/liveSessionStore';

const NOTICE_TOAST_ID = 'captureNotice';

function showNotice(t: TFunction, notice: CaptureNotice): void {
  if (notice.kind === 'saveFailed') {
    showToast({ id: 'saveFailed', tone: 'danger', message: t('common.saveFailed') });
    return;
  }
  showToast({
    id: NOTICE_TOAST_ID,
    tone: 'warning',
    message: t(`live.notices.${notice.kind}.title`),
    description:
      notice.kind === 'invalidContact'
        ? t(`live.invalidReasons.${notice.reason}`)
        : t(`live.notices.${notice.kind}.message`),
  });
}

/** Shows each capture notice as a toast. A new notice replaces the visible one. */
export function useCaptureNotices(): void {
  const { t } = useTranslation();
  const { store } = useAccount().liveSession;
  useEffect(
    () =>
      store.subscribe(({ notice, currentSet }, previousState) => {
        // A notice about the previous set would be read as one about the new set.
        if (previousState.notice && currentSet !== previousState.currentSet)
          dismissToast(NOTICE_TOAST_ID);
        if (notice && notice !== previousState.notice) showNotice(t, notice);
      }),
    [store, t],
  );
}
