import type { StereoBlock } from './StretchRenderer';

/** A span of the output clock, which counts frames at SAMPLE_RATE_HZ. */
export interface FrameRange {
  startFrame: number;
  endFrame: number;
}

export interface GainRamp extends FrameRange {
  startGain: number;
  endGain: number;
}

export interface QueueRequest {
  /** The initial content: at least one block. */
  blocks: StereoBlock[];
  /** Linear factor applied to every sample until the first ramp. */
  gain: number;
  startFrame: number;
  /** Length of a linear fade-in from `startFrame`; 0 for none. */
  fadeInFrameCount: number;
  /** Called once for each block that has played. It also fires in the background, unlike a timer. */
  onBlockEnded(): void;
}

/** Plays blocks back to back. Every frame passed to it must lie ahead of the output clock. */
export interface AudioQueue {
  /** Must be called before the earlier blocks run out. */
  enqueueBlock(block: StereoBlock): void;
  /** Ramps are linear, and must be scheduled in order without overlapping. */
  rampGain(ramp: GainRamp): void;
  /** Ends the queue, after which `onBlockEnded` is not called. Resolves once it is silent and released. */
  fadeOut(range: FrameRange): Promise<void>;
}

/** The stereo output device. Each of the three promises must settle before the next such call. */
export interface AudioOutput {
  /** Opens the device if necessary, and starts the output clock. */
  resume(): Promise<void>;
  /** Stops the output clock and discards every queue. */
  suspend(): Promise<void>;
  /** Discards every queue and releases the device. The output clock returns to 0. */
  close(): Promise<void>;
  /** The next frame that the device will take. */
  getCurrentFrame(): number;
  /** Requires a resumed output. Queues that play at the same time are summed. */
  startQueue(request: QueueRequest): AudioQueue;
}
