import { convertMsToFrames } from '../../../src/core/pcm';
import { measurePeak } from '../../media/samples';
import { generateTone } from '../../testing/generateTrack';
import { measureOffsetMs } from '../measurements';
import type { Edit, RendererHarness } from '../rendererHarness';
import { generateBursts } from '../signals';

const EDITS: Edit[] = [
  { speed: 1 },
  { speed: 1.2 },
  { speed: 0.8, semitones: -3, preserveFormants: true },
  { speed: 0.5, semitones: 12 },
];

const tone = generateTone({ durationMs: 1000 }).samples;

export function describeStreamContract(getHarness: () => RendererHarness) {
  function openStream(
    samples: Float32Array,
    edit: Edit,
    { startFrame = 0, channels = 1 } = {},
  ) {
    const { renderer, createRequest } = getHarness();
    const { source, settings } = createRequest(samples, edit, channels);
    return renderer.openStream({ source, settings, startFrame });
  }

  describe('openStream', () => {
    it.each(EDITS)(
      'equals the file render from frame 0, in any block sizes: %j',
      async edit => {
        const source = tone.map((sample, index) =>
          index % 2 === 0 ? sample : sample * sample,
        );
        const expected = await getHarness().renderSamples(source, edit, 2);
        const stream = openStream(source, edit, { channels: 2 });

        const frameCounts = [1, 127, 5000, expected.length / 2 - 5128];
        const blocks = await Promise.all(
          frameCounts.map(frameCount => stream.readBlock(frameCount)),
        );

        const samples = blocks.flatMap(({ left, right }) =>
          Array.from(left).flatMap((sample, frame) => [sample, right[frame]]),
        );
        expect(samples).toHaveLength(expected.length);
        expect(
          samples.findIndex((sample, index) => sample !== expected[index]),
        ).toBe(-1);
      },
    );

    it.each(EDITS)(
      'is in time with the file render from a later frame: %j',
      async edit => {
        const source = generateBursts(4000, [3000]);
        const burstMs = 3000 / edit.speed!;
        const file = await getHarness().renderSamples(source, edit);
        const stream = openStream(source, edit, {
          startFrame: convertMsToFrames(burstMs - 100),
        });

        const { left } = await stream.readBlock(convertMsToFrames(200));

        expect(measureOffsetMs(left, 100, 100)).toBeCloseTo(
          measureOffsetMs(file, burstMs, 100),
          0,
        );
      },
    );

    it.each(EDITS)(
      'starts at full level in the middle of a note: %j',
      async edit => {
        const stream = openStream(tone, edit, { startFrame: 22_050 });

        const firstBlock = await stream.readBlock(256);
        const nextBlock = await stream.readBlock(8192);

        expect(firstBlock.peak / nextBlock.peak).toBeGreaterThan(0.9);
      },
    );

    it('is silent past the end of the result', async () => {
      const stream = openStream(tone, { speed: 2 }, { startFrame: 22_000 });

      const { left } = await stream.readBlock(1000);

      expect(measurePeak(left.subarray(0, 50))).toBeGreaterThan(0);
      expect(left.slice(50)).toEqual(new Float32Array(950));
    });

    it('duplicates mono', async () => {
      const block = await openStream(tone, {}).readBlock(1000);

      const expected = tone.slice(0, 1000);
      expect(block).toEqual({
        left: expected,
        right: expected,
        peak: measurePeak(expected),
      });
    });

    it('mixes each 5.1 channel to its side, without the low-frequency channel', async () => {
      const oneChannelPerFrame = new Float32Array(36).map((_, index) =>
        Number(index % 7 === 0),
      );

      const { left, right } = await openStream(
        oneChannelPerFrame,
        {},
        { channels: 6 },
      ).readBlock(6);

      expect(Array.from(left, Math.sign)).toEqual([1, 0, 1, 0, 1, 0]);
      expect(Array.from(right, Math.sign)).toEqual([0, 1, 1, 0, 0, 1]);
    });

    it.each([3, 4, 5, 6, 7, 8])(
      'mixes %i full-scale channels to full scale',
      async channels => {
        const stream = openStream(
          new Float32Array(channels).fill(1),
          {},
          { channels },
        );

        const { left, right } = await stream.readBlock(1);

        expect([left[0], right[0]]).toEqual([
          expect.closeTo(1),
          expect.closeTo(1),
        ]);
      },
    );

    it('rejects pending and later reads once closed', async () => {
      const stream = openStream(tone, { speed: 1.2 });
      const pendingRead = stream.readBlock(44_100);

      stream.close();

      const outcomes = await Promise.allSettled([
        pendingRead,
        stream.readBlock(1),
      ]);
      const cancelled = { reason: { code: 'cancelled' } };
      expect(outcomes).toMatchObject([cancelled, cancelled]);
    });

    it('rejects the first read when the source is missing', async () => {
      const { renderer, createRequest } = getHarness();
      const { source, settings } = createRequest(tone, {});

      const stream = renderer.openStream({
        source: { ...source, path: '/missing.pcm' },
        settings,
        startFrame: 0,
      });

      await expect(stream.readBlock(1)).rejects.toMatchObject({
        code: 'file_unavailable',
      });
    });
  });
}
