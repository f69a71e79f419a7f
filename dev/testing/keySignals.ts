import type { MusicalKey } from '../../src/core/musicalKey';
import { SAMPLE_RATE_HZ } from '../../src/core/pcm';

const CHORD_SECONDS = 1;
const HARMONIC_COUNT = 6;
const PARTIAL_AMPLITUDE = 0.08;
/** MIDI note number of the C below middle C. */
const LOWEST_TONIC_NOTE = 48;

/** I–IV–V–I in four voices, as semitones above the tonic. The minor cadence has a major dominant. */
// prettier-ignore
const CADENCES = {
  major: [[0, 7, 12, 16], [-7, 9, 12, 17], [-5, 7, 11, 14], [0, 7, 12, 16]],
  minor: [[0, 7, 12, 15], [-7, 8, 12, 17], [-5, 7, 11, 14], [0, 7, 12, 15]],
};

export const ALL_KEYS: MusicalKey[] = (['major', 'minor'] as const).flatMap(
  mode => Array.from({ length: 12 }, (_, tonic) => ({ tonic, mode })),
);

/** Adds a tone with 1/n harmonics. `getFrequencyHz` receives the position in it, from 0 to 1. */
function addTone(
  samples: Float32Array,
  getFrequencyHz: (fraction: number) => number,
): void {
  const { PI, sin } = Math;
  let phase = 0;
  for (let frame = 0; frame < samples.length; frame += 1) {
    const fraction = frame / samples.length;
    phase += (2 * PI * getFrequencyHz(fraction)) / SAMPLE_RATE_HZ;
    for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic += 1) {
      samples[frame] +=
        (PARTIAL_AMPLITUDE * (1 - fraction) * sin(harmonic * phase)) / harmonic;
    }
  }
}

/** A repeatable sequence from 0 to 1 (Park–Miller). */
function createRandomSource(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/** Four seconds of mono. */
export function generateCadence(
  key: MusicalKey,
  detuneCents = 0,
): Float32Array {
  const chordFrameCount = CHORD_SECONDS * SAMPLE_RATE_HZ;
  const chords = CADENCES[key.mode];
  const samples = new Float32Array(chords.length * chordFrameCount);
  chords.forEach((chord, index) => {
    for (const interval of chord) {
      const note = LOWEST_TONIC_NOTE + key.tonic + interval + detuneCents / 100;
      const frequencyHz = 440 * 2 ** ((note - 69) / 12);
      addTone(
        samples.subarray(
          index * chordFrameCount,
          (index + 1) * chordFrameCount,
        ),
        () => frequencyHz,
      );
    }
  });
  return samples;
}

export function generateNoise(durationSeconds: number): Float32Array {
  const getRandom = createRandomSource(1);
  return new Float32Array(durationSeconds * SAMPLE_RATE_HZ).map(
    () => getRandom() - 0.5,
  );
}

/** Voiced syllables whose pitch glides as in speech, between random values near 130 Hz. */
export function generateSpeechGlides(durationSeconds: number): Float32Array {
  const syllableFrameCount = SAMPLE_RATE_HZ / 4;
  const getRandom = createRandomSource(2);
  const samples = new Float32Array(durationSeconds * SAMPLE_RATE_HZ);
  for (let start = 0; start < samples.length; start += syllableFrameCount) {
    const startHz = 105 + 50 * getRandom();
    const changeHz = 20 * (getRandom() - 0.5);
    addTone(
      samples.subarray(start, start + syllableFrameCount),
      fraction => startHz + changeHz * fraction,
    );
  }
  return samples;
}

/** A bass drum that rings at one pitch, twice a second. */
export function generateDrumBeat(durationSeconds: number): Float32Array {
  return generateNoise(durationSeconds).map((noise, frame) => {
    const seconds = (frame / SAMPLE_RATE_HZ) % 0.5;
    const ring = Math.sin(2 * Math.PI * 73 * seconds) * Math.exp(-9 * seconds);
    return 0.6 * ring + 0.4 * noise * Math.exp(-40 * seconds);
  });
}
