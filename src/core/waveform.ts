import { convertFramesToMs, FRAMES_PER_WAVEFORM_PEAK } from './pcm';

const BASE_PEAK_DURATION_MS = convertFramesToMs(FRAMES_PER_WAVEFORM_PEAK);
const LEVEL_REDUCTION_FACTOR = 4;
const MIN_LEVEL_PEAK_COUNT = 1024;
/** A bar reads at least this many peaks, so that its height is stable while panning. */
const MIN_PEAKS_PER_BAR = 4;
/** Peaks are kept over this span and averaged beyond it; otherwise a loud master is a solid block. */
const PEAK_HOLD_COUNT = 4;

export interface WaveformLevel {
  peakDurationMs: number;
  peaks: number[];
}

/** Levels of detail, finest first, which bound the work of drawing any span. */
export type WaveformPyramid = WaveformLevel[];

/** The mean of the maxima of consecutive groups of PEAK_HOLD_COUNT peaks in the index range. */
function summarizePeaks(
  peaks: ArrayLike<number>,
  startIndex: number,
  endIndex: number,
): number {
  'worklet';
  const firstIndex = Math.min(Math.floor(startIndex), peaks.length - 1);
  const limitIndex = Math.min(
    Math.max(Math.floor(endIndex), firstIndex + 1),
    peaks.length,
  );
  let sum = 0;
  let groupCount = 0;
  for (
    let groupIndex = firstIndex;
    groupIndex < limitIndex;
    groupIndex += PEAK_HOLD_COUNT
  ) {
    let maximum = 0;
    for (
      let index = groupIndex;
      index < Math.min(groupIndex + PEAK_HOLD_COUNT, limitIndex);
      index += 1
    ) {
      maximum = Math.max(maximum, peaks[index] ?? 0);
    }
    sum += maximum;
    groupCount += 1;
  }
  return groupCount === 0 ? 0 : sum / groupCount;
}

/** Resamples `peaks` to `count` values. */
export function reducePeaks(peaks: ArrayLike<number>, count: number): number[] {
  const stride = peaks.length / count;
  return Array.from({ length: count }, (_, index) =>
    summarizePeaks(peaks, index * stride, (index + 1) * stride),
  );
}

export function createWaveformPyramid(peaks: number[]): WaveformPyramid {
  let level = { peakDurationMs: BASE_PEAK_DURATION_MS, peaks };
  const levels = [level];
  while (level.peaks.length > MIN_LEVEL_PEAK_COUNT) {
    const count = Math.ceil(level.peaks.length / LEVEL_REDUCTION_FACTOR);
    level = {
      peakDurationMs: (BASE_PEAK_DURATION_MS * peaks.length) / count,
      peaks: reducePeaks(peaks, count),
    };
    levels.push(level);
  }
  return levels;
}

/** The bar height, from 0 to 1, of a span of source time. */
export function getSpanPeak(
  pyramid: WaveformPyramid,
  startMs: number,
  endMs: number,
): number {
  'worklet';
  let levelIndex = pyramid.length - 1;
  while (
    levelIndex > 0 &&
    pyramid[levelIndex].peakDurationMs * MIN_PEAKS_PER_BAR > endMs - startMs
  ) {
    levelIndex -= 1;
  }
  const { peaks, peakDurationMs } = pyramid[levelIndex];
  return summarizePeaks(
    peaks,
    startMs / peakDurationMs,
    endMs / peakDurationMs,
  );
}
