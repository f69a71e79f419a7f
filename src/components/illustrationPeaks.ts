/** The centre, half-width and height of each musical phrase, as fractions. */
const PHRASES = [
  [0.11, 0.14, 0.62],
  [0.46, 0.1, 0.45],
  [0.65, 0.09, 0.8],
  [0.85, 0.09, 0.42],
];

/** The waveform of an imaginary track, for illustrations. */
export function createIllustrationPeaks(count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const envelope = PHRASES.reduce(
      (sum, [center, spread, height]) =>
        sum + height * Math.exp(-(((index / count - center) / spread) ** 2)),
      0,
    );
    return envelope * (0.86 + 0.14 * Math.sin(index * 2.4));
  });
}
