import { Card, Text } from '@airmark/ui';
import type { ReactElement } from 'react';

import { ProtocolIllustration } from '@/components/protocols/ProtocolIllustration';
import { useProtocolText } from '@/components/protocols/useProtocolText';
import type { Protocol } from '@/domain/protocols/protocol';

type InstructionCardProps = { protocol: Protocol };

export function InstructionCard({ protocol }: InstructionCardProps): ReactElement {
  const { getInstruction } = useProtocolText();
  return (
    <Card variant="inverse" className="gap-4">
      <ProtocolIllustration protocol={protocol} className="h-38 w-full" />
      <Text className="text-center">{getInstruction(protocol)}</Text>
    </Card>
  );
}
