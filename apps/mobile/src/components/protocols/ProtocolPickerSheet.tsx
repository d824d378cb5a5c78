import { OptionSheet } from '@airmark/ui';
import type { ReactElement } from 'react';

import { listProtocols } from '@/application/protocols/protocolQueries';
import type { Protocol } from '@/domain/protocols/protocol';
import { useLocalQuery } from '@/hooks/useLocalQuery';

import { ProtocolPictogram } from './ProtocolPictogram';
import { useProtocolText } from './useProtocolText';

type ProtocolPickerSheetProps = {
  title: string;
  subtitle?: string;
  selectedId: string | undefined;
  onSelect: (protocol: Protocol) => void;
  onClose: () => void;
};

/** Lists every default and custom protocol. A selection calls `onClose`, then `onSelect`. */
export function ProtocolPickerSheet({
  selectedId,
  onSelect,
  ...sheetProps
}: ProtocolPickerSheetProps): ReactElement {
  const protocols = useLocalQuery(listProtocols);
  const { getDescription } = useProtocolText();

  function selectProtocol(protocolId: string): void {
    const protocol = protocols.find(({ id }) => id === protocolId);
    if (protocol) onSelect(protocol);
  }

  return (
    <OptionSheet
      {...sheetProps}
      value={selectedId}
      options={protocols.map(protocol => ({
        value: protocol.id,
        label: protocol.name,
        description: getDescription(protocol),
        leading: <ProtocolPictogram protocol={protocol} />,
      }))}
      onSelect={selectProtocol}
    />
  );
}
