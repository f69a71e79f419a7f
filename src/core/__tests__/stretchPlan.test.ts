import fc from 'fast-check';
import { convertFramesToMs } from '../pcm';
import { getPitchRatio } from '../pitch';
import { createStretchPlan, type StretchPass } from '../stretchPlan';
import {
  createCurvedTimeMap,
  createFlatTimeMap,
  mapToResultMs,
  type TimeMap,
} from '../timeMap';

const SOURCE_MS = 60_000;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };

function createPasses(
  timeMap: TimeMap,
  semitones = 0,
  preserveFormants = false,
) {
  return createStretchPlan({ timeMap, semitones, preserveFormants }).passes;
}

function createMapForSpeed(speed: number) {
  return createFlatTimeMap(SOURCE_MS, SOURCE_MS / speed);
}

/** The frame to which `pass` moves `frame`. */
function applyPass(frame: number, pass: StretchPass) {
  const { inputFrames, outputFrames } = pass;
  const inputFrame = frame / pass.leadingResampleRatio;
  const end = inputFrames.findIndex(entry => entry > inputFrame);
  const fraction =
    (inputFrame - inputFrames[end - 1]) /
    (inputFrames[end] - inputFrames[end - 1]);
  const outputFrame =
    outputFrames[end - 1] +
    fraction * (outputFrames[end] - outputFrames[end - 1]);
  return outputFrame / pass.trailingResampleRatio;
}

const anySemitones = fc.integer({ min: -120, max: 120 }).map(step => step / 10);
const anySpeedMap = fc
  .array(
    fc.record({
      speedPercent: fc.integer({ min: 50, max: 200 }),
      curve: fc.constantFrom('linear' as const, 'hold' as const),
    }),
    { minLength: 2, maxLength: 64 },
  )
  .map(shapes =>
    createCurvedTimeMap(
      shapes.map((shape, index) => ({
        ...shape,
        id: String(index),
        sourceTimeMs: (SOURCE_MS * index) / (shapes.length - 1),
      })),
      SOURCE_MS,
    ),
  );

describe('createStretchPlan', () => {
  it.each([0, 0.9, -0.9])(
    'bypasses the stretcher for a target %d ms from the source',
    changeMs => {
      expect(
        createPasses(createFlatTimeMap(SOURCE_MS, SOURCE_MS + changeMs)),
      ).toEqual([]);
    },
  );

  it('stretches for a target 1 ms from the source', () => {
    expect(
      createPasses(createFlatTimeMap(SOURCE_MS, SOURCE_MS + 1)),
    ).toHaveLength(1);
  });

  it('stretches for a Speed Map whose changes cancel out', () => {
    const timeMap = createCurvedTimeMap(
      [
        { id: 'a', sourceTimeMs: 0, speedPercent: 50, curve: 'hold' },
        { id: 'b', sourceTimeMs: 20_000, speedPercent: 200, curve: 'hold' },
        { id: 'c', sourceTimeMs: SOURCE_MS, speedPercent: 200, curve: 'hold' },
      ],
      SOURCE_MS,
    );

    expect(timeMap.resultDurationMs).toBe(SOURCE_MS);
    expect(createPasses(timeMap)).toHaveLength(1);
  });

  it.each([
    [0.5, 0, 1],
    [2, 0, 1],
    [1, 12, 1],
    [1, -12, 1],
    [0.5, 0.1, 2],
    [2, -0.1, 2],
  ])(
    'at speed %d and %d semitones has %i passes',
    (speed, semitones, passCount) => {
      expect(createPasses(createMapForSpeed(speed), semitones)).toHaveLength(
        passCount,
      );
    },
  );

  it('moves formants against the pitch only when they are preserved', () => {
    const timeMap = createMapForSpeed(1);

    expect(createPasses(timeMap, 12, true)[0].formantFactor).toBe(0.5);
    expect(createPasses(timeMap, 12, false)[0].formantFactor).toBe(1);
  });

  it('resamples by the pitch ratio in total', () => {
    fc.assert(
      fc.property(anySpeedMap, anySemitones, (timeMap, semitones) => {
        const totalRatio = createPasses(timeMap, semitones).reduce(
          (ratio, pass) =>
            ratio * pass.leadingResampleRatio * pass.trailingResampleRatio,
          1,
        );
        expect(totalRatio).toBeCloseTo(getPitchRatio(semitones), 12);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('follows the time map within 0.3 ms', () => {
    fc.assert(
      fc.property(
        anySpeedMap,
        anySemitones,
        fc.nat(2_645_999),
        (timeMap, semitones, sourceFrame) => {
          const resultFrame = createPasses(timeMap, semitones).reduce(
            applyPass,
            sourceFrame,
          );
          const expectedMs = mapToResultMs(
            timeMap,
            convertFramesToMs(sourceFrame),
          );
          expect(
            Math.abs(convertFramesToMs(resultFrame) - expectedMs),
          ).toBeLessThan(0.3);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps every pass between half and twice the speed', () => {
    fc.assert(
      fc.property(anySpeedMap, anySemitones, (timeMap, semitones) => {
        for (const { inputFrames, outputFrames } of createPasses(
          timeMap,
          semitones,
        )) {
          const speeds = inputFrames
            .slice(1)
            .map(
              (frame, index) =>
                (frame - inputFrames[index]) /
                (outputFrames[index + 1] - outputFrames[index]),
            );
          expect(Math.min(...speeds)).toBeGreaterThan(0.499);
          expect(Math.max(...speeds)).toBeLessThan(2.003);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});
