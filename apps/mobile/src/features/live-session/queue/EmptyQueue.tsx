import { Button, StatusView } from '@airmark/ui';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoAthleteMatches } from '@/components/athletes/NoAthleteMatches';

import type { QueueFilter } from './queueEntries';

type EmptyQueueProps = { filter: QueueFilter; query: string; onAddAthlete: () => void };

export function EmptyQueue({ filter, query, onAddAthlete }: EmptyQueueProps): ReactElement {
  const { t } = useTranslation();
  const name = query.trim();
  if (name !== '' || filter === 'all') {
    return (
      <NoAthleteMatches>
        <Button
          variant="soft"
          size="small"
          label={t('live.walkIn.addNamed', { name })}
          onPress={onAddAthlete}
        />
      </NoAthleteMatches>
    );
  }
  return (
    <StatusView
      isCompact
      icon={filter === 'ranking' ? Trophy : CheckCheck}
      title={t(`live.queue.empty.${filter}.title`)}
      message={t(`live.queue.empty.${filter}.message`)}
    />
  );
}
