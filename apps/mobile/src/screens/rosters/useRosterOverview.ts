import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { loadRosterTrend } from '@/application/history/resultQueries';
import { joinCaption } from '@/components/results/joinText';
import type { LocalDatabase } from '@/data/local/localDatabase';
import type { RosterTrend } from '@/domain/history/trends';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useDeferredQuery } from '@/hooks/useDeferredQuery';

type RosterOverview = {
  /** Undefined until it has loaded, after the first paint. Null for a roster with no results. */
  trend: RosterTrend | null | undefined;
  /** Such as "24 athletes · tested today". */
  subtitle: string;
};

export function useRosterOverview(rosterId: string, athleteCount: number): RosterOverview {
  const { t } = useTranslation();
  const { formatRelativeDay } = useDateLabels();
  const trend = useDeferredQuery(
    useCallback((database: LocalDatabase) => loadRosterTrend(database, rosterId), [rosterId]),
  );

  const subtitle = joinCaption([
    t('common.athleteCount', { count: athleteCount }),
    trend && t('rosters.tested', { day: formatRelativeDay(trend.lastTestedAtMs) }),
    trend === null && athleteCount > 0 && t('rosters.notTested'),
  ]);
  return { trend, subtitle };
}
