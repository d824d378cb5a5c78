import { Button, StatusView } from '@airmark/ui';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

type NoMatchingSessionsProps = { onClearFilter: () => void };

export function NoMatchingSessions({ onClearFilter }: NoMatchingSessionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="pt-10">
      <StatusView
        icon={SearchX}
        title={t('history.noMatches.title')}
        message={t('history.noMatches.message')}
      >
        <Button variant="secondary" label={t('history.filters.clear')} onPress={onClearFilter} />
      </StatusView>
    </View>
  );
}
