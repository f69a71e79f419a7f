import { createWasmPlayerHarness } from '../../../dev/audio/testing/createWasmPlayerHarness';
import { createSettings } from '../../../dev/audio/testing/playerHarness';
import { generateCosine } from '../../../dev/audio/testing/signals';
import { convertFramesToMs } from '../../core/pcm';
import { getPlayheadSourceMs } from '../../core/playhead';

const TRACK_MS = 5000;
const edit = { speed: 0.8, loop: { startMs: 1000, endMs: 1700 } };

let harness;
let wallClockOffsetMs;

function getPlayheadErrorMs(settings) {
  const playheadMs = getPlayheadSourceMs(
    harness.getLastState(),
    settings,
    Date.now(),
  );
  return Math.abs(playheadMs - harness.player.getSourceMs());
}

beforeEach(async () => {
  harness = createWasmPlayerHarness();
  wallClockOffsetMs = 0;
  jest
    .spyOn(Date, 'now')
    .mockImplementation(
      () =>
        wallClockOffsetMs +
        convertFramesToMs(harness.audioOutput.getCurrentFrame()),
    );
  harness.loadTrack(generateCosine(TRACK_MS, 220), edit);
  await harness.startPlaying();
});

afterEach(() => {
  harness.player.unload();
  jest.restoreAllMocks();
});

it('emits no state during steady playback', async () => {
  const stateCount = harness.states.length;

  await harness.recordOutput(3000);

  expect(harness.states).toHaveLength(stateCount);
});

it('gives a state from which the playhead matches the sound, repeats later', async () => {
  await harness.recordOutput(3000);

  expect(getPlayheadErrorMs(createSettings(TRACK_MS, edit))).toBeLessThan(0.1);
});

it('resyncs the playhead after an edit', async () => {
  await harness.recordOutput(300);

  harness.applyEdit({ speed: 2 });
  await harness.recordOutput(500);

  expect(
    getPlayheadErrorMs(createSettings(TRACK_MS, { speed: 2 })),
  ).toBeLessThan(0.1);
});

it('resyncs the playhead when the clocks drift apart', async () => {
  wallClockOffsetMs += 80;

  await harness.recordOutput(300);

  expect(getPlayheadErrorMs(createSettings(TRACK_MS, edit))).toBeLessThan(0.1);
});

it('stops calling a removed listener', () => {
  const listener = jest.fn();
  harness.player.onStateChange(listener)();

  harness.player.pause();

  expect(listener).not.toHaveBeenCalled();
});
