import { createWasmPlayerHarness } from '../../../dev/audio/testing/createWasmPlayerHarness';
import { createSettings } from '../../../dev/audio/testing/playerHarness';
import {
  CLICK_THRESHOLD,
  GAP_THRESHOLD_FRAME_COUNT,
  generateSweep,
  joinSamples,
  measureDiscontinuity,
  measureLargestError,
  measureLongestGap,
  measurePeriodError,
} from '../../../dev/audio/testing/signals';
import { convertFramesToMs } from '../../core/pcm';
import { mapToResultFrame } from '../../core/playhead';
import { createCurvedTimeMap } from '../../core/timeMap';

const TRACK_MS = 3000;
const sweep = generateSweep(TRACK_MS);
const loop = { startMs: 1000, endMs: 1500 };

let harness;
let player;

beforeEach(() => {
  harness = createWasmPlayerHarness();
  player = harness.player;
});

afterEach(() => player.unload());

/** Plays four passes, and measures the output from the first seam onwards. */
async function measureRepeats(settings) {
  const { timeMap } = settings.render;
  const periodFrameCount =
    mapToResultFrame(timeMap, settings.loop.endMs) -
    mapToResultFrame(timeMap, settings.loop.startMs);
  harness.loadTrack(sweep);
  player.updateSettings(settings);
  await harness.startPlaying();
  const output = await harness.recordOutput(
    4 * convertFramesToMs(periodFrameCount),
  );
  const repeats = output.subarray(periodFrameCount - 1000);
  return {
    periodError: measurePeriodError(repeats.subarray(1000), periodFrameCount),
    hasClick: measureDiscontinuity(repeats) > CLICK_THRESHOLD,
    hasGap: measureLongestGap(repeats) > GAP_THRESHOLD_FRAME_COUNT,
  };
}

const SEAMLESS = { periodError: 0, hasClick: false, hasGap: false };

it.each([
  ['0.5 s', { loop }],
  ['0.5 s at 200% and −12 semitones', { loop, speed: 2, semitones: -12 }],
  ['a region at the start', { loop: { startMs: 0, endMs: 502.4 } }],
  ['a region at the end', { loop: { startMs: 2400.7, endMs: TRACK_MS } }],
  [
    'a region that ends 2 ms before the end',
    { loop: { startMs: 2400.7, endMs: TRACK_MS - 2 } },
  ],
  [
    'a region whose end was rounded up past the track',
    { loop: { startMs: 2400.7, endMs: TRACK_MS + 0.4 } },
  ],
  ['the whole track', { loop: { startMs: 0, endMs: TRACK_MS } }],
])('repeats %s seamlessly', async (_, edit) => {
  expect(await measureRepeats(createSettings(TRACK_MS, edit))).toEqual(
    SEAMLESS,
  );
});

it('repeats a region of a Speed Map seamlessly', async () => {
  const settings = createSettings(TRACK_MS, { loop });
  settings.render.timeMap = createCurvedTimeMap(
    [
      { id: 'a', sourceTimeMs: 0, speedPercent: 60, curve: 'linear' },
      { id: 'b', sourceTimeMs: 1200, speedPercent: 150, curve: 'linear' },
      { id: 'c', sourceTimeMs: TRACK_MS, speedPercent: 80, curve: 'linear' },
    ],
    TRACK_MS,
  );

  expect(await measureRepeats(settings)).toEqual(SEAMLESS);
});

it.each([200, 1500, 2500])(
  'starts at the region when played from %i ms',
  sourceMs => {
    harness.loadTrack(sweep);
    player.seek(sourceMs);
    harness.applyEdit({ loop });

    player.play();

    expect(harness.getLastState()).toMatchObject({
      status: 'playing',
      sourceMs: 1000,
    });
  },
);

it('seeks outside the region while paused, so that an edge can be set there', () => {
  harness.loadTrack(sweep, { loop });

  player.seek(2500);

  expect(player.getSourceMs()).toBe(2500);
});

it('seeks to the start of the region from outside it while playing', async () => {
  harness.loadTrack(sweep, { loop });
  await harness.startPlaying();

  player.seek(2500);

  expect(player.getSourceMs()).toBe(1000);
});

it('leaves a paused playhead where it is when the region moves', () => {
  harness.loadTrack(sweep);
  player.seek(2500);

  harness.applyEdit({ loop });

  expect(player.getSourceMs()).toBe(2500);
});

it('does not click when played from just before the region end', async () => {
  harness.loadTrack(sweep, { loop });
  player.seek(1499.9);
  player.play();

  expect(measureDiscontinuity(await harness.recordOutput(700))).toBeLessThan(
    CLICK_THRESHOLD,
  );
});

it('wraps its position at the region end', async () => {
  harness.loadTrack(sweep, { loop });
  await harness.startPlaying();

  const output = await harness.recordOutput(1700);

  expect(player.getSourceMs()).toBeCloseTo(
    1000 + (convertFramesToMs(output.length) % 500),
  );
});

it('moves into a region that is set elsewhere during playback', async () => {
  harness.loadTrack(sweep);
  await harness.startPlaying();
  await harness.recordOutput(100);

  harness.applyEdit({ loop });
  await harness.waitUntilIdle();

  expect(harness.getLastState()).toMatchObject({
    status: 'playing',
    sourceMs: 1000,
  });
});

it('plays on undisturbed when the loop is turned on and off around the playhead', async () => {
  harness.loadTrack(sweep);
  await harness.startPlaying();
  const recordings = [await harness.recordOutput(1050)];

  harness.applyEdit({ loop });
  recordings.push(await harness.recordOutput(200));
  harness.applyEdit({ loop: null });
  recordings.push(await harness.recordOutput(1000));

  expect(measureLargestError(joinSamples(recordings), sweep)).toBeLessThan(
    1e-6,
  );
});
