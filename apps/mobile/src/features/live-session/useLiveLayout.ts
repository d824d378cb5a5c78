import { SCREEN_MARGIN, type MeasurementSize } from '@airmark/ui';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_TABLET_SIDE = 600;
const MIN_REGULAR_HEIGHT = 700;
const MIN_REGULAR_WIDTH = 360;
const MAX_SIDE_PANE_FRACTION = 0.48;

/** In points. `splitReservedHeight` is what the main pane needs besides the live number. */
const SIZES = {
  compact: {
    valueFontSize: 104,
    targetBarHeight: 16,
    sidePaneWidth: 320,
    splitReservedHeight: 250,
  },
  regular: {
    valueFontSize: 148,
    targetBarHeight: 22,
    sidePaneWidth: 320,
    splitReservedHeight: 250,
  },
  large: { valueFontSize: 320, targetBarHeight: 40, sidePaneWidth: 360, splitReservedHeight: 420 },
};

type LiveLayout = {
  /** Two panes side by side, in landscape. */
  isSplit: boolean;
  scale: keyof typeof SIZES;
  /** The controls have no room for icons. */
  isNarrow: boolean;
  margin: number;
  mainPaneWidth: number;
  sidePaneWidth: number;
  maxValueFontSize: number;
  targetBarHeight: number;
  statisticSize: MeasurementSize;
};

function getScale(width: number, height: number): LiveLayout['scale'] {
  if (Math.min(width, height) >= MIN_TABLET_SIDE) return 'large';
  return height >= MIN_REGULAR_HEIGHT ? 'regular' : 'compact';
}

export function useLiveLayout(): LiveLayout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const scale = getScale(window.width, window.height);
  const sizes = SIZES[scale];
  const isSplit = window.width > window.height;
  const margin = scale === 'large' ? 2 * SCREEN_MARGIN : SCREEN_MARGIN;
  const width = window.width - insets.left - insets.right - 2 * margin;
  const height = window.height - insets.top - insets.bottom;
  const sidePaneWidth = Math.min(sizes.sidePaneWidth, width * MAX_SIDE_PANE_FRACTION);
  const controlsWidth = isSplit ? sidePaneWidth : width;
  return {
    isSplit,
    scale,
    isNarrow: controlsWidth + 2 * SCREEN_MARGIN < MIN_REGULAR_WIDTH * window.fontScale,
    margin,
    mainPaneWidth: isSplit ? width - sidePaneWidth - margin : width,
    sidePaneWidth,
    maxValueFontSize: isSplit
      ? Math.max(SIZES.compact.valueFontSize, height - sizes.splitReservedHeight)
      : sizes.valueFontSize,
    targetBarHeight: sizes.targetBarHeight,
    statisticSize: scale === 'large' ? 'large' : 'statistic',
  };
}
