import { IconButton, ListRow, Sparkline } from '@airmark/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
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

import { useIsNarrowWindow } from '../useIsNarrowWindow';

type AthleteRowProps = {
  athlete: Athlete;
  trend: RosterTrend | null | undefined;
  onPress: () => void;
};

export function AthleteRow({ athlete, trend, onPress }: AthleteRowProps): ReactElement {
  const { t } = useTranslation();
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
          <View className="flex-row items-center gap-1">
            {!isNarrow && <Sparkline values={bests} width={50} height={28} />}
            <View className="min-w-16 items-end">
              <ResultValue {...latestResult} />
            </View>
          </View>
        )
      }
      hasChevron={!latestResult}
      onPress={onPress}
    />
  );
}

type EditableAthleteRowProps = { athlete: Athlete; onEdit: () => void; onDelete: () => void };

export function EditableAthleteRow({
  athlete,
  onEdit,
  onDelete,
}: EditableAthleteRowProps): ReactElement {
  const { t } = useTranslation();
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
            onPress={onEdit}
          />
          <IconButton
            variant="plain"
            icon={Trash}
            label={t('athletes.deleteNamed', { name })}
            onPress={onDelete}
          />
        </View>
      }
    />
  );
}
