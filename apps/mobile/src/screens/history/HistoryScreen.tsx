import { PageTitle, Screen, ScreenScrollView } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listLatestSessionEntries, loadSessionEntries } from '@/application/history/sessionEntries';
import { useDeferredQuery } from '@/hooks/useDeferredQuery';
import { useLocalQuery } from '@/hooks/useLocalQuery';

import { NoSessions } from './components/list/NoSessions';
import { SessionList } from './components/list/SessionList';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const latestEntries = useLocalQuery(listLatestSessionEntries);
  const allEntries = useDeferredQuery(loadSessionEntries) ?? [];
  // During a rerun the deferred query returns its previous result, which may be shorter.
  const isLoading = allEntries.length < latestEntries.length;

  return (
    <Screen>
      {latestEntries.length > 0 ? (
        <SessionList entries={isLoading ? latestEntries : allEntries} isLoading={isLoading} />
      ) : (
        <ScreenScrollView>
          <PageTitle title={t('history.title')} subtitle={t('history.subtitle')} />
          <NoSessions />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
