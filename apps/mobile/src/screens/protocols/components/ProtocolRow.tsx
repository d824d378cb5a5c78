import { ListRow } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ProtocolPictogram } from '@/components/protocols/ProtocolPictogram';
import { useProtocolText } from '@/components/protocols/useProtocolText';
import type { Protocol } from '@/domain/protocols/protocol';

type ProtocolRowProps = { protocol: Protocol };

export function ProtocolRow({ protocol }: ProtocolRowProps): ReactElement {
  const navigation = useNavigation();
  const { getDescription } = useProtocolText();
  return (
    <ListRow
      title={protocol.name}
      subtitle={getDescription(protocol)}
      leading={<ProtocolPictogram protocol={protocol} />}
      hasChevron
      onPress={() => navigation.navigate('ProtocolDetail', { protocolId: protocol.id })}
    />
  );
}
