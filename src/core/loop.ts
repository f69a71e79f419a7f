import { clamp } from './clamp';
import type { EditSettings } from './editSettings';
import { mapToResultMs, mapToSourceMs, type TimeMap } from './timeMap';

/** Result time. */
const MIN_LOOP_DURATION_MS = 500;
export const LOOP_NUDGE_MS = 100;
const DEFAULT_LOOP_DURATION_MS = 8000;

export const LOOP_EDGES = ['start', 'end'] as const;
export type LoopEdge = (typeof LOOP_EDGES)[number];

/** Result time, unless a name says otherwise. */
export interface LoopRegion {
  startMs: number;
  endMs: number;
}

export type StoredLoop = Pick<EditSettings, 'loopStartMs' | 'loopEndMs'>;

/** A region of `durationMs` that starts as near to `startMs` as the track allows. */
function fitRegion(
  startMs: number,
  durationMs: number,
  trackDurationMs: number,
): LoopRegion {
  const fittedStartMs = clamp(
    startMs,
    0,
    Math.max(0, trackDurationMs - durationMs),
  );
  return {
    startMs: fittedStartMs,
    endMs: Math.min(fittedStartMs + durationMs, trackDurationMs),
  };
}

export function isLoopAvailable(sourceDurationMs: number): boolean {
  return sourceDurationMs >= MIN_LOOP_DURATION_MS;
}

export function createDefaultRegion(
  playheadMs: number,
  trackDurationMs: number,
): LoopRegion {
  return fitRegion(playheadMs, DEFAULT_LOOP_DURATION_MS, trackDurationMs);
}

/** The stored region in result time, extended when a faster tempo made it shorter than the minimum. */
export function getLoopRegion(
  { loopStartMs, loopEndMs }: StoredLoop,
  timeMap: TimeMap,
): LoopRegion | null {
  if (loopStartMs === null || loopEndMs === null) {
    return null;
  }
  const startMs = mapToResultMs(timeMap, loopStartMs);
  const durationMs = Math.max(
    mapToResultMs(timeMap, loopEndMs) - startMs,
    MIN_LOOP_DURATION_MS,
  );
  return fitRegion(startMs, durationMs, timeMap.resultDurationMs);
}

export function mapRegionToSource(
  region: LoopRegion,
  timeMap: TimeMap,
): LoopRegion {
  return {
    startMs: mapToSourceMs(timeMap, region.startMs),
    endMs: mapToSourceMs(timeMap, region.endMs),
  };
}

export function createStoredLoop(
  region: LoopRegion,
  timeMap: TimeMap,
): StoredLoop {
  const sourceRegion = mapRegionToSource(region, timeMap);
  return {
    loopStartMs: Math.round(sourceRegion.startMs),
    loopEndMs: Math.round(sourceRegion.endMs),
  };
}

export function getEdgeMs(region: LoopRegion, edge: LoopEdge): number {
  'worklet';
  return edge === 'start' ? region.startMs : region.endMs;
}

/** Moves one edge toward `timeMs`, stopping at the track's ends and at the minimum duration. */
export function moveEdge(
  region: LoopRegion,
  edge: LoopEdge,
  timeMs: number,
  trackDurationMs: number,
): LoopRegion {
  'worklet';
  return edge === 'start'
    ? {
        startMs: Math.max(
          0,
          Math.min(timeMs, region.endMs - MIN_LOOP_DURATION_MS),
        ),
        endMs: region.endMs,
      }
    : {
        startMs: region.startMs,
        endMs: clamp(
          timeMs,
          region.startMs + MIN_LOOP_DURATION_MS,
          trackDurationMs,
        ),
      };
}

/** As moveEdge, but a `timeMs` beyond the other edge moves the whole region there. */
export function setEdge(
  region: LoopRegion,
  edge: LoopEdge,
  timeMs: number,
  trackDurationMs: number,
): LoopRegion {
  const durationMs = region.endMs - region.startMs;
  if (edge === 'start' && timeMs >= region.endMs) {
    return fitRegion(
      timeMs,
      Math.max(
        MIN_LOOP_DURATION_MS,
        Math.min(durationMs, trackDurationMs - timeMs),
      ),
      trackDurationMs,
    );
  }
  if (edge === 'end' && timeMs <= region.startMs) {
    const fittedDurationMs = Math.max(
      MIN_LOOP_DURATION_MS,
      Math.min(durationMs, timeMs),
    );
    return fitRegion(
      timeMs - fittedDurationMs,
      fittedDurationMs,
      trackDurationMs,
    );
  }
  return moveEdge(region, edge, timeMs, trackDurationMs);
}
