import {
  Dialog,
  ListGroup,
  ListRow,
  MAX_ROW_FONT_SCALE,
  Text,
  useIsNarrowWindow,
} from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import { useMatState } from '@/hooks/useMatState';
import { useSave } from '@/hooks/useSave';

export function MatSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mat } = useAccount();
  const save = useSave();
  const preferredMat = useMatState(state => state.preferredMat);
  const [isConfirming, setIsConfirming] = useState(false);
  const isNarrow = useIsNarrowWindow();
  const name = preferredMat?.name ?? t('mat.unnamed');
  const rowValue = preferredMat ? name : t('settings.mat.none');

  function forgetMat(): void {
    if (save(mat.forgetMat)) setIsConfirming(false);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          hasChevron
          title={t('settings.mat.preferred')}
          subtitle={isNarrow ? rowValue : undefined}
          trailing={
            !isNarrow && (
              <Text
                color="muted"
                maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
                className="max-w-1/2 text-right"
              >
                {rowValue}
              </Text>
            )
          }
          onPress={() => navigation.navigate('MatPairing')}
        />
        {preferredMat && (
          <ListRow title={t('settings.mat.forget')} onPress={() => setIsConfirming(true)} />
        )}
      </ListGroup>
      {isConfirming && (
        <Dialog
          title={t('settings.mat.forgetTitle', { name })}
          message={t('settings.mat.forgetMessage')}
          confirmAction={{ label: t('settings.mat.forgetConfirm'), onPress: forgetMat }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
