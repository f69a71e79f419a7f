import type { Chromagram } from './chromagram';
import type { KeyMode, MusicalKey } from './musicalKey';
import { SEMITONES_PER_OCTAVE } from './pitch';
import type { KeyEstimate } from './project';

/** Share of each scale degree in a corpus of scores (Albrecht and Shanahan, 2013). */
// prettier-ignore
const KEY_PROFILES: Record<KeyMode, number[]> = {
  major: [0.238, 0.006, 0.111, 0.006, 0.137, 0.094, 0.016, 0.214, 0.009, 0.08, 0.008, 0.081],
  minor: [0.22, 0.006, 0.104, 0.123, 0.019, 0.103, 0.012, 0.214, 0.062, 0.022, 0.061, 0.052],
};
const KEY_MODES: KeyMode[] = ['major', 'minor'];

/** A window is tonal when the amplitudes of its peaks add up to −80 dBFS. */
const MIN_TONAL_AMPLITUDE = 1e-4;
/** Noise has a chance peak in about one window in ten. */
const MIN_TONAL_WINDOW_SHARE = 0.25;
const MIN_TONAL_WINDOW_COUNT = 6;

/** Speech glides between semitones. The margin shrinks with the square root of the window count. */
const MIN_TUNING_STRENGTH = 0.15;
const TUNING_STRENGTH_MARGIN = 0.5;

/** Drums, a hum and a metronome ring at fewer pitches than a triad has. */
const MIN_PITCH_CLASS_COUNT = 3;
const MIN_KEY_CORRELATION = 0.6;

interface Tuning {
  /** From −0.5 to 0.5, relative to A = 440 Hz. */
  offsetSemitones: number;
  /** From 0 for evenly spread pitches to 1 for pitches exactly on one semitone grid. */
  strength: number;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Adds up the tonal windows. Each counts by the square root of its level, so quiet passages matter. */
function sumTonalWindows({ binsPerOctave, values }: Chromagram) {
  const bins = new Array<number>(binsPerOctave).fill(0);
  let tonalWindowCount = 0;
  for (let start = 0; start < values.length; start += binsPerOctave) {
    let amplitude = 0;
    for (let bin = 0; bin < binsPerOctave; bin += 1) {
      amplitude += values[start + bin];
    }
    if (amplitude >= MIN_TONAL_AMPLITUDE) {
      const weight = 1 / Math.sqrt(amplitude);
      for (let bin = 0; bin < binsPerOctave; bin += 1) {
        bins[bin] += weight * values[start + bin];
      }
      tonalWindowCount += 1;
    }
  }
  return { bins, tonalWindowCount };
}

function getBinSemitones(bin: number, binCount: number): number {
  return (bin * SEMITONES_PER_OCTAVE) / binCount;
}

/** The circular mean of each bin's position within its semitone. */
function measureTuning(bins: number[]): Tuning {
  let cosineSum = 0;
  let sineSum = 0;
  bins.forEach((value, bin) => {
    const angle = 2 * Math.PI * getBinSemitones(bin, bins.length);
    cosineSum += value * Math.cos(angle);
    sineSum += value * Math.sin(angle);
  });
  return {
    offsetSemitones: Math.atan2(sineSum, cosineSum) / (2 * Math.PI),
    strength: Math.hypot(cosineSum, sineSum) / sumValues(bins),
  };
}

/** The share of each pitch class. A bin halfway between two tuned semitones counts for neither. */
function foldToPitchClasses(bins: number[], tuning: Tuning): number[] {
  const weights = new Array<number>(SEMITONES_PER_OCTAVE).fill(0);
  bins.forEach((value, bin) => {
    const semitones =
      getBinSemitones(bin, bins.length) - tuning.offsetSemitones;
    const pitchClass =
      Math.round(semitones + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE;
    weights[pitchClass] += value * Math.cos(Math.PI * semitones) ** 2;
  });
  const totalWeight = sumValues(weights);
  return weights.map(weight => weight / totalWeight);
}

/** The perplexity of `shares`: how many equally strong pitch classes have the same entropy. */
function countEffectivePitchClasses(shares: number[]): number {
  return Math.exp(
    -sumValues(shares.map(share => (share > 0 ? share * Math.log(share) : 0))),
  );
}

/** Zero mean and unit length, so that the dot product of two results is their Pearson correlation. */
function standardizeValues(values: number[]): number[] {
  const mean = sumValues(values) / values.length;
  const deviations = values.map(value => value - mean);
  const length = Math.hypot(...deviations);
  return deviations.map(deviation => deviation / length);
}

/** The key whose profile correlates best with `shares`, if any does well enough. */
function matchKeyProfile(shares: number[]): MusicalKey | null {
  const observed = standardizeValues(shares);
  let bestKey: MusicalKey | null = null;
  let bestCorrelation = MIN_KEY_CORRELATION;
  for (const mode of KEY_MODES) {
    const profile = standardizeValues(KEY_PROFILES[mode]);
    for (let tonic = 0; tonic < SEMITONES_PER_OCTAVE; tonic += 1) {
      const correlation = sumValues(
        profile.map(
          (weight, degree) =>
            weight * observed[(tonic + degree) % SEMITONES_PER_OCTAVE],
        ),
      );
      if (correlation > bestCorrelation) {
        bestKey = { tonic, mode };
        bestCorrelation = correlation;
      }
    }
  }
  return bestKey;
}

/** The key of the whole track, or `inconclusive` for drums, speech, noise and silence. */
export function estimateKey(chromagram: Chromagram): KeyEstimate {
  const { bins, tonalWindowCount } = sumTonalWindows(chromagram);
  const windowCount = chromagram.values.length / chromagram.binsPerOctave;
  if (
    tonalWindowCount <
    Math.max(MIN_TONAL_WINDOW_COUNT, MIN_TONAL_WINDOW_SHARE * windowCount)
  ) {
    return 'inconclusive';
  }

  const tuning = measureTuning(bins);
  if (
    tuning.strength <
    MIN_TUNING_STRENGTH + TUNING_STRENGTH_MARGIN / Math.sqrt(tonalWindowCount)
  ) {
    return 'inconclusive';
  }

  const shares = foldToPitchClasses(bins, tuning);
  if (countEffectivePitchClasses(shares) < MIN_PITCH_CLASS_COUNT) {
    return 'inconclusive';
  }
  return matchKeyProfile(shares) ?? 'inconclusive';
}
