import { clamp } from './clamp';
import { MAX_TEMPO_PERCENT, MIN_TEMPO_PERCENT } from './tempo';
import {
  createCurvedTimeMap,
  type SpeedCurve,
  type SpeedPoint,
} from './timeMap';

export const MAX_POINT_COUNT = 64;
/** Keeps neighbouring points distinguishable at the closest zoom. */
const MIN_POINT_GAP_MS = 100;

/** This factor takes any speed to the upper limit, and its inverse to the lower limit. */
const MAX_FIT_FACTOR = MAX_TEMPO_PERCENT / MIN_TEMPO_PERCENT;
/** Enough halvings to reach the precision of a double. */
const FIT_ITERATION_COUNT = 60;

/**
 * 2 to MAX_POINT_COUNT points at increasing whole milliseconds, from 0 to the source's end, with
 * speeds within the tempo limits. Every edit keeps this true, and changes nothing if it cannot.
 */
export type SpeedMap = SpeedPoint[];

export type PointPosition = Pick<SpeedPoint, 'sourceTimeMs' | 'speedPercent'>;

export function clampSpeed(speedPercent: number): number {
  'worklet';
  return clamp(speedPercent, MIN_TEMPO_PERCENT, MAX_TEMPO_PERCENT);
}

export function createFlatSpeedMap(
  sourceDurationMs: number,
  speedPercent: number,
): SpeedMap {
  const shape = {
    speedPercent: clampSpeed(speedPercent),
    curve: 'linear',
  } as const;
  const endMs = Math.max(1, Math.round(sourceDurationMs));
  return [
    { id: 'start', sourceTimeMs: 0, ...shape },
    { id: 'end', sourceTimeMs: endMs, ...shape },
  ];
}

export function isEndPoint(points: SpeedMap, index: number): boolean {
  'worklet';
  return index === 0 || index === points.length - 1;
}

/** The times that the point at `index` can move between. An end point has only its own. */
export function getPointTimeRange(points: SpeedMap, index: number) {
  'worklet';
  const { sourceTimeMs } = points[index];
  return isEndPoint(points, index)
    ? { minMs: sourceTimeMs, maxMs: sourceTimeMs }
    : {
        minMs: points[index - 1].sourceTimeMs + MIN_POINT_GAP_MS,
        maxMs: points[index + 1].sourceTimeMs - MIN_POINT_GAP_MS,
      };
}

/** The index of the point that starts the segment containing `sourceTimeMs`. */
function findSegmentIndex(points: SpeedMap, sourceTimeMs: number): number {
  const earlierPoints = points.filter(
    point => point.sourceTimeMs <= sourceTimeMs,
  );
  return clamp(earlierPoints.length - 1, 0, points.length - 2);
}

export function getSpeedAtTime(points: SpeedMap, sourceTimeMs: number): number {
  const index = findSegmentIndex(points, sourceTimeMs);
  const start = points[index];
  const end = points[index + 1];
  if (start.curve === 'hold') {
    return start.speedPercent;
  }
  const fraction =
    (sourceTimeMs - start.sourceTimeMs) /
    (end.sourceTimeMs - start.sourceTimeMs);
  return (
    start.speedPercent + fraction * (end.speedPercent - start.speedPercent)
  );
}

export function canAddPoint(points: SpeedMap, sourceTimeMs: number): boolean {
  const timeMs = Math.round(sourceTimeMs);
  const index = findSegmentIndex(points, timeMs);
  return (
    points.length < MAX_POINT_COUNT &&
    timeMs >= points[index].sourceTimeMs + MIN_POINT_GAP_MS &&
    timeMs <= points[index + 1].sourceTimeMs - MIN_POINT_GAP_MS
  );
}

export function getLongestSegmentMiddleMs(points: SpeedMap): number {
  const durationsMs = points
    .slice(1)
    .map((point, index) => point.sourceTimeMs - points[index].sourceTimeMs);
  const longestMs = Math.max(...durationsMs);
  return points[durationsMs.indexOf(longestMs)].sourceTimeMs + longestMs / 2;
}

/** The new point takes the curve of the segment that it splits. */
export function addPoint(
  points: SpeedMap,
  id: string,
  { sourceTimeMs, speedPercent }: PointPosition,
): SpeedMap {
  if (!canAddPoint(points, sourceTimeMs)) {
    return points;
  }
  const index = findSegmentIndex(points, sourceTimeMs);
  const point = {
    id,
    sourceTimeMs: Math.round(sourceTimeMs),
    speedPercent: clampSpeed(speedPercent),
    curve: points[index].curve,
  };
  return [...points.slice(0, index + 1), point, ...points.slice(index + 1)];
}

/** The point stops at its neighbours and at the speed limits. */
export function movePoint(
  points: SpeedMap,
  id: string,
  position: Partial<PointPosition>,
): SpeedMap {
  'worklet';
  return points.map((point, index) => {
    if (point.id !== id) {
      return point;
    }
    const { minMs, maxMs } = getPointTimeRange(points, index);
    const timeMs = Math.round(position.sourceTimeMs ?? point.sourceTimeMs);
    return {
      ...point,
      sourceTimeMs: clamp(timeMs, minMs, maxMs),
      speedPercent: clampSpeed(position.speedPercent ?? point.speedPercent),
    };
  });
}

export function setPointCurve(
  points: SpeedMap,
  id: string,
  curve: SpeedCurve,
): SpeedMap {
  return points.map(point => (point.id === id ? { ...point, curve } : point));
}

export function deletePoint(points: SpeedMap, id: string): SpeedMap {
  return points.filter(
    (point, index) => point.id !== id || isEndPoint(points, index),
  );
}

function scaleSpeeds(points: SpeedMap, factor: number): SpeedMap {
  return points.map(point => ({
    ...point,
    speedPercent: clampSpeed(point.speedPercent * factor),
  }));
}

/**
 * Multiplies every speed by the one factor that makes the result last `targetDurationMs`; speeds
 * that reach a limit stay there. Every point can reach either limit, so any map reaches the same
 * durations as a flat tempo, and a target outside isTargetInRange gives the nearest of them.
 */
export function fitToTarget(
  points: SpeedMap,
  exactSourceDurationMs: number,
  targetDurationMs: number,
): SpeedMap {
  let slowFactor = 1 / MAX_FIT_FACTOR;
  let fastFactor = MAX_FIT_FACTOR;
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration += 1) {
    const factor = (slowFactor + fastFactor) / 2;
    const { resultDurationMs } = createCurvedTimeMap(
      scaleSpeeds(points, factor),
      exactSourceDurationMs,
    );
    if (resultDurationMs >= targetDurationMs) {
      slowFactor = factor;
    } else {
      fastFactor = factor;
    }
  }
  // Frame counts round down, so the duration is approached from above.
  return scaleSpeeds(points, slowFactor);
}
