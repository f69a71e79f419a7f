import { convertFramesToMs } from '../../../src/core/pcm';
import {
  createCurvedTimeMap,
  createFlatTimeMap,
  mapToResultMs,
  type SpeedCurve,
} from '../../../src/core/timeMap';
import { generateTone } from '../../testing/generateTrack';
import {
  measureAmplitude,
  measureEnergy,
  measureOffsetMs,
  sliceByTime,
} from '../measurements';
import type { RendererHarness } from '../rendererHarness';
import { generateBursts, generateHits } from '../signals';

const EDITS = [
  { speed: 0.5 },
  { speed: 0.97 },
  { speed: 1.2 },
  { speed: 1, semitones: 5 },
  { speed: 1, semitones: -5 },
];

type Point = [sourceTimeMs: number, speedPercent: number, curve: SpeedCurve];

const SPEED_MAPS: Record<string, Point[]> = {
  ramps: [
    [0, 50, 'linear'],
    [2000, 200, 'linear'],
    [4000, 80, 'linear'],
  ],
  holds: [
    [0, 80, 'hold'],
    [2000, 125, 'hold'],
    [4000, 125, 'hold'],
  ],
  'a jump from 50% to 200%': [
    [0, 50, 'hold'],
    [2000, 200, 'hold'],
    [4000, 200, 'hold'],
  ],
};

function createSpeedMap(points: Point[]) {
  const speedPoints = points.map(([sourceTimeMs, speedPercent, curve]) => ({
    id: String(sourceTimeMs),
    sourceTimeMs,
    speedPercent,
    curve,
  }));
  return createCurvedTimeMap(speedPoints, points.at(-1)![0]);
}

export function describeTempoAccuracy(getHarness: () => RendererHarness) {
  describe('tempo', () => {
    it.each(EDITS)('keeps a click in the last 20 ms: %j', async edit => {
      const source = generateHits(1000, [985]);

      const result = await getHarness().renderSamples(source, edit);

      const ending = sliceByTime(result, 980 / edit.speed, 1000 / edit.speed);
      expect(measureEnergy(ending) / measureEnergy(source)).toBeGreaterThan(
        0.5,
      );
    });

    it.each(EDITS)('keeps the attack of a hit at frame 0: %j', async edit => {
      const source = generateHits(1000, [0]);
      const measureAttack = (samples: Float32Array) =>
        measureEnergy(sliceByTime(samples, 0, 5));

      const result = await getHarness().renderSamples(source, edit);

      expect(measureAttack(result) / measureAttack(source)).toBeGreaterThan(
        0.5,
      );
    });

    it.each([0.5, 0.97, 1.2, 2])(
      'keeps a one-sample click at frame 0 at speed %d',
      async speed => {
        const source = new Float32Array(22_050).fill(1, 0, 1);

        const result = await getHarness().renderSamples(source, { speed });

        expect(measureEnergy(sliceByTime(result, 0, 5))).toBeGreaterThan(0.5);
      },
    );

    it('fits 2:00 to 3:00 in exactly 7,938,000 frames', async () => {
      const samples = generateHits(120_000, [0]);

      const result = await getHarness().renderSamples(samples, {
        timeMap: createFlatTimeMap(120_000, 180_000),
      });

      expect(result.length).toBe(7_938_000);
    });

    describe('drums at 105%', () => {
      const hitTimesMs = [100, 370, 590, 880, 1120, 1410, 1630];
      const renderDrums = () =>
        getHarness().renderSamples(generateHits(2000, hitTimesMs), {
          speed: 1.05,
        });

      it('adds no tone between the hits', async () => {
        const result = await renderDrums();

        const gapEnergy = hitTimesMs
          .map(hitMs =>
            measureEnergy(
              sliceByTime(result, hitMs / 1.05 + 60, hitMs / 1.05 + 160),
            ),
          )
          .reduce((sum, energy) => sum + energy);
        expect(gapEnergy / measureEnergy(result)).toBeLessThan(1e-4);
      });

      it('doubles no hit', async () => {
        const result = await renderDrums();

        for (const hitMs of hitTimesMs.map(timeMs => timeMs / 1.05)) {
          const hitEnergy = measureEnergy(
            sliceByTime(result, hitMs - 2, hitMs + 12),
          );
          const nearbyEnergy = measureEnergy(
            sliceByTime(result, hitMs - 90, hitMs + 90),
          );
          expect(hitEnergy / nearbyEnergy).toBeGreaterThan(0.98);
        }
      });
    });

    it.each([0.5, 1.2, 2])(
      'keeps the level of a tone at speed %d',
      async speed => {
        const { samples } = generateTone({
          durationMs: 2000,
          frequencyHz: 440,
          peak: 0.5,
        });

        const result = await getHarness().renderSamples(samples, { speed });

        expect(measureAmplitude(result, 440)).toBeCloseTo(0.5, 1);
      },
    );
  });

  describe('Speed Map', () => {
    it('renders two segments to the length of their integral', async () => {
      const timeMap = createSpeedMap([
        [0, 50, 'hold'],
        [1000, 100, 'linear'],
        [2000, 200, 'linear'],
      ]);
      const { samples } = generateTone({ durationMs: 2000 });

      const result = await getHarness().renderSamples(samples, { timeMap });

      expect(convertFramesToMs(result.length)).toBeCloseTo(
        2000 + 1000 * Math.LN2,
        1,
      );
    });

    describe.each(Object.keys(SPEED_MAPS))('with %s', name => {
      it.each([0, 7, -7])(
        'puts bursts within 5 ms of the integral at %i semitones',
        async semitones => {
          const timeMap = createSpeedMap(SPEED_MAPS[name]);
          const burstTimesMs = [200, 1000, 1800, 2200, 3000, 3800];

          const result = await getHarness().renderSamples(
            generateBursts(4000, burstTimesMs),
            { timeMap, semitones },
          );

          const errorsMs = burstTimesMs.map(timeMs =>
            Math.abs(
              measureOffsetMs(result, mapToResultMs(timeMap, timeMs), 90),
            ),
          );
          expect(Math.max(...errorsMs)).toBeLessThan(5);
        },
      );
    });
  });
}
