import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getProtocol } from '@/application/protocols/protocolQueries';
import { COUNTERMOVEMENT } from '@/domain/protocols/defaultProtocols';
import type { Protocol } from '@/domain/protocols/protocol';
import { buildCopyName } from '@/domain/protocols/protocolFormValues';
import { useAccount } from '@/hooks/useAccount';
import type { ScreenProps } from '@/screens/ScreenProps';

import { MissingProtocolScreen } from './components/MissingProtocolScreen';
import { ProtocolEditor } from './components/ProtocolEditor';

export function ProtocolEditorScreen({
  route: { params },
}: ScreenProps<'ProtocolEditor'>): ReactElement {
  const { t } = useTranslation();
  const { database } = useAccount();

  function readSource(): Protocol | undefined {
    if (params.mode === 'create') return { ...COUNTERMOVEMENT, name: '' };
    const protocol = getProtocol(database, params.protocolId);
    if (protocol === undefined || params.mode === 'edit') return protocol;
    return { ...protocol, name: buildCopyName(protocol.name, t('protocols.editor.copySuffix')) };
  }

  // Read once, so that a change from another phone cannot discard what is being typed.
  const [source] = useState(readSource);

  if (source === undefined) return <MissingProtocolScreen />;
  return <ProtocolEditor source={source} isEditing={params.mode === 'edit'} />;
}
