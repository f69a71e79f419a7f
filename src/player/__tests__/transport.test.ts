import { createWasmPlayerHarness } from '../../../dev/audio/testing/createWasmPlayerHarness';
import {
  CLICK_THRESHOLD,
  generateCosine,
  generateSweep,
  joinSamples,
  measureDiscontinuity,
  measureLargestError,
} from '../../../dev/audio/testing/signals';
import { measurePeak } from '../../../dev/media/samples';
import { convertFramesToMs, convertMsToFrames } from '../../core/pcm';

const sweep = generateSweep(6000);

let harness;
let player;

beforeEach(() => {
  harness = createWasmPlayerHarness();
  player = harness.player;
});

afterEach(() => player.unload());

it('loads paused at 0 without opening the output or the session', async () => {
  harness.loadTrack(sweep);
  await harness.waitUntilIdle();

  expect(harness.getLastState()).toMatchObject({
    status: 'paused',
    sourceMs: 0,
  });
  expect(harness.audioOutput.state).toBe('closed');
  expect(harness.audioSession.isActive).toBe(false);
});

it('ignores commands without a track', async () => {
  player.play();
  player.seek(1000);
  player.pause();
  await harness.waitUntilIdle();

  expect(harness.states).toEqual([]);
  expect(harness.audioOutput.state).toBe('closed');
});

it('plays an unedited track sample for sample, from its first frame to its last', async () => {
  harness.loadTrack(sweep);
  await harness.startPlaying();

  expect(measureLargestError(sweep, await harness.recordOutput(6000))).toBe(0);
});

it('plays a track that is shorter than a fade', async () => {
  const shortTrack = generateCosine(10, 220);
  harness.loadTrack(shortTrack);
  await harness.startPlaying();

  expect(measureLargestError(shortTrack, await harness.recordOutput(10))).toBe(
    0,
  );
});

it('pauses, returns to 0 and suspends the output at the end', async () => {
  harness.loadTrack(sweep);
  player.seek(5500);
  player.play();

  await harness.recordOutput(700);

  expect(harness.getLastState()).toMatchObject({
    status: 'paused',
    sourceMs: 0,
  });
  expect(harness.audioOutput.state).toBe('suspended');
});

it('starts again from 0 when played at the very end', () => {
  harness.loadTrack(sweep);
  player.seek(6000);

  player.play();

  expect(harness.getLastState()).toMatchObject({
    status: 'playing',
    sourceMs: 0,
  });
});

it('ends when a seek during playback reaches the end', async () => {
  harness.loadTrack(sweep);
  await harness.startPlaying();

  player.seek(6000);
  await harness.recordOutput(100);

  expect(harness.getLastState()).toMatchObject({
    status: 'paused',
    sourceMs: 0,
  });
});

it('follows a seek whose first block arrives after the track has run out', async () => {
  harness.loadTrack(sweep);
  player.seek(5800);
  await harness.startPlaying();
  await harness.recordOutput(100);

  const unblockReads = harness.blockReads();
  player.seek(1000);
  await harness.recordOutput(300);
  unblockReads();

  expect(measurePeak(await harness.recordOutput(100))).toBeCloseTo(0.5);
});

it('follows a seek that supersedes a seek to the end', async () => {
  harness.loadTrack(sweep);
  await harness.startPlaying();
  await harness.recordOutput(100);

  player.seek(6000);
  player.seek(1000);
  await harness.waitUntilIdle();

  expect(harness.getLastState()).toMatchObject({
    status: 'playing',
    sourceMs: 1000,
  });
});

it.each([
  [-50, 0],
  [9000, 6000],
])('clamps a seek to %i ms to the track', (requestedMs, expectedMs) => {
  harness.loadTrack(sweep);

  player.seek(requestedMs);

  expect(player.getSourceMs()).toBe(expectedMs);
});

it('follows the output clock in source time', async () => {
  harness.loadTrack(sweep, { speed: 1.5 });
  await harness.startPlaying();

  const output = await harness.recordOutput(1000);

  expect(player.getSourceMs()).toBeCloseTo(
    1.5 * convertFramesToMs(output.length),
  );
});

it('resumes where it paused', async () => {
  harness.loadTrack(sweep);
  await harness.startPlaying();
  const pauseFrame = (await harness.recordOutput(500)).length;
  player.pause();
  await harness.recordOutput(500);

  await harness.startPlaying();
  const fadeIn = await harness.recordOutput(50);

  const expected = sweep.subarray(pauseFrame + fadeIn.length);
  expect(measureLargestError(await harness.recordOutput(200), expected)).toBe(
    0,
  );
});

it('plays from the position of a seek', async () => {
  harness.loadTrack(sweep);
  await harness.startPlaying();
  await harness.recordOutput(300);

  player.seek(4000);
  await harness.recordOutput(100);

  const playedFrameCount =
    harness.audioOutput.getCurrentFrame() - harness.queueStartFrames[1];
  const expected = sweep.subarray(convertMsToFrames(4000) + playedFrameCount);
  expect(measureLargestError(await harness.recordOutput(200), expected)).toBe(
    0,
  );
});

it('does not click on seek, pause or play', async () => {
  harness.loadTrack(sweep);
  const recordings = [];
  for (const command of [
    () => player.seek(700),
    player.play,
    () => player.seek(3333),
    player.pause,
    player.play,
  ]) {
    command();
    recordings.push(await harness.recordOutput(150));
  }

  expect(measureDiscontinuity(joinSamples(recordings))).toBeLessThan(
    CLICK_THRESHOLD,
  );
  expect(measurePeak(recordings[4])).toBeCloseTo(0.5);
});

it('keeps about 2 s queued', async () => {
  harness.loadTrack(sweep);
  await harness.startPlaying();
  await harness.recordOutput(1000);

  harness.blockReads();
  const output = await harness.recordOutput(3000);

  const queuedMs = convertFramesToMs(
    output.findLastIndex(sample => sample !== 0),
  );
  expect(queuedMs).toBeGreaterThan(1800);
  expect(queuedMs).toBeLessThan(2300);
});

it('continues from where it ran out after an underrun', async () => {
  harness.loadTrack(sweep);
  await harness.startPlaying();
  const stalled = await harness.recordOutput(2900, 128_000);
  const playedFrameCount = stalled.findLastIndex(sample => sample !== 0) + 1;

  expect(harness.getLastState()).toMatchObject({
    status: 'playing',
    sourceMs: expect.closeTo(convertFramesToMs(playedFrameCount)),
  });
  expect(measurePeak(await harness.recordOutput(100))).toBeCloseTo(0.5);
});
