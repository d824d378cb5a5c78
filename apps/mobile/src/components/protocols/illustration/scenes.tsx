import type { ComponentType, ReactElement } from 'react';
import { G } from 'react-native-svg';

import type { ProtocolKind } from '@/domain/protocols/protocolKind';

import {
  Label,
  LabeledBlock,
  Mat,
  Outline,
  PeakMarker,
  PhaseMarker,
  StartMarker,
  Trajectory,
} from './shapes';

type SceneProps = {
  /** The equipment height, or the set's length when there is no equipment. */
  measureText: string;
  cues: Record<'dip' | 'hold' | 'max', string>;
};

function CountermovementScene({ cues }: SceneProps): ReactElement {
  return (
    <G>
      <Mat left={40} right={260} />
      <Trajectory path="M78 96C94 98 96 130 114 130C142 130 146 14 178 14C204 14 218 84 228 140" />
      <StartMarker x={60} y={94} />
      <PhaseMarker x={114} y={130} />
      <Label x={80} y={132} text={cues.dip} />
    </G>
  );
}

function SquatScene({ cues }: SceneProps): ReactElement {
  return (
    <G>
      <Mat left={40} right={260} />
      <Trajectory path="M98 132H144Q186-106 230 140" />
      <StartMarker x={78} y={132} />
      <LabeledBlock x={82} y={92} width={84} height={32} text={cues.hold} />
    </G>
  );
}

function DepthScene({ measureText }: SceneProps): ReactElement {
  return (
    <G>
      <Mat left={103} right={289} />
      <Trajectory path="M79 82Q140 80 155 140Q197-112 239 140" />
      <StartMarker x={59} y={82} />
      <LabeledBlock x={47} y={129} width={72} height={62} radius={10} text={measureText} />
    </G>
  );
}

function HurdleScene({ measureText }: SceneProps): ReactElement {
  return (
    <G>
      <Outline path="M118 158V106Q118 96 128 96H172Q182 96 182 106V158" width={5} />
      <Mat left={30} right={270} />
      <Label x={150} y={124} text={measureText} />
      <Trajectory path="M63 114Q154-96 248 140" />
      <Trajectory path="M222 140Q152-40 82 140" />
      <StartMarker x={55} y={134} />
    </G>
  );
}

function RepeatedScene({ measureText }: SceneProps): ReactElement {
  return (
    <G>
      <Mat left={20} right={280} />
      <Trajectory path="M46 114Q70-46 98 140Q126-58 154 140Q182-58 210 140Q238-58 266 140" />
      <StartMarker x={42} y={134} />
      <LabeledBlock x={154} y={17} width={52} height={30} text={measureText} />
    </G>
  );
}

function ContinuousScene({ measureText }: SceneProps): ReactElement {
  return (
    <G>
      <Mat left={20} right={280} />
      <Trajectory path="M44 114Q66-92 92 140Q116-76 140 140Q162-36 184 140Q205 8 226 140Q246 52 266 140" />
      <StartMarker x={41} y={134} />
      <Outline path="M246 4H258M252 4V12M271 19L276 14" width={5} />
      <LabeledBlock x={252} y={38} width={54} height={54} text={measureText} />
    </G>
  );
}

function SingleScene({ cues }: SceneProps): ReactElement {
  return (
    <G>
      <Mat left={56} right={216} />
      <Trajectory path="M98 114Q134-98 176 140" />
      <StartMarker x={94} y={134} />
      <PeakMarker x={134} y={14} />
      <Outline path="M156 14H236V158M236 38H226M236 62H220M236 86H226M236 110H220M236 134H226" />
      <Label x={260} y={14} text={cues.max} />
    </G>
  );
}

function StandingScene({ measureText }: SceneProps): ReactElement {
  return (
    <G>
      <Mat left={30} right={270} />
      <Trajectory path="M58 114Q86-94 120 138H182Q216-106 250 140" />
      <StartMarker x={54} y={134} />
      <PhaseMarker x={151} y={135} />
      <LabeledBlock x={151} y={30} width={52} height={30} text={measureText} />
    </G>
  );
}

export const SCENES: Record<ProtocolKind, ComponentType<SceneProps>> = {
  countermovement: CountermovementScene,
  squat: SquatScene,
  depth: DepthScene,
  hurdle: HurdleScene,
  repeated: RepeatedScene,
  continuous: ContinuousScene,
  single: SingleScene,
  standing: StandingScene,
};
