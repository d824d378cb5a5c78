import { Card, Spinner, Text } from '@airmark/ui';
import type { ReactElement } from 'react';

type LoadingCardProps = { message: string };

export function LoadingCard({ message }: LoadingCardProps): ReactElement {
  return (
    <Card className="min-h-44 items-center justify-center gap-3">
      <Spinner />
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </Card>
  );
}
