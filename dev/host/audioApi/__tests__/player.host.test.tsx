import { readFileSync } from 'node:fs';
import path from 'node:path';
import { convertFramesToMs, convertMsToFrames } from '../../../../src/core/pcm';
import { mapToResultFrame } from '../../../../src/core/playhead';
import { estimatePreviewGain } from '../../../../src/core/previewGain';
import { createSettings } from '../../../audio/testing/playerHarness';
import {
  CLICK_THRESHOLD,
  GAP_THRESHOLD_FRAME_COUNT,
  generateCosine,
  generateSignal,
  generateSweep,
  joinSamples,
  measureDiscontinuity,
  measureLargestError,
  measureLongestGap,
  measurePeriodError,
} from '../../../audio/testing/signals';
import { measureFrequencyHz, measurePeak } from '../../../media/samples';
import { createHostPlayerHarness } from '../hostPlayerHarness';
import { audioApiAddon } from '../installAudioApi';

const MINUS_ONE_DBFS = 10 ** (-1 / 20);
/** 186 ms, for recordings in which the player only refills its queue. */
const LONG_PULL_FRAME_COUNT = 8192;
/** The JavaScript thread does not run during a pull of this length: 1 s. */
const STALL_FRAME_COUNT = 44160;

let harness;

beforeEach(() => {
  harness = createHostPlayerHarness();
});

afterEach(() => harness.dispose());

describe('acceptance check 6: a loop from 10.0 to 15.0 s', () => {
  const TRACK_MS = 20_000;
  const REPEAT_COUNT = 100;
  const loop = { startMs: 10_000, endMs: 15_000 };
  const sweep = generateSweep(TRACK_MS);

  it.each([
    ['unedited', { speed: 1 }, LONG_PULL_FRAME_COUNT],
    [
      'at 70% with +3 semitones',
      { speed: 0.7, semitones: 3 },
      LONG_PULL_FRAME_COUNT,
    ],
    [
      'through 1 s stalls of the JavaScript thread',
      { speed: 1 },
      STALL_FRAME_COUNT,
    ],
  ])(
    'repeats 100 times with no drift, gap or discontinuity, %s',
    async (_, edit, pullFrameCount) => {
      const periodMs = (loop.endMs - loop.startMs) / edit.speed;
      const periodFrameCount = convertMsToFrames(periodMs);
      harness.loadTrack(sweep, { ...edit, loop });
      await harness.startPlaying();

      const output = await harness.recordOutput(
        (REPEAT_COUNT + 1) * periodMs,
        pullFrameCount,
      );

      // The first pass begins with a fade-in instead of a seam.
      expect(
        measurePeriodError(output.subarray(periodFrameCount), periodFrameCount),
      ).toBe(0);
      expect(measureLongestGap(output)).toBeLessThan(GAP_THRESHOLD_FRAME_COUNT);
      expect(measureDiscontinuity(output)).toBeLessThan(CLICK_THRESHOLD);
    },
  );

  it('plays exactly that span, at 44.1 kHz on a 48 kHz device', async () => {
    const secondFrameCount = convertMsToFrames(1000);
    harness.loadTrack(sweep, { loop });
    await harness.startPlaying();

    const output = await harness.recordOutput(10_000, LONG_PULL_FRAME_COUNT);

    const secondPass = output.subarray(
      5.01 * secondFrameCount,
      10 * secondFrameCount,
    );
    expect(
      measureLargestError(secondPass, sweep.subarray(10.01 * secondFrameCount)),
    ).toBe(0);
    expect(audioApiAddon.getDriverState().sampleRate).toBe(44100);
  });

  it("joins the stage's own samples with a smooth seam, at 70% with +3 semitones", async () => {
    const SEAM_FRAME_COUNT = 256;
    const edit = { speed: 0.7, semitones: 3, loop };
    const source = harness.loadTrack(sweep, edit);
    const { render: settings } = createSettings(TRACK_MS, edit);
    const startFrame = mapToResultFrame(settings.timeMap, loop.startMs);
    const periodFrameCount = convertMsToFrames(5000 / edit.speed);
    const stream = harness.renderer.openStream({
      source,
      settings,
      startFrame,
    });
    const { left: rendered } = await stream.readBlock(periodFrameCount);
    stream.close();
    await harness.startPlaying();

    const output = await harness.recordOutput(15_000, LONG_PULL_FRAME_COUNT);

    const seamEndIndex = periodFrameCount + SEAM_FRAME_COUNT;
    const seam = output.subarray(periodFrameCount - 2, seamEndIndex + 2);
    expect(measureDiscontinuity(seam)).toBeLessThan(CLICK_THRESHOLD);
    expect(
      measureLargestError(
        rendered.subarray(SEAM_FRAME_COUNT),
        output.subarray(seamEndIndex),
      ),
    ).toBe(0);
  });

  it('repeats until paused', async () => {
    harness.loadTrack(sweep, { loop });
    await harness.startPlaying();
    await harness.recordOutput(12_000, LONG_PULL_FRAME_COUNT);

    harness.player.pause();
    await harness.recordOutput(100);

    expect(measurePeak(await harness.recordOutput(100))).toBe(0);
    expect(audioApiAddon.getDriverState().isRunning).toBe(false);
  });
});

