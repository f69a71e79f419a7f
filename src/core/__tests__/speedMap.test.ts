import fc from 'fast-check';
import { convertFramesToMs, convertMsToFrames } from '../pcm';
import {
  addPoint,
  createFlatSpeedMap,
  deletePoint,
  fitToTarget,
  getLongestSegmentMiddleMs,
  getSpeedAtTime,
  MAX_POINT_COUNT,
  movePoint,
  setPointCurve,
  type SpeedMap,
} from '../speedMap';
import { createCurvedTimeMap, mapToResultMs, mapToSourceMs } from '../timeMap';

fc.configureGlobal({ seed: 6, numRuns: 60 });

const createNumberArbitrary = (min: number, max: number) =>
  fc.double({ min, max, noNaN: true });
const fractionArbitrary = fc
  .integer({ min: 0, max: 1_000_000 })
  .map(millionths => millionths / 1_000_000);
const editArbitrary = fc.record({
  kind: fc.oneof(
    { arbitrary: fc.constant('add' as const), weight: 25 },
    { arbitrary: fc.constantFrom('move', 'curve', 'delete'), weight: 25 },
    { arbitrary: fc.constant('fit' as const), weight: 1 },
  ),
  pointIndex: fc.nat(),
  // Times and speeds exceed their limits, which leaves many points at a limit.
  timeFraction: fractionArbitrary.map(fraction => fraction * 1.2 - 0.1),
  speedPercent: fc.oneof(
    fc.integer({ min: 0, max: 300 }),
    createNumberArbitrary(50, 200),
  ),
  curve: fc.constantFrom('linear' as const, 'hold' as const),
});

/** Any source from 10 ms to 20 minutes, after any sequence of edits. */
const mapArbitrary = fc
  .tuple(
    fc.oneof(
      fc.integer({ min: 441, max: 44_100 }),
      fc.integer({ min: 44_100, max: 52_920_000 }),
    ),
    fc.array(editArbitrary, { maxLength: 300, size: 'max' }),
  )
  .map(([frameCount, edits]) => {
    const durationMs = convertFramesToMs(frameCount);
    let points = createFlatSpeedMap(durationMs, 100);
    edits.forEach((edit, editIndex) => {
      const { id } = points[edit.pointIndex % points.length];
      const sourceTimeMs = edit.timeFraction * durationMs;
      const position = { sourceTimeMs, speedPercent: edit.speedPercent };
      points = {
        add: () => addPoint(points, `${editIndex}`, position),
        move: () => movePoint(points, id, position),
        curve: () => setPointCurve(points, id, edit.curve),
        delete: () => deletePoint(points, id),
        fit: () => fitToTarget(points, durationMs, 2 * sourceTimeMs),
      }[edit.kind]();
    });
    return { points, durationMs };
  });

function getResultMs(points: SpeedMap, durationMs: number): number {
  return createCurvedTimeMap(points, durationMs).resultDurationMs;
}

function createThreePointMap(middleSpeedPercent: number): SpeedMap {
  return addPoint(createFlatSpeedMap(60_000, 100), 'middle', {
    sourceTimeMs: 20_000,
    speedPercent: middleSpeedPercent,
  });
}

