import { Card, IconButton, MAX_ROW_FONT_SCALE, Measurement, Sparkline, Text } from '@airmark/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { RosterSummary } from '@/application/rosters/rosterQueries';
import { useProtocolText } from '@/components/protocols/useProtocolText';
import type { RosterTrend } from '@/domain/history/trends';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import { useRosterOverview } from '../useRosterOverview';

type TeamTrendProps = { trend: RosterTrend };

function TeamTrend({ trend: { protocol, metric, teamMeans } }: TeamTrendProps): ReactElement {
  const { t } = useTranslation();
  const { getShortName } = useProtocolText();
  const { formatParts } = useMetricFormat();
  return (
    <View className="mt-3 gap-1">
      <Text variant="overline" color="muted" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
        {t(`rosters.teamMean.${metric}`, { protocol: getShortName(protocol) })}
      </Text>
      <View className="flex-row items-center justify-between gap-3">
        <Measurement size="statistic" {...formatParts(metric, teamMeans.at(-1) ?? null)} />
        <Sparkline values={teamMeans} width={112} height={38} />
      </View>
    </View>
  );
}

type RosterCardProps = RosterSummary & { onPress: () => void; onOpenMenu: () => void };

export function RosterCard({
  roster,
  athleteCount,
  onPress,
  onOpenMenu,
}: RosterCardProps): ReactElement {
  const { t } = useTranslation();
  const { trend, subtitle } = useRosterOverview(roster.id, athleteCount);
  return (
    <View>
      <Pressable role="button" onPress={() => onPress()} className="active:opacity-70">
        <Card>
          <View className="pr-9">
            <Text variant="subheading" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
              {roster.name}
            </Text>
            <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
              {subtitle}
            </Text>
          </View>
          {trend && <TeamTrend trend={trend} />}
        </Card>
      </Pressable>
      <IconButton
        variant="plain"
        icon={Ellipsis}
        label={t('rosters.menuLabel', { name: roster.name })}
        onPress={onOpenMenu}
        className="absolute top-4 right-2"
      />
    </View>
  );
}