it.each([
  ['unedited', {}],
  ['at 200%', { speed: 2 }],
  ['at 50% with +12 semitones', { speed: 0.5, semitones: 12 }],
])(
  'loops a sweep mid-cycle with no discontinuity and an unchanged period, %s',
  async (_, edit) => {
    const loop = { startMs: 1000.3, endMs: 1502.6 };
    const { timeMap } = createSettings(3000, edit).render;
    const periodFrameCount =
      mapToResultFrame(timeMap, loop.endMs) -
      mapToResultFrame(timeMap, loop.startMs);
    harness.loadTrack(generateSweep(3000), { ...edit, loop });
    await harness.startPlaying();

    const output = await harness.recordOutput(6000);

    expect(measureLongestGap(output)).toBeLessThan(GAP_THRESHOLD_FRAME_COUNT);
    expect(measureDiscontinuity(output)).toBeLessThan(CLICK_THRESHOLD);
    expect(
      measurePeriodError(output.subarray(periodFrameCount), periodFrameCount),
    ).toBe(0);
  },
);

describe('an edit during playback', () => {
  const MAXIMUM_LATENCY_FRAME_COUNT = convertMsToFrames(150);
  const RENDER_DELAY_MS = 69;

  /** The output from 0.5 s before `edit`, whose first block takes RENDER_DELAY_MS to render. */
  async function recordEdit(samples, edit) {
    harness.loadTrack(samples);
    await harness.startPlaying();
    const before = await harness.recordOutput(500);
    const unblockReads = harness.blockReads();
    harness.applyEdit(edit);
    const duringRender = await harness.recordOutput(RENDER_DELAY_MS);
    unblockReads();
    const output = joinSamples([
      before,
      duringRender,
      await harness.recordOutput(1000),
    ]);
    return { output, editFrame: before.length };
  }

  it('has the new key within 150 ms', async () => {
    const { output, editFrame } = await recordEdit(generateCosine(5000, 220), {
      semitones: 7,
    });

    const deadlineFrame = editFrame + MAXIMUM_LATENCY_FRAME_COUNT;
    const last20Ms = output.subarray(
      deadlineFrame - convertMsToFrames(20),
      deadlineFrame,
    );
    expect(measureFrequencyHz(last20Ms)).toBeCloseTo(220 * 2 ** (7 / 12), -1);
  });

  it('has the new tempo within 150 ms', async () => {
    // The level rises in proportion to source time, so its slope is the speed.
    const tone = generateSignal(
      5000,
      seconds => (seconds / 8) * Math.cos(2 * Math.PI * 441 * seconds),
    );
    const { output, editFrame } = await recordEdit(tone, { speed: 2 });

    const endIndex = editFrame + convertMsToFrames(1000);
    const heardSourceMs =
      8000 * measurePeak(output.subarray(endIndex - 100, endIndex));
    const latencyMs = convertFramesToMs(editFrame) + 2000 - heardSourceMs;
    expect(latencyMs).toBeGreaterThan(RENDER_DELAY_MS);
    expect(latencyMs).toBeLessThan(150);
  });

  it.each([
    { speed: 1.2 },
    { semitones: -5 },
    { speed: 0.7, semitones: 3 },
    { normalize: true },
  ])('does not click or drop out: %j', async edit => {
    const { output } = await recordEdit(generateCosine(5000, 220), edit);

    expect(measureDiscontinuity(output)).toBeLessThan(CLICK_THRESHOLD);
    expect(measureLongestGap(output)).toBeLessThan(GAP_THRESHOLD_FRAME_COUNT);
  });
});

// The destination node scales an over-range quantum to a peak of exactly 1. A lower peak proves
// that it scaled nothing, so the recording is also the signal before that node.
it.each([false, true])(
  'does not clip a hard-limited track before the destination node, normalize: %s',
  async normalize => {
    const limitedMix = generateSignal(6000, seconds => {
      const chord = [110, 277, 330, 1397].reduce(
        (sum, hz) => sum + Math.sin(2 * Math.PI * hz * seconds),
        0,
      );
      // The quiet opening makes the loud blocks arrive after the queue has started.
      return Math.tanh((seconds < 3 ? 0.1 : 20) * chord);
    });
    const edit = { speed: 1.2, semitones: 2, normalize };
    const source = harness.loadTrack(limitedMix, edit);
    const { render } = createSettings(6000, edit);
    const rendered = await renderToSamples(source, render);
    await harness.startPlaying();

    const output = await harness.recordOutput(5000, LONG_PULL_FRAME_COUNT);

    expect(
      measurePeak(rendered) * estimatePreviewGain(1, render, normalize),
    ).toBeGreaterThan(1);
    expect(measurePeak(output)).toBeCloseTo(MINUS_ONE_DBFS, 2);
  },
);

it.each([
  { speed: 1 },
  { speed: 1.2, semitones: 2 },
  { speed: 0.5, semitones: 12 },
])("plays the export's samples from the start of the track: %j", async edit => {
  // Quiet enough for a gain of 1.
  const source = harness.loadTrack(
    generateSweep(2000).map(sample => sample / 2),
    edit,
  );
  const exported = await renderToSamples(
    source,
    createSettings(2000, edit).render,
  );
  await harness.startPlaying();

  const output = await harness.recordOutput(
    convertFramesToMs(exported.length) + 1,
  );

  expect(measureLargestError(exported, output)).toBe(0);
});

async function renderToSamples(source, settings) {
  const outputPath = path.join(harness.directory, 'export.pcm');
  await harness.renderer.renderToFile(
    { source, settings, outputPath },
    () => {},
  ).result;
  return new Float32Array(new Uint8Array(readFileSync(outputPath)).buffer);
}
