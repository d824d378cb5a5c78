import { Screen } from '@airmark/ui';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '@/components/NavigationBar';

type SetupFrameProps = { footer: ReactNode; children: ReactNode };

export function SetupFrame({ footer, children }: SetupFrameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<NavigationBar title={t('setup.title')} dismissKind="close" />} footer={footer}>
      {children}
    </Screen>
  );
}
