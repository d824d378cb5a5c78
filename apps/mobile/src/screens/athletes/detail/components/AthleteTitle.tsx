import { PageTitle } from '@airmark/ui';
import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '@/components/results/joinText';
import type { LocalDatabase } from '@/data/local/localDatabase';
import type { Athlete } from '@/domain/records/records';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useServices } from '@/hooks/useServices';

type AthleteTitleProps = { athlete: Athlete };

export function AthleteTitle({ athlete }: AthleteTitleProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { rosterId, bib, birthDate, massKg } = athlete;
  const roster = useLocalQuery(
    useCallback((database: LocalDatabase) => database.rosters.get(rosterId), [rosterId]),
  );
  const subtitle = joinCaption([
    bib && `#${bib}`,
    birthDate &&
      t('history.athlete.age', { count: differenceInYears(clock.now(), parseISO(birthDate)) }),
    massKg !== null && `${massKg} ${t('metrics.unit.kg')}`,
    roster?.name,
  ]);
  return <PageTitle title={formatAthleteName(athlete)} subtitle={subtitle} />;
}
