import { measurePeak } from '../../media/samples';
import { generateTone } from '../../testing/generateTrack';
import { measureEnergy } from '../measurements';
import type { RendererHarness } from '../rendererHarness';

const PAUSE_OBSERVATION_MS = 300;

const tone = generateTone({ durationMs: 2000 }).samples;
const ignoreProgress = () => {};

export function describeFileContract(getHarness: () => RendererHarness) {
  /** Long enough that a command sent straight after the start arrives before the end. */
  function startLongRender() {
    const { renderer, createRequest } = getHarness();
    const { samples } = generateTone({ durationMs: 30_000 });
    const request = createRequest(samples, { speed: 0.8 });
    return { ...request, job: renderer.renderToFile(request, ignoreProgress) };
  }

  describe('renderToFile', () => {
    it('copies an untouched source exactly', async () => {
      const source = tone.slice(0, 2000);

      const result = await getHarness().renderSamples(source, {});

      expect(result).toEqual(source);
    });

    it('resolves with the written file and its peak', async () => {
      const { renderer, createRequest, readSamples } = getHarness();
      const request = createRequest(tone, { speed: 1.25 }, 2);

      const result = await renderer.renderToFile(request, ignoreProgress)
        .result;

      expect(result).toEqual({
        pcm: { path: request.outputPath, channels: 2, frameCount: 35_280 },
        peak: measurePeak(readSamples(request.outputPath)),
      });
    });

    it('reports increasing progress between 0 and 1', async () => {
      const { renderer, createRequest } = getHarness();
      const fractions: number[] = [];

      await renderer.renderToFile(
        createRequest(tone, { speed: 0.5 }),
        fraction => fractions.push(fraction),
      ).result;

      expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
      expect(fractions[0]).toBeGreaterThan(0);
      expect(fractions.at(-1)).toBeLessThanOrEqual(1);
    });

    it.each([2, 6, 8])('keeps %i channels apart', async channels => {
      const isLastChannel = (index: number) =>
        index % channels === channels - 1;
      const source = generateTone({ durationMs: 300, channels }).samples.map(
        (sample, index) => (isLastChannel(index) ? sample : 0),
      );

      const result = await getHarness().renderSamples(
        source,
        { semitones: 3 },
        channels,
      );

      expect(
        measurePeak(result.filter((_, index) => !isLastChannel(index))),
      ).toBe(0);
      expect(measureEnergy(result) / measureEnergy(source)).toBeCloseTo(1, 0);
    });

    it('renders a source that is shorter than one window', async () => {
      const result = await getHarness().renderSamples(tone.slice(0, 441), {
        speed: 0.5,
        semitones: 12,
      });

      expect(result).toHaveLength(882);
      expect(measurePeak(result)).toBeGreaterThan(0.1);
    });

    it('keeps silence silent', async () => {
      const edit = { speed: 0.8, semitones: -3, preserveFormants: true };

      const result = await getHarness().renderSamples(
        new Float32Array(44_100),
        edit,
      );

      expect(measureEnergy(result)).toBe(0);
    });

    it('leaves no file when cancelled', async () => {
      const { job, outputPath } = startLongRender();

      job.cancel();

      await expect(job.result).rejects.toMatchObject({ code: 'cancelled' });
      expect(getHarness().hasFile(outputPath)).toBe(false);
    });

    it('can be cancelled while paused', async () => {
      const { job } = startLongRender();

      job.setPaused(true);
      job.cancel();

      await expect(job.result).rejects.toMatchObject({ code: 'cancelled' });
    });

    it('finishes only after it is resumed', async () => {
      const { job } = startLongRender();
      const onSettled = jest.fn();
      job.setPaused(true);
      const settlement = job.result.then(onSettled);

      await new Promise(resolve => setTimeout(resolve, PAUSE_OBSERVATION_MS));
      expect(onSettled).not.toHaveBeenCalled();

      job.setPaused(false);
      await settlement;
      expect(onSettled).toHaveBeenCalled();
    });

    it('does not hold up a stream', async () => {
      const { job, source, settings } = startLongRender();
      job.setPaused(true);

      const stream = getHarness().renderer.openStream({
        source,
        settings,
        startFrame: 0,
      });
      const block = await stream.readBlock(4096);

      expect(block.peak).toBeGreaterThan(0.4);
      stream.close();
      job.cancel();
      await Promise.allSettled([job.result]);
    });

    it.each([
      ['missing', { path: '/missing.pcm' }],
      ['truncated', { frameCount: tone.length + 1 }],
    ])('rejects a %s source with file_unavailable', async (_, change) => {
      const { renderer, createRequest } = getHarness();
      const request = createRequest(tone, {});
      const source = { ...request.source, ...change };

      const job = renderer.renderToFile({ ...request, source }, ignoreProgress);

      await expect(job.result).rejects.toMatchObject({
        code: 'file_unavailable',
      });
    });
  });
}
