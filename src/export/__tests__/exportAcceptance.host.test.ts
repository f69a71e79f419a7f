import { measureFrequencyHz } from '../../../dev/media/samples';
import {
  decodeWithFfmpeg,
  probeFile,
  runFfmpeg,
} from '../../../dev/fixtures/ffmpegCli';
import {
  createToneInput,
  encodeTones,
  measureToneAmplitudes,
  TONE_AMPLITUDE,
  TONE_FREQUENCIES_HZ,
} from '../../../dev/fixtures/tones';
import { setUpTestDirectory } from '../../../dev/host/testing/hostTestSupport';
import { createHostHarness } from '../../../dev/testing/createHostHarness';
import { formatDuration } from '../../core/duration';
import { BITRATES_KBPS } from '../../core/exportRecord';

const getTestPath = setUpTestDirectory();

let app;

async function exportToPath(entry, changes) {
  return app.exporter.getExportPath(await app.exportEntry(entry, changes));
}

beforeEach(() => {
  app = createHostHarness(getTestPath()).startApp();
});

test('acceptance check 2: a 30 s mp4 becomes a project of "30.0 s"', async () => {
  const video = runFfmpeg(
    `-f lavfi -i testsrc=d=30:s=64x64:r=2 ${createToneInput({ durationMs: 30_000 })} -c:v mpeg4 -c:a aac -f mp4`,
  );
  const { project } = await app.importBytes(video);
  expect(project.sourceKind).toBe('video');
  expect(formatDuration(project.sourceDurationMs)).toBe('30.0 s');
});

test('acceptance check 3: 3:00 fitted to 2:30 exports 150.000 s in the same key', async () => {
  const entry = await app.importBytes(
    encodeTones('-f wav', { channels: 1, durationMs: 180_000 }),
  );
  const path = await exportToPath(entry, { targetDurationMs: 150_000 });

  expect(probeFile(path)).toMatchObject({
    format: { duration: '150.000000' },
    streams: [{ duration: '150.000000' }],
  });
  const samples = decodeWithFfmpeg(path);
  const [amplitude] = measureToneAmplitudes(
    samples,
    TONE_FREQUENCIES_HZ.slice(0, 1),
  );
  expect(amplitude).toBeCloseTo(TONE_AMPLITUDE, 1);
  expect(
    Math.abs(
      measureFrequencyHz(samples.subarray(44_100, 88_200)) -
        TONE_FREQUENCIES_HZ[0],
    ),
  ).toBeLessThanOrEqual(1);
});

test.each(BITRATES_KBPS)(
  'acceptance check 10: an edited project exports as AAC in .m4a at %d kbps',
  async bitrateKbps => {
    const denseStereo = runFfmpeg(
      '-f lavfi -i anoisesrc=d=10:a=0.3:seed=1 -f lavfi -i anoisesrc=d=10:a=0.3:seed=2 -filter_complex amerge -ac 2 -f wav',
    );
    const entry = await app.importBytes(denseStereo);
    const path = await exportToPath(entry, { semitones: 2, bitrateKbps });

    const [stream] = probeFile(path).streams;
    expect(path).toMatch(/\.m4a$/);
    expect(stream).toMatchObject({
      codec_name: 'aac',
      sample_rate: '44100',
      channels: 2,
    });
    expect(Math.abs(stream.bit_rate / 1000 / bitrateKbps - 1)).toBeLessThan(
      0.05,
    );
  },
);
