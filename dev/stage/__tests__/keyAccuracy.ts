import { getPitchRatio } from '../../../src/core/pitch';
import { generateTone } from '../../testing/generateTrack';
import {
  measureEnergy,
  measureFormantsHz,
  measureFrequencyHz,
  sliceByTime,
} from '../measurements';
import type { RendererHarness } from '../rendererHarness';
import { generateVowel } from '../signals';

const ALL_SHIFTS = Array.from({ length: 241 }, (_, step) => (step - 120) / 10);
/** The vowel of "father". */
const FORMANTS_HZ = [700, 1220, 2600];

export function describeKeyAccuracy(getHarness: () => RendererHarness) {
  describe('key', () => {
    it.each([1, 0.5, 2])(
      'gives the same frame count for every shift at speed %d',
      async speed => {
        const { samples } = generateTone({ durationMs: 40 });
        const frameCounts = new Set();

        for (const semitones of ALL_SHIFTS) {
          const result = await getHarness().renderSamples(samples, {
            speed,
            semitones,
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
