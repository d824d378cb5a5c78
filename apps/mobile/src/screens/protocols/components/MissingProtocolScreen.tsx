import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/MissingRecordScreen';

export function MissingProtocolScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <MissingRecordScreen
      icon={SlidersHorizontal}
      title={t('protocols.missing.title')}
      message={t('protocols.missing.message')}
    />
  );
}
