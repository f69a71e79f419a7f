import { mapToSourceMs, type TimeMap } from './timeMap';
import { getSpanPeak } from './waveform';

/** The outline of the result as `barCount` heights, scaled so that the tallest is 1. */
export function getResultOutline(
  thumbnailPeaks: number[],
  timeMap: TimeMap,
  barCount: number,
): number[] {
  const level = {
    peaks: thumbnailPeaks,
    peakDurationMs: timeMap.sourceDurationMs / thumbnailPeaks.length,
  };
  const barDurationMs = timeMap.resultDurationMs / barCount;
  const heights = Array.from({ length: barCount }, (_, index) =>
    getSpanPeak(
      [level],
      mapToSourceMs(timeMap, index * barDurationMs),
      mapToSourceMs(timeMap, (index + 1) * barDurationMs),
    ),
  );
  const maxHeight = Math.max(...heights);
  return maxHeight === 0 ? heights : heights.map(height => height / maxHeight);
}