describe('after any sequence of edits', () => {
  function assertForAnyMap(
    check: (points: SpeedMap, durationMs: number, fraction: number) => void,
  ) {
    fc.assert(
      fc.property(mapArbitrary, fractionArbitrary, (map, fraction) =>
        check(map.points, map.durationMs, fraction),
      ),
    );
  }

  test('there are 2 to 64 points', () =>
    assertForAnyMap(points => {
      expect(points.length).toBeGreaterThanOrEqual(2);
      expect(points.length).toBeLessThanOrEqual(64);
    }));

  test('times are distinct, sorted, whole milliseconds', () =>
    assertForAnyMap(points => {
      const timesMs = points.map(point => point.sourceTimeMs);
      expect(timesMs).toEqual(
        [...new Set(timesMs.map(Math.round))].sort((a, b) => a - b),
      );
    }));

  test('the end points are pinned', () =>
    assertForAnyMap((points, durationMs) => {
      expect(points[0].sourceTimeMs).toBe(0);
      expect(points.at(-1)?.sourceTimeMs).toBe(Math.round(durationMs));
    }));

  test('speeds are from 50% to 200%', () =>
    assertForAnyMap(points => {
      const speeds = points.map(point => point.speedPercent);
      expect(Math.min(...speeds)).toBeGreaterThanOrEqual(50);
      expect(Math.max(...speeds)).toBeLessThanOrEqual(200);
    }));

  test('mapToSourceMs inverts mapToResultMs', () =>
    assertForAnyMap((points, durationMs, fraction) => {
      const timeMap = createCurvedTimeMap(points, durationMs);
      const sourceMs = fraction * durationMs;
      expect(
        mapToSourceMs(timeMap, mapToResultMs(timeMap, sourceMs)),
      ).toBeCloseTo(sourceMs, 4);
    }));

  test('Fit to target reaches any duration in range, to the frame', () =>
    assertForAnyMap((points, durationMs, fraction) => {
      const minMs = Math.ceil(durationMs / 2);
      const maxMs = Math.floor(durationMs * 2);
      const innerMs = Math.round(minMs + fraction * (maxMs - minMs));
      for (const targetMs of [minMs, innerMs, maxMs]) {
        const fitted = fitToTarget(points, durationMs, targetMs);
        expect(convertMsToFrames(getResultMs(fitted, durationMs))).toBe(
          convertMsToFrames(targetMs),
        );
      }
    }));
});

test('the duration of a ramp is the integral of 1 / speed', () => {
  const ramp = movePoint(createFlatSpeedMap(60_000, 100), 'end', {
    speedPercent: 200,
  });
  expect(getResultMs(ramp, 60_000)).toBeCloseTo(60_000 * Math.LN2, 6);
});

test('a held segment keeps the speed of its first point', () => {
  const points = setPointCurve(createThreePointMap(200), 'middle', 'hold');
  expect(getSpeedAtTime(points, 59_000)).toBe(200);
});

test.each(['linear', 'hold'] as const)(
  'a point added on a %s segment leaves the duration unchanged',
  curve => {
    const points = setPointCurve(createThreePointMap(180), 'middle', curve);
    const nextPoints = addPoint(points, 'added', {
      sourceTimeMs: 45_000,
      speedPercent: getSpeedAtTime(points, 45_000),
    });
    expect(nextPoints).toHaveLength(4);
    expect(getResultMs(nextPoints, 60_000)).toBeCloseTo(
      getResultMs(points, 60_000),
      6,
    );
  },
);

test('adding stops at 64 points', () => {
  let points = createFlatSpeedMap(60_000, 100);
  for (let index = 0; index < 70; index += 1) {
    points = addPoint(points, `${index}`, {
      sourceTimeMs: getLongestSegmentMiddleMs(points),
      speedPercent: 100,
    });
  }
  expect(points).toHaveLength(MAX_POINT_COUNT);
});

test('a moved point stops before its neighbour', () => {
  const points = movePoint(createThreePointMap(150), 'middle', {
    sourceTimeMs: 90_000,
  });
  expect(points[1].sourceTimeMs).toBe(59_900);
});

test('Fit to target multiplies every speed by one factor', () => {
  const [start, middle] = fitToTarget(createThreePointMap(120), 60_000, 45_000);
  expect(middle.speedPercent / start.speedPercent).toBeCloseTo(1.2, 9);
});

test('Fit to target keeps a point at the limit and solves for the rest', () => {
  const points = fitToTarget(createThreePointMap(190), 60_000, 35_000);
  expect(points[1].speedPercent).toBe(200);
  expect(getResultMs(points, 60_000)).toBeCloseTo(35_000, 6);
});
