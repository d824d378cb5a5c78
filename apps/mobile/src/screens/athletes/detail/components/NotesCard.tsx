import { Card, Text } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

type NotesCardProps = { notes: string };

export function NotesCard({ notes }: NotesCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-1">
      <Text role="heading" variant="overline" color="muted">
        {t('history.athlete.notes')}
      </Text>
      <Text selectable>{notes}</Text>
    </Card>
  );
}
