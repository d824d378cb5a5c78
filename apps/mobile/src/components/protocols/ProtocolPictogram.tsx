import { Tile, useThemeColors } from '@airmark/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Protocol } from '@/domain/protocols/protocol';
import { getProtocolKind, type ProtocolKind } from '@/domain/protocols/protocolKind';

const SIZE = 28;

/** The athlete's height over time, in a square of `SIZE`. */
const PATHS: Record<ProtocolKind, string> = {
  countermovement: 'M2 16h2c2 0 2 5 4.5 5C12 21 12.5 6 16 6s3.5 10 7.5 10H26',
  squat: 'M2 21h7.5C12.5 21 13 6 16.5 6s3.5 10 7 10H26',
  depth: 'M2.5 22V12h4q4.5 0 6 10Q18.5-10 25 22',
  hurdle: 'M2 20Q8-6 14 20Q20-6 26 20M8 17v5M20 17v5',
  repeated: 'M2 21Q6-7 10 21Q14-7 18 21Q22-7 26 21',
  continuous: 'M2 21Q5-9 8 21Q11-5 14 21Q17-1 20 21Q23 4 26 21',
  single: 'M3 23h4Q14-14 21 23h4',
  standing: 'M2 21Q6.5-7 11 21h6Q21.5-7 26 21',
};

type ProtocolPictogramProps = { protocol: Protocol };

export function ProtocolPictogram({ protocol }: ProtocolPictogramProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Tile>
      <View aria-hidden>
        <Svg width={SIZE} height={SIZE}>
          <Path
            d={PATHS[getProtocolKind(protocol)]}
            fill="none"
            stroke={colors['accent-text']}
            strokeWidth={1.8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </Tile>
  );
}
