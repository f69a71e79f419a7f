import { estimateKey } from '../../../src/core/keyEstimation';
import { generateSampleSong } from '../../media/sampleSong';
import { MemoryFileStorage } from '../../storage/MemoryFileStorage';
import { generateTone } from '../../testing/generateTrack';
import {
  ALL_KEYS,
  generateCadence,
  generateDrumBeat,
  generateNoise,
  generateSpeechGlides,
} from '../../testing/keySignals';
import { createWasmChromaAnalyzer } from '../createWasmChromaAnalyzer';
import { readStageBytes } from '../readStageBytes';

const E_MINOR = { tonic: 4, mode: 'minor' };

const files = new MemoryFileStorage();
const analyzer = createWasmChromaAnalyzer(readStageBytes(), files);

function startAnalysis(samples, channels = 1) {
  const path = `${files.cacheDirectory}/source.pcm`;
  files.writeFile(path, new Uint8Array(samples.buffer));
  return analyzer.measureChroma({
    path,
    channels,
    frameCount: samples.length / channels,
  });
}

async function estimateSamples(samples, channels = 1) {
  return estimateKey(await startAnalysis(samples, channels).result);
}

test.each([0, 30, -30])(
  'names the key of a cadence in all 24 keys, detuned by %d cents',
  async detuneCents => {
    const estimates = [];
    for (const key of ALL_KEYS) {
      estimates.push(await estimateSamples(generateCadence(key, detuneCents)));
    }

    expect(estimates).toEqual(ALL_KEYS);
  },
);

test('names the key of the stereo sample song', async () => {
  const { samples, channels } = generateSampleSong(30_000);

  expect(await estimateSamples(samples, channels)).toEqual({
    tonic: 2,
    mode: 'major',
  });
});

test('names the key of a cadence 40 dB quieter', async () => {
  const samples = generateCadence(E_MINOR).map(sample => sample / 100);

  expect(await estimateSamples(samples)).toEqual(E_MINOR);
});

test('names the key of a cadence over drums', async () => {
  const drums = generateDrumBeat(4);
  const samples = generateCadence(E_MINOR).map(
    (sample, frame) => sample + drums[frame] / 4,
  );

  expect(await estimateSamples(samples)).toEqual(E_MINOR);
});

test('skips a window that contains a sample which is not a number', async () => {
  const samples = generateCadence(E_MINOR);
  samples[20_000] = NaN;

  expect(await estimateSamples(samples)).toEqual(E_MINOR);
});

test.each([
  ['silence', () => new Float32Array(441_000)],
  ['an empty track', () => new Float32Array(0)],
  ['noise', () => generateNoise(30)],
  ['a drum beat', () => generateDrumBeat(20)],
  ['gliding speech pitch', () => generateSpeechGlides(20)],
  ['a single tone', () => generateTone({ durationMs: 10_000 }).samples],
  ['one second of one chord', () => generateCadence(E_MINOR).slice(0, 44_100)],
])('gives no guess for %s', async (_, generateSamples) => {
  expect(await estimateSamples(generateSamples())).toBe('inconclusive');
});

test('a cancelled analysis rejects with cancelled', async () => {
  const job = startAnalysis(generateNoise(1));

  job.cancel();

  await expect(job.result).rejects.toMatchObject({ code: 'cancelled' });
});
