import { clamp } from './clamp';

/** Below this speed difference a segment counts as constant, which avoids dividing by zero. */
const CONSTANT_SPEED_TOLERANCE = 1e-9;

export type SpeedCurve = 'linear' | 'hold';

export interface SpeedPoint {
  id: string;
  sourceTimeMs: number;
  speedPercent: number;
  /** Shape of the segment from this point to the next. */
  curve: SpeedCurve;
}

/** A span over which speed (1 is unchanged) varies linearly with source time. */
export interface TimeMapSegment {
  sourceStartMs: number;
  sourceEndMs: number;
  resultStartMs: number;
  startSpeed: number;
  endSpeed: number;
}

/** A strictly increasing mapping from source time to result time. */
export interface TimeMap {
  segments: TimeMapSegment[];
  sourceDurationMs: number;
  resultDurationMs: number;
}

/** Speed change for each source millisecond. */
function getSpeedSlope(segment: TimeMapSegment): number {
  'worklet';
  const speedChange = segment.endSpeed - segment.startSpeed;
  return Math.abs(speedChange) < CONSTANT_SPEED_TOLERANCE
    ? 0
    : speedChange / (segment.sourceEndMs - segment.sourceStartMs);
}

/** The closed form of resultStartMs + ∫ dt / speed(t), up to `sourceMs`. */
function integrateSegment(segment: TimeMapSegment, sourceMs: number): number {
  'worklet';
  const slope = getSpeedSlope(segment);
  const constantSpeedMs =
    (sourceMs - segment.sourceStartMs) / segment.startSpeed;
  return (
    segment.resultStartMs +
    (slope === 0
      ? constantSpeedMs
      : Math.log1p(slope * constantSpeedMs) / slope)
  );
}

function findSegment(
  timeMap: TimeMap,
  startField: 'sourceStartMs' | 'resultStartMs',
  timeMs: number,
): TimeMapSegment {
  'worklet';
  let index = timeMap.segments.length - 1;
  while (index > 0 && timeMap.segments[index][startField] > timeMs) {
    index -= 1;
  }
  return timeMap.segments[index];
}

export function createFlatTimeMap(
  sourceDurationMs: number,
  resultDurationMs: number,
): TimeMap {
  'worklet';
  const speed = sourceDurationMs / resultDurationMs;
  return {
    segments: [
      {
        sourceStartMs: 0,
        sourceEndMs: sourceDurationMs,
        resultStartMs: 0,
        startSpeed: speed,
        endSpeed: speed,
      },
    ],
    sourceDurationMs,
    resultDurationMs,
  };
}

/** `points` are sorted and start at 0. The last segment ends at the unrounded `sourceDurationMs`. */
export function createCurvedTimeMap(
  points: readonly SpeedPoint[],
  sourceDurationMs: number,
): TimeMap {
  'worklet';
  const segments: TimeMapSegment[] = [];
  let resultDurationMs = 0;
  for (let index = 0; index < points.length - 1; index += 1) {
    const start = points[index];
    const end = points[index + 1];
    const segment = {
      sourceStartMs: start.sourceTimeMs,
      sourceEndMs:
        index === points.length - 2 ? sourceDurationMs : end.sourceTimeMs,
      resultStartMs: resultDurationMs,
      startSpeed: start.speedPercent / 100,
      endSpeed: (start.curve === 'hold' ? start : end).speedPercent / 100,
    };
    segments.push(segment);
    resultDurationMs = integrateSegment(segment, segment.sourceEndMs);
  }
  return { segments, sourceDurationMs, resultDurationMs };
}

/** `sourceMs` is clamped to the source. */
export function mapToResultMs(timeMap: TimeMap, sourceMs: number): number {
  'worklet';
  const clampedMs = clamp(sourceMs, 0, timeMap.sourceDurationMs);
  return integrateSegment(
    findSegment(timeMap, 'sourceStartMs', clampedMs),
    clampedMs,
  );
}

/** The inverse of mapToResultMs. `resultMs` is clamped to the result. */
export function mapToSourceMs(timeMap: TimeMap, resultMs: number): number {
  'worklet';
  const clampedMs = clamp(resultMs, 0, timeMap.resultDurationMs);
  const segment = findSegment(timeMap, 'resultStartMs', clampedMs);
  const slope = getSpeedSlope(segment);
  const offsetMs = clampedMs - segment.resultStartMs;
  return (
    segment.sourceStartMs +
    segment.startSpeed *
      (slope === 0 ? offsetMs : Math.expm1(slope * offsetMs) / slope)
  );
}
