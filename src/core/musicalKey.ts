export type KeyMode = 'major' | 'minor';

export interface MusicalKey {
  /** Pitch class from 0 (C) to 11 (B). */
  tonic: number;
  mode: KeyMode;
}
