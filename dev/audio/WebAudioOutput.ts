import { SAMPLE_RATE_HZ } from '../../src/core/pcm';
import type {
  AudioOutput,
  AudioQueue,
  FrameRange,
  GainRamp,
  QueueRequest,
} from '../../src/device/AudioOutput';
import type { StereoBlock } from '../../src/device/StretchRenderer';

const CHANNEL_COUNT = 2;

function scheduleRamp(node: GainNode, ramp: GainRamp): void {
  node.gain.setValueAtTime(ramp.startGain, ramp.startFrame / SAMPLE_RATE_HZ);
  node.gain.linearRampToValueAtTime(
    ramp.endGain,
    ramp.endFrame / SAMPLE_RATE_HZ,
  );
}

/** Browsers have no queue node, so each block is a buffer source that starts where the last one ends. */
class WebAudioQueue implements AudioQueue {
  private readonly levelNode: GainNode;
  private readonly fadeNode: GainNode;
  private nextFrame: number;
  private isEnded = false;
  private resolveFadeOut = () => {};

  constructor(
    private readonly context: AudioContext,
    private readonly request: QueueRequest,
    private readonly onReleased: () => void,
  ) {
    const { startFrame, fadeInFrameCount } = request;
    this.nextFrame = startFrame;
    this.levelNode = new GainNode(context, { gain: request.gain });
    this.fadeNode = new GainNode(context);
    this.levelNode.connect(this.fadeNode).connect(context.destination);
    if (fadeInFrameCount > 0) {
      const endFrame = startFrame + fadeInFrameCount;
      scheduleRamp(this.fadeNode, {
        startFrame,
        endFrame,
        startGain: 0,
        endGain: 1,
      });
    }
    request.blocks.forEach(block => this.enqueueBlock(block));
  }

  enqueueBlock({ left, right }: StereoBlock): void {
    const buffer = this.context.createBuffer(
      CHANNEL_COUNT,
      left.length,
      SAMPLE_RATE_HZ,
    );
    buffer.getChannelData(0).set(left);
    buffer.getChannelData(1).set(right);
    const source = new AudioBufferSourceNode(this.context, { buffer });
    source.onended = () => {
      if (!this.isEnded) {
        this.request.onBlockEnded();
      }
    };
    source.connect(this.levelNode);
    source.start(this.nextFrame / SAMPLE_RATE_HZ);
    this.nextFrame += left.length;
  }

  rampGain(ramp: GainRamp): void {
    scheduleRamp(this.levelNode, ramp);
  }

  fadeOut(range: FrameRange): Promise<void> {
    this.isEnded = true;
    scheduleRamp(this.fadeNode, { ...range, startGain: 1, endGain: 0 });
    // A silent source reports when the output clock reaches the end of the fade.
    const endMarker = new ConstantSourceNode(this.context, { offset: 0 });
    endMarker.onended = () => this.release();
    endMarker.connect(this.fadeNode);
    endMarker.start();
    endMarker.stop(range.endFrame / SAMPLE_RATE_HZ);
    return new Promise(resolve => {
      this.resolveFadeOut = resolve;
    });
  }

  release(): void {
    this.isEnded = true;
    this.fadeNode.disconnect();
    this.onReleased();
    this.resolveFadeOut();
  }
}

export class WebAudioOutput implements AudioOutput {
  private context: AudioContext | null = null;
  private readonly queues = new Set<WebAudioQueue>();

  async resume(): Promise<void> {
    this.context ??= new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
    await this.context.resume();
  }

  async suspend(): Promise<void> {
    this.queues.forEach(queue => queue.release());
    await this.context?.suspend();
  }

  async close(): Promise<void> {
    this.queues.forEach(queue => queue.release());
    const { context } = this;
    this.context = null;
    await context?.close();
  }

  getCurrentFrame(): number {
    return Math.round((this.context?.currentTime ?? 0) * SAMPLE_RATE_HZ);
  }

  startQueue(request: QueueRequest): AudioQueue {
    if (!this.context) {
      throw new Error('startQueue was called before resume');
    }
    const queue = new WebAudioQueue(this.context, request, () =>
      this.queues.delete(queue),
    );
    this.queues.add(queue);
    return queue;
  }
}
