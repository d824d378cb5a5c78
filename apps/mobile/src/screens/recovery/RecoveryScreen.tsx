import { Button, Screen, ScreenScrollView, StatusView } from '@airmark/ui';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSave } from '@/hooks/useSave';

const ICONS = { render: TriangleAlert, storage: HardDrive, newerFormat: CircleArrowUp };

type RecoveryScreenProps = {
  cause: keyof typeof ICONS;
  onRetry: () => void;
  onSignOut?: () => void;
};

export function RecoveryScreen({ cause, onRetry, onSignOut }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  return (
    <Screen
      footer={
        <>
          {cause !== 'newerFormat' && <Button label={t('common.tryAgain')} onPress={onRetry} />}
          {onSignOut && (
            <Button
              variant="secondary"
              label={t('recovery.switchAccount')}
              onPress={() => save(onSignOut)}
            />
          )}
        </>
      }
    >
      <ScreenScrollView>
        <StatusView
          icon={ICONS[cause]}
          tone="warning"
          title={t(`recovery.${cause}.title`)}
          message={t(`recovery.${cause}.message`)}
        />
      </ScreenScrollView>
    </Screen>
  );
}
