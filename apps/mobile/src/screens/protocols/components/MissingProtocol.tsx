import { Screen, ScreenScrollView, StatusView } from '@airmark/ui';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '@/components/NavigationBar';

export function MissingProtocol(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<NavigationBar />}>
      <ScreenScrollView>
        <StatusView
          icon={SlidersHorizontal}
          tone="neutral"
          title={t('protocols.missing.title')}
          message={t('protocols.missing.message')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
