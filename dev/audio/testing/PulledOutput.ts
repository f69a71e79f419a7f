import type { AudioOutput } from '../../../src/device/AudioOutput';
import { FakeAudioOutput, type StereoFrames } from '../FakeAudioOutput';

/** An output whose clock advances only when the test pulls frames. */
export interface PulledOutput {
  audioOutput: AudioOutput;
  /** `frameCount` is a multiple of 128. */
  pullFrames(frameCount: number): StereoFrames;
  /** Resolves once the output has delivered every event so far. */
  flushEvents(): Promise<void>;
}

export function createPulledFakeOutput() {
  const audioOutput = new FakeAudioOutput();
  return {
    audioOutput,
    pullFrames: frameCount => audioOutput.pullFrames(frameCount),
    flushEvents: () => new Promise<void>(resolve => setImmediate(resolve)),
  } satisfies PulledOutput;
}
