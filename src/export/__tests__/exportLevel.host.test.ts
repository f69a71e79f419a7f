import { decodeWithFfmpeg, runFfmpeg } from '../../../dev/fixtures/ffmpegCli';
import { encodeTones } from '../../../dev/fixtures/tones';
import {
  describeWithRecordings,
  getRecordingPath,
  setUpTestDirectory,
} from '../../../dev/host/testing/hostTestSupport';
import { measurePeak } from '../../../dev/media/samples';
import { createHostHarness } from '../../../dev/testing/createHostHarness';
import { BITRATES_KBPS } from '../../core/exportRecord';
import { convertGainToDb } from '../../core/gain';

const FLOAT_WAV = '-c:a pcm_f32le -f wav';
const HARD_LIMITER =
  '-af volume=12dB,alimiter=limit=1:attack=0.1:release=5:level=false';
const POP_MIX = 'pop_mix_bad_side.mp3';

const getTestPath = setUpTestDirectory();

let app;

async function measureExportPeakDb(entry, changes) {
  const path = app.exporter.getExportPath(
    await app.exportEntry(entry, changes),
  );
  return convertGainToDb(measurePeak(decodeWithFfmpeg(path)));
}

async function expectNormalized(entry, changes) {
  const peakDb = await measureExportPeakDb(entry, {
    ...changes,
    normalize: true,
  });
  expect(peakDb).toBeGreaterThanOrEqual(-1.2);
  expect(peakDb).toBeLessThanOrEqual(-0.8);
}

/** Full-scale, hard-clipped noise, which AAC overshoots by several decibels. */
function importClippedNoise() {
  return app.importBytes(
    runFfmpeg(
      '-f lavfi -i anoisesrc=d=3:r=44100:c=pink:seed=1 -af volume=18dB -ac 2 -f wav',
    ),
  );
}

beforeEach(() => {
  app = createHostHarness(getTestPath()).startApp();
});

test('acceptance check 7: a track at −12 dBFS exports at −1 dBFS ±0.2', async () => {
  await expectNormalized(await app.importBytes(encodeTones('-f wav')));
});

test('with Normalize off, a quiet track keeps its level', async () => {
  const entry = await app.importBytes(encodeTones('-f wav'));
  expect(await measureExportPeakDb(entry)).toBeCloseTo(-12, 0);
});

test('with Normalize on, silence exports as silence', async () => {
  const entry = await app.importBytes(encodeTones('-af volume=0 -f wav'));
  const changes = { normalize: true, tempoPercent: 120 };
  expect(await measureExportPeakDb(entry, changes)).toBe(-Infinity);
});

test.each(BITRATES_KBPS)(
  'clipped noise is normalized at %d kbps',
  async bitrateKbps => {
    await expectNormalized(await importClippedNoise(), { bitrateKbps });
  },
);

test.each([{}, { tempoPercent: 120, semitones: 2 }])(
  'with Normalize off, clipped noise edited by %j does not clip at 128 kbps',
  async edits => {
    const changes = { ...edits, bitrateKbps: 128 };
    expect(
      await measureExportPeakDb(await importClippedNoise(), changes),
    ).toBeLessThanOrEqual(0);
  },
);

describeWithRecordings('a normalized recording does not clip after AAC', () => {
  test.each([
    [POP_MIX, ''],
    [POP_MIX, HARD_LIMITER],
    ['celesta_sugar_plum_fairy.ogg', ''],
    ['drums_snare_accelerate.ogg', ''],
    ['singing_feel_stripped.mp3', ''],
    ['strings_hungarian_dance_5.ogg', ''],
    ['trumpet_jesu_geh_voran.ogg', ''],
  ])(
    '%s %s peaks at −1 dBFS ±0.2 at each bitrate',
    async (fileName, filter) => {
      const entry = await app.importBytes(
        runFfmpeg(`${filter} ${FLOAT_WAV}`, getRecordingPath(fileName)),
      );
      for (const bitrateKbps of BITRATES_KBPS) {
        await expectNormalized(entry, { bitrateKbps });
      }
    },
  );
});
