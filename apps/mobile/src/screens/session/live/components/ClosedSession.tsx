import { Button, Screen, ScreenScrollView, StatusView } from '@airmark/ui';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

type ClosedSessionProps = { onDone: () => void };

export function ClosedSession({ onDone }: ClosedSessionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.done')} onPress={onDone} />}>
      <ScreenScrollView>
        <StatusView
          icon={CalendarX}
          tone="warning"
          title={t('live.closed.title')}
          message={t('live.closed.message')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
