import { Chip, OptionSheet, SegmentedControl, Tile, useIsNarrowWindow } from '@airmark/ui';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProtocolPictogram } from '@/components/protocols/ProtocolPictogram';
import type { ChartFilter } from '@/domain/charts/chartSeries';
import { METRICS } from '@/domain/metrics/metric';
import type { Protocol } from '@/domain/protocols/protocol';

import type { ChartSelection } from '../useChartFilter';

const AGGREGATES = ['best', 'mean'] as const;

type ChartFilterBarProps = {
  filter: ChartFilter;
  protocols: readonly Protocol[];
  onChange: (change: Partial<ChartSelection>) => void;
};

export function ChartFilterBar({ filter, protocols, onChange }: ChartFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const [openSheet, setOpenSheet] = useState<'protocol' | 'aggregate' | null>(null);
  const protocolName = filter.protocol?.name ?? t('charts.allProtocols');
  const aggregateName = t(`charts.aggregates.${filter.aggregate}`);
  return (
    <>
      <SegmentedControl
        label={t('charts.metric')}
        options={METRICS.map(value => ({ value, label: t(`metrics.name.${value}`) }))}
        value={filter.metric}
        onChange={metric => onChange({ metric })}
      />
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        <Chip
          hasMenu
          label={protocolName}
          accessibilityLabel={`${t('charts.protocol')}: ${protocolName}`}
          onPress={() => setOpenSheet('protocol')}
        />
        <Chip
          hasMenu
          label={isNarrow ? t(`charts.${filter.aggregate}`) : aggregateName}
          accessibilityLabel={aggregateName}
          onPress={() => setOpenSheet('aggregate')}
        />
      </View>
      {openSheet === 'protocol' && (
        <OptionSheet<string | null>
          title={t('charts.protocol')}
          options={[
            ...protocols.map(protocol => ({
              value: protocol.id,
              label: protocol.name,
              leading: <ProtocolPictogram protocol={protocol} />,
            })),
            {
              value: null,
              label: t('charts.allProtocols'),
              description: t('charts.allProtocolsHint'),
              leading: <Tile icon={Layers} tone="neutral" />,
            },
          ]}
          value={filter.protocol?.id ?? null}
          onSelect={protocolId => onChange({ protocolId })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'aggregate' && (
        <OptionSheet
          title={t('charts.aggregate')}
          options={AGGREGATES.map(value => ({
            value,
            label: t(`charts.aggregates.${value}`),
            description: t(`charts.aggregateHints.${value}`),
          }))}
          value={filter.aggregate}
          onSelect={aggregate => onChange({ aggregate })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
