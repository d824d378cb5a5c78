import { Button, StatusView, useIsNarrowWindow } from '@airmark/ui';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

type NoMatchingSessionsProps = { onClearFilter: () => void };

export function NoMatchingSessions({ onClearFilter }: NoMatchingSessionsProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  return (
    <View className={isNarrow ? 'pt-2' : 'pt-10'}>
      <StatusView
        isCompact={isNarrow}
        icon={SearchX}
        title={t('history.noMatches.title')}
        message={t('history.noMatches.message')}
      >
        <Button variant="secondary" label={t('history.filters.clear')} onPress={onClearFilter} />
      </StatusView>
    </View>
  );
}
