import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/MissingRecordScreen';

export function MissingRosterScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <MissingRecordScreen
      icon={Users}
      title={t('rosters.detail.missingTitle')}
      message={t('rosters.detail.missingMessage')}
    />
  );
}
