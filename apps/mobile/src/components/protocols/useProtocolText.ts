import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '@/components/results/joinText';
import { getPrimaryMetric, type Protocol } from '@/domain/protocols/protocol';
import { getProtocolKind } from '@/domain/protocols/protocolKind';

type ProtocolText = {
  /** A name for narrow spaces, such as "Depth 30 cm". A custom protocol keeps its full name. */
  getShortName: (protocol: Protocol) => string;
  /** One line, such as "Height · 10 s rest". */
  getDescription: (protocol: Protocol) => string;
  /** What ends a set, such as "3 jumps" or "15 s". */
  getSetLength: (protocol: Protocol) => string;
  getReadyTitle: (protocol: Protocol) => string;
  getInstruction: (protocol: Protocol) => string;
};

function formatSetLength(t: TFunction, { jumpCount, durationSec }: Protocol): string {
  return jumpCount === null
    ? t('protocols.seconds', { seconds: durationSec ?? 0 })
    : t('common.jumpCount', { count: jumpCount });
}

function formatKeySetting(t: TFunction, protocol: Protocol): string | null {
  const { mode, jumpCount, restSec, bestN, showDropOff } = protocol;
  if (jumpCount === 1) return null;
  if (restSec > 0) return t('protocols.description.rest', { seconds: restSec });
  if (bestN !== null) return t('protocols.description.bestN', { count: bestN });
  if (mode === 'duration' && showDropOff) return t('protocols.description.dropOff');
  return t('protocols.description.noRest');
}

function formatDescription(t: TFunction, protocol: Protocol): string {
  // The name of a default already states its length.
  const setLength = protocol.isDefault ? null : formatSetLength(t, protocol);
  return joinCaption([
    t(`metrics.name.${getPrimaryMetric(protocol)}`),
    setLength,
    formatKeySetting(t, protocol),
  ]);
}

export function useProtocolText(): ProtocolText {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      getShortName: protocol =>
        protocol.isDefault
          ? t(`protocols.kinds.${getProtocolKind(protocol)}.shortName`)
          : protocol.name,
      getDescription: protocol => formatDescription(t, protocol),
      getSetLength: protocol => formatSetLength(t, protocol),
      getReadyTitle: protocol => t(`protocols.kinds.${getProtocolKind(protocol)}.readyTitle`),
      getInstruction: protocol => t(`protocols.kinds.${getProtocolKind(protocol)}.instruction`),
    }),
    [t],
  );
}
