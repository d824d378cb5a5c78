import { Button, Dialog } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

type ExitDialogProps = { onEndSession: () => void; onClose: () => void };

export function ExitDialog({ onEndSession, onClose }: ExitDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function leaveSessionOpen(): void {
    onClose();
    // Home has the bar that resumes the session.
    navigation.navigate('Home', undefined, { pop: true });
  }

  return (
    <Dialog
      title={t('live.exit.title')}
      message={t('live.exit.message')}
      cancelLabel={t('live.exit.cancel')}
      onCancel={onClose}
    >
      <View className="-mb-2 gap-2">
        <Button size="medium" label={t('live.exit.end')} onPress={onEndSession} />
        <Button
          size="medium"
          variant="soft"
          label={t('live.exit.leave')}
          onPress={leaveSessionOpen}
        />
      </View>
    </Dialog>
  );
}
