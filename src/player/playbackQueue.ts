import { clamp } from '../core/clamp';
import { SAMPLE_RATE_HZ } from '../core/pcm';
import { advanceSourceMs, type PlaybackSettings } from '../core/playhead';
import { limitPreviewGain } from '../core/previewGain';
import type { AudioOutput, FrameRange } from '../device/AudioOutput';
import type { StereoBlock } from '../device/StretchRenderer';
import type { BlockReader } from './blockReader';
import { getFrameCount, splitBlocks } from './stereoBlock';

/** 23 ms, for every fade and gain ramp. */
export const FADE_FRAME_COUNT = 1024;
/** 29 ms. The output clock advances by up to 1,024 frames at once, so nothing is scheduled sooner. */
export const SCHEDULING_LEAD_FRAME_COUNT = 1280;
/** Playback survives a stall of the JavaScript thread that is almost this long. */
const QUEUED_FRAME_COUNT = 2 * SAMPLE_RATE_HZ;

export interface PlaybackQueueRequest {
  settings: PlaybackSettings;
  reader: BlockReader;
  /** The position at which `reader` was opened. */
  sourceMs: number;
  /** The blocks read so far, without their first `skippedFrameCount` frames. */
  blocks: StereoBlock[];
  skippedFrameCount: number;
  startFrame: number;
  hasFadeIn: boolean;
  /** Lowered ahead of any block that it would make too loud. */
  gain: number;
}

export interface PlaybackQueueListener {
  /** The first call comes at the end of the fade-in. */
  onBlockEnded(): void;
  /** The last block of the result has played. */
  onEnded(): void;
  /** A block came too late, so the queue stops after the blocks that it holds. */
  onUnderrun(): void;
  onError(error: unknown): void;
}

/** Uninterrupted playback with fixed settings. */
export interface PlaybackQueue {
  settings: PlaybackSettings;
  startFrame: number;
  /** Frames that have played when the output clock reaches `frame`. */
  getPlayedFrameCount(frame: number): number;
  getSourceMs(frame: number): number;
  hasUnderrun(): boolean;
  /** Closes the queue, and resolves once it is silent. */
  fadeOut(range: FrameRange): Promise<void>;
  /** Stops refilling and calling the listener. Queued blocks stay in the output. */
  close(): void;
}

export function startPlaybackQueue(
  audioOutput: AudioOutput,
  request: PlaybackQueueRequest,
  listener: PlaybackQueueListener,
): PlaybackQueue {
  const { settings, reader, startFrame } = request;
  // The first block is as long as the fade-in, so that its end reports the end of the fade.
  const blocks = splitBlocks(request.blocks, FADE_FRAME_COUNT).flat();
  let gain = limitPreviewGain(
    request.gain,
    Math.max(...blocks.map(block => block.peak)),
  );
  let endFrame = startFrame + getFrameCount(blocks);
  let pendingBlockCount = blocks.length;
  let readerStatus: 'idle' | 'reading' | 'exhausted' | 'late' = 'idle';
  let isClosed = false;

  const outputQueue = audioOutput.startQueue({
    blocks,
    gain,
    startFrame,
    fadeInFrameCount: request.hasFadeIn ? FADE_FRAME_COUNT : 0,
    onBlockEnded: handleBlockEnded,
  });

  function getPlayedFrameCount(frame: number): number {
    return clamp(frame, startFrame, endFrame) - startFrame;
  }

  function getSourceMs(frame: number): number {
    return advanceSourceMs(
      settings,
      request.sourceMs,
      request.skippedFrameCount + getPlayedFrameCount(frame),
    );
  }

  function getQueuedFrameCount(): number {
    return endFrame - audioOutput.getCurrentFrame();
  }

  function enqueueBlock(block: StereoBlock): void {
    const endGain = limitPreviewGain(gain, block.peak);
    if (endGain < gain) {
      outputQueue.rampGain({
        startFrame: endFrame - FADE_FRAME_COUNT,
        endFrame,
        startGain: gain,
        endGain,
      });
      gain = endGain;
    }
    outputQueue.enqueueBlock(block);
    endFrame += block.left.length;
    pendingBlockCount += 1;
  }

  function handleBlockRead(block: StereoBlock | null): void {
    if (isClosed) {
      return;
    }
    if (block === null) {
      readerStatus = 'exhausted';
    } else if (getQueuedFrameCount() < SCHEDULING_LEAD_FRAME_COUNT) {
      readerStatus = 'late';
      listener.onUnderrun();
    } else {
      readerStatus = 'idle';
      enqueueBlock(block);
    }
    refillQueue();
  }

  function refillQueue(): void {
    if (isClosed) {
      return;
    }
    if (readerStatus === 'exhausted' && pendingBlockCount === 0) {
      listener.onEnded();
    } else if (
      readerStatus === 'idle' &&
      getQueuedFrameCount() < QUEUED_FRAME_COUNT
    ) {
      readerStatus = 'reading';
      reader
        .readBlock()
        .then(handleBlockRead)
        .catch(error => {
          if (!isClosed) {
            listener.onError(error);
          }
        });
    }
  }

  function handleBlockEnded(): void {
    if (!isClosed) {
      pendingBlockCount -= 1;
      listener.onBlockEnded();
      refillQueue();
    }
  }

  function close(): void {
    if (!isClosed) {
      isClosed = true;
      reader.close();
    }
  }

  function fadeOut(range: FrameRange): Promise<void> {
    close();
    return outputQueue.fadeOut(range);
  }

  refillQueue();
  return {
    settings,
    startFrame,
    getPlayedFrameCount,
    getSourceMs,
    hasUnderrun: () => readerStatus === 'late',
    fadeOut,
    close,
  };
}
