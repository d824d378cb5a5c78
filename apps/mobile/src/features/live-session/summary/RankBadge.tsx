import { Badge } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStandings } from '../queue/useStandings';
import type { SetView } from '../useSetView';

type RankBadgeProps = { view: SetView };

/** Empty until a second athlete has a result. */
export function RankBadge({ view }: RankBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const ranking = useStandings(view.currentSet)?.ranking ?? [];
  const rank = ranking.find(result => result.athleteId === view.athlete?.id)?.rank;
  if (rank === undefined || ranking.length < 2) return null;
  return (
    <Badge
      label={t('live.summary.rank', { count: rank, ordinal: true, rankedCount: ranking.length })}
    />
  );
}
