import { SAMPLE_RATE_HZ, convertMsToFrames } from '../../../src/core/pcm';

// Under Jest, each lookup of a global is slow, and these run for millions of samples.
const { abs, cos, max, PI } = Math;

/** Mono samples. */
export function generateSignal(
  durationMs: number,
  getSample: (seconds: number) => number,
): Float32Array {
  return Float32Array.from(
    { length: convertMsToFrames(durationMs) },
    (_, frame) => getSample(frame / SAMPLE_RATE_HZ),
  );
}

/** Starts at its crest, so that the edges of the track are discontinuities. */
export function generateCosine(
  durationMs: number,
  frequencyHz: number,
  peak = 0.5,
): Float32Array {
  return generateSignal(
    durationMs,
    seconds => peak * cos(2 * PI * frequencyHz * seconds),
  );
}

/** Rises from 200 Hz by 13.7 Hz a second, so that no two spans are alike. */
export function generateSweep(durationMs: number): Float32Array {
  return generateSignal(
    durationMs,
    seconds => 0.5 * cos(2 * PI * (200 + 6.85 * seconds) * seconds),
  );
}

/** The largest second difference. It is below 0.002 for the signals above, and a click raises it. */
export function measureDiscontinuity(samples: Float32Array): number {
  let largest = 0;
  for (let index = 2; index < samples.length; index += 1) {
    const difference =
      samples[index] - 2 * samples[index - 1] + samples[index - 2];
    largest = max(largest, abs(difference));
  }
  return largest;
}

/** The limit for measureDiscontinuity: a step of −46 dBFS. */
export const CLICK_THRESHOLD = 0.005;

/** The longest run of frames below −60 dBFS. A zero crossing gives a few. */
export function measureLongestGap(samples: Float32Array): number {
  let longest = 0;
  let current = 0;
  for (const sample of samples) {
    current = abs(sample) < 0.001 ? current + 1 : 0;
    longest = max(longest, current);
  }
  return longest;
}

/** The limit for measureLongestGap: 1 ms. */
export const GAP_THRESHOLD_FRAME_COUNT = 44;

/** Compares `actual` with the start of `expected` × `gain`. NaN when `expected` is shorter. */
export function measureLargestError(
  actual: Float32Array,
  expected: Float32Array,
  gain = 1,
): number {
  return actual.reduce(
    (largest, sample, index) =>
      max(largest, abs(sample - gain * expected[index])),
    0,
  );
}

/** The largest difference of any frame from the same frame of the first period. */
export function measurePeriodError(
  samples: Float32Array,
  periodFrameCount: number,
): number {
  return samples.reduce(
    (largest, sample, index) =>
      max(largest, abs(sample - samples[index % periodFrameCount])),
    0,
  );
}

export function joinSamples(parts: Float32Array[]): Float32Array {
  const joined = new Float32Array(
    parts.reduce((sum, part) => sum + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}
