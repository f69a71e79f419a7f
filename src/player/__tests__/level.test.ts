import { createWasmPlayerHarness } from '../../../dev/audio/testing/createWasmPlayerHarness';
import { createSettings } from '../../../dev/audio/testing/playerHarness';
import {
  CLICK_THRESHOLD,
  generateCosine,
  generateSignal,
  measureDiscontinuity,
} from '../../../dev/audio/testing/signals';
import { measurePeak } from '../../../dev/media/samples';

const MINUS_ONE_DBFS = 10 ** (-1 / 20);

let harness;
let player;

beforeEach(() => {
  harness = createWasmPlayerHarness();
  player = harness.player;
});

afterEach(() => player.unload());

it.each([
  ['leaves a quiet track unchanged', 0.25, false, 0.25],
  ['lowers a loud track to −1 dBFS', 1, false, MINUS_ONE_DBFS],
  ['normalizes a quiet track to −1 dBFS', 0.25, true, MINUS_ONE_DBFS],
  ['keeps silence silent with Normalize', 0, true, 0],
])('%s', async (_, peak, normalize, expectedPeak) => {
  harness.loadTrack(generateCosine(1000, 220, peak), { normalize });
  await harness.startPlaying();

  expect(measurePeak(await harness.recordOutput(500))).toBeCloseTo(
    expectedPeak,
    4,
  );
});

it('ramps the gain down ahead of a block that exceeds the estimate', async () => {
  const crescendo = generateSignal(
    5000,
    seconds => 0.4 * seconds * Math.sin(2 * Math.PI * 220 * seconds),
  );
  const source = harness.loadTrack(crescendo);
  player.load(
    { source, title: 'Underestimated', sourcePeak: 0.5 },
    createSettings(5000),
  );
  await harness.startPlaying();

  const output = await harness.recordOutput(4900);

  expect(measurePeak(output)).toBeLessThanOrEqual(MINUS_ONE_DBFS);
  expect(measurePeak(output)).toBeGreaterThan(0.88);
  expect(measureDiscontinuity(output)).toBeLessThan(CLICK_THRESHOLD);
});
