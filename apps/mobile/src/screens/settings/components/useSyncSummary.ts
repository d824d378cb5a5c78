import type { Tone } from '@airmark/ui';
import { format } from 'date-fns/format';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import type { SyncStatus } from '@/application/sync/syncStatus';
import { useAuthState } from '@/hooks/useAuth';
import { useDateLabels } from '@/hooks/useDateLabels';

const APPEARANCES = {
  upToDate: { icon: CloudCheck, tone: 'success' },
  partlySynced: { icon: CloudAlert, tone: 'warning' },
  syncing: { icon: RefreshCw, tone: 'accent' },
  offline: { icon: CloudOff, tone: 'warning' },
  unreachable: { icon: CloudOff, tone: 'warning' },
  serverError: { icon: CloudAlert, tone: 'danger' },
  storageError: { icon: HardDrive, tone: 'danger' },
  expired: { icon: KeyRound, tone: 'warning' },
} as const;

type DisplayState = keyof typeof APPEARANCES;
type SyncText = { title: string; detail: string };
type SyncSummary = SyncText & { icon: LucideIcon; tone: Tone };

function getDisplayState({ state, failedRecords }: SyncStatus, isExpired: boolean): DisplayState {
  if (isExpired) return 'expired';
  return state === 'upToDate' && failedRecords.length > 0 ? 'partlySynced' : state;
}

export function useSyncSummary(status: SyncStatus): SyncSummary {
  const { t } = useTranslation();
  const { formatRelativeDay } = useDateLabels();
  const authState = useAuthState();
  const { isFirstSync, lastSyncedAtMs, pendingCount, progress } = status;
  const state = getDisplayState(status, authState.status === 'signedIn' && authState.isExpired);

  function describeActivity(): string {
    if (pendingCount > 0) return t('settings.sync.sending', { count: pendingCount });
    if (progress?.pulledCount) return t('settings.sync.received', { count: progress.pulledCount });
    return t('settings.sync.checking');
  }

  function describeLastSync(): string {
    if (lastSyncedAtMs === null) return describeActivity();
    return t('settings.sync.lastSynced', {
      day: formatRelativeDay(lastSyncedAtMs),
      time: format(lastSyncedAtMs, 'p'),
    });
  }

  function describeState(): SyncText {
    if (state === 'upToDate' || state === 'partlySynced') {
      return { title: t(`settings.sync.${state}`), detail: describeLastSync() };
    }
    if (state === 'syncing') {
      return {
        title: t(isFirstSync ? 'settings.sync.firstSync' : 'settings.sync.syncing'),
        detail: describeActivity(),
      };
    }
    const { title, detail, waitingDetail } = t(`settings.sync.blocked.${state}`, {
      returnObjects: true,
    });
    if (pendingCount === 0) return { title, detail };
    return { title: t('settings.sync.waiting', { count: pendingCount }), detail: waitingDetail };
  }

  return { ...APPEARANCES[state], ...describeState() };
}
