import {
  advanceSourceMs,
  constrainToLoop,
  mapToResultFrame,
  type PlaybackSettings,
} from '../core/playhead';
import type { PlaybackQueue } from './playbackQueue';

/** Where a new queue begins. */
export interface QueueOrigin {
  /** The position at which to open its reader. */
  sourceMs: number;
  /** The frames to drop from the reader when the queue starts at `startFrame`. */
  getSkippedFrameCount(startFrame: number): number;
}

export function createJumpOrigin(
  settings: PlaybackSettings,
  sourceMs: number,
): QueueOrigin {
  return {
    sourceMs: constrainToLoop(settings, sourceMs),
    getSkippedFrameCount: () => 0,
  };
}

/**
 * Takes over from `queue` with new settings. `queue` plays on while the first block renders, so
 * the new queue skips the music that it plays after `currentFrame`.
 */
export function createContinuingOrigin(
  settings: PlaybackSettings,
  queue: PlaybackQueue,
  currentFrame: number,
): QueueOrigin {
  const sourceMs = queue.getSourceMs(currentFrame);
  if (constrainToLoop(settings, sourceMs) !== sourceMs) {
    return createJumpOrigin(settings, sourceMs);
  }
  const { timeMap } = settings.render;
  return {
    sourceMs,
    getSkippedFrameCount(startFrame) {
      // Without the old loop, since the new reader wraps at its own loop end.
      const reachedSourceMs = advanceSourceMs(
        { ...queue.settings, loop: null },
        sourceMs,
        queue.getPlayedFrameCount(startFrame) -
          queue.getPlayedFrameCount(currentFrame),
      );
      return (
        mapToResultFrame(timeMap, reachedSourceMs) -
        mapToResultFrame(timeMap, sourceMs)
      );
    },
  };
}
