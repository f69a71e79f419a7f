import { clamp } from '../core/clamp';
import { convertMsToFrames, type PcmFile } from '../core/pcm';
import {
  advanceResultFrame,
  mapToResultFrame,
  type PlaybackSettings,
} from '../core/playhead';
import type { StereoBlock, StretchRenderer } from '../device/StretchRenderer';
import { crossfadeInto, fadeOutBefore, sliceBlock } from './stereoBlock';

/** 186 ms. */
const MAXIMUM_BLOCK_FRAME_COUNT = 8192;
/** 46 ms: longer than a gain ramp. */
const MINIMUM_BLOCK_FRAME_COUNT = 2048;
/** 5.8 ms: long enough to hide the seam, and short enough to keep the attack at the loop start. */
const SEAM_FRAME_COUNT = 256;

/** The result from a position onwards. With a loop it repeats without end. */
export interface BlockReader {
  /**
   * Null after the end of the result. A call must settle before the next one.
   * `preferredFrameCount` is clamped to the limits of a block, and defaults to the maximum.
   */
  readBlock(preferredFrameCount?: number): Promise<StereoBlock | null>;
  /** A pending read rejects. */
  close(): void;
}

export function openBlockReader(
  renderer: StretchRenderer,
  source: PcmFile,
  settings: PlaybackSettings,
  sourceMs: number,
): BlockReader {
  const { render, loop } = settings;
  const resultFrameCount = convertMsToFrames(render.timeMap.resultDurationMs);
  const endFrame = loop
    ? mapToResultFrame(render.timeMap, loop.endMs)
    : resultFrameCount;
  let nextFrame = advanceResultFrame(settings, sourceMs, 0);
  let stream = openStream();
  /** The sound that follows the loop end, which fades out under the next repeat. */
  let seamTail: StereoBlock | null = null;

  function openStream() {
    return renderer.openStream({
      source,
      settings: render,
      startFrame: nextFrame,
    });
  }

  /** Reads up to the loop end, and keeps the frames after it as `seamTail`. */
  async function readLastLoopBlock(frameCount: number): Promise<StereoBlock> {
    const block = await stream.readBlock(frameCount + SEAM_FRAME_COUNT);
    // Past the end of the result the stream drops to silence, which would click.
    const resultEndIndex = frameCount + resultFrameCount - endFrame;
    fadeOutBefore(block, resultEndIndex, SEAM_FRAME_COUNT);
    seamTail = sliceBlock(block, frameCount);
    return sliceBlock(block, 0, frameCount);
  }

  async function readBlock(
    preferredFrameCount = MAXIMUM_BLOCK_FRAME_COUNT,
  ): Promise<StereoBlock | null> {
    if (nextFrame >= endFrame) {
      if (!loop) {
        return null;
      }
      stream.close();
      nextFrame = mapToResultFrame(render.timeMap, loop.startMs);
      stream = openStream();
    }
    const blockFrameCount = clamp(
      preferredFrameCount,
      MINIMUM_BLOCK_FRAME_COUNT,
      MAXIMUM_BLOCK_FRAME_COUNT,
    );
    // The last block takes the remainder, so that no later block is shorter than a gain ramp.
    const isLastBlock = endFrame - nextFrame < 2 * blockFrameCount;
    const frameCount = isLastBlock ? endFrame - nextFrame : blockFrameCount;
    const previousTail = seamTail;
    seamTail = null;
    nextFrame += frameCount;
    const block = await (loop && isLastBlock
      ? readLastLoopBlock(frameCount)
      : stream.readBlock(frameCount));
    if (previousTail) {
      crossfadeInto(block, previousTail);
    }
    return block;
  }

  return { readBlock, close: () => stream.close() };
}
