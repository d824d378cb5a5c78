import { useThemeColors } from '@airmark/ui';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { useResolveClassNames } from 'uniwind';

/** Every coordinate of a scene is in this view box, whose bottom edge is the floor. */
export const SCENE_WIDTH = 300;
export const SCENE_HEIGHT = 160;

const MAT_THICKNESS = 9;

type Position = { x: number; y: number };

type MatProps = { left: number; right: number };

export function Mat({ left, right }: MatProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Rect
      x={left}
      y={SCENE_HEIGHT - MAT_THICKNESS}
      width={right - left}
      height={MAT_THICKNESS}
      rx={MAT_THICKNESS / 2}
      fill={colors.accent}
    />
  );
}

/** The athlete in the starting position. */
export function StartMarker({ x, y }: Position): ReactElement {
  const colors = useThemeColors();
  return <Circle cx={x} cy={y} r={11} fill={colors.foreground} />;
}

/** The athlete in a later position. */
export function PhaseMarker({ x, y }: Position): ReactElement {
  const colors = useThemeColors();
  return <Circle cx={x} cy={y} r={10} fill={colors.inset} stroke={colors.muted} strokeWidth={2} />;
}

export function PeakMarker({ x, y }: Position): ReactElement {
  const colors = useThemeColors();
  return <Circle cx={x} cy={y} r={8} fill={colors.gold} />;
}

type PathProps = { path: string };

export function Trajectory({ path }: PathProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors['accent-text']}
      strokeWidth={3}
      strokeLinecap="round"
      strokeDasharray={[1.5, 8]}
    />
  );
}

type OutlineProps = PathProps & { width?: number };

/** A solid line of a piece of equipment. */
export function Outline({ path, width = 2.5 }: OutlineProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors.muted}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

type LabelProps = Position & { text: string };

/** Text centered on the position. */
export function Label({ x, y, text }: LabelProps): ReactElement {
  const colors = useThemeColors();
  const { fontFamily } = useResolveClassNames('font-measurement');
  return (
    <Text
      x={x}
      y={y + 7}
      fill={colors.muted}
      fontFamily={fontFamily}
      fontSize={20}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}

type LabeledBlockProps = LabelProps & { width: number; height: number; radius?: number };

/** A rounded rectangle centered on the position. */
export function LabeledBlock({
  x,
  y,
  width,
  height,
  radius = height / 2,
  text,
}: LabeledBlockProps): ReactElement {
  const colors = useThemeColors();
  return (
    <G>
      <Rect
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        rx={radius}
        fill={colors.inset}
      />
      <Label x={x} y={y} text={text} />
    </G>
  );
}
