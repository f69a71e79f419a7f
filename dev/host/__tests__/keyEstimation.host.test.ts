import fs from 'node:fs';
import { estimateKey } from '../../../src/core/keyEstimation';
import { transposeKey } from '../../../src/core/musicalKey';
import { getPitchRatio } from '../../../src/core/pitch';
import { createNativeChromaAnalyzer } from '../../../src/platform/nativeChromaAnalyzer';
import { runFfmpeg } from '../../fixtures/ffmpegCli';
import { ALL_KEYS, generateCadence } from '../../testing/keySignals';
import { loadNativeModules } from '../loadNativeModules';
import {
  describeWithRecordings,
  getRecordingPath,
  setUpTestDirectory,
} from '../testing/hostTestSupport';

const SHIFTS_SEMITONES = [-5, -2.3, 1, 3.3, 6];

const getPath = setUpTestDirectory();
const analyzer = createNativeChromaAnalyzer(loadNativeModules().chromaAnalyzer);

async function estimateMonoPcm(bytes) {
  const source = {
    path: getPath('source.pcm'),
    channels: 1,
    frameCount: bytes.byteLength / 4,
  };
  fs.writeFileSync(source.path, bytes);
  return estimateKey(await analyzer.measureChroma(source).result);
}

/** Transposes by resampling, so the result does not depend on the stage. */
function estimateRecording(fileName, semitones) {
  const sampleRate = Math.round(44_100 / getPitchRatio(semitones));
  return estimateMonoPcm(
    runFfmpeg(`-ac 1 -ar ${sampleRate} -f f32le`, getRecordingPath(fileName)),
  );
}

test('names the key of a cadence in all 24 keys', async () => {
  const estimates = [];
  for (const key of ALL_KEYS) {
    estimates.push(await estimateMonoPcm(generateCadence(key)));
  }

  expect(estimates).toEqual(ALL_KEYS);
});

describeWithRecordings('recordings', () => {
  test.each([
    'celesta_sugar_plum_fairy.ogg',
    'pop_mix_bad_side.mp3',
    'singing_feel_stripped.mp3',
    'strings_hungarian_dance_5.ogg',
  ])('the estimate of %s follows a transposition', async fileName => {
    const originalKey = await estimateRecording(fileName, 0);
    const estimates = [];
    for (const semitones of SHIFTS_SEMITONES) {
      estimates.push(await estimateRecording(fileName, semitones));
    }

    expect(estimates).toEqual(
      SHIFTS_SEMITONES.map(semitones => transposeKey(originalKey, semitones)),
    );
  });

  test('names the key of a trumpet that plays 30 cents sharp', async () => {
    expect(await estimateRecording('trumpet_jesu_geh_voran.ogg', 0)).toEqual({
      tonic: 7,
      mode: 'major',
    });
  });

  test('gives no guess for a snare drum', async () => {
    expect(await estimateRecording('drums_snare_accelerate.ogg', 0)).toBe(
      'inconclusive',
    );
  });
});
