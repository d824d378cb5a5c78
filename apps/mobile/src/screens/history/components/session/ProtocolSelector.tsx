import { Chip, MAX_ROW_FONT_SCALE, OptionSheet, Text } from '@airmark/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProtocolPictogram } from '@/components/protocols/ProtocolPictogram';
import { joinCaption } from '@/components/results/joinText';
import { filterByProtocol, type AthleteResult } from '@/domain/history/athleteResult';
import { computeTotals } from '@/domain/history/resultTotals';
import { listProtocolsByUsage } from '@/domain/history/trends';
import type { Protocol } from '@/domain/protocols/protocol';

import { formatTotals } from '../../formatTotals';

type ProtocolSelectorProps = {
  /** All results of the session. */
  results: readonly AthleteResult[];
  protocol: Protocol;
  onSelect: (protocolId: string) => void;
};

type ProtocolSheetProps = ProtocolSelectorProps & { onClose: () => void };

function ProtocolSheet({ results, protocol, onSelect, onClose }: ProtocolSheetProps): ReactElement {
  const { t } = useTranslation();
  const options = listProtocolsByUsage(results).map(option => ({
    value: option.id,
    label: option.name,
    description: joinCaption(formatTotals(t, computeTotals(filterByProtocol(results, option.id)))),
    leading: <ProtocolPictogram protocol={option} />,
  }));
  return (
    <OptionSheet
      title={t('history.filters.protocol')}
      options={options}
      value={protocol.id}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

/** A picker of the session's protocols, or just the name if it has only one. */
export function ProtocolSelector({
  results,
  protocol,
  onSelect,
}: ProtocolSelectorProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { jumpCount } = computeTotals(filterByProtocol(results, protocol.id));

  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-1">
      {results.some(result => result.protocol.id !== protocol.id) ? (
        <Chip
          hasMenu
          label={protocol.name}
          accessibilityLabel={t('history.filters.protocolLabel', { name: protocol.name })}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <Text
          role="heading"
          variant="subheading"
          maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
          className="max-w-full pl-1"
        >
          {protocol.name}
        </Text>
      )}
      <Text
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
        className="px-1"
      >
        {t('common.jumpCount', { count: jumpCount })}
      </Text>
      {isPickerOpen && (
        <ProtocolSheet
          results={results}
          protocol={protocol}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
