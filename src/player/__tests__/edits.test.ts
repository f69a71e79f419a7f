import { createWasmPlayerHarness } from '../../../dev/audio/testing/createWasmPlayerHarness';
import {
  CLICK_THRESHOLD,
  generateCosine,
  generateSignal,
  generateSweep,
  joinSamples,
  measureDiscontinuity,
  measureLargestError,
} from '../../../dev/audio/testing/signals';
import { measureFrequencyHz } from '../../../dev/media/samples';
import { convertFramesToMs, convertMsToFrames } from '../../core/pcm';

const tone = generateCosine(8000, 220);

let harness;
let player;

beforeEach(() => {
  harness = createWasmPlayerHarness();
  player = harness.player;
});

afterEach(() => player.unload());

it('does nothing for settings with equal values', async () => {
  harness.loadTrack(tone, { speed: 1.2 });
  await harness.startPlaying();
  await harness.recordOutput(100);
  const stateCount = harness.states.length;

  harness.applyEdit({ speed: 1.2 });
  await harness.waitUntilIdle();

  expect(harness.states).toHaveLength(stateCount);
  expect(harness.queueStartFrames).toHaveLength(1);
});

it('keeps the source position through an edit while paused', () => {
  harness.loadTrack(tone);
  player.seek(3000);

  harness.applyEdit({ speed: 0.5 });

  expect(harness.getLastState()).toMatchObject({
    status: 'paused',
    sourceMs: 3000,
  });
});

it.each([0.5, 2])(
  'continues the music without a jump after a slow switch to speed %d',
  async speed => {
    const MARKER_MS = 1500;
    const marker = generateSignal(3000, seconds => {
      const offsetMs = 1000 * seconds - MARKER_MS;
      return 0.5 * Math.exp(-(offsetMs ** 2)) * Math.cos(12 * offsetMs);
    });
    harness.loadTrack(marker);
    await harness.startPlaying();
    const before = await harness.recordOutput(500);

    const unblockReads = harness.blockReads();
    harness.applyEdit({ speed });
    const duringRender = await harness.recordOutput(300);
    unblockReads();
    const output = joinSamples([
      before,
      duringRender,
      await harness.recordOutput(1600),
    ]);

    const switchMs = convertFramesToMs(
      harness.queueStartFrames[1] - harness.queueStartFrames[0],
    );
    const heardMs = convertFramesToMs(
      output.indexOf(output.reduce((a, b) => Math.max(a, b))),
    );
    expect(
      Math.abs(heardMs - (switchMs + (MARKER_MS - switchMs) / speed)),
    ).toBeLessThan(2);
  },
);

it('switches to the original at the same position in the music', async () => {
  const sweep = generateSweep(6000);
  harness.loadTrack(sweep, { speed: 2, semitones: 4 });
  await harness.startPlaying();
  await harness.recordOutput(1000);

  harness.applyEdit({});
  await harness.recordOutput(100);

  const [startFrame, switchFrame] = harness.queueStartFrames;
  const sourceFrame =
    2 * (switchFrame - startFrame) +
    harness.audioOutput.getCurrentFrame() -
    switchFrame;
  expect(
    measureLargestError(
      await harness.recordOutput(200),
      sweep.subarray(sourceFrame),
    ),
  ).toBe(0);
});

it('applies an edit that arrives before the first sound', async () => {
  harness.loadTrack(tone);

  player.play();
  harness.applyEdit({ semitones: 12 });
  await harness.recordOutput(100);

  expect(measureFrequencyHz(await harness.recordOutput(200))).toBeCloseTo(
    440,
    0,
  );
});

describe('a drag of 120 edits in 0.7 s', () => {
  let dragOutput;

  beforeEach(async () => {
    harness.loadTrack(tone);
    await harness.startPlaying();
    const recordings = [];
    for (let step = 1; step <= 120; step += 1) {
      harness.applyEdit({ semitones: step / 10 });
      recordings.push(await harness.recordOutput(5, 256));
    }
    dragOutput = joinSamples(recordings);
  });

  it('is coalesced into at most one switch every 50 ms', () => {
    expect(harness.queueStartFrames.length).toBeLessThanOrEqual(
      1 + dragOutput.length / convertMsToFrames(50),
    );
  });

  it('does not click', () => {
    expect(measureDiscontinuity(dragOutput)).toBeLessThan(CLICK_THRESHOLD);
  });

  it('reaches the last value within 150 ms', async () => {
    await harness.recordOutput(120);

    expect(measureFrequencyHz(await harness.recordOutput(10))).toBeCloseTo(
      440,
      -1,
    );
  });
});
