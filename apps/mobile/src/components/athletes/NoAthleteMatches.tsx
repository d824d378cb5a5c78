import { StatusView } from '@airmark/ui';
import SearchX from 'lucide-react-native/icons/search-x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** The empty result of an athlete search. `children` offer a next step. */
export function NoAthleteMatches({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView
      isCompact
      icon={SearchX}
      tone="neutral"
      title={t('common.noMatches')}
      message={t('common.noMatchesHint')}
    >
      {children}
    </StatusView>
  );
}
