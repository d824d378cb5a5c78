import { ListGroup, ListRow } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SignOutDialog } from './SignOutDialog';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<'signOut' | 'deleteAccount' | null>(null);

  return (
    <>
      <ListGroup>
        <ListRow
          hasChevron
          title={t('auth.changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow title={t('settings.signOut.action')} onPress={() => setOverlay('signOut')} />
        <ListRow
          title={t('settings.deleteAccount.action')}
          titleColor="danger"
          onPress={() => setOverlay('deleteAccount')}
        />
      </ListGroup>
      {overlay === 'signOut' && <SignOutDialog onClose={() => setOverlay(null)} />}
      {overlay === 'deleteAccount' && <DeleteAccountDialog onClose={() => setOverlay(null)} />}
    </>
  );
}
