import { convertFramesToMs } from '../core/pcm';
import { constrainToLoop, type PlaybackSettings } from '../core/playhead';
import { estimatePreviewGain } from '../core/previewGain';
import type { AudioOutput, FrameRange } from '../device/AudioOutput';
import type { StereoBlock, StretchRenderer } from '../device/StretchRenderer';
import { openBlockReader, type BlockReader } from './blockReader';
import {
  FADE_FRAME_COUNT,
  SCHEDULING_LEAD_FRAME_COUNT,
  startPlaybackQueue,
  type PlaybackQueue,
} from './playbackQueue';
import type { PlayerTrack } from './Player';
import {
  createContinuingOrigin,
  createJumpOrigin,
  type QueueOrigin,
} from './queueOrigin';
import { getFrameCount, splitBlocks } from './stereoBlock';

/** 93 ms: the least that a queue starts with, to cover the wait for its next block. */
const MINIMUM_START_FRAME_COUNT = 4096;
/** Estimated time from a play or seek command to its sound. A resync follows with the exact time. */
const ESTIMATED_START_DELAY_MS = 60;

export interface PlaybackRequest {
  track: PlayerTrack;
  settings: PlaybackSettings;
  sourceMs: number;
  /** Resolves once the output is running and silent. */
  outputReady: Promise<unknown>;
}

export interface PlaybackListener {
  /** A queue has started, so its timing is now exact. */
  onResync(): void;
  onBlockEnded(): void;
  onEnded(): void;
  onError(error: unknown): void;
}

/** The time from one play command to the next pause: a series of queues joined by crossfades. */
export interface Playback {
  /** `sourceMs` is audible after `delayMs`. */
  getPosition(): { sourceMs: number; delayMs: number };
  updateSettings(settings: PlaybackSettings): void;
  seek(sourceMs: number): void;
  /** Closes the playback, and resolves once it is silent. */
  fadeOut(): Promise<void>;
  /** Closes every stream and stops calling the listener. Queued blocks stay in the output. */
  close(): void;
}

export function startPlayback(
  renderer: StretchRenderer,
  audioOutput: AudioOutput,
  request: PlaybackRequest,
  listener: PlaybackListener,
): Playback {
  const { track } = request;
  let latestSettings = request.settings;
  /** A position that no queue has started from yet. */
  let pendingJump: { sourceMs: number } | null = { sourceMs: request.sourceMs };
  let activeQueue: PlaybackQueue | null = null;
  let nextReader: BlockReader | null = null;
  /** One switch runs at a time. Commands that arrive during it are coalesced into the next. */
  let phase: 'steady' | 'preparing' | 'crossfading' | 'closed' = 'preparing';

  function getPosition() {
    if (pendingJump || !activeQueue) {
      return {
        sourceMs: constrainToLoop(latestSettings, pendingJump?.sourceMs ?? 0),
        delayMs: ESTIMATED_START_DELAY_MS,
      };
    }
    const frame = audioOutput.getCurrentFrame();
    return {
      sourceMs: constrainToLoop(latestSettings, activeQueue.getSourceMs(frame)),
      delayMs: convertFramesToMs(Math.max(0, activeQueue.startFrame - frame)),
    };
  }

  /** The earliest span in which the active queue can fade out. */
  function getFadeRange(): FrameRange {
    const startFrame = Math.max(
      audioOutput.getCurrentFrame() + SCHEDULING_LEAD_FRAME_COUNT,
      activeQueue ? activeQueue.startFrame + FADE_FRAME_COUNT : 0,
    );
    return { startFrame, endFrame: startFrame + FADE_FRAME_COUNT };
  }

  /** Reads until a queue could start at once, or until the result ends. */
  async function readInitialBlocks(
    reader: BlockReader,
    origin: QueueOrigin,
  ): Promise<StereoBlock[]> {
    const blocks: StereoBlock[] = [];
    const getMissingFrameCount = () =>
      origin.getSkippedFrameCount(getFadeRange().startFrame) +
      MINIMUM_START_FRAME_COUNT -
      getFrameCount(blocks);
    while (phase !== 'closed' && getMissingFrameCount() > 0) {
      // Twice the shortfall, because it grows while the block renders.
      const block = await reader.readBlock(2 * getMissingFrameCount());
      if (block === null) {
        break;
      }
      blocks.push(block);
    }
    return blocks;
  }

  async function switchQueue(): Promise<void> {
    const settings = latestSettings;
    const jump = pendingJump;
    const origin =
      activeQueue && !jump
        ? createContinuingOrigin(
            settings,
            activeQueue,
            audioOutput.getCurrentFrame(),
          )
        : createJumpOrigin(settings, getPosition().sourceMs);
    const { sourceMs } = origin;
    const reader = openBlockReader(renderer, track.source, settings, sourceMs);
    nextReader = reader;
    const { render, normalize } = settings;
    const gain = estimatePreviewGain(track.sourcePeak, render, normalize);

    const readBlocks = await readInitialBlocks(reader, origin);
    if (phase === 'closed') {
      return;
    }
    const fadeRange = getFadeRange();
    const skippedFrameCount = origin.getSkippedFrameCount(fadeRange.startFrame);
    const [, blocks] = splitBlocks(readBlocks, skippedFrameCount);
    if (blocks.length === 0) {
      // The result has ended, unless a newer command leads back into it.
      if (pendingJump === jump && latestSettings === settings) {
        return listener.onEnded();
      }
      reader.close();
      return switchQueue();
    }

    const previousQueue = activeQueue;
    void previousQueue?.fadeOut(fadeRange);
    activeQueue = startPlaybackQueue(
      audioOutput,
      {
        settings,
        reader,
        sourceMs,
        blocks,
        skippedFrameCount,
        startFrame: fadeRange.startFrame,
        // From silence, the track's first attack is played intact.
        hasFadeIn: previousQueue !== null || sourceMs > 0,
        gain,
      },
      {
        onError: handleError,
        onEnded: handleQueueEnded,
        onBlockEnded: handleBlockEnded,
        onUnderrun: switchQueueIfOutdated,
      },
    );
    nextReader = null;
    phase = 'crossfading';
    if (pendingJump === jump) {
      pendingJump = null;
    }
    listener.onResync();
  }

  function handleError(error: unknown): void {
    if (phase !== 'closed') {
      listener.onError(error);
    }
  }

  function switchQueueIfOutdated(): void {
    const isOutdated =
      pendingJump !== null ||
      activeQueue?.settings !== latestSettings ||
      activeQueue.hasUnderrun();
    if (phase === 'steady' && isOutdated) {
      phase = 'preparing';
      switchQueue().catch(handleError);
    }
  }

  function handleBlockEnded(): void {
    if (phase === 'crossfading') {
      phase = 'steady';
      switchQueueIfOutdated();
    }
    listener.onBlockEnded();
  }

  /** During a switch, the next queue decides whether there is more to play. */
  function handleQueueEnded(): void {
    if (phase === 'steady') {
      listener.onEnded();
    }
  }

  function close(): void {
    phase = 'closed';
    nextReader?.close();
    activeQueue?.close();
  }

  request.outputReady
    .then(() => (phase === 'closed' ? undefined : switchQueue()))
    .catch(handleError);

  return {
    getPosition,
    close,

    updateSettings(settings) {
      latestSettings = settings;
      switchQueueIfOutdated();
    },

    seek(sourceMs) {
      pendingJump = { sourceMs };
      switchQueueIfOutdated();
    },

    async fadeOut() {
      close();
      await activeQueue?.fadeOut(getFadeRange());
    },
  };
}
