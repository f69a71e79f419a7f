import { GainNode, type AudioContext } from 'react-native-audio-api';
import { SAMPLE_RATE_HZ } from '../core/pcm';
import type { AudioQueue, GainRamp, QueueRequest } from '../device/AudioOutput';
import type { StereoBlock } from '../device/StretchRenderer';

const CHANNEL_COUNT = 2;
/** The library renders in quanta of this length. */
const QUANTUM_FRAME_COUNT = 128;

export interface AudioApiQueue extends AudioQueue {
  /** Silences the queue at once and frees its blocks. */
  release(): void;
}

/** The library truncates a time to a frame, so the middle of the frame is exact. */
function convertFrameToSeconds(frame: number): number {
  return (frame + 0.5) / SAMPLE_RATE_HZ;
}

export function getContextFrame(context: AudioContext): number {
  return Math.round(context.currentTime * SAMPLE_RATE_HZ);
}

function scheduleRamp({ gain }: GainNode, ramp: GainRamp): void {
  gain.setValueAtTime(ramp.startGain, ramp.startFrame / SAMPLE_RATE_HZ);
  gain.linearRampToValueAtTime(ramp.endGain, ramp.endFrame / SAMPLE_RATE_HZ);
}

/** Builds queue source → level gain → fade gain → destination. */
export function startAudioApiQueue(
  context: AudioContext,
  request: QueueRequest,
  onReleased: () => void,
): AudioApiQueue {
  const { startFrame, fadeInFrameCount } = request;
  const sourceNode = context.createBufferQueueSource();
  const levelNode = new GainNode(context, { gain: request.gain });
  const fadeNode = new GainNode(context, {
    gain: fadeInFrameCount > 0 ? 0 : 1,
  });
  let resolveFadeOut = () => {};

  function createBuffer(frameCount: number) {
    return context.createBuffer(CHANNEL_COUNT, frameCount, SAMPLE_RATE_HZ);
  }

  function enqueueBlock({ left, right }: StereoBlock): void {
    const buffer = createBuffer(left.length);
    // copyToChannel ignores the offset and length of a subarray.
    buffer.getChannelData(0).set(left);
    buffer.getChannelData(1).set(right);
    sourceNode.enqueueBuffer(buffer);
  }

  function release(): void {
    sourceNode.onBufferEnded = null;
    sourceNode.onEnded = null;
    sourceNode.clearBuffers();
    [sourceNode, levelNode, fadeNode].forEach(node => node.disconnect());
    onReleased();
    resolveFadeOut();
  }

  if (fadeInFrameCount > 0) {
    const endFrame = startFrame + fadeInFrameCount;
    scheduleRamp(fadeNode, { startFrame, endFrame, startGain: 0, endGain: 1 });
  }
  sourceNode.connect(levelNode).connect(fadeNode).connect(context.destination);
  sourceNode.onBufferEnded = request.onBlockEnded;
  request.blocks.forEach(enqueueBlock);
  // The default offset, −1, fails the library's own range check.
  sourceNode.start(convertFrameToSeconds(startFrame), 0);

  return {
    enqueueBlock,
    release,
    rampGain: ramp => scheduleRamp(levelNode, ramp),

    fadeOut(range) {
      sourceNode.onBufferEnded = null;
      sourceNode.onEnded = release;
      scheduleRamp(fadeNode, { ...range, startGain: 1, endGain: 0 });
      sourceNode.stop(convertFrameToSeconds(range.endFrame));
      // An empty queue node never reaches its stop time, so silence keeps it going until then.
      const remainingFrameCount = Math.max(
        0,
        range.endFrame - getContextFrame(context),
      );
      sourceNode.enqueueBuffer(
        createBuffer(remainingFrameCount + QUANTUM_FRAME_COUNT),
      );
      return new Promise(resolve => {
        resolveFadeOut = resolve;
      });
    },
  };
}
