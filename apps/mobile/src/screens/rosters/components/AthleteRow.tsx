import { IconButton, ListGroupItem, ListRow, Sparkline, useIsNarrowWindow } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AthleteName } from '@/components/athletes/AthleteName';
import { BibTile } from '@/components/athletes/BibTile';
import { joinLabel } from '@/components/results/joinText';
import { ResultValue } from '@/components/results/ResultValue';
import type { RosterTrend } from '@/domain/history/trends';
import type { Athlete } from '@/domain/records/records';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import { useMetricFormat } from '@/hooks/useMetricFormat';

type TrendRowProps = { athlete: Athlete; trend: RosterTrend | null | undefined };

function TrendRow({ athlete, trend }: TrendRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatText } = useMetricFormat();
  const isNarrow = useIsNarrowWindow();
  const bests = trend?.bestsByAthleteId.get(athlete.id);
  const latestResult = trend && bests && { metric: trend.metric, value: bests.at(-1) ?? null };
  const label = joinLabel([
    formatAthleteName(athlete),
    athlete.bib && t('athletes.bibLabel', { bib: athlete.bib }),
    latestResult && formatText(latestResult.metric, latestResult.value),
  ]);

  return (
    <ListRow
      aria-label={label}
      leading={<BibTile athlete={athlete} />}
      title={<AthleteName athlete={athlete} />}
      trailing={
        latestResult && (
          <View className="flex-row items-center gap-2">
            {!isNarrow && <Sparkline values={bests} width={46} height={28} />}
            <View className="min-w-16 items-end">
              <ResultValue {...latestResult} />
            </View>
          </View>
        )
      }
      hasChevron={!latestResult}
      onPress={() => navigation.navigate('AthleteDetail', { athleteId: athlete.id })}
    />
  );
}

type EditableRowProps = { athlete: Athlete; onDelete: (athlete: Athlete) => void };

function EditableRow({ athlete, onDelete }: EditableRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: athleteId, rosterId } = athlete;
  const name = formatAthleteName(athlete);
  return (
    <ListRow
      leading={<BibTile athlete={athlete} />}
      title={<AthleteName athlete={athlete} />}
      action={
        <View className="flex-row">
          <IconButton
            variant="link"
            icon={Pencil}
            label={t('athletes.editNamed', { name })}
            onPress={() => navigation.navigate('AthleteForm', { rosterId, athleteId })}
          />
          <IconButton
            variant="plain"
            icon={Trash}
            label={t('athletes.deleteNamed', { name })}
            onPress={() => onDelete(athlete)}
          />
        </View>
      }
    />
  );
}

type AthleteRowProps = TrendRowProps &
  EditableRowProps & { isFirst: boolean; isLast: boolean; isEditing: boolean };

export const AthleteRow = memo(function AthleteRow({
  athlete,
  trend,
  isFirst,
  isLast,
  isEditing,
  onDelete,
}: AthleteRowProps): ReactElement {
  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      {isEditing ? (
        <EditableRow athlete={athlete} onDelete={onDelete} />
      ) : (
        <TrendRow athlete={athlete} trend={trend} />
      )}
    </ListGroupItem>
  );
});
