import type { RenderSettings } from './editSettings';
import { convertFramesToMs, convertMsToFrames } from './pcm';
import { mapToResultMs, mapToSourceMs, type TimeMap } from './timeMap';

export interface PlaybackSettings {
  render: RenderSettings;
  normalize: boolean;
  /** Source time, at least 0.5 s long. Null while the loop is off. */
  loop: { startMs: number; endMs: number } | null;
}

/** A resync point: `sourceMs` is audible when Date.now() equals `timestampMs`. */
export interface PlaybackState {
  status: 'paused' | 'playing' | 'failed';
  sourceMs: number;
  /** In the future while playback is starting. */
  timestampMs: number;
}

export function mapToResultFrame(timeMap: TimeMap, sourceMs: number): number {
  'worklet';
  return convertMsToFrames(mapToResultMs(timeMap, sourceMs));
}

/** Moves a position outside the loop region to the region's start. */
export function constrainToLoop(
  { loop }: PlaybackSettings,
  sourceMs: number,
): number {
  'worklet';
  return loop && (sourceMs < loop.startMs || sourceMs >= loop.endMs)
    ? loop.startMs
    : sourceMs;
}

/** The result frame that is reached `elapsedFrameCount` frames after starting at `sourceMs`. */
export function advanceResultFrame(
  settings: PlaybackSettings,
  sourceMs: number,
  elapsedFrameCount: number,
): number {
  'worklet';
  const { timeMap } = settings.render;
  const frame =
    mapToResultFrame(timeMap, constrainToLoop(settings, sourceMs)) +
    elapsedFrameCount;
  if (!settings.loop) {
    return frame;
  }
  const startFrame = mapToResultFrame(timeMap, settings.loop.startMs);
  const endFrame = mapToResultFrame(timeMap, settings.loop.endMs);
  return startFrame + ((frame - startFrame) % (endFrame - startFrame));
}

/** advanceResultFrame in source time. It stops at the end of the source. */
export function advanceSourceMs(
  settings: PlaybackSettings,
  sourceMs: number,
  elapsedFrameCount: number,
): number {
  'worklet';
  const frame = advanceResultFrame(settings, sourceMs, elapsedFrameCount);
  return mapToSourceMs(settings.render.timeMap, convertFramesToMs(frame));
}

/** Extrapolates the position from the last state. `nowMs` is Date.now(). */
export function getPlayheadSourceMs(
  state: PlaybackState,
  settings: PlaybackSettings,
  nowMs: number,
): number {
  'worklet';
  if (state.status !== 'playing') {
    return state.sourceMs;
  }
  const elapsedMs = Math.max(0, nowMs - state.timestampMs);
  return advanceSourceMs(
    settings,
    state.sourceMs,
    convertMsToFrames(elapsedMs),
  );
}
