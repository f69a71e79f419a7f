/** Pitch-class energy over time. */
export interface Chromagram {
  /** Bins in one octave. Bin 0 is centred on C at A = 440 Hz. */
  binsPerOctave: number;
  /** Consecutive analysis windows of `binsPerOctave` values each. */
  values: Float32Array;
}
