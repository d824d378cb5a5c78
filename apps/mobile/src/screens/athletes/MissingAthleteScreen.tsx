import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/MissingRecordScreen';

export function MissingAthleteScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <MissingRecordScreen
      icon={UserX}
      title={t('history.athlete.missingTitle')}
      message={t('history.athlete.missingMessage')}
    />
  );
}
