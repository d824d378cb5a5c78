import { Dialog, showToast } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Protocol } from '@/domain/protocols/protocol';
import { useAccount } from '@/hooks/useAccount';
import { useSaveOnce } from '@/hooks/useSave';

type DeleteProtocolDialogProps = { protocol: Protocol; onCancel: () => void };

/** Leaves the protocol's screen after the deletion. */
export function DeleteProtocolDialog({
  protocol,
  onCancel,
}: DeleteProtocolDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useAccount();
  const saveOnce = useSaveOnce();

  function deleteProtocol(): void {
    if (!saveOnce(() => database.protocols.delete(protocol.id))) return;
    navigation.goBack();
    showToast({ id: 'protocolDeleted', message: t('protocols.deletion.done') });
  }

  return (
    <Dialog
      title={t('protocols.deletion.title', { name: protocol.name })}
      message={t('protocols.deletion.message')}
      confirmAction={{ label: t('common.delete'), variant: 'danger', onPress: deleteProtocol }}
      onCancel={onCancel}
    />
  );
}
