import { Button, StatusView } from '@airmark/ui';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

type NoMatchingSessionsProps = { onClearFilter: () => void };

export function NoMatchingSessions({ onClearFilter }: NoMatchingSessionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView
      icon={SearchX}
      title={t('history.noMatches.title')}
      message={t('history.noMatches.message')}
    >
      <Button variant="secondary" label={t('history.filters.clear')} onPress={onClearFilter} />
    </StatusView>
  );
}
