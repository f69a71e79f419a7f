import type {
  AudioOutput,
  AudioQueue,
  FrameRange,
  GainRamp,
  QueueRequest,
} from '../../src/device/AudioOutput';
import type { StereoBlock } from '../../src/device/StretchRenderer';

export interface StereoFrames {
  left: Float32Array;
  right: Float32Array;
}

/** 0 before `range`, 1 after it, and linear within it. */
function getRangeFraction(range: FrameRange, frame: number): number {
  const { startFrame, endFrame } = range;
  if (frame >= endFrame) {
    return 1;
  }
  return frame <= startFrame
    ? 0
    : (frame - startFrame) / (endFrame - startFrame);
}

class FakeAudioQueue implements AudioQueue {
  private readonly blocks: StereoBlock[];
  private readonly ramps: GainRamp[] = [];
  private readonly fadeInRange: FrameRange;
  private fadeOutRange: FrameRange | null = null;
  private resolveFadeOut = () => {};
  private readIndex = 0;
  private gain: number;

  constructor(
    private readonly request: QueueRequest,
    private readonly onReleased: () => void,
  ) {
    const { startFrame, fadeInFrameCount } = request;
    this.blocks = [...request.blocks];
    this.gain = request.gain;
    this.fadeInRange = { startFrame, endFrame: startFrame + fadeInFrameCount };
  }

  enqueueBlock(block: StereoBlock): void {
    this.blocks.push(block);
  }

  rampGain(ramp: GainRamp): void {
    this.ramps.push(ramp);
  }

  fadeOut(range: FrameRange): Promise<void> {
    this.fadeOutRange = range;
    return new Promise(resolve => {
      this.resolveFadeOut = resolve;
    });
  }

  release(): void {
    this.onReleased();
    this.resolveFadeOut();
  }

  /** Adds this queue's sound from `firstFrame` onwards to `output`. */
  mixInto(output: StereoFrames, firstFrame: number): void {
    const frameCount = output.left.length;
    let index = Math.max(0, this.request.startFrame - firstFrame);
    for (; index < frameCount && this.blocks.length > 0; index += 1) {
      const gain = this.getGain(firstFrame + index);
      output.left[index] += gain * this.blocks[0].left[this.readIndex];
      output.right[index] += gain * this.blocks[0].right[this.readIndex];
      this.advanceReadIndex();
    }
    if (
      this.fadeOutRange &&
      this.fadeOutRange.endFrame <= firstFrame + frameCount
    ) {
      this.release();
    }
  }

  private advanceReadIndex(): void {
    this.readIndex += 1;
    if (this.readIndex === this.blocks[0].left.length) {
      this.blocks.shift();
      this.readIndex = 0;
      // The device reports asynchronously, after its clock has advanced.
      void Promise.resolve().then(() => {
        if (!this.fadeOutRange) {
          this.request.onBlockEnded();
        }
      });
    }
  }

  private getGain(frame: number): number {
    const ramp = this.ramps[0];
    if (ramp && frame >= ramp.startFrame) {
      const fraction = getRangeFraction(ramp, frame);
      this.gain = ramp.startGain + (ramp.endGain - ramp.startGain) * fraction;
      if (fraction === 1) {
        this.ramps.shift();
      }
    }
    const fadeOutGain = this.fadeOutRange
      ? 1 - getRangeFraction(this.fadeOutRange, frame)
      : 1;
    return this.gain * getRangeFraction(this.fadeInRange, frame) * fadeOutGain;
  }
}

/** An output whose clock advances only when a test pulls frames. It does not limit their level. */
export class FakeAudioOutput implements AudioOutput {
  state: 'closed' | 'running' | 'suspended' = 'closed';
  private currentFrame = 0;
  private readonly queues = new Set<FakeAudioQueue>();

  async resume(): Promise<void> {
    this.state = 'running';
  }

  async suspend(): Promise<void> {
    this.queues.forEach(queue => queue.release());
    if (this.state === 'running') {
      this.state = 'suspended';
    }
  }

  async close(): Promise<void> {
    this.queues.forEach(queue => queue.release());
    this.state = 'closed';
    this.currentFrame = 0;
  }

  getCurrentFrame(): number {
    return this.currentFrame;
  }

  startQueue(request: QueueRequest): AudioQueue {
    if (this.state !== 'running') {
      throw new Error(
        `startQueue was called while the output is ${this.state}`,
      );
    }
    const queue = new FakeAudioQueue(request, () => this.queues.delete(queue));
    this.queues.add(queue);
    return queue;
  }

  getQueueCount(): number {
    return this.queues.size;
  }

  /** Returns what the speaker would play next, which is silence unless the output is running. */
  pullFrames(frameCount: number): StereoFrames {
    const output = {
      left: new Float32Array(frameCount),
      right: new Float32Array(frameCount),
    };
    if (this.state === 'running') {
      this.queues.forEach(queue => queue.mixInto(output, this.currentFrame));
      this.currentFrame += frameCount;
    }
    return output;
  }
}
