import { useTranslation } from 'react-i18next';

import { formatEquipmentHeight } from '@/domain/protocols/equipmentHeight';
import type { Protocol } from '@/domain/protocols/protocol';
import { useMetricFormat } from '@/hooks/useMetricFormat';

/** Returns the box or hurdle height in the account's units, or null for a standard jump. */
export function useEquipmentHeightText(protocol: Protocol): string | null {
  const { t } = useTranslation();
  const { units } = useMetricFormat();
  const heightCm = protocol.boxHeightCm ?? protocol.hurdleHeightCm;
  if (heightCm === null) return null;
  return t('protocols.quantity', {
    value: formatEquipmentHeight(heightCm, units),
    unit: t(`metrics.unit.${units}`),
  });
}
