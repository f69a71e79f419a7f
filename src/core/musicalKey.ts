import { SEMITONES_PER_OCTAVE } from './pitch';

export type KeyMode = 'major' | 'minor';

export interface MusicalKey {
  /** Pitch class from 0 (C) to 11 (B). */
  tonic: number;
  mode: KeyMode;
}

export interface KeySpelling {
  letter: string;
  accidental: 'flat' | 'sharp' | null;
}

/** The spelling with the fewest accidentals in the key signature, indexed by pitch class. */
const TONIC_NAMES: Record<KeyMode, string[]> = {
  major: ['C', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'],
  minor: ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'G#', 'A', 'Bb', 'B'],
};
const ACCIDENTALS: Record<string, KeySpelling['accidental']> = {
  b: 'flat',
  '#': 'sharp',
};

function wrapPitchClass(value: number): number {
  return (
    ((value % SEMITONES_PER_OCTAVE) + SEMITONES_PER_OCTAVE) %
    SEMITONES_PER_OCTAVE
  );
}

export function spellKey(key: MusicalKey): KeySpelling {
  const [letter, sign] = TONIC_NAMES[key.mode][key.tonic];
  return { letter, accidental: ACCIDENTALS[sign] ?? null };
}

/** `D flat major`, for screen readers. */
export function describeKey(key: MusicalKey): string {
  const { letter, accidental } = spellKey(key);
  return [letter, accidental, key.mode].filter(Boolean).join(' ');
}

/** The key nearest to `key` shifted by `semitones`. */
export function transposeKey(key: MusicalKey, semitones: number): MusicalKey {
  const wholeSemitones = Math.sign(semitones) * Math.round(Math.abs(semitones));
  return { ...key, tonic: wrapPitchClass(key.tonic + wholeSemitones) };
}

/** The smallest shift, from −5 to +6 semitones, that moves `originalTonic` to `destinationTonic`. */
export function getNearestShift(
  originalTonic: number,
  destinationTonic: number,
): number {
  const upwardShift = wrapPitchClass(destinationTonic - originalTonic);
  return upwardShift > SEMITONES_PER_OCTAVE / 2
    ? upwardShift - SEMITONES_PER_OCTAVE
    : upwardShift;
}
