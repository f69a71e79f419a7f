import { getPitchRatio } from '../../../src/core/pitch';
import { generateTone } from '../../testing/generateTrack';
import { measureEnergy, measureFormantsHz, sliceByTime } from '../measurements';
import { measureFrequencyHz } from '../../media/samples';
import type { RendererHarness } from '../rendererHarness';
import { generateVowel } from '../signals';

/** Every shift in one pass and in two, in ranges that stay far below the test timeout. */
const SHIFT_RANGES = [-12, -8, -4, 0, 4, 8].flatMap(first =>
  [1, first < 0 ? 2 : 0.5].map(speed => ({ speed, first, last: first + 4 })),
);
/** The vowel of "father". */
const FORMANTS_HZ = [700, 1220, 2600];

export function describeKeyAccuracy(getHarness: () => RendererHarness) {
  describe('key', () => {
    it.each(SHIFT_RANGES)(
      'gives the same frame count at speed $speed from $first to $last semitones',
      async ({ speed, first, last }) => {
        const { samples } = generateTone({ durationMs: 40 });
        const frameCounts = new Set();

        for (let step = 10 * first; step <= 10 * last; step++) {
          const result = await getHarness().renderSamples(samples, {
            speed,
            semitones: step / 10,
          });
          frameCounts.add(result.length);
        }

        expect([...frameCounts]).toEqual([samples.length / speed]);
      },
    );

    describe.each([82, 440])('on a %i Hz tone', frequencyHz => {
      it.each([
        [1.001, 0],
        [1, 0.1],
        [1, -3],
        [1.2, 2],
        [0.5, 12],
        [2, -12],
      ])(
        'is within half a cent at speed %d and %d semitones',
        async (speed, semitones) => {
          const { samples } = generateTone({
            durationMs: 3000 * speed,
            frequencyHz,
          });

          const result = await getHarness().renderSamples(samples, {
            speed,
            semitones,
          });

          const expectedHz = frequencyHz * getPitchRatio(semitones);
          expect(
            1200 * Math.log2(measureFrequencyHz(result) / expectedHz),
          ).toBeCloseTo(0, 0);
        },
      );
    });

    it('removes a tone that is shifted above the Nyquist frequency', async () => {
      const { samples } = generateTone({
        durationMs: 1000,
        frequencyHz: 15_000,
      });

      const result = await getHarness().renderSamples(samples, {
        semitones: 12,
      });

      const remainder =
        measureEnergy(sliceByTime(result, 250, 750)) /
        measureEnergy(sliceByTime(samples, 250, 750));
      expect(10 * Math.log10(remainder)).toBeLessThan(-70);
    });
  });

  describe.each([
    [110, -5],
    [110, 5],
    [180, -5],
    [180, 5],
  ])('a %i Hz vowel shifted by %i semitones', (fundamentalHz, semitones) => {
    const pitchRatio = getPitchRatio(semitones);

    /** The larger relative error of the first two formants against `formantRatio` times the source's. */
    async function measureFormantError(
      preserveFormants: boolean,
      formantRatio: number,
    ) {
      const vowel = generateVowel(600, fundamentalHz, FORMANTS_HZ);
      const result = await getHarness().renderSamples(vowel, {
        semitones,
        preserveFormants,
      });
      const formantsHz = measureFormantsHz(result, fundamentalHz * pitchRatio);
      return Math.max(
        ...[0, 1].map(index =>
          Math.abs(formantsHz[index] / (FORMANTS_HZ[index] * formantRatio) - 1),
        ),
      );
    }

    it('keeps its formants within 15% with Natural voice on', async () => {
      expect(await measureFormantError(true, 1)).toBeLessThan(0.15);
    });

    it('moves its formants with the pitch with Natural voice off', async () => {
      expect(await measureFormantError(false, pitchRatio)).toBeLessThan(0.05);
    });
  });
}
