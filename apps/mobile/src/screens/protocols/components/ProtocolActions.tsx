import { Button, IconButton } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Protocol } from '@/domain/protocols/protocol';

import { DeleteProtocolDialog } from './DeleteProtocolDialog';

type ProtocolActionsProps = { protocol: Protocol };

/** The header buttons of a protocol. A default can only be duplicated. */
export function ProtocolActions({ protocol }: ProtocolActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);

  function openEditor(mode: 'edit' | 'duplicate'): void {
    navigation.navigate('ProtocolEditor', { mode, protocolId: protocol.id });
  }

  const duplicateProps = {
    icon: Copy,
    label: t('protocols.detail.duplicate'),
    onPress: () => openEditor('duplicate'),
  };
  if (protocol.isDefault) return <Button variant="surface" size="small" {...duplicateProps} />;
  return (
    <>
      <IconButton
        icon={Trash}
        label={t('protocols.detail.delete')}
        onPress={() => setIsDeleting(true)}
      />
      <IconButton {...duplicateProps} />
      <IconButton
        icon={Pencil}
        label={t('protocols.editor.editTitle')}
        onPress={() => openEditor('edit')}
      />
      {isDeleting && (
        <DeleteProtocolDialog protocol={protocol} onCancel={() => setIsDeleting(false)} />
      )}
    </>
  );
}
