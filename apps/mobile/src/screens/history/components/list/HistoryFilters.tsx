import { Chip, OptionSheet, Tile } from '@airmark/ui';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProtocolPictogram } from '@/components/protocols/ProtocolPictogram';
import { RosterPickerSheet } from '@/components/rosters/RosterPickerSheet';

import type { HistoryFilter } from '../../useHistoryFilter';

type ProtocolFilterSheetProps = { filter: HistoryFilter; onClose: () => void };

function ProtocolFilterSheet({ filter, onClose }: ProtocolFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const allProtocolsOption = {
    value: null,
    label: t('history.filters.allProtocols'),
    leading: <Tile icon={Layers} tone="neutral" />,
  };
  const protocolOptions = filter.protocolUsages.map(({ protocol, sessionCount }) => ({
    value: protocol.id,
    label: protocol.name,
    description: t('common.sessionCount', { count: sessionCount }),
    leading: <ProtocolPictogram protocol={protocol} />,
  }));
  return (
    <OptionSheet<string | null>
      title={t('history.filters.protocol')}
      options={[allProtocolsOption, ...protocolOptions]}
      value={filter.protocol?.id ?? null}
      onSelect={filter.setProtocolId}
      onClose={onClose}
    />
  );
}

type HistoryFiltersProps = { filter: HistoryFilter };

export function HistoryFilters({ filter }: HistoryFiltersProps): ReactElement {
  const { t } = useTranslation();
  const [picker, setPicker] = useState<'roster' | 'protocol' | null>(null);
  const closePicker = () => setPicker(null);
  const rosterName = filter.roster?.name ?? t('rosters.picker.all');
  const protocolName = filter.protocol?.name ?? t('history.filters.allProtocols');

  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Chip
        hasMenu
        label={rosterName}
        accessibilityLabel={t('history.filters.rosterLabel', { name: rosterName })}
        isSelected={filter.roster !== undefined}
        onPress={() => setPicker('roster')}
      />
      <Chip
        hasMenu
        label={protocolName}
        accessibilityLabel={t('history.filters.protocolLabel', { name: protocolName })}
        isSelected={filter.protocol !== undefined}
        onPress={() => setPicker('protocol')}
      />
      {picker === 'roster' && (
        <RosterPickerSheet
          rosterId={filter.roster?.id ?? null}
          onSelect={filter.setRosterId}
          onSelectAll={() => filter.setRosterId(null)}
          onClose={closePicker}
        />
      )}
      {picker === 'protocol' && <ProtocolFilterSheet filter={filter} onClose={closePicker} />}
    </View>
  );
}
