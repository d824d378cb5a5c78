import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { findNearestPoint, type ChartPoint, type ChartSeries } from '@/domain/charts/chartSeries';

import type { ChartScales } from './components/ChartCanvas';

const DRAG_DISTANCE = 8;
const LONG_PRESS_MS = 250;

type Touch = { x: number };

type PointSelection = { selectedPoint: ChartPoint | undefined; selectionGesture: ComposedGesture };

/**
 * A tap, a long press or a sideways drag selects the nearest point, and a second tap deselects it.
 * victory-native's own press state ignores a short tap, and ends when the finger lifts.
 */
export function usePointSelection(
  series: ChartSeries,
  scales: ChartScales | undefined,
): PointSelection {
  const [selectedSessionId, setSelectedSessionId] = useState<string>();

  function findSessionId({ x }: Touch): string | undefined {
    return scales && findNearestPoint(series, scales.xScale.invert(x)).sessionId;
  }

  function selectPoint(touch: Touch): void {
    setSelectedSessionId(findSessionId(touch));
  }

  function togglePoint(touch: Touch): void {
    const sessionId = findSessionId(touch);
    setSelectedSessionId(previousId => (previousId === sessionId ? undefined : sessionId));
  }

  return {
    selectedPoint: series.points.find(point => point.sessionId === selectedSessionId),
    selectionGesture: Gesture.Race(
      Gesture.Tap().runOnJS(true).maxDistance(DRAG_DISTANCE).onStart(togglePoint),
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-DRAG_DISTANCE, DRAG_DISTANCE])
        .onUpdate(selectPoint),
      Gesture.Pan()
        .runOnJS(true)
        .activateAfterLongPress(LONG_PRESS_MS)
        .onStart(selectPoint)
        .onUpdate(selectPoint),
    ),
  };
}
