import { MAX_POINT_COUNT } from '../../../src/core/speedMap';
import type { SpeedPoint } from '../../../src/core/timeMap';
import { UsageError } from './UsageError';

/** A caller knows the decoded duration only to within the codec's padding. */
const END_TOLERANCE_MS = 500;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new UsageError(
      `--speed-map is not JSON: ${(error as Error).message}`,
    );
  }
}

function parsePoint(value: unknown, index: number): SpeedPoint {
  const {
    sourceTimeMs,
    speedPercent,
    curve = 'linear',
  } = (value ?? {}) as Record<string, unknown>;
  if (
    typeof sourceTimeMs !== 'number' ||
    typeof speedPercent !== 'number' ||
    (curve !== 'linear' && curve !== 'hold')
  ) {
    throw new UsageError(
      `--speed-map[${index}] needs the numbers sourceTimeMs and speedPercent, ` +
        `and a curve of "linear" or "hold", got ${JSON.stringify(value)}`,
    );
  }
  return { id: String(index), sourceTimeMs, speedPercent, curve };
}

/** Returns the points in time order. */
export function parseSpeedMap(text: string): SpeedPoint[] {
  const values = parseJson(text);
  if (!Array.isArray(values) || values.length > MAX_POINT_COUNT) {
    throw new UsageError(
      `--speed-map must be an array of at most ${MAX_POINT_COUNT} points`,
    );
  }
  const points = values
    .map(parsePoint)
    .sort((first, second) => first.sourceTimeMs - second.sourceTimeMs);
  if (points[0]?.sourceTimeMs !== 0) {
    throw new UsageError(
      '--speed-map must start with a point at sourceTimeMs 0',
    );
  }
  if (new Set(points.map(point => point.sourceTimeMs)).size < points.length) {
    throw new UsageError(
      '--speed-map has two points with the same sourceTimeMs',
    );
  }
  return points;
}

/** A map that ends early keeps its last speed until the end of the source. */
export function pinEndPoint(
  points: SpeedPoint[],
  sourceDurationMs: number,
): SpeedPoint[] {
  const lastPoint = points[points.length - 1];
  const innerPoints = points.filter(
    point => point.sourceTimeMs < sourceDurationMs,
  );
  if (
    innerPoints.length < points.length - 1 ||
    lastPoint.sourceTimeMs > sourceDurationMs + END_TOLERANCE_MS
  ) {
    throw new UsageError(
      `--speed-map has sourceTimeMs ${lastPoint.sourceTimeMs}, past the source's end at ${sourceDurationMs}`,
    );
  }
  return [
    ...innerPoints,
    { ...lastPoint, id: 'end', sourceTimeMs: sourceDurationMs },
  ];
}
