import type { QueueRequest } from '../../../src/device/AudioOutput';
import type { StereoBlock } from '../../../src/device/StretchRenderer';
import type { PulledOutput } from './PulledOutput';
import { measurePeak } from '../../media/samples';

function createBlock(frameCount: number, level: number): StereoBlock {
  return {
    left: new Float32Array(frameCount).fill(level),
    right: new Float32Array(frameCount).fill(-level),
    peak: level,
  };
}

/** The behaviour that the player relies on, for every implementation whose frames can be pulled. */
export function describeAudioOutputContract(
  name: string,
  createOutput: () => PulledOutput,
): void {
  describe(`${name} as an AudioOutput`, () => {
    let output: PulledOutput;

    function startQueue(overrides: Partial<QueueRequest> = {}) {
      return output.audioOutput.startQueue({
        blocks: [createBlock(2048, 0.5)],
        gain: 1,
        startFrame: 0,
        fadeInFrameCount: 0,
        onBlockEnded: () => {},
        ...overrides,
      });
    }

    beforeEach(async () => {
      output = createOutput();
      await output.audioOutput.resume();
    });

    afterEach(() => output.audioOutput.close());

    it('counts the frames that the device has taken', () => {
      output.pullFrames(384);
      expect(output.audioOutput.getCurrentFrame()).toBe(384);
    });

    // 15 / 44100 × 44100 is below 15 in floating point.
    it.each([15, 128, 1000])(
      'starts a queue exactly at frame %i',
      startFrame => {
        startQueue({ startFrame });
        expect(
          output.pullFrames(1024).left.findIndex(sample => sample !== 0),
        ).toBe(startFrame);
      },
    );

    it('keeps the two channels apart', () => {
      startQueue();
      const { left, right } = output.pullFrames(128);
      expect([left[0], right[0]]).toEqual([0.5, -0.5]);
    });

    it('plays blocks back to back', () => {
      startQueue({ blocks: [createBlock(201, 0.5)] }).enqueueBlock(
        createBlock(2, 0.25),
      );
      expect([...output.pullFrames(256).left.subarray(200, 204)]).toEqual([
        0.5, 0.25, 0.25, 0,
      ]);
    });

    it('plays only the viewed part of a subarray', () => {
      const view = Float32Array.of(0.125, 0.25, 0.5, 0.75).subarray(1, 3);
      startQueue({ blocks: [{ left: view, right: view, peak: 0.5 }] });
      expect([...output.pullFrames(128).left.subarray(0, 3)]).toEqual([
        0.25, 0.5, 0,
      ]);
    });

    it('reports each block that has ended', async () => {
      const onBlockEnded = jest.fn();
      startQueue({
        blocks: [100, 100, 100].map(length => createBlock(length, 0.5)),
        onBlockEnded,
      });
      output.pullFrames(256);
      await output.flushEvents();
      expect(onBlockEnded).toHaveBeenCalledTimes(2);
    });

    it('ramps the gain linearly from its initial value', () => {
      startQueue({ gain: 1.5 }).rampGain({
        startFrame: 200,
        endFrame: 400,
        startGain: 1.5,
        endGain: 0.5,
      });
      const { left } = output.pullFrames(512);
      expect([left[0], left[300], left[500]]).toEqual(
        [0.75, 0.5, 0.25].map(level => expect.closeTo(level, 4)),
      );
    });

    it('fades a queue in linearly', () => {
      startQueue({ startFrame: 100, fadeInFrameCount: 200 });
      const { left } = output.pullFrames(512);
      expect([left[100], left[200], left[400]]).toEqual(
        [0, 0.25, 0.5].map(level => expect.closeTo(level, 4)),
      );
    });

    it('sums a fade-out and a fade-in to a constant level', () => {
      void startQueue().fadeOut({ startFrame: 300, endFrame: 700 });
      startQueue({ startFrame: 300, fadeInFrameCount: 400 });
      expect(
        measurePeak(output.pullFrames(1024).left.map(sample => sample - 0.5)),
      ).toBeLessThan(1e-4);
    });

    it.each([
      ['with blocks left', 2048],
      ['that has run out', 64],
    ])('completes the fade-out of a queue %s', async (_, frameCount) => {
      const queue = startQueue({ blocks: [createBlock(frameCount, 0.5)] });
      output.pullFrames(128);
      const fadeOut = queue.fadeOut({ startFrame: 300, endFrame: 700 });
      output.pullFrames(640);
      await output.flushEvents();
      await expect(Promise.race([fadeOut, 'pending'])).resolves.toBeUndefined();
    });

    it('reports no block during a fade-out', async () => {
      const onBlockEnded = jest.fn();
      const queue = startQueue({
        blocks: [createBlock(100, 0.5)],
        onBlockEnded,
      });
      void queue.fadeOut({ startFrame: 50, endFrame: 200 });
      output.pullFrames(256);
      await output.flushEvents();
      expect(onBlockEnded).not.toHaveBeenCalled();
    });

    it('stops the clock while suspended', async () => {
      await output.audioOutput.suspend();
      output.pullFrames(128);
      expect(output.audioOutput.getCurrentFrame()).toBe(0);
    });

    it('discards its queues on suspend', async () => {
      startQueue();
      output.pullFrames(128);
      await output.audioOutput.suspend();
      await output.audioOutput.resume();
      expect(measurePeak(output.pullFrames(128).left)).toBe(0);
    });

    it('completes a pending fade-out on suspend', async () => {
      const fadeOut = startQueue().fadeOut({ startFrame: 300, endFrame: 700 });
      await output.audioOutput.suspend();
      await expect(Promise.race([fadeOut, 'pending'])).resolves.toBeUndefined();
    });

    it('opens again after close, with the clock at 0', async () => {
      output.pullFrames(128);
      await output.audioOutput.close();
      await output.audioOutput.resume();
      startQueue({ startFrame: 5 });
      expect(
        output.pullFrames(128).left.findIndex(sample => sample !== 0),
      ).toBe(5);
    });
  });
}
