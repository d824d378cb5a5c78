import { Button, SectionHeader } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AthleteOverview } from '@/application/history/athleteOverview';
import type { Athlete } from '@/domain/records/records';

import { NoJumps } from './NoJumps';
import { NotesCard } from './NotesCard';
import { OtherMetricsCard } from './OtherMetricsCard';
import { PrimaryMetricCard } from './PrimaryMetricCard';

type AthleteActionsProps = { athleteId: string };

function AthleteActions({ athleteId }: AthleteActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-3">
      <Button
        size="medium"
        icon={ChartLine}
        label={t('history.athlete.charts')}
        onPress={() => navigation.navigate('AthleteCharts', { athleteId })}
        className="flex-1"
      />
      <Button
        size="medium"
        variant="secondary"
        icon={Share}
        label={t('history.athlete.export')}
        onPress={() => navigation.navigate('Export', { scope: 'athlete', id: athleteId })}
        className="flex-1"
      />
    </View>
  );
}

type AthleteSummaryProps = { athlete: Athlete; overview: AthleteOverview };

/** Everything between the title and the session rows. */
export function AthleteSummary({ athlete, overview }: AthleteSummaryProps): ReactElement {
  const { t } = useTranslation();
  const notes = athlete.notes ? <NotesCard notes={athlete.notes} /> : null;

  if (overview.results.length === 0) {
    return (
      <>
        {notes}
        <NoJumps athlete={athlete} />
      </>
    );
  }
  return (
    <>
      {overview.primary && <PrimaryMetricCard overview={overview.primary} />}
      <OtherMetricsCard metrics={overview.otherMetrics} />
      <AthleteActions athleteId={athlete.id} />
      {notes}
      <SectionHeader title={t('history.athlete.sessions')} className="-mt-1.5" />
    </>
  );
}
