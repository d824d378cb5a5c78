import { ActionSheet, IconButton, type SheetAction } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionDetail } from '@/application/history/sessionDetail';
import { computeTotals } from '@/domain/history/resultTotals';
import { useDateLabels } from '@/hooks/useDateLabels';

import { DeleteSessionDialog } from './DeleteSessionDialog';

type SessionActionsProps = { detail: SessionDetail };

export function SessionActions({ detail }: SessionActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateLabels();
  const [overlay, setOverlay] = useState<'menu' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const { session, roster, results } = detail;
  const actions: SheetAction[] = [
    {
      label: t('history.session.openRoster'),
      icon: Users,
      onPress: () => navigation.navigate('RosterDetail', { rosterId: roster.id }),
    },
    {
      label: t('history.session.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon={Share}
        label={t('history.session.export')}
        onPress={() => navigation.navigate('Export', { scope: 'session', id: session.id })}
      />
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <ActionSheet
          title={formatDate(Date.parse(session.startedAt), 'longWeekday')}
          subtitle={roster.name}
          actions={actions}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <DeleteSessionDialog
          sessionId={session.id}
          jumpCount={computeTotals(results).jumpCount}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
