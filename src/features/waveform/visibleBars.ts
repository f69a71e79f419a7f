import type { SkPath } from '@shopify/react-native-skia';
import {
  createBarsPath,
  getBarCount,
  type Bounds,
} from '../../components/drawing';
import { mapToSourceMs, type TimeMap } from '../../core/timeMap';
import { mapTimeToX, type Viewport } from '../../core/viewport';
import { getSpanPeak, type WaveformPyramid } from '../../core/waveform';

/**
 * The bars of the visible part of the result. They lie on a grid that is fixed in time, so that
 * panning slides them instead of reshaping them; the outer two can overhang `bounds`.
 */
export function createVisibleBars(
  pyramid: WaveformPyramid | null,
  timeMap: TimeMap,
  viewport: Viewport,
  bounds: Bounds,
): SkPath {
  'worklet';
  const durationMs = timeMap.resultDurationMs;
  const barCount = getBarCount(bounds.width);
  const barDurationMs = (viewport.span * durationMs) / barCount;
  const firstMs =
    Math.floor((viewport.start * durationMs) / barDurationMs) * barDurationMs;
  const peaks = Array.from({ length: barCount + 1 }, (_, index) => {
    const startMs = firstMs + index * barDurationMs;
    return pyramid
      ? getSpanPeak(
          pyramid,
          mapToSourceMs(timeMap, startMs),
          mapToSourceMs(timeMap, startMs + barDurationMs),
        )
      : 0;
  });
  return createBarsPath(peaks, {
    ...bounds,
    x: bounds.x + mapTimeToX(viewport, firstMs, durationMs, bounds.width),
    width: (bounds.width * (barCount + 1)) / barCount,
  });
}
