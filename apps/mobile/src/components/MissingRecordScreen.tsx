import { Button, Screen, ScreenScrollView, StatusView } from '@airmark/ui';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveScreen } from '@/hooks/useLeaveScreen';

import { NavigationBar } from './NavigationBar';

type MissingRecordScreenProps = { icon: LucideIcon; title: string; message: string };

/** Replaces a screen whose record was deleted while it was open. */
export function MissingRecordScreen(props: MissingRecordScreenProps): ReactElement {
  const { t } = useTranslation();
  const leaveScreen = useLeaveScreen();
  return (
    <Screen header={<NavigationBar />}>
      <ScreenScrollView>
        <StatusView tone="neutral" {...props}>
          <Button icon={ChevronLeft} label={t('common.goBack')} onPress={leaveScreen} />
        </StatusView>
      </ScreenScrollView>
    </Screen>
  );
}
