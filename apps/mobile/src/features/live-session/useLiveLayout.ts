import { SCREEN_MARGIN, type MeasurementSize } from '@airmark/ui';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_TABLET_SIDE = 600;
const MIN_REGULAR_HEIGHT = 700;
const MIN_REGULAR_PANE_WIDTH = 320;
const MAX_SIDE_PANE_FRACTION = 0.5;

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
  large: { valueFontSize: 320, targetBarHeight: 40, sidePaneWidth: 360, splitReservedHeight: 400 },
};

type LiveLayout = {
  /** Two panes side by side, in landscape. */
  isSplit: boolean;
  scale: keyof typeof SIZES;
  /** A small phone or large text leaves no room for icons and full-size statistics. */
  isNarrow: boolean;
  /** A short window or large text leaves no room for large icons and optional cards. */
  isShort: boolean;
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
  const width = window.width - Math.max(insets.left, margin) - Math.max(insets.right, margin);
  const height = window.height - insets.top - insets.bottom;
  const sidePaneWidth = Math.min(sizes.sidePaneWidth, width * MAX_SIDE_PANE_FRACTION);
  const isNarrow = (isSplit ? sidePaneWidth : width) < MIN_REGULAR_PANE_WIDTH * window.fontScale;
  const phoneStatisticSize = isNarrow ? 'row' : 'statistic';
  return {
    isSplit,
    scale,
    isNarrow,
    isShort: window.height < MIN_REGULAR_HEIGHT * window.fontScale,
    margin,
    mainPaneWidth: isSplit ? width - sidePaneWidth - margin : width,
    sidePaneWidth,
    maxValueFontSize: isSplit
      ? Math.max(SIZES.compact.valueFontSize, height - sizes.splitReservedHeight)
      : sizes.valueFontSize,
    targetBarHeight: sizes.targetBarHeight,
    statisticSize: scale === 'large' ? 'large' : phoneStatisticSize,
  };
}
