import { convertMsToFrames, SAMPLE_RATE_HZ } from '../../src/core/pcm';

const HIT_DURATION_MS = 30;
const HIT_DECAY_MS = 4;
const HIT_FREQUENCIES_HZ = Array.from(
  { length: 20 },
  (_, index) => 200 + 377 * index,
);
const BURST_DURATION_MS = 40;
const BURST_FREQUENCY_HZ = 1000;
const VOWEL_BANDWIDTH_HZ = 100;
const HIGHEST_VOWEL_HARMONIC_HZ = 3400;

/** Adds `getSample(ms since the event's start)` to mono silence, once for each start time. */
function generateEvents(
  durationMs: number,
  startTimesMs: number[],
  eventDurationMs: number,
  getSample: (timeMs: number) => number,
): Float32Array {
  const samples = new Float32Array(convertMsToFrames(durationMs));
  const event = new Float32Array(convertMsToFrames(eventDurationMs)).map(
    (_, frame) => getSample((1000 * frame) / SAMPLE_RATE_HZ),
  );
  for (const startFrame of startTimesMs.map(convertMsToFrames)) {
    samples.set(event.subarray(0, samples.length - startFrame), startFrame);
  }
  return samples;
}

/** Each frequency has its own phase, so that a sum of sines has no artificial peak. */
function getSine(frequencyHz: number, timeMs: number): number {
  return Math.sin((2 * Math.PI * frequencyHz * timeMs) / 1000 + frequencyHz);
}

/** Drum-like hits with an instant attack. */
export function generateHits(
  durationMs: number,
  startTimesMs: number[],
): Float32Array {
  return generateEvents(
    durationMs,
    startTimesMs,
    HIT_DURATION_MS,
    timeMs =>
      0.1 *
      Math.exp(-timeMs / HIT_DECAY_MS) *
      HIT_FREQUENCIES_HZ.reduce((sum, hz) => sum + getSine(hz, timeMs), 0),
  );
}

/** Tone bursts whose energy is symmetric around each of `centerTimesMs`. */
export function generateBursts(
  durationMs: number,
  centerTimesMs: number[],
): Float32Array {
  return generateEvents(
    durationMs,
    centerTimesMs.map(centerMs => centerMs - BURST_DURATION_MS / 2),
    BURST_DURATION_MS,
    timeMs =>
      0.5 *
      Math.sin((Math.PI * timeMs) / BURST_DURATION_MS) ** 2 *
      getSine(BURST_FREQUENCY_HZ, timeMs),
  );
}

export function listHarmonicsHz(fundamentalHz: number): number[] {
  const length = Math.floor(HIGHEST_VOWEL_HARMONIC_HZ / fundamentalHz);
  return Array.from({ length }, (_, index) => (index + 1) * fundamentalHz);
}

/** Equal harmonics through one resonator for each formant. */
export function generateVowel(
  durationMs: number,
  fundamentalHz: number,
  formantsHz: number[],
): Float32Array {
  const harmonics = listHarmonicsHz(fundamentalHz).map(hz => ({
    hz,
    amplitude: formantsHz.reduce(
      (gain, formantHz) =>
        (gain * formantHz ** 2) /
        Math.hypot(formantHz ** 2 - hz ** 2, hz * VOWEL_BANDWIDTH_HZ),
      0.01,
    ),
  }));
  return generateEvents(durationMs, [0], durationMs, timeMs =>
    harmonics.reduce(
      (sum, { hz, amplitude }) => sum + amplitude * getSine(hz, timeMs),
      0,
    ),
  );
}
