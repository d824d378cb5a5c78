import { ListGroup, MAX_ROW_FONT_SCALE, SectionHeader, Text } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEquipmentHeightText } from '@/components/protocols/useEquipmentHeightText';
import { useProtocolText } from '@/components/protocols/useProtocolText';
import type { Protocol } from '@/domain/protocols/protocol';

type SettingRowProps = { label: string; value: string };

function SettingRow({ label, value }: SettingRowProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="flex-row items-center gap-3 px-4 py-3.5"
    >
      <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE} className="flex-1">
        {label}
      </Text>
      <Text color="muted" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
        {value}
      </Text>
    </View>
  );
}

type ProtocolSettingsProps = { protocol: Protocol };

export function ProtocolSettings({ protocol }: ProtocolSettingsProps): ReactElement {
  const { t } = useTranslation();
  const { getSetLength } = useProtocolText();
  const equipmentHeightText = useEquipmentHeightText(protocol);
  const { jumpType, jumpCount, restSec, excludeFirst, bestN, showDropOff } = protocol;
  const equipmentField = jumpType === 'depth' ? 'boxHeight' : 'hurdleHeight';
  const restText =
    restSec > 0 ? t('protocols.seconds', { seconds: restSec }) : t('protocols.detail.noRest');

  return (
    <View>
      <SectionHeader title={t('protocols.detail.settings')} />
      <ListGroup>
        <SettingRow
          label={t('protocols.fields.jumpType')}
          value={t(`protocols.jumpTypes.${jumpType}`)}
        />
        {equipmentHeightText !== null && (
          <SettingRow label={t(`protocols.fields.${equipmentField}`)} value={equipmentHeightText} />
        )}
        <SettingRow label={t('protocols.detail.setLength')} value={getSetLength(protocol)} />
        {jumpCount !== 1 && <SettingRow label={t('protocols.fields.restSec')} value={restText} />}
        {excludeFirst && (
          <SettingRow label={t('protocols.fields.excludeFirst')} value={t('protocols.detail.on')} />
        )}
        {bestN !== null && (
          <SettingRow
            label={t('protocols.fields.hasBestN')}
            value={t('protocols.detail.bestN', { count: bestN })}
          />
        )}
        {showDropOff && (
          <SettingRow label={t('protocols.fields.showDropOff')} value={t('protocols.detail.on')} />
        )}
      </ListGroup>
    </View>
  );
}
