import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Protocol } from '@/domain/protocols/protocol';
import { getProtocolKind } from '@/domain/protocols/protocolKind';

import { SCENES } from './illustration/scenes';
import { SCENE_HEIGHT, SCENE_WIDTH } from './illustration/shapes';
import { useEquipmentHeightText } from './useEquipmentHeightText';

type ProtocolIllustrationProps = {
  protocol: Protocol;
  /** Sizes the box in which the drawing is scaled to fit. */
  className?: string;
};

/** The set-up drawing. It is hidden from screen readers, because the instruction says the same. */
export const ProtocolIllustration = memo(function ProtocolIllustration({
  protocol,
  className = 'w-full flex-1',
}: ProtocolIllustrationProps): ReactElement {
  const { t } = useTranslation();
  const equipmentHeightText = useEquipmentHeightText(protocol);
  const { jumpCount, durationSec } = protocol;
  const setLengthText =
    durationSec === null ? `×${jumpCount}` : t('protocols.seconds', { seconds: durationSec });
  const Scene = SCENES[getProtocolKind(protocol)];
  return (
    <View aria-hidden className={className}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        <Scene
          measureText={equipmentHeightText ?? setLengthText}
          cues={t('protocols.illustration', { returnObjects: true })}
        />
      </Svg>
    </View>
  );
});
